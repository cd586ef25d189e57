import type { Db } from '@/db/database';
import { deleteDetections, listEarlierFindings, requeueTrip } from '@/db/reanalysis';
import { overlap } from '@/rules/boxes';
import type { ServiceContext } from '@/serviceContext';

import type { FoundBird } from './judge';

/** Boxes from two analyses that share this much of their area show the same thing. */
const SAME_THING = 0.3;

/**
 * Clears what an earlier analysis of the photo found, except what the user named, confirmed or
 * called not a bird. Each of those stays as it is, in place of the new finding that matches it.
 */
export async function makeRoomFor<Bird extends FoundBird>(tx: Db, photoId: string, found: Bird[]) {
  const earlier = await listEarlierFindings(tx, photoId);
  const fresh = new Set(found);
  for (const { bbox } of earlier.filter(({ settled }) => settled)) {
    const [closest] = [...fresh].sort((a, b) => overlap(b.bbox, bbox) - overlap(a.bbox, bbox));
    if (closest && overlap(closest.bbox, bbox) >= SAME_THING) fresh.delete(closest);
  }
  const replaced = earlier.filter(({ settled }) => !settled);
  const replacedIds = replaced.map(({ id }) => id);
  if (replacedIds.length > 0) await deleteDetections(tx, replacedIds);
  const unused = [...replaced, ...found.filter((bird) => !fresh.has(bird))];
  return { fresh: [...fresh], unused, isRepeat: earlier.length > 0 };
}

export function createReanalysis({ ports, db, events }: ServiceContext) {
  const api = {
    /** Analyses a trip's finished photos again, as after new models. Gives how many. */
    async redo(tripId: string): Promise<number> {
      const count = ports.phone.canAnalyze() ? await requeueTrip(db, tripId) : 0;
      events.changed('photos');
      return count;
    },
  };

  return { api };
}
