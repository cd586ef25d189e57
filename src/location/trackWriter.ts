import type { Db } from '@/db/database';
import { requeuePhotos } from '@/db/reanalysis';
import { insertTrackPoints, locateUnplaced } from '@/db/trackPoints';
import { findTrip } from '@/db/trips';
import { TRACK_REACH_MS } from '@/rules/track';
import type { ServiceContext } from '@/serviceContext';
import type { TrackPoint } from '@/types/track';
import { groupBy } from '@/utils/collections';
import { widened } from '@/utils/time';
import { createWorker } from '@/utils/worker';

type Entry = { tripId: string; point: TrackPoint; afterGap: boolean };

async function save(tx: Db, tripId: string, entries: Entry[]): Promise<void> {
  const trip = await findTrip(tx, tripId);
  if (!trip) return;
  const due = entries.filter(({ point }) => point.t <= (trip.endedAt ?? Infinity));
  await insertTrackPoints(
    tx,
    tripId,
    due.map(({ point }) => point),
  );
  for (const { point } of due.filter(({ afterGap }) => afterGap)) {
    const reach = widened({ from: point.t, to: point.t }, TRACK_REACH_MS);
    // Their birds were named without a region.
    await requeuePhotos(tx, await locateUnplaced(tx, tripId, reach));
  }
}

/** Stores track points. The first after a gap also places the photos that were waiting for one. */
export function createTrackWriter({ ports, transact, events, onClose }: ServiceContext) {
  const unsaved: Entry[] = [];

  const worker = createWorker(async () => {
    const entries = [...unsaved];
    await transact(async (tx) => {
      for (const [tripId, own] of groupBy(entries, (entry) => entry.tripId)) {
        await save(tx, tripId, own);
      }
    });
    unsaved.splice(0, entries.length);
    events.changed('track');
    if (entries.some((entry) => entry.afterGap)) events.changed('photos');
    return false;
  }, ports.onError);

  onClose(() => worker.idle().then(worker.stop));

  return {
    idle: worker.idle,
    add(tripId: string, point: TrackPoint, previous: TrackPoint | null): void {
      const afterGap = !previous || point.t - previous.t > TRACK_REACH_MS;
      unsaved.push({ tripId, point, afterGap });
      worker.wake();
    },
  };
}
