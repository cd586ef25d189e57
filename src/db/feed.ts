import { and, desc, eq, or, sql, type SQLWrapper } from 'drizzle-orm';

import type { FeedFrame } from '@/rules/feed';

import type { Db } from './database';
import { firstOfSighting, shownFirstColumns } from './firsts';
import { mainBirdOfPhoto } from './photoFilter';
import { amongListed, built } from './queryTools';
import { detections } from './schema/detections';
import { tripFirsts } from './schema/firsts';
import { photos } from './schema/photos';
import { sightings } from './schema/sightings';
import { taxa } from './schema/taxa';

export const latestFirst = [desc(photos.arrivedAt), desc(sql`${photos}.rowid`)];

/** One JSON text, because the feed is read at every arrival and mapping rows is slow with no JIT. */
const framesQuery = built((db) =>
  db
    .select({
      frames: sql`json_group_array(json_object(
        'id', photos.id, 'burstId', burstId, 'liveGroup', liveGroup, 'analysisState', analysisState,
        'mark', mark, 'takenAt', takenAt,
        'merit', coalesce(merit, 0), 'sharpness', coalesce(sharpness, 0)
      ) order by ${sql.join(latestFirst, sql`,`)})`.mapWith((json): FeedFrame[] =>
        JSON.parse(json),
      ),
    })
    .from(photos)
    .leftJoin(detections, mainBirdOfPhoto)
    .where(
      sql`photos.id in (
        with latest as (
          select id, burstId from photos where tripId = ${sql.placeholder('tripId')}
          order by ${sql.join(latestFirst, sql`,`)} limit ${sql.placeholder('limit')})
        select id from latest
        union all
        select * from (
          select id from photos
          where burstId in (select burstId from latest) and id not in (select id from latest)
          limit ${sql.placeholder('limit')}))`,
    )
    .prepare(),
);

/**
 * A trip's latest arrivals, newest first, each ranked by its main bird. A burst that the limit cuts
 * through is completed, with as many frames again at most.
 */
export async function listLatestFrames(db: Db, tripId: string, limit: number) {
  return (await framesQuery(db).get({ tripId, limit }))?.frames ?? [];
}

const rowKeyOf = (photoId: SQLWrapper) =>
  sql<string | null>`(select coalesce(burstId, id) from photos where id = ${photoId})`;

const firstsQuery = built((db) => {
  const firstKey = rowKeyOf(tripFirsts.photoId);
  const bestKey = rowKeyOf(sql`iif(bestScore is null, null, bestPhotoId)`);
  return db
    .select({ first: shownFirstColumns, commonName: taxa.commonName, firstKey, bestKey })
    .from(sightings)
    .innerJoin(tripFirsts, firstOfSighting)
    .innerJoin(taxa, eq(taxa.id, sightings.taxonId))
    .where(
      and(
        eq(sightings.tripId, sql.placeholder('tripId')),
        or(amongListed(firstKey, 'keys'), amongListed(bestKey, 'keys')),
      ),
    )
    .orderBy(taxa.sequence)
    .prepare();
});

/** The trip's species whose first or best lies in one of these bursts or lone photos. */
export async function listFeedFirsts(db: Db, tripId: string, keys: string[]) {
  return firstsQuery(db).all({ tripId, keys: JSON.stringify(keys) });
}
