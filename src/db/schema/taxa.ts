import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Region, TaxonRank, TaxonReview } from '@/types/taxon';

import { flag, json } from './columns';

export const taxa = sqliteTable(
  'taxa',
  {
    id: integer().primaryKey(),
    rank: text().$type<TaxonRank>().notNull(),
    /** A species' genus, a genus' family, or "bird sp." for a family. */
    parentId: integer(),
    scientificName: text().notNull(),
    commonName: text().notNull(),
    /** The common name after `foldName`. */
    foldedName: text().notNull(),
    family: text().notNull(),
    order: text().notNull(),
    requiredShutterFlightS: real().notNull(),
    requiredShutterPerchedS: real().notNull(),
    /** Position in the taxonomic sequence. */
    sequence: integer().notNull(),
    extinct: flag(),
    /** Set where eBird has this species under the same two names. */
    ebirdCode: text(),
    /** Epithets, with spaces between. */
    subspecies: text().notNull(),
    /** The current list lacks it. The row stays for the photos and models that name it. */
    retired: flag(),
  },
  (t) => [index('taxaByName').on(t.scientificName)],
);

/** One row, for the list that the other tables hold. */
export const taxonEdition = sqliteTable('taxonEdition', {
  revision: integer().primaryKey(),
  title: text().notNull(),
  credit: text().notNull(),
  words: json<string[]>().notNull(),
});

export const taxonFamilies = sqliteTable('taxonFamilies', {
  position: integer().primaryKey(),
  name: text().notNull(),
  order: text().notNull(),
  /** The folded words that find every member: family, order and English names. */
  searchText: text().notNull(),
});

/** Other names of a species, folded. */
export const taxonAliases = sqliteTable('taxonAliases', {
  taxonId: integer().notNull(),
  kind: text().$type<'scientific' | 'english'>().notNull(),
  name: text().notNull(),
});

/** eBird's species, where they differ from ours in name or number. */
export const ebirdForms = sqliteTable('ebirdForms', {
  taxonId: integer().notNull(),
  code: text().notNull(),
  scientificName: text().notNull(),
  commonName: text().notNull(),
  regions: json<Region[]>().notNull(),
});

/** Species that eBird's list still counts as part of another. */
export const taxonSplits = sqliteTable('taxonSplits', {
  taxonId: integer().notNull(),
  fromId: integer().notNull(),
});

/** What became of each retired species. */
export const taxonChanges = sqliteTable('taxonChanges', {
  taxonId: integer()
    .primaryKey()
    .references(() => taxa.id),
  kind: text().$type<TaxonReview['kind']>().notNull(),
  successorIds: json<number[]>().notNull(),
  /** The user chose to keep the old name. */
  dismissed: flag(),
});
