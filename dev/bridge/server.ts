import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';

import { CHANNEL, type HostSide, type PageSide, type Service } from './protocol';

/** Own properties only, so that a path cannot climb to a prototype. */
function member(group: unknown, name: string): unknown {
  const holds = typeof group === 'object' && group !== null && Object.hasOwn(group, name);
  return holds && name !== 'subscribe' ? Reflect.get(group, name) : undefined;
}

/** Answers one page's calls and sends it the services' events, until it goes away. */
export function serveBridge(socket: WebSocket, services: Record<string, Service>): void {
  const page = createBirpc<PageSide, HostSide>(
    {
      async call(path, args) {
        try {
          const target = path.reduce<unknown>(member, services);
          if (typeof target !== 'function') throw new Error(`There is no ${path.join('.')}().`);
          return { value: await target(...Array.from(args)) };
        } catch (error) {
          return { error: (error as Error | null)?.message ?? String(error) };
        }
      },
    },
    {
      ...CHANNEL,
      eventNames: ['event'],
      post: (text) => socket.send(text),
      on: (listener) => socket.on('message', listener),
      onGeneralError() {
        socket.terminate();
        return true;
      },
    },
  );

  socket.on('error', () => socket.terminate());
  for (const [name, service] of Object.entries(services)) {
    socket.once(
      'close',
      service.subscribe((event) => void page.event(name, event)),
    );
  }
}
