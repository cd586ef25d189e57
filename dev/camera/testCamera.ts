import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';

import { expectReply, openControlChannel, type Reply, type Route } from './controlChannel';
import { openDataChannel, type DataMode } from './dataChannel';

export type CameraSettings = Omit<Route, 'host'> & {
  /** Loopback unless given. */
  host?: string;
  user: string;
  password: string;
  mode?: DataMode;
};

export type Shot = { name: string; bytes: Uint8Array };

export type UploadOptions = {
  verb?: 'STOR' | 'APPE';
  /** Resets the data link after this many bytes. For a short file, pass fewer bytes instead. */
  cutAt?: number;
};

export type TestCamera = Awaited<ReturnType<typeof connectCamera>>;

/** An FTP client that stands in for a camera. Rejects when the login is refused. */
export async function connectCamera(settings: CameraSettings) {
  const { host = '127.0.0.1', port, from, user, password, mode = 'PASV' } = settings;
  const route = { host, port, from };
  const control = await openControlChannel(route);
  try {
    expectReply(await control.reply(), 220);
    expectReply(await control.command(`USER ${user}`), 331);
    expectReply(await control.command(`PASS ${password}`), 230);
  } catch (error) {
    control.socket.destroy();
    throw error;
  }

  const openData = () => openDataChannel(control, route, mode);

  /** Gives the transfer's last reply, or the refusal that came instead of 150. */
  async function transfer(line: string, work: (data: Socket) => unknown): Promise<Reply> {
    const data = await openData();
    try {
      const first = await control.command(line);
      if (first.code !== 150) return first;
      const worked = data.socket.then(work).catch(() => undefined);
      const last = await control.reply();
      if (last.code === 226) await worked;
      return last;
    } finally {
      data.close();
    }
  }

  return {
    ...control,
    openData,
    transfer,

    upload: (name: string, bytes: Uint8Array, { verb = 'STOR', cutAt }: UploadOptions = {}) =>
      transfer(`${verb} ${name}`, (data) =>
        cutAt === undefined
          ? data.end(bytes)
          : data.write(bytes.subarray(0, cutAt), () => data.resetAndDestroy()),
      ),

    async list(line = 'LIST'): Promise<string[]> {
      let listing = '';
      expectReply(await transfer(line, async (data) => (listing = await text(data))), 226);
      return listing.split('\r\n').slice(0, -1);
    },

    async quit(): Promise<void> {
      await control.command('QUIT');
      await control.closed;
    },
  };
}

/** Logs in, sends the shots and logs out. Rejects with the server's reply if one is not saved. */
export async function sendShots(
  settings: CameraSettings,
  shots: Iterable<Shot> | AsyncIterable<Shot>,
): Promise<void> {
  const camera = await connectCamera(settings);
  try {
    for await (const { name, bytes } of shots) expectReply(await camera.upload(name, bytes), 226);
  } finally {
    await camera.quit();
  }
}
