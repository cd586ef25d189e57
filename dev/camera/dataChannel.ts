import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { dial, expectReply, type ControlChannel, type Route } from './controlChannel';

/** PASV and EPSV are passive; PORT and EPRT are active. */
export type DataMode = 'PASV' | 'EPSV' | 'PORT' | 'EPRT';

/** In active mode the socket comes only after the transfer's command. */
export type DataChannel = { socket: Promise<Socket>; close(): void };

export async function requestPassivePort(
  control: Pick<ControlChannel, 'command'>,
  mode: 'PASV' | 'EPSV' = 'PASV',
): Promise<number> {
  const { text } = expectReply(await control.command(mode), mode === 'PASV' ? 227 : 229);
  const [last = 0, beforeLast = 0] = (text.match(/\d+/g) ?? []).map(Number).reverse();
  return beforeLast * 256 + last;
}

async function listenForServer(control: ControlChannel, mode: DataMode): Promise<DataChannel> {
  const host = control.socket.localAddress ?? '127.0.0.1';
  const listener = createServer({ noDelay: true });
  const socket = new Promise<Socket>((resolve) =>
    listener.once('connection', (accepted) => {
      listener.close();
      resolve(accepted.on('error', () => undefined));
    }),
  );
  await once(listener.listen({ host, port: 0 }), 'listening');
  const { port } = listener.address() as AddressInfo;
  const where =
    mode === 'PORT' ? [...host.split('.'), port >> 8, port & 255].join(',') : `|1|${host}|${port}|`;
  const reply = await control.command(`${mode} ${where}`);
  if (reply.code !== 200) listener.close();
  expectReply(reply, 200);
  return {
    socket,
    close() {
      listener.close();
      void socket.then((accepted) => accepted.destroy());
    },
  };
}

export async function openDataChannel(
  control: ControlChannel,
  route: Route,
  mode: DataMode,
): Promise<DataChannel> {
  if (mode === 'PORT' || mode === 'EPRT') return listenForServer(control, mode);
  const socket = await dial({ ...route, port: await requestPassivePort(control, mode) });
  return { socket: Promise.resolve(socket), close: () => socket.destroy() };
}
