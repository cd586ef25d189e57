import { findLastTrackPoint } from '@/db/trackPoints';
import type { Fix } from '@/ports/phone';
import { nextPoint } from '@/rules/track';
import type { ServiceContext } from '@/serviceContext';
import type { LifeCycle } from '@/trips/lifeCycle';
import type { TrackPoint } from '@/types/track';
import type { Trip } from '@/types/trip';
import { MINUTE } from '@/utils/time';
import { createWorker } from '@/utils/worker';

import type { Locator } from './locator';
import { createTrackWriter } from './trackWriter';

/** A phone that lies still may stop reporting. Asking it now keeps points under five minutes apart. */
const LONGEST_SILENCE_MS = 4 * MINUTE;

/** Records the route for as long as a trip is open and location is on and allowed. */
export function createTracker(context: ServiceContext, lifeCycle: LifeCycle, locator: Locator) {
  const { ports, db, events, settings, onClose } = context;
  const { location, clock, onError } = ports;
  const writer = createTrackWriter(context);
  let tracked: { trip: Trip; last: TrackPoint | null } | null = null;
  let cancelNudge = () => {};
  let asked = false;

  function take(fix: Fix): void {
    if (!tracked || !settings.current().locationOn) return;
    locator.heard(fix);
    const point = fix.t >= tracked.trip.startedAt && nextPoint(tracked.last, fix);
    if (!point) return;
    writer.add(tracked.trip.id, point, tracked.last);
    tracked.last = point;
    nudgeLater();
  }

  function nudgeLater(): void {
    cancelNudge();
    cancelNudge = clock.alarm(clock.now() + LONGEST_SILENCE_MS, () => {
      const t = clock.now();
      nudgeLater();
      location.fix().then((fix) => fix && take({ ...fix, t }), onError);
    });
  }

  async function start(trip: Trip): Promise<void> {
    tracked = { trip, last: await findLastTrackPoint(db, trip.id) };
    nudgeLater();
    try {
      await location.startTracking(take);
    } catch (error) {
      await stop();
      throw error;
    }
  }

  async function stop(): Promise<void> {
    if (!tracked) return;
    tracked = null;
    cancelNudge();
    await location.stopTracking();
  }

  const follower = createWorker(async () => {
    const trip = await lifeCycle.open();
    const access = trip && (await locator.access());
    if (access === 'undetermined' && !asked) {
      asked = true;
      // Not awaited, since the question may stand for hours on a phone in a pocket.
      locator.ask().catch(onError);
    }
    if (!trip || access !== 'granted') await stop();
    else if (tracked?.trip.id !== trip.id) await start(trip);
    return false;
  }, onError);

  onClose(async () => {
    await follower.stop();
    await stop();
  });
  onClose(events.onChanged(['trips', 'settings', 'location'], follower.wake));
  // A question put while the app was in the background may never have been shown.
  onClose(ports.phone.onWake(() => (asked = false)));
  follower.wake();

  return {
    async idle(): Promise<void> {
      await follower.idle();
      await writer.idle();
    },
  };
}
