import fc from 'fast-check';

import { lifeEntries } from '@/db/schema/firsts';
import { searchTaxa } from '@/taxa/searchTaxa';

import { BUNDLED, idOf, openTaxa } from './support/openTaxa';

const anyName = fc.constantFrom(
  ...BUNDLED.taxa.filter((row) => row[1] === 'species').map((row) => row[4]),
);

test('puts the bird that was meant first', async () => {
  const expected = {
    'common kingf': 'Common Kingfisher',
    '  MALLARD ': 'Mallard',
    'Alcedo atthis': 'Common Kingfisher',
    'alcedo athis': 'Common Kingfisher',
    'comon kingfsher': 'Common Kingfisher',
    'purple hreon': 'Purple Heron',
    'blak throted blu warbler': 'Black-throated Blue Warbler',
    robbin: 'American Robin',
    'gray heron': 'Grey Heron',
    'gery heron': 'Grey Heron',
    'ruppells vulture': "Rüppell's Vulture",
    'Rüppell’s vulture': "Rüppell's Vulture",
    'red tailed hawk': 'Red-tailed Hawk',
    'superb fairy-wren': 'Superb Fairywren',
    bluetit: 'Eurasian Blue Tit',
    'Eurasian Blackbird': 'Common Blackbird',
    'Hooded Crow': 'Carrion Crow',
    'Dryobates villosus': 'Hairy Woodpecker',
    goosander: 'Common Merganser',
    larus: 'Larus sp.',
    anatidae: 'Duck family',
    ducks: 'Duck family',
    herons: 'Heron family',
    bird: 'Bird sp.',
  };
  const taxa = await openTaxa();
  const found: Record<string, string | undefined> = {};
  for (const query of Object.keys(expected)) [found[query]] = await taxa.names(query);
  expect(found).toEqual(expected);
});

test('finds a species by its name, and with a letter left out of its longest word', async () => {
  const taxa = await openTaxa();
  await fc.assert(
    fc.asyncProperty(anyName, fc.nat(), async (name, place) => {
      expect((await taxa.names(name))[0]).toBe(name);
      const word = name.split(/[ -]/).reduce((a, b) => (b.length > a.length ? b : a));
      const at = place % word.length;
      expect(
        await taxa.names(name.replace(word, word.slice(0, at) + word.slice(at + 1))),
      ).toContain(name);
    }),
    { numRuns: 30 },
  );
});

test("searches a list of one's own by name, family or order, and adds nothing else", async () => {
  const { db } = await openTaxa();
  const [mallard, swan, heron, chaffinch, bluebird, thrush] = [
    'Anas platyrhynchos',
    'Cygnus olor',
    'Ardea cinerea',
    'Fringilla coelebs',
    'Sialia sialis',
    'Catharus ustulatus',
  ].map(idOf);
  const ids = [mallard, swan, heron, chaffinch, bluebird, thrush].filter((id) => id !== undefined);
  const find = async (query: string) => new Set(await searchTaxa(db, query, { ids }));

  expect(await find('ducks')).toEqual(new Set([mallard, swan]));
  expect(await find('Ardeidae')).toEqual(new Set([heron]));
  expect(await find('finches')).toEqual(new Set([chaffinch]));
  expect(await find('passerifromes')).toEqual(new Set([chaffinch, bluebird, thrush]));
  expect(await find('terns')).toEqual(new Set());
  expect((await searchTaxa(db, 'swans', { ids }))[0]).toBe(swan);
});

test('among equals, a bird on the life list leads and an extinct one trails', async () => {
  const taxa = await openTaxa();
  await taxa.db
    .insert(lifeEntries)
    .values({ taxonId: idOf('Petroica phoenicea'), state: 'confirmed', firstPhotoId: 'photo' });
  expect((await taxa.names('robin'))[0]).toBe('Flame Robin');
  expect((await taxa.names('auk')).slice(-2)).toEqual(['Great Auk', 'Pinguinus sp.']);
});

test('takes any text as text', async () => {
  const taxa = await openTaxa();
  for (const query of ['', '  ', '%', '_', '"\'\\', '翠鸟', 'zzzzqq', 'x'.repeat(10_000)]) {
    expect(await taxa.search(query)).toEqual([]);
  }
  await fc.assert(
    fc.asyncProperty(fc.string({ maxLength: 30 }), async (query) => {
      expect((await taxa.search(query)).length).toBeLessThanOrEqual(60);
    }),
    { numRuns: 20 },
  );
});
