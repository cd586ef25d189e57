import { getTableColumns, sql } from 'drizzle-orm';

import type { SightingKey } from '@/types/firsts';

import { bestFirst, earliestFirst } from './appearances';
import type { Db } from './database';
import { built } from './queryTools';
import { sightings } from './schema/sightings';

/** The JSON list of `SightingKey`s in the placeholder `keys`, as a table. */
export const listedKeys = sql`
  select value ->> 'tripId' as tripId, value ->> 'taxonId' as taxonId
  from json_each(${sql.placeholder('keys')})`;

const framesOf = (sighting: string) =>
  sql.raw(`appearances where tripId = ${sighting}.tripId and taxonId = ${sighting}.taxonId`);

const deriveQuery = built((db) => {
  const { tripId, taxonId, ...derived } = getTableColumns(sightings);
  const frames = framesOf('listed');
  return db
    .insert(sightings)
    .select(
      sql`
      select listed.tripId, listed.taxonId, trips.isDemo, (select count(*) from ${frames}),
        earliest.takenAt, earliest.photoId,
        best.photoId, best.detectionId, iif(best.rejected, null, best.score), best.rejected,
        earliest.counted,
        exists (select 1 from ${frames} and counted = 1 and sure = 1),
        exists (select 1 from ${frames} and confirmed = 1),
        best.dismissed
      from (${listedKeys}) listed
      cross join trips on trips.id = listed.tripId
      cross join appearances earliest on earliest.rowid = (
        select rowid from ${frames} order by counted desc, ${sql.join(earliestFirst, sql`,`)} limit 1)
      cross join appearances best on best.rowid = (
        select rowid from ${frames} order by ${sql.join(bestFirst, sql`,`)} limit 1)
      where true`,
    )
    .onConflictDoUpdate({
      target: [tripId, taxonId],
      set: Object.fromEntries(
        Object.keys(derived).map((name) => [name, sql.raw(`excluded.${name}`)]),
      ),
    })
    .prepare();
});

export async function deriveSightings(db: Db, keys: SightingKey[]): Promise<void> {
  if (keys.length > 0) await deriveQuery(db).run({ keys: JSON.stringify(keys) });
}

const deleteEmptyQuery = built((db) =>
  db
    .delete(sightings)
    .where(
      sql`(tripId, taxonId) in (${listedKeys})
        and not exists (select 1 from ${framesOf('sightings')})`,
    )
    .prepare(),
);

/** Their firsts go with them. */
export async function deleteEmptySightings(db: Db, keys: SightingKey[]): Promise<void> {
  if (keys.length > 0) await deleteEmptyQuery(db).run({ keys: JSON.stringify(keys) });
}
