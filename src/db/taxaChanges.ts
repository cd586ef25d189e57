import { and, eq, exists, ne, notInArray, sql } from 'drizzle-orm';

import type { TaxonChange, SpeciesConcept } from '@/taxa/successors';
import type { TaxonReview } from '@/types/taxon';

import type { Db } from './database';
import { detections } from './schema/detections';
import { photos } from './schema/photos';
import { taxa, taxonChanges } from './schema/taxa';
import { findTaxonNames, taxonNameColumns } from './taxa';

const isRetiredSpecies = and(eq(taxa.rank, 'species'), eq(taxa.retired, true));

export function listRetiredSpecies(db: Db): Promise<SpeciesConcept[]> {
  const { id, scientificName, foldedName, subspecies } = taxa;
  return db
    .select({ id, scientificName, foldedName, subspecies })
    .from(taxa)
    .where(isRetiredSpecies);
}

/** Replaces what is known of retired species. A dismissed review stays dismissed. */
export async function writeChanges(tx: Db, changes: TaxonChange[]): Promise<void> {
  const retiredIds = tx.select({ id: taxa.id }).from(taxa).where(isRetiredSpecies);
  await tx.delete(taxonChanges).where(notInArray(taxonChanges.taxonId, retiredIds));
  await tx.run(sql`
    insert into ${taxonChanges} (taxonId, kind, successorIds)
    select value ->> 'taxonId', value ->> 'kind', value ->> 'successorIds'
    from json_each(${JSON.stringify(changes)}) where true
    on conflict (taxonId) do update set kind = excluded.kind, successorIds = excluded.successorIds`);
}

/** Dismissed birds are left out, since a new name would bring them back. */
const birdsUnderReview = (db: Db, taxonId: number | typeof taxonChanges.taxonId) =>
  db
    .select({ id: detections.id })
    .from(detections)
    .innerJoin(photos, and(eq(photos.id, detections.photoId), ne(photos.source, 'demo')))
    .where(and(eq(detections.taxonId, taxonId), eq(detections.dismissed, false)));

export async function listBirdsUnderReview(db: Db, taxonId: number): Promise<string[]> {
  return (await birdsUnderReview(db, taxonId)).map(({ id }) => id);
}

/** A review ends when it is dismissed, or when no photo has the old name any more. */
export async function listReviews(db: Db): Promise<TaxonReview[]> {
  const sightings = birdsUnderReview(db, taxonChanges.taxonId);
  const rows = await db
    .select({ kind: taxonChanges.kind, taxon: taxonNameColumns, ids: taxonChanges.successorIds })
    .from(taxonChanges)
    .innerJoin(taxa, eq(taxa.id, taxonChanges.taxonId))
    .where(and(eq(taxonChanges.dismissed, false), exists(sightings)))
    .orderBy(taxa.sequence);
  const names = await findTaxonNames(
    db,
    rows.flatMap(({ ids }) => ids),
  );
  return rows.map(({ kind, taxon, ids }) => ({
    kind,
    taxon,
    successors: ids.flatMap((id) => names.get(id) ?? []),
  }));
}

export async function dismissReview(db: Db, taxonId: number): Promise<void> {
  await db.update(taxonChanges).set({ dismissed: true }).where(eq(taxonChanges.taxonId, taxonId));
}

/** `chosenId` is the successor that the user photographed last. */
export type FollowedChange = { chosenId: number; successorIds: number[] };

/** Each retired species that the life list has only under a successor. */
export async function listFollowedChanges(db: Db): Promise<Map<number, FollowedChange>> {
  const rows = await db.values<[number, string, number]>(sql`
    select taxonId, successorIds, (
      select taxonId from lifeEntries cross join sightings using (taxonId)
      where taxonId in (select value from json_each(successorIds)) and not isDemo
      order by counted desc, firstAt desc limit 1) as chosenId
    from taxonChanges
    where taxonId not in (select taxonId from lifeEntries) and chosenId not null`);
  return new Map(
    rows.map(([id, all, chosenId]) => [id, { chosenId, successorIds: JSON.parse(all) }]),
  );
}
