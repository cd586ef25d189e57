import { createBirpc } from 'birpc';
import mitt from 'mitt';

import { CHANNEL, type HostSide, type PageSide, type Service } from './protocol';

type Call = (path: string[], args: unknown[]) => Promise<unknown>;

/** Promises, React and JSON look for these on any object, and must not find a remote function. */
const PROBES = ['then', '$$typeof', 'toJSON', 'constructor', 'valueOf', 'toString'];

/** Each member is made once, so that it can be a dependency of a React hook. */
function remote(target: object, path: string[], call: Call): unknown {
  const members = new Map<string, unknown>(Object.entries(target));
  return new Proxy(target, {
    get(_, name) {
      if (typeof name === 'symbol' || PROBES.includes(name)) return Reflect.get(target, name);
      if (!members.has(name)) {
        const inner = [...path, name];
        members.set(
          name,
          remote((...args: unknown[]) => call(inner, args), inner, call),
        );
      }
      return members.get(name);
    },
  });
}

/** Gives the host's services by name. Calls wait for the socket to open and fail once it closes. */
export function connectBridge(socket: WebSocket) {
  const events = mitt<Record<string, unknown>>();
  const host = createBirpc<HostSide, PageSide>(
    { event: (service, event) => events.emit(service, event) },
    {
      ...CHANNEL,
      post(text) {
        // A call made while the socket closes fails with the others, once it has closed.
        if (socket.readyState === socket.OPEN) socket.send(text);
      },
      on: (listener) => socket.addEventListener('message', ({ data }) => listener(data)),
    },
  );
  const settled = new Promise((resolve) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('close', (event) => {
      host.$close(new Error('The link to the dev host is lost.'));
      resolve(event);
    });
  });

  const call: Call = async (path, args) => {
    await settled;
    const { value, error } = await host.call(path, { ...args, length: args.length });
    if (error !== undefined) throw new Error(error);
    return value;
  };

  return function service<Api extends Service>(name: string): Api {
    const local: Service = {
      subscribe(listener) {
        events.on(name, listener);
        return () => events.off(name, listener);
      },
    };
    return remote(local, [name], call) as Api;
  };
}
