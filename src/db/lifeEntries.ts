import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { MIN_CONFIDENCE } from '@/rules/score';
import type { LifeEntry } from '@/types/firsts';
import type { TaxonName } from '@/types/taxon';

import type { Db } from './database';
import { among, amongListed, built, listedRows } from './queryTools';
import { detections } from './schema/detections';
import { lifeEntries } from './schema/firsts';
import { taxa } from './schema/taxa';
import { taxonNameColumns } from './taxa';

/** In a query on `lifeEntries`: the bird to show, from the chosen cover or else the best shot. */
export const coverDetectionId = sql<string>`coalesce(
  (select detectionId from appearances
    where photoId = lifeEntries.coverPhotoId and taxonId = lifeEntries.taxonId),
  (select bestDetectionId from sightings where taxonId = lifeEntries.taxonId and isDemo = 0
    order by counted desc, allRejected, bestScore desc, firstAt limit 1))`;

/** In a query on `lifeEntries`: the bird in the first photo. */
export const liferDetectionId = sql<string>`(
  select detectionId from appearances
  where photoId = lifeEntries.firstPhotoId and taxonId = lifeEntries.taxonId)`;

/** In a query on `lifeEntries`: the name is sure in some frame of the trip that holds the lifer. */
export const isSureLifer = sql`(
  select sure from sightings where taxonId = lifeEntries.taxonId
    and tripId = (select tripId from photos where id = lifeEntries.firstPhotoId))`.mapWith(Boolean);

const entriesQuery = built((db) =>
  db
    .select({
      entry: getTableColumns(lifeEntries),
      coverIsLost: sql`coverPhotoId not null and not exists (
        select 1 from appearances
        where photoId = coverPhotoId and taxonId = lifeEntries.taxonId and ledger = 'real'
      )`.mapWith(Boolean),
    })
    .from(lifeEntries)
    .where(amongListed(lifeEntries.taxonId, 'taxonIds'))
    .prepare(),
);

/** Each entry, and whether its chosen cover has ceased to be a photo of the species. */
export async function checkLifeEntries(db: Db, taxonIds: number[]) {
  return entriesQuery(db).all({ taxonIds: JSON.stringify(taxonIds) });
}

export async function findLifeEntries(db: Db, taxonIds: number[]): Promise<LifeEntry[]> {
  return (await checkLifeEntries(db, taxonIds)).map(({ entry }) => entry);
}

const writeQuery = built((db) =>
  db
    .insert(lifeEntries)
    .select(listedRows(lifeEntries))
    .onConflictDoUpdate({
      target: lifeEntries.taxonId,
      set: {
        state: sql`excluded.state`,
        firstPhotoId: sql`excluded.firstPhotoId`,
        coverPhotoId: sql`excluded.coverPhotoId`,
        confirmedAt: sql`excluded.confirmedAt`,
      },
    })
    .prepare(),
);

export async function writeLifeEntries(db: Db, entries: LifeEntry[]): Promise<void> {
  if (entries.length > 0) await writeQuery(db).run({ rows: JSON.stringify(entries) });
}

export async function deleteLifeEntries(db: Db, taxonIds: number[]): Promise<void> {
  if (taxonIds.length > 0) await db.delete(lifeEntries).where(among(lifeEntries.taxonId, taxonIds));
}

export async function listSurePending(db: Db): Promise<LifeEntry[]> {
  return db
    .select()
    .from(lifeEntries)
    .where(and(eq(lifeEntries.state, 'pending'), isSureLifer));
}

async function listConfirmed(db: Db, condition: SQL): Promise<TaxonName[]> {
  return db
    .select(taxonNameColumns)
    .from(lifeEntries)
    .innerJoin(taxa, eq(taxa.id, lifeEntries.taxonId))
    .where(and(eq(lifeEntries.state, 'confirmed'), condition))
    .orderBy(taxa.sequence);
}

/** Confirmed species that no other trip has. */
export function listConfirmedOnlyInTrip(db: Db, tripId: string): Promise<TaxonName[]> {
  return listConfirmed(
    db,
    sql`lifeEntries.taxonId in (select taxonId from sightings where tripId = ${tripId})
      and not exists (
        select 1 from sightings
        where taxonId = lifeEntries.taxonId and isDemo = 0 and counted = 1 and tripId <> ${tripId})`,
  );
}

/** Confirmed species that have no bird but these. */
export function listConfirmedOnlyAs(db: Db, detectionIds: string[]): Promise<TaxonName[]> {
  const isListed = among(detections.id, detectionIds);
  return listConfirmed(
    db,
    sql`lifeEntries.taxonId in (select taxonId from detections where ${isListed})
      and not exists (
        select 1 from detections cross join appearances using (photoId, taxonId)
        where taxonId = lifeEntries.taxonId and not ${isListed} and ledger = 'real'
          and confidence >= ${MIN_CONFIDENCE} and not detections.dismissed)`,
  );
}
