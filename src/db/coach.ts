import { count, eq, sql } from 'drizzle-orm';

import type { TripTallies } from '@/rules/coach';
import type { SoftCause } from '@/types/detection';

import type { Db } from './database';
import { isLostKeeper, mainBirdOfPhoto } from './photoFilter';
import { built } from './queryTools';
import { detections } from './schema/detections';
import { photos } from './schema/photos';

type Row = [
  taxonId: number | null,
  inFlight: number,
  shutterS: number | null,
  softCause: SoftCause,
  lost: number,
  frames: number,
];

const talliesQuery = built((db) => {
  const { taxonId, inFlight, softCause } = detections;
  const alike = {
    taxonId,
    inFlight,
    shutterS: photos.shutterS,
    softCause,
    lost: sql`${isLostKeeper} is true`,
  };
  return db
    .select({ ...alike, frames: count() })
    .from(photos)
    .leftJoin(detections, mainBirdOfPhoto)
    .where(eq(photos.tripId, sql.placeholder('tripId')))
    .groupBy(...Object.values(alike))
    .prepare();
});

/** Counts each photo of a trip once, by its main bird. */
export async function tallyTrip(db: Db, tripId: string): Promise<TripTallies> {
  // Not as JSON, which would round the speeds: a bar's filter has to match them exactly.
  const rows = (await talliesQuery(db).values({ tripId })) as Row[];
  const trip: TripTallies = { tallies: [], birdlessRejects: 0 };
  for (const [taxonId, inFlight, shutterS, softCause, lost, frames] of rows) {
    if (taxonId === null) trip.birdlessRejects += lost ? frames : 0;
    else
      trip.tallies.push({
        taxonId,
        inFlight: !!inFlight,
        shutterS,
        softCause,
        lost: !!lost,
        frames,
      });
  }
  return trip;
}
