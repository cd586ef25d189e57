import mitt from 'mitt';

import type { Unsubscribe } from '@/ports/phone';

/** One kind of event, with any number of listeners. */
export function createSignal<Value = void>() {
  const emitter = mitt<{ value: Value }>();
  return {
    emit: (value: Value) => emitter.emit('value', value),
    subscribe(listener: (value: Value) => void): Unsubscribe {
      emitter.on('value', listener);
      return () => emitter.off('value', listener);
    },
  };
}
