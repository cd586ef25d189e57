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

/** The phone's adapter on the library's own JavaScript. It must leave nothing behind. */
function onPhone(platform: Platform, files: FilesPort): SocketsPort {
  const native = createTcpSocketsDouble(platform);
  afterTest(async () => {
    await until(() => native.leftOpen() === 0);
    expect(native.crashes).toEqual([]);
  });
  jest.resetModules();
  jest.doMock('expo-file-system', () => ({ File }));
  jest.doMock('@/phone/storage', () => ({ uriOf: (path: string) => path }));
  jest.doMock('react-native', () => ({
    NativeModules: { TcpSockets: native.module },
    NativeEventEmitter: native.NativeEventEmitter,
  }));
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
