import { and, eq, sql } from 'drizzle-orm';

import { localYear } from './appearances';
import type { Db } from './database';
import { firstOfSighting } from './firsts';
import { amongListed, built } from './queryTools';
import { lifeEntries, tripFirsts } from './schema/firsts';
import { sightings } from './schema/sightings';
import { taxa } from './schema/taxa';
import { trips } from './schema/trips';
import { isSeenBefore } from './seenBefore';

const standingsQuery = built((db) => {
  const year = localYear(sql.placeholder('takenAt'), sql.placeholder('utcOffsetMin'));
  return db
    .select({
      taxonId: taxa.id,
      scientificName: taxa.scientificName,
      commonName: taxa.commonName,
      tripIsOpen: sql`${trips.endedAt} is null`.mapWith(Boolean),
      dismissed: sql`${sightings.dismissed} is 1`.mapWith(Boolean),
      sure: sightings.sure,
      bestScore: sightings.bestScore,
      bestPhotoId: sightings.bestPhotoId,
      firstKind: tripFirsts.kind,
      firstPhotoId: tripFirsts.photoId,
      lifeState: lifeEntries.state,
      seenBefore: isSeenBefore(sql`taxa.id`).mapWith(Boolean),
      seenThatYear: sql`exists (
        select 1 from appearances where taxonId = taxa.id and ledger = 'real' and year = ${year}
      )`.mapWith(Boolean),
    })
    .from(taxa)
    .innerJoin(trips, and(eq(trips.id, sql.placeholder('tripId')), eq(trips.isDemo, false)))
    .leftJoin(sightings, and(eq(sightings.tripId, trips.id), eq(sightings.taxonId, taxa.id)))
    .leftJoin(tripFirsts, firstOfSighting)
    .leftJoin(lifeEntries, eq(lifeEntries.taxonId, taxa.id))
    .where(amongListed(taxa.id, 'taxonIds'))
    .prepare();
});

/** Without a time, `seenThatYear` is false. */
type Moment = { tripId: string; takenAt?: number; utcOffsetMin?: number };

export type Standing = Awaited<ReturnType<typeof listStandings>>[number];

/** How these taxa stand in a photo's trip and year and on the life list. The demo has none. */
export async function listStandings(db: Db, moment: Moment, taxonIds: number[]) {
  if (taxonIds.length === 0) return [];
  const { tripId, takenAt = null, utcOffsetMin = null } = moment;
  return standingsQuery(db).all({
    tripId,
    takenAt,
    utcOffsetMin,
    taxonIds: JSON.stringify(taxonIds),
  });
}
