import { findEbirdNames } from '@/db/taxaEbird';
import { matchEnglishNames, matchScientificNames } from '@/db/taxaMatch';
import { likeliestForms } from '@/taxa/likeliestForms';
import type { NameMatch } from '@/types/taxon';

import { BUNDLED, idOf, openTaxa } from './support/openTaxa';

const summary = (matches: Map<string, NameMatch>) =>
  Object.fromEntries(
    [...matches].map(([name, { species, alternatives }]) => [
      name,
      [species, ...alternatives].map(({ commonName }) => commonName).join(' or '),
    ]),
  );

test('matches scientific names by the list, older names and subspecies, and never guesses', async () => {
  const expected = {
    'Alcedo atthis': 'Common Kingfisher',
    ' ARDEA  cinerea': 'Grey Heron',
    'Dryobates villosus': 'Hairy Woodpecker',
    'Accipiter cooperii': "Cooper's Hawk",
    'Corvus cornix': 'Carrion Crow',
    'junco oreganus': 'Dark-eyed Junco',
    'Numenius phaeopus': 'Eurasian Whimbrel or Hudsonian Whimbrel',
    'Accipiter gentilis': 'Eurasian Goshawk or American Goshawk',
  };
  const { db } = await openTaxa();
  const names = [...Object.keys(expected), 'Alcedo athis', 'Larus', 'Larus sp.', 'Aves', '', '%'];
  expect(summary(await matchScientificNames(db, names))).toEqual(expected);
});

test("matches English names in the list's spelling or eBird's", async () => {
  const expected = {
    'Gray Heron': 'Grey Heron',
    'eurasian blackbird': 'Common Blackbird',
    'Eastern Screech-Owl': 'Eastern Screech Owl',
    'Superb Fairy-wren': 'Superb Fairywren',
    Whimbrel: 'Eurasian Whimbrel or Hudsonian Whimbrel',
  };
  const { db } = await openTaxa();
  const names = [...Object.keys(expected), 'Heron', 'Eisvogel', 'Bird sp.', '翠鸟'];
  expect(summary(await matchEnglishNames(db, names))).toEqual(expected);
});

test('every eBird name that differs from ours leads back to its species', async () => {
  const { db } = await openTaxa();
  const forms = BUNDLED.ebirdForms;
  const byScientific = await matchScientificNames(
    db,
    forms.map((form) => form[2]),
  );
  expect(forms.filter(([id, , name]) => byScientific.get(name)?.species.id !== id)).toEqual([]);

  const byEnglish = await matchEnglishNames(
    db,
    forms.map((form) => form[3]),
  );
  const offers = (match: NameMatch | undefined, id: number) =>
    match && [match.species, ...match.alternatives].some((species) => species.id === id);
  expect(forms.filter(([id, , , name]) => !offers(byEnglish.get(name), id))).toEqual([]);
});

test("gives eBird's names, and marks lumps and splits", async () => {
  const { db } = await openTaxa();
  const of = async (name: string) => (await findEbirdNames(db, [idOf(name)])).get(idOf(name));

  expect(await of('Alcedo atthis')).toEqual({
    relation: 'same',
    forms: [
      {
        code: 'comkin1',
        scientificName: 'Alcedo atthis',
        commonName: 'Common Kingfisher',
        regions: [],
      },
    ],
  });
  expect(await of('Ardea cinerea')).toMatchObject({
    relation: 'same',
    forms: [{ commonName: 'Gray Heron' }],
  });
  expect(await of('Numenius phaeopus')).toMatchObject({ relation: 'split' });
  expect(await of('Setophaga aestiva')).toMatchObject({
    relation: 'split',
    forms: [{ code: null, scientificName: 'Setophaga aestiva' }],
  });
  expect(await of('Porphyrio porphyrio')).toMatchObject({ relation: 'lump', forms: { length: 6 } });
});

test('offers the form of a lumped species that lives at the place first', async () => {
  const { db } = await openTaxa();
  async function likeliest(name: string, place: [lat: number, lon: number] | null) {
    const forms = (await findEbirdNames(db, [idOf(name)])).get(idOf(name))?.forms ?? [];
    return likeliestForms(forms, place && { lat: place[0], lon: place[1] })[0]?.commonName;
  }

  expect(await likeliest('Corvus corone', [53.3, -6.3])).toBe('Hooded Crow');
  expect(await likeliest('Corvus corone', [52.5, 13.4])).toBe('Hooded Crow');
  expect(await likeliest('Corvus corone', [51.5, -0.1])).toBe('Carrion Crow');
  expect(await likeliest('Corvus corone', [35.7, 139.7])).toBe('Carrion Crow');
  expect(await likeliest('Corvus corone', null)).toBe('Carrion Crow');
  expect(await likeliest('Porphyrio porphyrio', [-33.9, 151.2])).toBe('Australasian Swamphen');
  expect(await likeliest('Porphyrio porphyrio', [37, -6.4])).toBe('Western Swamphen');
  expect(await likeliest('Porphyrio porphyrio', [26.5, -80.2])).toBe('Gray-headed Swamphen');
});
