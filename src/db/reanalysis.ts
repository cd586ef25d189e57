import { and, eq, isNotNull, ne, sql } from 'drizzle-orm';

import type { Db } from './database';
import { isSettled } from './detections';
import { among, built } from './queryTools';
import { detections, focusMaps, notBirds } from './schema/detections';
import { photos } from './schema/photos';

/** Gives how many photos it queued. They go behind whatever the camera sends meanwhile. */
export async function requeueTrip(db: Db, tripId: string): Promise<number> {
  const queued = await db
    .update(photos)
    .set({ analysisState: 'pending', liveGroup: 0 })
    .where(
      and(
        eq(photos.tripId, tripId),
        sql`+${photos.analysisState} = 'done'`,
        isNotNull(photos.picturePath),
        ne(photos.source, 'demo'),
      ),
    )
    .returning({ id: photos.id });
  return queued.length;
}

/** They keep their place in the queue. An analysis that is under way is not saved. */
export async function requeuePhotos(db: Db, ids: string[]): Promise<void> {
  const hasBegun = sql`+${photos.analysisState} in ('analyzing', 'done')`;
  await db
    .update(photos)
    .set({ analysisState: 'pending', attempts: 0 })
    .where(and(among(photos.id, ids), hasBegun, isNotNull(photos.picturePath)));
}

const earlierQuery = built((db) => {
  const photoId = sql.placeholder('photoId');
  const columns = ({ id, bbox, cropPath }: typeof detections | typeof notBirds) => {
    return { id, bbox, cropPath };
  };
  return db
    .select({ ...columns(detections), settled: sql`${isSettled}`.mapWith(Boolean) })
    .from(detections)
    .where(eq(detections.photoId, photoId))
    .unionAll(
      db
        .select({ ...columns(notBirds), settled: sql<boolean>`1` })
        .from(notBirds)
        .where(eq(notBirds.photoId, photoId)),
    )
    .prepare();
});

/** What an earlier analysis found, and whether the user has since ruled on it. */
export async function listEarlierFindings(db: Db, photoId: string) {
  return earlierQuery(db).all({ photoId });
}

export async function deleteDetections(db: Db, ids: string[]): Promise<void> {
  await db.delete(detections).where(among(detections.id, ids));
  await db.delete(focusMaps).where(among(focusMaps.detectionId, ids));
}
