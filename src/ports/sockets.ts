export type Endpoint = { host: string; port: number };

export type ReceiveLimits = { maxBytes: number; idleMs: number };

export type Received = {
  bytes: number;
  /** `closed` is an orderly close by the peer; `broken` a reset, silence or our own `destroy`. */
  outcome: 'closed' | 'broken' | 'tooLarge' | 'writeFailed';
};

/**
 * What arrives before `readText` or `receiveInto` is called is held for it, the close included.
 * No call throws on a connection that has closed.
 */
export type Connection = {
  /** Both are dotted IPv4. */
  localAddress: string;
  remoteAddress: string;
  /** Resolves when the connection is gone, for whatever reason. */
  closed: Promise<void>;
  readText(onText: (text: string) => void): void;
  /** Appends all that arrives to a file, unopened. The connection is closed afterwards. */
  receiveInto(path: string, limits: ReceiveLimits): Promise<Received>;
  write(text: string): void;
  /** Sends `text`, then closes in order. */
  end(text: string): void;
  destroy(): void;
};

export type Listener = { port: number; close(): Promise<void> };

export type SocketsPort = {
  /** Port 0 picks a free one. Closing a listener leaves its connections open. */
  listen(at: Endpoint, onConnection: (connection: Connection) => void): Promise<Listener>;
  connect(to: Endpoint): Promise<Connection>;
};
