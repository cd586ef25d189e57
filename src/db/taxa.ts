import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Lineage, Taxon, TaxonName } from '@/types/taxon';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { among, amongListed, built } from './queryTools';
import { taxa } from './schema/taxa';

/** Selects a `TaxonName`. */
export const taxonNameColumns = {
  id: taxa.id,
  rank: taxa.rank,
  scientificName: taxa.scientificName,
  commonName: taxa.commonName,
};

/** Selects a `Taxon`. */
export const taxonColumns = {
  ...taxonNameColumns,
  family: taxa.family,
  order: taxa.order,
  requiredShutterFlightS: taxa.requiredShutterFlightS,
  requiredShutterPerchedS: taxa.requiredShutterPerchedS,
};

export const isCurrentSpecies = sql`${taxa.rank} = 'species' and not ${taxa.retired}`;

const taxaById = built((db) =>
  db
    .select(taxonColumns)
    .from(taxa)
    .where(amongListed(taxa.id, 'ids'))
    .orderBy(taxa.sequence)
    .prepare(),
);

/** In taxonomic sequence; an unknown id is left out. */
export function findTaxa(db: Db, ids: readonly number[]): Promise<Taxon[]> {
  return taxaById(db).all({ ids: JSON.stringify(ids) });
}

export async function findTaxonNames(db: Db, ids: number[]): Promise<Map<number, TaxonName>> {
  const rows = await db.select(taxonNameColumns).from(taxa).where(among(taxa.id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Retired species are included, since a model pack may be older than the list. They come first, so
 * that in a map by name the current species wins.
 */
export async function listLineages(db: Db): Promise<Lineage[]> {
  const genus = alias(taxa, 'genus');
  const living = db
    .select({
      lineage: sql`json_object('id', ${taxa.id}, 'scientificName', ${taxa.scientificName},
        'genusId', ${genus.id}, 'familyId', ${genus.parentId})`.as('lineage'),
    })
    .from(taxa)
    .innerJoin(genus, eq(genus.id, taxa.parentId))
    .where(and(eq(taxa.rank, 'species'), eq(taxa.extinct, false)))
    .orderBy(desc(taxa.retired), taxa.sequence);
  return readJson(db, sql`select json_group_array(json(lineage)) from ${living}`);
}
