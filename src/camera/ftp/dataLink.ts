import type { Connection, Endpoint, Listener, SocketsPort } from '@/ports/sockets';

/** Nikon lists this range, and the ports that iOS would pick by itself run past it. */
const DATA_PORTS = { first: 32768, last: 61000 };
const PORT_TRIES = 50;

/** The connection for one transfer, from PASV or PORT until the transfer's last reply. */
export type DataLink = {
  passive: boolean;
  /** Null when no connection was made in time. */
  open(timeoutMs: number): Promise<Connection | null>;
  /** Leaves a connection that is already made alone. */
  stopWaiting(): void;
  close(): void;
  isClosed(): boolean;
};

function createLink(passive: boolean, hooks: { start?(): void; stop?(): void }) {
  let connection: Connection | null = null;
  let waiting = true;
  let closed = false;
  let resolve: (made: Connection | null) => void;
  const made = new Promise<Connection | null>((settle) => (resolve = settle));

  function settle(offered: Connection | null): void {
    if (!waiting) return offered?.destroy();
    waiting = false;
    connection = offered;
    hooks.stop?.();
    resolve(offered);
  }

  const link: DataLink = {
    passive,
    open(timeoutMs) {
      if (waiting) hooks.start?.();
      const timer = setTimeout(link.stopWaiting, timeoutMs);
      return made.finally(() => clearTimeout(timer));
    },
    stopWaiting: () => settle(null),
    close() {
      closed = true;
      settle(null);
      connection?.destroy();
    },
    isClosed: () => closed,
  };
  return { link, settle };
}

async function listenOnDataPort(
  sockets: SocketsPort,
  host: string,
  onConnection: (connection: Connection) => void,
): Promise<Listener | null> {
  const { first, last } = DATA_PORTS;
  for (let tries = 0; tries < PORT_TRIES; tries++) {
    const port = first + Math.floor(Math.random() * (last - first + 1));
    const listener = await sockets.listen({ host, port }, onConnection).catch(() => null);
    if (listener) return listener;
  }
  return null;
}

/**
 * Listens for one connection from `peer`; anyone else is turned away. Each transfer has a port of
 * its own, so a late connection from an abandoned one can never be taken for the next photo.
 */
export async function passiveLink(sockets: SocketsPort, host: string, peer: string) {
  let listener: Listener | null = null;
  const { link, settle } = createLink(true, { stop: () => void listener?.close() });
  listener = await listenOnDataPort(sockets, host, (connection) =>
    connection.remoteAddress === peer ? settle(connection) : connection.destroy(),
  );
  return listener && { link, port: listener.port };
}

/** Connects to the camera when the transfer starts. */
export function activeLink(sockets: SocketsPort, camera: Endpoint): DataLink {
  const { link, settle } = createLink(false, {
    start: (): void => void sockets.connect(camera).then(settle, link.stopWaiting),
  });
  return link;
}
