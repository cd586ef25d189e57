import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TaxonRank } from '@/types/taxon';

export const taxa = sqliteTable(
  'taxa',
  {
    id: integer().primaryKey(),
    rank: text().$type<TaxonRank>().notNull(),
    scientificName: text().notNull(),
    commonName: text().notNull(),
    family: text().notNull(),
    order: text().notNull(),
    requiredShutterFlightS: real().notNull(),
    requiredShutterPerchedS: real().notNull(),
    /** Position in the taxonomic sequence. */
    sequence: integer().notNull(),
  },
  (t) => [index('taxaByName').on(t.scientificName)],
);
