import { and, between, eq, inArray, isNotNull, sql } from 'drizzle-orm';

import { assignBursts, BURST_GAP_MS } from '@/rules/bursts';
import { groupBy } from '@/utils/collections';

import type { Db } from './database';
import { captureOrder } from './photos';
import { among, built } from './queryTools';
import { detections } from './schema/detections';
import { photos } from './schema/photos';

/** Capture times within a trip, both ends included. */
export type TripSpan = { tripId: string; from: number; to: number };

/** The dated frames of a span, with the rest of every burst that reaches into it. */
const framesQuery = built((db) => {
  const inSpan = and(
    eq(photos.tripId, sql.placeholder('tripId')),
    between(photos.takenAt, sql.placeholder('from'), sql.placeholder('to')),
  );
  const touched = db.select({ burstId: photos.burstId }).from(photos).where(inSpan);
  const ids = db
    .select({ id: photos.id })
    .from(photos)
    .where(inSpan)
    .union(db.select({ id: photos.id }).from(photos).where(inArray(photos.burstId, touched)));
  return db
    .select({
      id: photos.id,
      takenAt: photos.takenAt,
      burstId: photos.burstId,
      taxonIds:
        sql`json_group_array(${detections.taxonId}) filter (where ${detections.id} not null)`.mapWith(
          (json: string): number[] => JSON.parse(json),
        ),
    })
    .from(photos)
    .leftJoin(detections, eq(detections.photoId, photos.id))
    .where(and(inArray(photos.id, ids), isNotNull(photos.cameraTime)))
    .groupBy(photos.id)
    .orderBy(...captureOrder)
    .prepare();
});

/** Sets the bursts right after frames in the span were added, renamed, moved or deleted. */
export async function recomputeBursts(db: Db, { tripId, from, to }: TripSpan): Promise<void> {
  const frames = await framesQuery(db).all({
    tripId,
    from: from - BURST_GAP_MS,
    to: to + BURST_GAP_MS,
  });
  const bursts = assignBursts(frames);
  const burstOf = (frame: { id: string }) => bursts.get(frame.id) ?? null;
  const moved = frames.filter((frame) => frame.burstId !== burstOf(frame));
  for (const [burstId, members] of groupBy(moved, burstOf)) {
    const ids = members.map((frame) => frame.id);
    await db.update(photos).set({ burstId }).where(among(photos.id, ids));
  }
}
