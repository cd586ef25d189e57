import { foldName, nameKey } from '@/taxa/foldName';
import type { TaxonList } from '@/taxa/taxonList';
import { groupBy } from '@/utils/collections';

import { FORM_REGIONS, OTHER_NAMES, RENAMED, SPLITS } from './overrides';
import type { EbirdSpecies, Sources, Species } from './sources';

type Index = ReturnType<typeof indexSpecies>;

function indexSpecies(species: Species[]) {
  const byScientific = new Map(species.map((one) => [one.scientificName, one]));
  const byEnglish = new Map(species.map((one) => [nameKey(one.commonName), one]));
  const bySubspecies = new Map(
    species.flatMap((one) => one.subspecies.map((epithet) => [`${one.genus} ${epithet}`, one])),
  );

  function named(name: string): Species {
    const found = byScientific.get(name);
    if (!found) throw new Error(`An override names ${name}, which AviList does not have.`);
    return found;
  }

  return {
    byScientific,
    named,
    splitFrom: ({ scientificName, genus }: Species) =>
      (SPLITS[scientificName] ?? []).map((epithet) => named(`${genus} ${epithet}`)),
    match: ({ scientificName, commonName }: EbirdSpecies) =>
      byScientific.get(RENAMED[scientificName] ?? scientificName) ??
      byEnglish.get(nameKey(commonName)) ??
      bySubspecies.get(scientificName),
  };
}

function aliasesOf({ ebird, olderEbird }: Sources, index: Index): TaxonList['aliases'] {
  const aliases = new Map<string, TaxonList['aliases'][number]>();
  function add(species: Species, kind: 'scientific' | 'english', name: string) {
    const own = [species.scientificName, species.commonName].map(foldName);
    const folded = foldName(name);
    if (!own.includes(folded)) aliases.set(`${species.id} ${folded}`, [species.id, kind, folded]);
  }

  const byCode = new Map(ebird.map((form) => [form.code, index.match(form)]));
  for (const form of [...ebird, ...olderEbird]) {
    const species =
      index.byScientific.get(form.scientificName) ?? byCode.get(form.code) ?? index.match(form);
    if (!species) continue;
    add(species, 'scientific', form.scientificName);
    for (const part of [species, ...index.splitFrom(species)])
      add(part, 'english', form.commonName);
  }
  for (const [scientificName, names] of Object.entries(OTHER_NAMES)) {
    for (const name of names) add(index.named(scientificName), 'english', name);
  }
  return [...aliases.values()];
}

/** Ties eBird's names, present and past, to AviList's species. */
export function joinEbird(sources: Sources) {
  const index = indexSpecies(sources.species);
  const formsOf = groupBy(sources.ebird, index.match);
  const unmatched = formsOf.get(undefined) ?? [];

  const codes = new Map<number, string>();
  const ebirdForms: TaxonList['ebirdForms'] = [];
  for (const [species, forms] of formsOf) {
    if (!species) continue;
    if (forms.filter((form) => !FORM_REGIONS[form.scientificName]).length !== 1) {
      throw new Error(`All but one eBird form of ${species.scientificName} need a region.`);
    }
    for (const { code, scientificName, commonName } of forms) {
      const regions = FORM_REGIONS[scientificName] ?? [];
      const agrees = scientificName === species.scientificName && commonName === species.commonName;
      if (agrees && forms.length === 1) codes.set(species.id, code);
      else ebirdForms.push([species.id, code, scientificName, commonName, regions]);
    }
  }

  const splits = Object.keys(SPLITS)
    .map(index.named)
    .flatMap((parent) => index.splitFrom(parent).map(({ id }) => [id, parent.id]));

  return { codes, ebirdForms, splits, aliases: aliasesOf(sources, index), unmatched };
}
