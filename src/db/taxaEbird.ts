import { eq, sql } from 'drizzle-orm';

import type { EbirdNames } from '@/types/taxon';
import { groupBy } from '@/utils/collections';

import type { Db } from './database';
import { among } from './queryTools';
import { ebirdForms, taxa, taxonSplits } from './schema/taxa';

/** What eBird calls each of these species. One that eBird lacks keeps our names. */
export async function findEbirdNames(db: Db, ids: number[]): Promise<Map<number, EbirdNames>> {
  const { code, scientificName, commonName, regions } = ebirdForms;
  const rows = await db
    .select({
      id: taxa.id,
      own: {
        code: taxa.ebirdCode,
        scientificName: taxa.scientificName,
        commonName: taxa.commonName,
      },
      form: { code, scientificName, commonName, regions },
      isSplit: sql`exists (select 1 from ${taxonSplits} split
        where ${taxa.id} in (split.taxonId, split.fromId))`.mapWith(Boolean),
    })
    .from(taxa)
    .leftJoin(ebirdForms, eq(ebirdForms.taxonId, taxa.id))
    .where(among(taxa.id, ids));

  const names = new Map<number, EbirdNames>();
  for (const [id, group] of groupBy(rows, (row) => row.id)) {
    names.set(id, {
      relation: group.length > 1 ? 'lump' : group[0].isSplit ? 'split' : 'same',
      forms: group.map(({ own, form }) => form ?? { ...own, regions: [] }),
    });
  }
  return names;
}
