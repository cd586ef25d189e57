import { and, between, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';

import { assignBursts, BURST_GAP_MS } from '@/rules/bursts';
import type { Span } from '@/utils/time';

import type { Db } from './database';
import { captureOrder } from './photos';
import { amongListed, built } from './queryTools';
import { detections } from './schema/detections';
import { photos } from './schema/photos';

/** Capture times within a trip. */
export type TripSpan = Span & { tripId: string };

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
  // A photo that has just moved still has its old burst's id. The plus keeps SQLite from walking the
  // whole trip for this test.
  const stillInTrip = sql`+${photos.tripId} = ${sql.placeholder('tripId')}`;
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
    .where(and(inArray(photos.id, ids), stillInTrip, isNotNull(photos.cameraTime)))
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
  if (moved.length === 0) return;
  const changes = JSON.stringify(moved.map((frame) => [frame.id, burstOf(frame)]));
  await db.run(sql`
    update photos set burstId = change.value ->> 1
    from json_each(${changes}) change where photos.id = change.value ->> 0`);
}

/** The frame itself, and the first frame of every burst or lone frame that it links to. */
const leadersQuery = built((db) =>
  db
    .select({ id: photos.id })
    .from(photos)
    .where(
      sql`id in (
        select coalesce(near.burstId, near.id)
        from photos frame
        cross join appearances own on own.photoId = frame.id
        cross join photos near on near.tripId = frame.tripId
          and near.takenAt > frame.takenAt - ${BURST_GAP_MS}
          and near.takenAt < frame.takenAt + ${BURST_GAP_MS}
        cross join appearances shared on shared.photoId = near.id and shared.taxonId = own.taxonId
        where frame.id = ${sql.placeholder('photoId')}
          and frame.cameraTime not null and near.cameraTime not null)`,
    )
    .orderBy(...captureOrder)
    .prepare(),
);

const mergeQuery = built((db) => {
  const burstId = sql.placeholder('burstId');
  return db
    .update(photos)
    .set({ burstId: sql`${burstId}` })
    .where(
      or(
        and(eq(photos.id, burstId), sql`+${photos.burstId} is null`),
        amongListed(photos.id, 'others'),
        amongListed(photos.burstId, 'others'),
      ),
    )
    .prepare();
});

/** A new frame can split no burst, so its neighbours decide, however long their bursts are. */
export async function joinBursts(db: Db, photoId: string): Promise<void> {
  const [burstId, ...others] = (await leadersQuery(db).all({ photoId })).map(({ id }) => id);
  if (others.length > 0) await mergeQuery(db).run({ burstId, others: JSON.stringify(others) });
}
