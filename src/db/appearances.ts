import { desc, sql, type SQLWrapper } from 'drizzle-orm';

import { MIN_CONFIDENCE, SURE_CONFIDENCE } from '@/rules/score';
import type { SightingKey } from '@/types/firsts';

import type { TripSpan } from './bursts';
import type { Db } from './database';
import { amongListed, built } from './queryTools';
import { appearances } from './schema/sightings';

/** Scored frames lead, rejected and dismissed ones come last, and a tie goes to the earlier. */
export const bestFirst = [
  appearances.dismissed,
  appearances.rejected,
  desc(appearances.score),
  desc(appearances.merit),
  appearances.takenAt,
  appearances.stem,
  appearances.photoId,
];

export const earliestFirst = [appearances.takenAt, appearances.stem, appearances.photoId];

export const localYear = (takenAt: SQLWrapper, utcOffsetMin: SQLWrapper) =>
  sql`cast(strftime('%Y', ${takenAt} / 1000.0 + ${utcOffsetMin} * 60, 'unixepoch') as integer)`;

const ofListedPhotos = amongListed(appearances.photoId, 'photoIds');

const footprintQuery = built((db) =>
  db
    .select({
      tripId: appearances.tripId,
      taxonId: appearances.taxonId,
      from: sql<number>`min(takenAt)`,
      to: sql<number>`max(takenAt)`,
    })
    .from(appearances)
    .where(ofListedPhotos)
    .groupBy(appearances.tripId, appearances.taxonId)
    .prepare(),
);

/** The sightings that the photos are part of, each with the capture times that they span. */
export async function listFootprint(db: Db, ids: string[]): Promise<(SightingKey & TripSpan)[]> {
  return footprintQuery(db).all({ photoIds: JSON.stringify(ids) });
}

const clearQuery = built((db) => db.delete(appearances).where(ofListedPhotos).prepare());

/** The best bird of a taxon makes the row, and others in the photo can only raise its standing. */
const deriveQuery = built((db) =>
  db
    .insert(appearances)
    .select(
      sql`
      select photoId, taxonId, id, tripId, takenAt, stem,
        ${localYear(sql`takenAt`, sql`utcOffsetMin`)}, mark = 'reject', score, merit,
        case when not named then null when isDemo then 'demo'
          when dismissed then 'dismissed' else 'real' end,
        named and not dismissed,
        named and not dismissed and confidence >= ${SURE_CONFIDENCE},
        named and not dismissed and (confirmed or corrected),
        dismissed
      from (
        select detections.*, tripId, takenAt, photos.utcOffsetMin, stem, mark, isDemo,
          taxa.rank = 'species' and confidence >= ${MIN_CONFIDENCE} as named
        from detections
        cross join photos on photos.id = photoId
        cross join trips on trips.id = tripId
        cross join taxa on taxa.id = taxonId
        where ${amongListed(sql`photoId`, 'photoIds')})
      order by dismissed, named desc, score desc, merit desc, position`,
    )
    .onConflictDoUpdate({
      target: [appearances.photoId, appearances.taxonId],
      set: {
        ledger: sql`coalesce(ledger, excluded.ledger)`,
        counted: sql`counted or excluded.counted`,
        sure: sql`sure or excluded.sure`,
        confirmed: sql`confirmed or excluded.confirmed`,
      },
    })
    .prepare(),
);

export async function deriveAppearances(db: Db, ids: string[]): Promise<void> {
  const photoIds = JSON.stringify(ids);
  await clearQuery(db).run({ photoIds });
  await deriveQuery(db).run({ photoIds });
}

const copyMarksQuery = built((db) => {
  const isReject = sql`(select mark = 'reject' from photos where photos.id = photoId)`;
  return db
    .update(appearances)
    .set({ rejected: sql`not rejected` })
    .where(sql`${ofListedPhotos} and rejected <> ${isReject}`)
    .prepare();
});

export async function copyMarksToAppearances(db: Db, ids: string[]): Promise<void> {
  await copyMarksQuery(db).run({ photoIds: JSON.stringify(ids) });
}
