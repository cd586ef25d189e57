import { and, count, eq, isNull, sql } from 'drizzle-orm';

import type { SightingKey } from '@/types/firsts';

import type { Db } from './database';
import { photos } from './schema/photos';
import { sightings } from './schema/sightings';
import { trips } from './schema/trips';

export async function weighTrip(db: Db, tripId: string) {
  const weight = await db
    .select({
      photos: count(),
      picks: sql<number>`count(*) filter (where mark = 'pick')`,
      bytes: sql<number>`total((
        select total(size) from photoFiles where photoId = photos.id and path not null))`,
    })
    .from(photos)
    .where(eq(photos.tripId, tripId))
    .get();
  return weight ?? { photos: 0, picks: 0, bytes: 0 };
}

export async function listIdsWithoutThumb(db: Db, tripId: string): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(eq(photos.tripId, tripId), isNull(photos.thumbPath)));
  return rows.map(({ id }) => id);
}

/** Everything that the trip owns goes with it. Gives the sightings that it had. */
export async function deleteTripRows(tx: Db, tripId: string): Promise<SightingKey[]> {
  const lost = await tx
    .delete(sightings)
    .where(eq(sightings.tripId, tripId))
    .returning({ tripId: sightings.tripId, taxonId: sightings.taxonId });
  await tx.delete(trips).where(eq(trips.id, tripId));
  return lost;
}
