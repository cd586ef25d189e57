import TcpSocket from 'react-native-tcp-socket';

import type { FilesPort } from '@/ports/files';
import type { Endpoint, Listener, SocketsPort } from '@/ports/sockets';
import { SECOND } from '@/utils/time';

import { toConnection } from './socketConnection';

/** Android connects on one of the two threads that also open and close every other socket. */
const CONNECT_TIMEOUT_MS = 10 * SECOND;

function listen(at: Endpoint, onSocket: (socket: TcpSocket.Socket) => void): Promise<Listener> {
  return new Promise((resolve, reject) => {
    let open = true;
    const server = TcpSocket.createServer({ noDelay: true, keepAlive: true }, (socket) => {
      // Both platforms take 0.0.0.0 to include IPv6.
      if (open && socket.remoteFamily === 'IPv4') onSocket(socket);
      else socket.destroy();
    });

    async function close(): Promise<void> {
      open = false;
      // A second close crashes Android, and the library closes by itself after an error.
      if (server.listening) server.close();
    }

    server.on('error', reject);
    server.listen({ ...at, reuseAddress: true });
    server.once('listening', () => resolve({ port: server.address()?.port ?? at.port, close }));
  });
}

export function createPhoneSockets(files: FilesPort): SocketsPort {
  return {
    listen: (at, onConnection) => listen(at, (socket) => onConnection(toConnection(socket, files))),
    connect: (to) =>
      new Promise((resolve, reject) => {
        const socket = new TcpSocket.Socket();
        // Android starts to read before it reports the connection.
        const connection = toConnection(socket, files);
        socket.on('error', reject);
        socket.connect({ ...to, connectTimeout: CONNECT_TIMEOUT_MS }, () => resolve(connection));
      }),
  };
}
