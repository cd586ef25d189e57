import type { TaxonReview } from '@/types/taxon';
import { groupBy } from '@/utils/collections';

import type { TaxonList } from './taxonList';

export type SpeciesConcept = {
  id: number;
  scientificName: string;
  foldedName: string;
  subspecies: string;
};

export type TaxonChange = { taxonId: number; kind: TaxonReview['kind']; successorIds: number[] };

const genusOf = ({ scientificName }: SpeciesConcept) => scientificName.split(' ')[0];

const epithetsOf = ({ scientificName, subspecies }: SpeciesConcept) =>
  `${scientificName} ${subspecies}`.trim().split(' ').slice(1);

function indexList({ taxa, aliases }: TaxonList) {
  const species = taxa
    .filter((row) => row[1] === 'species')
    .map((row) => ({
      id: row[0],
      scientificName: row[3],
      foldedName: row[5],
      subspecies: row[11],
    }));
  const byId = new Map(species.map((one) => [one.id, one]));
  const byScientific = groupBy(species, (one) => one.scientificName.toLowerCase());
  const byEnglish = groupBy(species, (one) => one.foldedName);
  const byAlias = groupBy(aliases, (alias) => alias[2]);
  return {
    byGenus: groupBy(species, genusOf),
    named: (name: string): SpeciesConcept[] => [
      ...(byScientific.get(name) ?? byEnglish.get(name) ?? []),
      ...(byAlias.get(name) ?? []).flatMap(([id]) => byId.get(id) ?? []),
    ],
  };
}

/**
 * Finds what each retired species has become in `list`. A split raises subspecies to species and a
 * lump does the reverse, so a successor has the old name or shares an epithet within the genus.
 */
export function traceChanges(retired: SpeciesConcept[], list: TaxonList): TaxonChange[] {
  if (retired.length === 0) return [];
  const { byGenus, named } = indexList(list);

  return retired.map((old) => {
    const epithets = epithetsOf(old);
    const byScientific = named(old.scientificName.toLowerCase());
    const namesakes = byScientific.length > 0 ? byScientific : named(old.foldedName);
    const relatives = [old, ...namesakes]
      .flatMap((one) => byGenus.get(genusOf(one)) ?? [])
      .filter((one) => epithetsOf(one).some((epithet) => epithets.includes(epithet)));
    const successorIds = [...new Set([...namesakes, ...relatives].map(({ id }) => id))];
    const kind = successorIds.length > 1 ? 'split' : successorIds.length === 1 ? 'lump' : 'removed';
    return { taxonId: old.id, kind, successorIds };
  });
}
