import type { Connection, Endpoint, Listener } from '@/ports/sockets';

import { createKeptParts } from './keptParts';
import { createNameBook } from './nameBook';
import { createRecentMap } from './recentMap';
import { createRoster } from './roster';
import { startSession } from './session';
import type { FtpOptions, ServerState } from './types';

export type FtpServer = ReturnType<typeof createFtpServer>;

/** A write-only FTP server: what a camera stores goes to intake, and nothing can be read back. */
export function createFtpServer(at: Endpoint, options: FtpOptions) {
  const { ports, limits } = options;
  const roster = createRoster(limits);
  const running = new Set<Promise<void>>();
  const state: ServerState = {
    ...options,
    host: at.host,
    names: createNameBook(limits.names),
    parts: createKeptParts(ports.files, limits.keptParts),
    wrongLogins: createRecentMap(limits.watchedAddresses),
    makeRoomForLogin: roster.makeRoomForLogin,
  };
  let listener: Listener | null = null;
  let port = at.port;
  let connections = 0;

  function accept(control: Connection): void {
    const { session, finished } = startSession(state, control, ++connections, {
      onCommand: () => roster.touch(session),
    });
    roster.add(session);
    running.add(finished);
    void finished.then(() => {
      roster.remove(session);
      running.delete(finished);
    });
  }

  return {
    /** A port that the system picked stays the same when the server starts again. */
    port: () => port,

    /** Rejects when the port is taken. */
    async start(): Promise<void> {
      listener ??= await ports.sockets.listen({ host: at.host, port }, accept);
      port = listener.port;
    },

    /** Drops every connection, and waits for files that are being saved. */
    async stop(): Promise<void> {
      await listener?.close();
      listener = null;
      for (const session of roster.all()) session.dismiss('421 Closing. Connect again.');
      await Promise.all(running);
    },
  };
}
