import { and, eq, notExists, sql } from 'drizzle-orm';

import type { Edition, TaxonList } from '@/taxa/taxonList';

import type { Db } from './database';
import {
  ebirdForms,
  taxa,
  taxonAliases,
  taxonEdition,
  taxonFamilies,
  taxonSplits,
} from './schema/taxa';
import { isCurrentSpecies } from './taxa';

/** Revision 0 means that no list has been written yet. */
export async function readEdition(db: Db) {
  const { revision, title, credit } = taxonEdition;
  const row = await db.select({ revision, title, credit }).from(taxonEdition).get();
  return row ?? { revision: 0, title: '', credit: '' };
}

export function countSpecies(db: Db): Promise<number> {
  return db.$count(taxa, isCurrentSpecies);
}

/** SQLite unpacks the rows itself: binding 14,000 of them from JavaScript would take seconds. */
const each = (rows: unknown[]) => sql`json_each(${JSON.stringify(rows)})`;

async function writeTaxa(tx: Db, list: TaxonList): Promise<void> {
  await tx.delete(taxonFamilies);
  await tx.run(sql`
    insert into ${taxonFamilies} (position, name, "order", searchText)
    select key, value ->> 0, value ->> 1, value ->> 2 from ${each(list.families)}`);

  await tx.update(taxa).set({ retired: true });
  // As JSONB a row is parsed once, not once for each column.
  await tx.run(sql`
    with listed as materialized (select key, jsonb(value) as value from ${each(list.taxa)})
    insert into ${taxa} (
      id, rank, parentId, scientificName, commonName, foldedName, family, "order",
      requiredShutterFlightS, requiredShutterPerchedS, extinct, ebirdCode, subspecies, sequence)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
      coalesce(family.name, ''), coalesce(family."order", ''),
      1.0 / (value ->> 7), 1.0 / (value ->> 8), value ->> 9, value ->> 10, value ->> 11, key
    from listed left join ${taxonFamilies} family on family.position = value ->> 6
    where true order by 1
    on conflict (id) do update set
      rank = excluded.rank, parentId = excluded.parentId,
      scientificName = excluded.scientificName, commonName = excluded.commonName,
      foldedName = excluded.foldedName, family = excluded.family, "order" = excluded."order",
      requiredShutterFlightS = excluded.requiredShutterFlightS,
      requiredShutterPerchedS = excluded.requiredShutterPerchedS,
      extinct = excluded.extinct, ebirdCode = excluded.ebirdCode,
      subspecies = excluded.subspecies, sequence = excluded.sequence, retired = false`);
}

async function writeOtherNames(tx: Db, list: TaxonList): Promise<void> {
  const isRetired = (table: typeof taxonAliases | typeof ebirdForms) =>
    tx
      .select({ id: taxa.id })
      .from(taxa)
      .where(and(eq(taxa.id, table.taxonId), eq(taxa.retired, true)));

  // A retired species keeps its names, so that its photos can still be found and exported.
  await tx.delete(taxonAliases).where(notExists(isRetired(taxonAliases)));
  await tx.run(sql`
    insert into ${taxonAliases} (taxonId, kind, name)
    select value ->> 0, value ->> 1, value ->> 2 from ${each(list.aliases)}`);

  await tx.delete(ebirdForms).where(notExists(isRetired(ebirdForms)));
  await tx.run(sql`
    insert into ${ebirdForms} (taxonId, code, scientificName, commonName, regions)
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
    from ${each(list.ebirdForms)}`);

  await tx.delete(taxonSplits);
  await tx.run(sql`
    insert into ${taxonSplits} (taxonId, fromId)
    select value ->> 0, value ->> 1 from ${each(list.splits)}`);
}

/** Makes `list` the current one. A taxon that it lacks is retired, never deleted. */
export async function writeList(tx: Db, edition: Edition, list: TaxonList): Promise<void> {
  await writeTaxa(tx, list);
  await writeOtherNames(tx, list);
  await tx.delete(taxonEdition);
  await tx.insert(taxonEdition).values({
    revision: edition.revision,
    title: edition.title,
    credit: list.credit,
    words: list.words,
  });
}
