import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findTaxa } from '@/db/taxa';
import { medianNeed, SHUTTER_CLASSES } from '@/rules/shutterSpeeds';
import { taxonListSchema } from '@/taxa/taxonList';
import { ANY_BIRD_ID } from '@/types/taxon';

import edition from '../../assets/taxa/taxa-edition.json';
import { md5 } from '../models/support/hostedPack';
import { scratchFolder } from '../support/cleanups';
import { BUNDLED, idOf, openTaxa } from './support/openTaxa';

test('the bundled list is sound and is the one that its edition describes', () => {
  const content = readFileSync(join(__dirname, '../../assets/taxa/taxa.json'));
  expect(edition).toMatchObject({ bytes: content.length, md5: md5(content) });
  expect(taxonListSchema.safeParse(BUNDLED).error).toBeUndefined();
});

test('the first launch stores every species under its Avibase id, with its broader taxa', async () => {
  const taxa = await openTaxa();
  expect(await taxa.status()).toMatchObject({
    title: 'AviList v2025',
    speciesCount: 11_131,
    reviews: [],
  });
  expect(await taxa.get(0x2247cb05)).toEqual({
    id: 0x2247cb05,
    rank: 'species',
    scientificName: 'Struthio camelus',
    commonName: 'Common Ostrich',
    family: 'Struthionidae',
    order: 'Struthioniformes',
    requiredShutterFlightS: 1 / 1600,
    requiredShutterPerchedS: 1 / 250,
  });
  expect(await taxa.get(1)).toBeNull();

  const lineages = await taxa.lineages();
  const gull = lineages.find(({ scientificName }) => scientificName === 'Larus canus');
  expect(gull).toMatchObject({ genusId: 7458390188, familyId: 8368613839 });
  expect(await findTaxa(taxa.db, [7458390188, 8368613839, ANY_BIRD_ID])).toMatchObject([
    { rank: 'bird', commonName: 'Bird sp.' },
    { rank: 'family', commonName: 'Gull family' },
    { rank: 'genus', commonName: 'Larus sp.' },
  ]);
  expect(lineages).toHaveLength(11_131 - 146);
  expect(lineages.some(({ id }) => id === idOf('Raphus cucullatus'))).toBe(false);
});

test('a later launch writes nothing', async () => {
  const first = await openTaxa();
  await first.close();
  const statements: string[] = [];
  await openTaxa({
    dataDir: first.dataDir,
    adaptPorts: ({ sql, ...ports }) => ({
      ...ports,
      sql: {
        ...sql,
        run: (text, params) => sql.run(text, params).finally(() => statements.push(text)),
      },
    }),
  });
  expect(statements.filter((text) => !/^(select|pragma)/.test(text))).toEqual([]);
});

test('a first launch that breaks off is done again whole', async () => {
  const dataDir = scratchFolder();
  const breaks = (text: string) => text.includes('insert into "ebirdForms"');
  await expect(
    openTaxa({
      dataDir,
      adaptPorts: ({ sql, ...ports }) => ({
        ...ports,
        sql: { ...sql, run: (text, params) => sql.run(breaks(text) ? 'broken' : text, params) },
      }),
    }),
  ).rejects.toThrow();
  expect((await (await openTaxa({ dataDir })).names('hooded crow'))[0]).toBe('Carrion Crow');
});

describe('shutter speeds', () => {
  test('the narrowest match wins, and broader taxa take the median', async () => {
    const expected = {
      'Cygnus olor': [1600, 250],
      'Anas platyrhynchos': [2500, 500],
      'Circus hudsonius': [2000, 500],
      'Corvus corax': [2000, 500],
      'Alcedo atthis': [3200, 500],
      'Sitta europaea': [3200, 800],
      'Hirundo rustica': [4000, 800],
      Cygnus: [1600, 250],
      Anatidae: [2500, 500],
      Aves: [2000, 500],
    } as const;
    const taxa = await openTaxa();
    for (const [name, [flight, perched]] of Object.entries(expected)) {
      expect(await taxa.get(idOf(name))).toMatchObject({
        scientificName: name,
        requiredShutterFlightS: 1 / flight,
        requiredShutterPerchedS: 1 / perched,
      });
    }
  });

  test('the median of an even number is a speed that cameras have', () => {
    const needs = [
      { flight: 2500, perched: 250 },
      { flight: 1600, perched: 500 },
    ];
    expect(medianNeed(needs)).toEqual({ flight: 2500, perched: 500 });
  });

  test('every name in the table is in the list', () => {
    const known = new Set([...BUNDLED.taxa.map((row) => row[3]), ...BUNDLED.families.flat()]);
    const named = Object.values(SHUTTER_CLASSES).flatMap(({ taxa }) => taxa);
    expect(named.filter((name) => !known.has(name))).toEqual([]);
  });
});
