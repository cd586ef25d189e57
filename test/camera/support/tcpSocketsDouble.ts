import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { connect, createServer, Socket, type AddressInfo, type Server } from 'node:net';

export type Platform = 'ios' | 'android';

const ANDROID_CLIENT =
  'react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketClient.java';

/** Without the patch, Android's reader takes every socket for closed and hides its errors. */
const androidReportsReadErrors = () =>
  readFileSync(require.resolve(ANDROID_CLIENT), 'utf8').includes('boolean closed = false');

const describeSocket = ({ localAddress, localPort, remoteAddress, remotePort }: Socket) => ({
  localAddress,
  localPort,
  remoteAddress,
  remotePort,
  remoteFamily: 'IPv4',
});

/**
 * react-native-tcp-socket's native module on node:net, after TcpSockets.m and TcpSocketClient.m for
 * iOS, and TcpSocketModule.java, TcpSocketClient.java and TcpSocketServer.java for Android.
 */
export function createTcpSocketsDouble(platform: Platform) {
  const android = platform === 'android';
  const reportsReadErrors = !android || androidReportsReadErrors();
  const events = new EventEmitter().setMaxListeners(0);
  const open = new Map<number, Socket | Server>();
  /** Calls that would throw in Java, which ends the app. */
  const crashes: string[] = [];
  let accepted = 0;

  // Node treats an event named `error` specially.
  const channel = (name: string) => `native ${name}`;
  const emit = (name: string, id: number, body: object = {}) =>
    setImmediate(() => events.emit(channel(name), { id, ...body }));

  function missing(id: number): undefined {
    if (android) crashes.push(`No socket with id ${id}`);
    else emit('error', id, { error: `no client found with id ${id}` });
  }

  function client(id: number): Socket | undefined {
    const found = open.get(id);
    return found instanceof Socket ? found : missing(id);
  }

  function close(id: number, error?: Error | null): void {
    const found = open.get(id);
    if (!open.delete(id)) return;
    if (found instanceof Socket) found.destroy();
    else found?.close();
    if (error) emit('error', id, { error: error.message });
    emit('close', id, { hadError: Boolean(error) });
  }

  function read(id: number, socket: Socket): void {
    let reading = true;
    function stop(error?: Error | null): void {
      if (!reading || !open.has(id)) return;
      reading = false;
      if (!android) close(id, error);
      else if (!error) emit('end', id);
      else if (reportsReadErrors) emit('error', id, { error: error.message });
    }
    socket.on('data', (chunk) => emit('data', id, { data: chunk.toString('base64') }));
    socket.on('error', stop);
    // Node can show a reset as an ordinary end; only a write tells.
    socket.on('end', () => (socket.writable ? socket.write('', stop) : stop()));
  }

  const module = {
    listen(id: number, { host, port }: { host: string; port: number }) {
      const server = createServer({ allowHalfOpen: true }, (socket) => {
        const socketId = -++accepted;
        open.set(socketId, socket);
        emit('connection', id, { info: { id: socketId, connection: describeSocket(socket) } });
        read(socketId, socket);
      });
      server.on('error', (error) => emit('error', id, { error: error.message }));
      // Tests never listen beyond this machine.
      server.listen({ host: host === '0.0.0.0' ? '127.0.0.1' : host, port }, () => {
        const localPort = (server.address() as AddressInfo).port;
        open.set(id, server);
        emit('listening', id, {
          connection: { localAddress: host, localPort, localFamily: 'IPv4' },
        });
      });
    },
    connect(id: number, host: string, port: number) {
      const socket = connect({ host, port, allowHalfOpen: true });
      const refuse = (error: Error) =>
        android ? emit('error', id, { error: error.message }) : close(id, error);
      open.set(id, socket);
      socket.once('error', refuse).once('connect', () => {
        const connection = describeSocket(socket.off('error', refuse));
        read(id, socket);
        // Android's reader thread has a head start on this event.
        if (android) setTimeout(() => emit('connect', id, { connection }), 2);
        else emit('connect', id, { connection });
      });
    },
    write(id: number, base64: string, msgId: number) {
      const socket = client(id);
      if (!android && base64 === '') return;
      socket?.write(Buffer.from(base64, 'base64'), (error) => {
        if (android || !error) emit('written', id, { msgId, err: error?.message });
        if (android && error) emit('error', id, { error: error.message });
      });
    },
    end(id: number) {
      if (android) close(id);
      else client(id)?.end(() => close(id));
    },
    destroy(id: number) {
      if (android || client(id)) close(id);
    },
    close: (id: number) => (open.has(id) ? close(id) : missing(id)),
    setNoDelay: (id: number, on: boolean) => void client(id)?.setNoDelay(on),
    setKeepAlive: (id: number, on: boolean) => void client(id)?.setKeepAlive(on),
    addListener() {},
    removeListeners() {},
  };

  class NativeEventEmitter {
    addListener(name: string, listener: (event: object) => void) {
      events.on(channel(name), listener);
      let subscribed = true;
      return {
        remove() {
          if (subscribed) events.off(channel(name), listener);
          subscribed = false;
        },
      };
    }
  }

  const subscriptions = () =>
    events.eventNames().reduce((sum, name) => sum + events.listenerCount(name), 0);

  return { module, NativeEventEmitter, crashes, leftOpen: () => open.size + subscriptions() };
}
