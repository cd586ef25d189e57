import { writeFileSync } from 'node:fs';

import type { FilesPort } from '@/ports/files';
import type { SocketsPort } from '@/ports/sockets';

import { createNodeSockets } from '../../../dev/node/sockets';
import { afterTest } from '../../support/cleanups';
import { until } from '../../support/until';
import { createTcpSocketsDouble, type Platform } from './tcpSocketsDouble';

export type Adapter = { name: string; create(files: FilesPort): SocketsPort };

/** The one call of expo-file-system that the sockets adapter makes. */
class File {
  constructor(private readonly path: string) {}

  write(content: string, { encoding, append }: { encoding: 'base64'; append: boolean }): void {
    writeFileSync(this.path, content, { encoding, flag: append ? 'a' : 'w' });
  }
}

/** What stands in for each module that the phone's adapter needs a phone for. */
export const socketDoubles = (native: ReturnType<typeof createTcpSocketsDouble>) => ({
  'expo-file-system': { File },
  '@/phone/storage': { uriOf: (path: string) => path },
  'react-native': {
    NativeModules: { TcpSockets: native.module },
    NativeEventEmitter: native.NativeEventEmitter,
  },
});

/** The phone's adapter on the library's own JavaScript. It must leave nothing behind. */
function onPhone(platform: Platform, files: FilesPort): SocketsPort {
  const native = createTcpSocketsDouble(platform);
  afterTest(async () => {
    await until(() => native.leftOpen() === 0);
    expect(native.crashes).toEqual([]);
  });
  jest.resetModules();
  for (const [name, double] of Object.entries(socketDoubles(native))) {
    jest.doMock(name, () => double);
  }
  return jest
    .requireActual<typeof import('@/phone/sockets')>('@/phone/sockets')
    .createPhoneSockets(files);
}

export const NODE: Adapter = { name: 'Node', create: createNodeSockets };

export const PHONES: Adapter[] = [
  { name: 'iOS', create: (files) => onPhone('ios', files) },
  { name: 'Android', create: (files) => onPhone('android', files) },
];

export const ADAPTERS = [NODE, ...PHONES];
