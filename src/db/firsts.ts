import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { YearOpener } from '@/rules/firsts';
import {
  LEDGERS,
  type LifeState,
  type ShownFirst,
  type SightingKey,
  type TripFirst,
} from '@/types/firsts';

import { earliestFirst } from './appearances';
import type { Db } from './database';
import { built, listedRows } from './queryTools';
import { tripFirsts } from './schema/firsts';
import { appearances, sightings } from './schema/sightings';
import { isSeenBefore } from './seenBefore';
import { listedKeys } from './sightings';

/** Joins a sighting and its first. */
export const firstOfSighting = and(
  eq(tripFirsts.tripId, sightings.tripId),
  eq(tripFirsts.taxonId, sightings.taxonId),
);

/** Hops from year to year along an index, so the number of photos and trips does not matter. */
const openersQuery = built((db) => {
  const inLedger = sql`appearances where taxonId = years.taxonId and ledger = years.ledger`;
  const { tripId, taxonId, photoId } = appearances;
  return db
    .select({ tripId, taxonId, photoId, ledger: sql<YearOpener['ledger']>`ledger` })
    .from(appearances)
    .where(
      sql`rowid in (
        with recursive years (taxonId, ledger, year) as (
          select taxon.value, ledger.value, -1
          from json_each(${sql.placeholder('taxonIds')}) taxon,
            json_each(${JSON.stringify(LEDGERS)}) ledger
          union all
          select taxonId, ledger, (select min(year) from ${inLedger} and year > years.year)
          from years where year not null)
        select (
          select rowid from ${inLedger} and year = years.year
          order by ${sql.join(earliestFirst, sql`,`)} limit 1)
        from years)`,
    )
    .orderBy(...earliestFirst)
    .prepare();
});

/** In capture order. */
export async function listYearOpeners(db: Db, taxonIds: number[]): Promise<YearOpener[]> {
  return openersQuery(db).all({ taxonIds: JSON.stringify(taxonIds) });
}

const contendersQuery = built((db) =>
  db
    .select({
      tripId: sightings.tripId,
      taxonId: sightings.taxonId,
      counted: sightings.counted,
      firstPhotoId: sightings.firstPhotoId,
      heldKind: tripFirsts.kind,
      heldPhotoId: tripFirsts.photoId,
    })
    .from(
      sql`(${listedKeys} union
        select tripId, taxonId from tripFirsts
        where taxonId in (select taxonId from (${listedKeys})) and kind in ('lifer', 'yearFirst')
      ) contenders`,
    )
    .crossJoin(sightings)
    .leftJoin(tripFirsts, firstOfSighting)
    .where(sql`sightings.tripId = contenders.tripId and sightings.taxonId = contenders.taxonId`)
    .prepare(),
);

/** These sightings and those that may lose a lifer or year first to them, with what each holds. */
export async function listContenders(db: Db, keys: SightingKey[]) {
  return contendersQuery(db).all({ keys: JSON.stringify(keys) });
}

const writeQuery = built((db) =>
  db
    .insert(tripFirsts)
    .select(listedRows(tripFirsts))
    .onConflictDoUpdate({
      target: [tripFirsts.tripId, tripFirsts.taxonId],
      set: { kind: sql`excluded.kind`, photoId: sql`excluded.photoId` },
    })
    .prepare(),
);

export async function writeFirsts(db: Db, firsts: TripFirst[]): Promise<void> {
  if (firsts.length > 0) await writeQuery(db).run({ rows: JSON.stringify(firsts) });
}

export async function deleteFirsts(db: Db, keys: SightingKey[]): Promise<void> {
  if (keys.length === 0) return;
  await db
    .delete(tripFirsts)
    .where(sql`(tripId, taxonId) in (${listedKeys})`)
    .run({ keys: JSON.stringify(keys) });
}

const hasLifeState = (state: LifeState) => sql`not sightings.isDemo and exists (
  select 1 from lifeEntries where taxonId = sightings.taxonId and state = ${state})`;

/** Selects a `ShownFirst` from firsts joined with their sightings. */
export const shownFirstColumns = {
  ...getTableColumns(tripFirsts),
  pending: hasLifeState('pending').mapWith(Boolean),
  canReopen: hasLifeState('dismissed').mapWith(Boolean),
  seenBefore: sql`not sightings.isDemo
    and ${isSeenBefore(sql`sightings.taxonId`)}`.mapWith(Boolean),
};

const shownQuery = built((db) =>
  db
    .select(shownFirstColumns)
    .from(tripFirsts)
    .innerJoin(sightings, firstOfSighting)
    .where(eq(tripFirsts.tripId, sql.placeholder('tripId')))
    .orderBy(sightings.firstAt, sightings.taxonId)
    .prepare(),
);

/** One for each species that the trip counts, in the order in which they were met. */
export async function listTripFirsts(db: Db, tripId: string): Promise<ShownFirst[]> {
  return shownQuery(db).all({ tripId });
}
