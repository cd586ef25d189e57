import { createHash } from 'node:crypto';

import { medianNeed, speciesNeed } from '@/rules/shutterSpeeds';
import { foldName } from '@/taxa/foldName';
import type { TaxonList, TaxonRow } from '@/taxa/taxonList';
import { ANY_BIRD_ID, type TaxonName } from '@/types/taxon';
import { groupBy } from '@/utils/collections';

import { guildsOf, kindsOf } from './familyNames';
import type { Species } from './sources';

/** Genera and families have no Avibase id. Theirs follows from the name, above Avibase's 32 bits. */
function groupId(name: string): number {
  return 2 ** 32 + createHash('sha256').update(name).digest().readUInt32BE();
}

/** "Bird sp.", then each family followed by its genera, each genus followed by its species. */
export function buildTree(
  species: Species[],
  ebirdCodes: Map<number, string>,
): Pick<TaxonList, 'families' | 'taxa'> {
  const families: TaxonList['families'] = [];
  const taxa: TaxonRow[] = [];

  function add(taxon: TaxonName, parentId: number | null, members: Species[], epithets = '') {
    const { flight, perched } = medianNeed(members.map(speciesNeed));
    const isRoot = parentId === null;
    taxa.push([
      taxon.id,
      taxon.rank,
      parentId,
      taxon.scientificName,
      taxon.commonName,
      foldName(taxon.commonName),
      isRoot ? null : families.length - 1,
      flight,
      perched,
      !isRoot && members.every(({ extinct }) => extinct) ? 1 : 0,
      ebirdCodes.get(taxon.id) ?? null,
      epithets,
    ]);
  }

  function addGenus(genus: string, familyId: number, members: Species[]) {
    const id = groupId(genus);
    add(
      { id, rank: 'genus', scientificName: genus, commonName: `${genus} sp.` },
      familyId,
      members,
    );
    for (const one of members)
      add({ ...one, rank: 'species' }, id, [one], one.subspecies.join(' '));
  }

  function addFamily(family: string, order: string, members: Species[]) {
    const id = groupId(family);
    const kinds = kindsOf(family, members);
    const commonName = `${kinds[0]} family`;
    const words = [family, order, ...kinds, ...guildsOf(family, order)];
    families.push([family, order, foldName(words.join(' '))]);
    add({ id, rank: 'family', scientificName: family, commonName }, ANY_BIRD_ID, members);
    groupBy(members, (one) => one.genus).forEach((inGenus, genus) => addGenus(genus, id, inGenus));
  }

  add({ id: ANY_BIRD_ID, rank: 'bird', scientificName: 'Aves', commonName: 'Bird sp.' }, null, []);
  for (const [order, inOrder] of groupBy(species, (one) => one.order)) {
    groupBy(inOrder, (one) => one.family).forEach((members, family) =>
      addFamily(family, order, members),
    );
  }
  return { families, taxa };
}
