import { and, desc, eq, sql } from 'drizzle-orm';

import type { FeedFrame } from '@/rules/feed';

import type { Db } from './database';
import { detections } from './schema/detections';
import { photos } from './schema/photos';

/** A trip's latest arrivals, newest first, each ranked by its main bird. */
export async function listLatestFrames(
  db: Db,
  tripId: string,
  limit: number,
): Promise<FeedFrame[]> {
  return db
    .select({
      id: photos.id,
      burstId: photos.burstId,
      liveGroup: photos.liveGroup,
      analysisState: photos.analysisState,
      mark: photos.mark,
      takenAt: photos.takenAt,
      merit: sql<number>`coalesce(${detections.merit}, 0)`,
      sharpness: sql<number>`coalesce(${detections.sharpness}, 0)`,
    })
    .from(photos)
    .leftJoin(detections, and(eq(detections.photoId, photos.id), eq(detections.position, 0)))
    .where(eq(photos.tripId, tripId))
    .orderBy(desc(photos.arrivedAt), desc(sql`${photos}.rowid`))
    .limit(limit);
}
