import type { Fix, LocationPermission } from '@/ports/phone';
import type { ServiceContext } from '@/serviceContext';
import type { Whereabouts } from '@/types/light';
import { MINUTE } from '@/utils/time';
import { createWorker } from '@/utils/worker';

/** Coming back to the app after longer than this, the user may be somewhere else. */
export const FIX_KEEPS_MS = 30 * MINUTE;

export type Locator = ReturnType<typeof createLocator>;

/** Whether location may be used, and where the phone is: from the track, or else from one fix. */
export function createLocator({ ports, events, settings, onClose }: ServiceContext) {
  const { location, clock } = ports;
  let known: Fix | null = null;
  let search: 'due' | 'running' | 'over' = 'due';

  async function access(): Promise<LocationPermission | 'off'> {
    return settings.current().locationOn ? location.permission() : 'off';
  }

  async function ask(): Promise<LocationPermission> {
    const answer = await location.requestPermission();
    events.changed('location');
    return answer;
  }

  const finder = createWorker(async () => {
    try {
      known = (await location.fix()) ?? known;
    } finally {
      search = 'over';
      events.changed('location');
    }
    return false;
  }, ports.onError);

  function lookAgain(): void {
    const fresh = known && clock.now() - known.t <= FIX_KEEPS_MS;
    if (search === 'over' && !fresh) search = 'due';
    events.changed('location');
  }

  // The permission too may have changed, in the phone's settings.
  onClose(ports.phone.onWake(lookAgain));

  const api = {
    /** Never waits for a signal: `location` changes when the search is over. */
    async here(): Promise<Whereabouts> {
      const reason = await access();
      if (reason !== 'granted') return { position: null, reason };
      if (search === 'due') {
        search = 'running';
        finder.wake();
      }
      if (known) return { position: { lat: known.lat, lon: known.lon } };
      return { position: null, reason: search === 'running' ? 'searching' : 'noSignal' };
    },

    /** Turns location on, and asks for it where the system lets the app ask. */
    async allow(): Promise<{ needsSystemSettings: boolean }> {
      await settings.update({ locationOn: true });
      const permission = await location.permission();
      if (permission === 'undetermined' || permission === 'denied') await ask();
      lookAgain();
      return { needsSystemSettings: permission === 'blocked' };
    },
  };

  return {
    api,
    access,
    ask,
    heard(fix: Fix): void {
      const isFirst = !known;
      known = fix;
      if (search === 'due') search = 'over';
      if (isFirst) events.changed('location');
    },
  };
}
