import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';

import { FTP_LIMITS, type FtpLimits } from '@/camera/ftp/limits';
import { createFtpServer } from '@/camera/ftp/server';
import type { FtpEvent, UploadIntake } from '@/camera/ftp/types';

import { openControlChannel } from '../../../dev/camera/controlChannel';
import {
  connectCamera,
  type CameraSettings,
  type TestCamera,
} from '../../../dev/camera/testCamera';
import { createNodeFiles } from '../../../dev/node/files';
import { createStandInStorage } from '../../../dev/standIns/storage';
import { afterTest, scratchFolder } from '../../support/cleanups';
import { until } from '../../support/until';
import type { Adapter } from './adapters';

export const HOST = '127.0.0.1';
export const LOGIN = { user: 'camera', password: 'wren2345' };
export const NOW = Date.parse('2026-05-09T06:07:08Z');

/** Another machine on the hotspot. macOS has only one loopback address. */
export const NEIGHBOUR = '127.0.0.2';
export const testWithNeighbour = process.platform === 'darwin' ? test.skip : test;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The FTP server on real sockets and files, with an intake that only keeps what it is given. */
export async function startTestServer(adapter: Adapter, limits: Partial<FtpLimits> = {}) {
  const storage = createStandInStorage(50e9);
  const files = storage.wrap(createNodeFiles(scratchFolder()));
  const saved: { name: string; path: string; wholeOnly: boolean }[] = [];
  const problems: string[] = [];
  const errors: unknown[] = [];
  let temps = 0;

  const intake: UploadIntake = {
    tempPath: () => `incoming/${++temps}`,
    async receive({ tempPath, name, wholeOnly = false }) {
      const path = tempPath.replace('incoming', 'saved');
      await files.move(tempPath, path);
      saved.push({ name, path, wholeOnly });
      return path;
    },
    async rename(path, name) {
      for (const file of saved) if (file.path === path) file.name = name;
    },
  };
  const server = createFtpServer(
    { host: HOST, port: 0 },
    {
      ports: {
        files,
        sockets: adapter.create(files),
        clock: { now: () => NOW },
        onError: (error) => errors.push(error),
      },
      intake,
      credentials: LOGIN,
      limits: { ...FTP_LIMITS, ...limits },
      report: (event: FtpEvent) => event.type === 'problem' && problems.push(event.problem),
      log: () => undefined,
    },
  );
  await server.start();
  afterTest(async () => {
    await server.stop();
    expect(errors).toEqual([]);
  });

  const route = { host: HOST, port: server.port() };
  const incoming = files.nativePath('incoming');
  const tempSizes = () =>
    (existsSync(incoming) ? readdirSync(incoming) : []).map(
      (name) => statSync(`${incoming}/${name}`, { throwIfNoEntry: false })?.size,
    );

  /** Starts an upload, and gives its data socket once `bytes` are on the server's disk. */
  async function beginUpload(camera: TestCamera, line: string, bytes: Uint8Array) {
    const channel = await camera.openData();
    expect((await camera.command(line)).code).toBe(150);
    const data = await channel.socket;
    const path = `incoming/${temps}`;
    data.write(bytes);
    await until(async () => (await files.stat(path))?.size === bytes.length);
    return data;
  }

  return {
    server,
    route,
    files,
    storage,
    intake,
    saved,
    problems,
    errors,
    tempSizes,
    beginUpload,
    /** As hex, which Jest compares far faster than buffers. */
    contents: () => saved.map(({ path }) => readFileSync(files.nativePath(path), 'hex')),
    camera: (settings: Partial<CameraSettings> = {}) =>
      connectCamera({ ...route, ...LOGIN, ...settings }),
    /** A connection that has been greeted and has not logged in. */
    async guest(from?: string) {
      const control = await openControlChannel({ ...route, from });
      expect((await control.reply()).code).toBe(220);
      return control;
    },
  };
}

export const hex = (...parts: Uint8Array[]) =>
  parts.map((part) => Buffer.from(part).toString('hex'));

/** Sends each command in turn and gives the reply codes. */
export async function codes(client: Pick<TestCamera, 'command'>, ...lines: string[]) {
  const replies: number[] = [];
  for (const line of lines) replies.push((await client.command(line)).code);
  return replies;
}
