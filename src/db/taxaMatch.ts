import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';

import { foldName, nameKey } from '@/taxa/foldName';
import type { NameMatch, TaxonName } from '@/types/taxon';
import { groupBy } from '@/utils/collections';

import type { Db } from './database';
import { among } from './queryTools';
import { taxa, taxonAliases, taxonSplits } from './schema/taxa';
import { isCurrentSpecies, taxonNameColumns } from './taxa';

/** Finds species for names, each under the `nameKey` of the name that found it. */
type Lookup = (db: Db, names: string[]) => Promise<{ key: string; species: TaxonName }[]>;

const keyOf = (name: SQLWrapper) => sql<string>`replace(lower(${name}), ' ', '')`;

const byOwnName =
  (column: SQLWrapper): Lookup =>
  (db, names) =>
    db
      .select({ key: keyOf(column), species: taxonNameColumns })
      .from(taxa)
      .where(and(isCurrentSpecies, among(keyOf(column), names.map(nameKey))));

const byAlias =
  (kind: 'scientific' | 'english'): Lookup =>
  (db, names) =>
    db
      .select({ key: keyOf(taxonAliases.name), species: taxonNameColumns })
      .from(taxonAliases)
      .innerJoin(taxa, and(eq(taxa.id, taxonAliases.taxonId), isCurrentSpecies))
      .where(and(eq(taxonAliases.kind, kind), among(keyOf(taxonAliases.name), names.map(nameKey))))
      .orderBy(sql`${taxonAliases}.rowid`);

/** Another list may count one of our subspecies as a species. */
const bySubspecies: Lookup = (db, names) => {
  const binomials = names
    .map((name) =>
      foldName(name)
        .replace(/^./, (first) => first.toUpperCase())
        .split(' '),
    )
    .filter((words) => words.length === 2);
  return db
    .select({ key: keyOf(sql`(value ->> 0) || (value ->> 1)`), species: taxonNameColumns })
    .from(sql`json_each(${JSON.stringify(binomials)})`)
    .crossJoin(taxa)
    .where(
      sql`${taxa.scientificName} between (value ->> 0) || ' ' and (value ->> 0) || ' ~'
        and instr(' ' || ${taxa.subspecies} || ' ', ' ' || (value ->> 1) || ' ')
        and ${isCurrentSpecies}`,
    );
};

async function match(db: Db, names: string[], lookups: Lookup[]): Promise<Map<string, NameMatch>> {
  const rows = await Promise.all(lookups.map((lookup) => lookup(db, names)));
  const found = groupBy(rows.flat(), ({ key }) => key);
  const splits = await db
    .select({ fromId: taxonSplits.fromId, species: taxonNameColumns })
    .from(taxonSplits)
    .innerJoin(taxa, eq(taxa.id, taxonSplits.taxonId));
  const splitFrom = groupBy(splits, ({ fromId }) => fromId);

  const matches = new Map<string, NameMatch>();
  for (const name of names) {
    const hits = found.get(nameKey(name));
    if (!hits) continue;
    const { species } = hits[0];
    const others = [...hits, ...(splitFrom.get(species.id) ?? [])].map((hit) => hit.species);
    const alternatives = new Map(others.map((other) => [other.id, other]));
    alternatives.delete(species.id);
    matches.set(name, { species, alternatives: [...alternatives.values()] });
  }
  return matches;
}

/** Matches two-word names by the list, then older names, then subspecies. It never guesses. */
export function matchScientificNames(db: Db, names: string[]): Promise<Map<string, NameMatch>> {
  return match(db, names, [byOwnName(taxa.scientificName), byAlias('scientific'), bySubspecies]);
}

/** Matches by the list's English names, then eBird's, whatever their case, accents or hyphens. */
export function matchEnglishNames(db: Db, names: string[]): Promise<Map<string, NameMatch>> {
  return match(db, names, [byOwnName(taxa.foldedName), byAlias('english')]);
}
