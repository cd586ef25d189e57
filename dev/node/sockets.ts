import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { finished } from 'node:stream/promises';

import type { FilesPort } from '@/ports/files';
import type { Connection, Received, ReceiveLimits, SocketsPort } from '@/ports/sockets';
import { MINUTE, SECOND } from '@/utils/time';

import { openBlockWriter } from './blockWriter';

/** Without `noDelay`, a 226 that follows a 150 waits some 40 ms for the peer's delayed ACK. */
const SOCKET_OPTIONS = {
  noDelay: true,
  keepAlive: true,
  keepAliveInitialDelay: MINUTE,
  allowHalfOpen: true,
};
const LINGER_MS = 5 * SECOND;

function wrap(socket: Socket, files: FilesPort): Connection {
  let outcome: Received['outcome'] | null = null;
  const closed = new Promise<void>((resolve) => socket.once('close', () => resolve()));

  function finish(reason: Received['outcome']): void {
    outcome ??= reason;
    socket.destroy();
  }

  socket.on('error', () => finish('broken'));
  socket.on('timeout', () => finish('broken'));
  // libuv reports a reset that follows data closely as an ordinary end; only a write tells.
  socket.on('end', () => socket.write('', (error) => finish(error ? 'broken' : 'closed')));

  async function receiveInto(path: string, limits: ReceiveLimits): Promise<Received> {
    let bytes = 0;
    try {
      const file = openBlockWriter(files.nativePath(path));
      socket.setTimeout(limits.idleMs);
      socket.on('data', (chunk: Buffer) => {
        if (outcome) return;
        if (bytes + chunk.length > limits.maxBytes) return finish('tooLarge');
        bytes += chunk.length;
        if (!file.write(chunk)) socket.pause();
      });
      file.on('drain', () => socket.resume());
      void closed.then(() => file.end());
      await finished(file);
      return { bytes, outcome: outcome ?? 'broken' };
    } catch {
      finish('writeFailed');
      return { bytes, outcome: 'writeFailed' };
    }
  }

  return {
    localAddress: socket.localAddress ?? '',
    remoteAddress: socket.remoteAddress ?? '',
    closed,
    receiveInto,
    readText: (onText) => void socket.setEncoding('utf8').on('data', onText),
    write(text) {
      if (socket.writable) socket.write(text);
    },
    end(text) {
      if (!socket.writable) return;
      const linger = setTimeout(() => socket.destroy(), LINGER_MS);
      void closed.then(() => clearTimeout(linger));
      socket.end(text, () => socket.destroy());
    },
    destroy: () => finish('broken'),
  };
}

export function createNodeSockets(files: FilesPort): SocketsPort {
  return {
    async listen(at, onConnection) {
      const server = createServer(SOCKET_OPTIONS, (socket) => onConnection(wrap(socket, files)));
      await once(server.listen(at), 'listening');
      // A connection that could not be accepted is no reason to stop listening.
      server.on('error', () => undefined);
      return {
        port: (server.address() as AddressInfo).port,
        close: async () => void server.close(),
      };
    },
    async connect(to) {
      const socket = connect({ ...to, ...SOCKET_OPTIONS });
      await once(socket, 'connect');
      return wrap(socket, files);
    },
  };
}
