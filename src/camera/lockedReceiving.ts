import { findOpenTrip } from '@/db/trips';
import type { ServiceContext } from '@/serviceContext';
import { createWorker } from '@/utils/worker';

/** Keeps photos arriving, for as long as a trip is open, with the phone locked. */
export function createLockedReceiving({ ports, db, events, settings, onClose }: ServiceContext) {
  const tripIsOpen = async () => (await findOpenTrip(db)) !== null;

  const follower = createWorker(async () => {
    await ports.phone.keepRunning(await tripIsOpen());
    return false;
  }, ports.onError);
  onClose(follower.stop);
  onClose(events.onChanged(['trips'], follower.wake));
  follower.wake();

  const api = {
    /** True while locking would stop the photos: on a trip, with an iPhone that is not tracking. */
    async needsScreenOn(): Promise<boolean> {
      if (!ports.phone.needsTrackingWhenLocked || !(await tripIsOpen())) return false;
      return !settings.current().locationOn || (await ports.location.permission()) !== 'granted';
    },
  };

  return { api };
}
