import mitt from 'mitt';

import type { Unsubscribe } from '@/ports/phone';
import type { FirstKind } from '@/types/firsts';

/** What a screen's query can depend on. */
export type Topic =
  | 'settings'
  | 'models'
  | 'taxa'
  | 'camera'
  | 'network'
  | 'storage'
  | 'location'
  | 'places'
  | 'track'
  | 'trips'
  | 'photos'
  | 'lifeList'
  | 'backup'
  | 'imports';

export type CoreEvent =
  | { type: 'changed'; topics: Topic[] }
  | { type: 'saved'; photoId: string }
  /** Analysis of the photo has ended, as done or as failed. */
  | { type: 'analyzed'; photoId: string }
  | {
      type: 'first';
      kind: FirstKind;
      tripId: string;
      photoId: string;
      taxonId: number;
      scientificName: string;
    }
  | { type: 'spoken'; text: string };

export type Events = ReturnType<typeof createEvents>;

export function createEvents() {
  const emitter = mitt<{ event: CoreEvent }>();
  const emit = (event: CoreEvent) => emitter.emit('event', event);

  function subscribe(listener: (event: CoreEvent) => void): Unsubscribe {
    emitter.on('event', listener);
    return () => emitter.off('event', listener);
  }

  return {
    emit,
    subscribe,
    changed: (...topics: Topic[]) => emit({ type: 'changed', topics }),
    onChanged: (topics: Topic[], listener: () => void) =>
      subscribe((event) => {
        if (event.type === 'changed' && event.topics.some((topic) => topics.includes(topic))) {
          listener();
        }
      }),
  };
}
