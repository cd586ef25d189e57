import { File } from 'expo-file-system';
import type TcpSocket from 'react-native-tcp-socket';

import type { FilesPort } from '@/ports/files';
import type { Connection, Received, ReceiveLimits } from '@/ports/sockets';
import { SECOND } from '@/utils/time';

import { uriOf } from './storage';

/** Pausing would let the close overtake the data, so what comes early is held in memory. */
const MAX_HELD_BYTES = 32 << 20;
const LINGER_MS = 5 * SECOND;

function byteLength(base64: string): number {
  const padding = base64.endsWith('==') ? 2 : Number(base64.endsWith('='));
  return (base64.length / 4) * 3 - padding;
}

/**
 * Keeps the socket's state itself, since the library's flags miss a close by the peer and any call
 * on an Android socket that has gone crashes the app.
 */
export function toConnection(socket: TcpSocket.Socket, files: FilesPort): Connection {
  const held: string[] = [];
  let heldBytes = 0;
  let outcome: Received['outcome'] | null = null;
  let writable = true;
  let gone = false;
  let written: Promise<unknown> = Promise.resolve();

  function finish(reason: Received['outcome']): void {
    outcome ??= reason;
    writable = false;
    if (!gone) socket.destroy();
  }

  let onChunk = (chunk: string): void => {
    heldBytes += byteLength(chunk);
    if (heldBytes > MAX_HELD_BYTES) finish('broken');
    else held.push(chunk);
  };

  function consume(consumer: (chunk: string) => void): void {
    onChunk = consumer;
    for (const chunk of held.splice(0)) consumer(chunk);
  }

  socket.allowHalfOpen = true;
  // The patched library hands base64 chunks on just as they come from native code.
  socket.setEncoding('base64');
  socket.on('data', (chunk) => {
    if (outcome === null) onChunk(String(chunk));
  });
  socket.on('error', () => finish('broken'));
  socket.on('timeout', () => finish('broken'));
  // Only Android has this event, and may send it before `connect`.
  socket.on('end', () => {
    if (socket.pending) socket.once('connect', () => finish('closed'));
    else finish('closed');
  });
  const closed = new Promise<void>((resolve) =>
    socket.once('close', () => {
      gone = true;
      finish('closed');
      socket.setTimeout(0);
      resolve();
    }),
  );

  async function receiveInto(path: string, limits: ReceiveLimits): Promise<Received> {
    let bytes = 0;
    // Held chunks can fail after the peer has closed, so this outranks the socket's outcome.
    let failure: Received['outcome'] | null = null;
    const fail = (reason: Received['outcome']) => finish((failure = reason));

    await files.append(path, '').catch(() => fail('writeFailed'));
    const file = new File(uriOf(files.nativePath(path)));
    if (!gone) socket.setTimeout(limits.idleMs);
    consume((chunk) => {
      if (failure) return;
      if (bytes + byteLength(chunk) > limits.maxBytes) return fail('tooLarge');
      try {
        // Each chunk is padded, so they can't be joined into fewer writes.
        file.write(chunk, { encoding: 'base64', append: true });
        bytes += byteLength(chunk);
      } catch {
        fail('writeFailed');
      }
    });
    await closed;
    return { bytes, outcome: failure ?? outcome ?? 'closed' };
  }

  function write(text: string): void {
    // iOS never confirms an empty write.
    if (writable && text) written = new Promise((resolve) => socket.write(text, 'utf8', resolve));
  }

  return {
    get localAddress() {
      return socket.localAddress ?? '';
    },
    get remoteAddress() {
      return socket.remoteAddress ?? '';
    },
    closed,
    receiveInto,
    readText(onText) {
      const decoder = new TextDecoder();
      consume((chunk) => {
        const bytes = Uint8Array.from(atob(chunk), (character) => character.charCodeAt(0));
        onText(decoder.decode(bytes, { stream: true }));
      });
    },
    write,
    end(text) {
      if (!writable) return;
      write(text);
      writable = false;
      onChunk = () => undefined;
      const linger = setTimeout(() => finish('broken'), LINGER_MS);
      void closed.then(() => clearTimeout(linger));
      // Android's `end` closes at once, whatever is still unsent.
      void written.then(() => gone || socket.end());
    },
    destroy: () => finish('broken'),
  };
}
