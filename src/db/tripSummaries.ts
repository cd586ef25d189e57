import { desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { TripFigures, TripSummary } from '@/types/journal';
import type { Paging } from '@/types/paging';

import type { Db } from './database';
import { frameOfBird, frameOfPhoto } from './frames';
import { jsonObject } from './jsonRows';
import { built } from './queryTools';
import { trips } from './schema/trips';
import { isSeenBefore } from './seenBefore';

/** The demo has no part in the life list, so its lifers need no confirming. */
const countLifers = (state: 'confirmed' | 'pending') => sql`(
  select count(*) from tripFirsts
  where tripId = trips.id and kind = 'lifer' and ${state} = iif(trips.isDemo, 'confirmed', (
    select state from lifeEntries where taxonId = tripFirsts.taxonId
      and not ${isSeenBefore(sql`tripFirsts.taxonId`)})))`;

const bestBird = sql`(
  select bestDetectionId from sightings where sightings.tripId = trips.id
  order by sightings.dismissed, allRejected, bestScore desc, firstAt limit 1)`;

const firstPicture = (condition: SQL) => sql`(
  select id from photos where tripId = trips.id and thumbPath not null and ${condition}
  order by takenAt, stem limit 1)`;

const birdlessCover = sql`coalesce(${firstPicture(sql`mark <> 'reject'`)}, ${firstPicture(sql`true`)})`;

/** In a query on `trips`. */
export const tripCoverPhotoId = sql`coalesce(
  (select photoId from detections where id = ${bestBird}), ${birdlessCover})`;

const figures = jsonObject<TripFigures>({
  photos: sql`(select count(*) from photos where tripId = trips.id)`,
  picks: sql`(select count(*) from photos where tripId = trips.id and mark = 'pick')`,
  species: sql`(select count(*) from sightings where tripId = trips.id and counted)`,
  lifers: countLifers('confirmed'),
  possibleLifers: countLifers('pending'),
  cover: sql`json(coalesce(${frameOfBird(bestBird)}, ${frameOfPhoto(birdlessCover)}))`,
}).mapWith((json: string): TripFigures => JSON.parse(json));

const summaries = (db: Db) => db.select({ trip: getTableColumns(trips), figures }).from(trips);

const pageQuery = built((db) =>
  summaries(db)
    .orderBy(desc(trips.startedAt), desc(sql`rowid`))
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare(),
);

/** Newest first. */
export async function listTripSummaries(db: Db, page: Paging): Promise<TripSummary[]> {
  return (await pageQuery(db).all(page)).map((row) => ({ trip: row.trip, ...row.figures }));
}

const oneQuery = built((db) =>
  summaries(db)
    .where(eq(trips.id, sql.placeholder('id')))
    .prepare(),
);

export async function findTripSummary(db: Db, id: string): Promise<TripSummary | null> {
  const row = await oneQuery(db).get({ id });
  return row ? { trip: row.trip, ...row.figures } : null;
}
