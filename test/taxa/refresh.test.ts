import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { foldName } from '@/taxa/foldName';
import {
  EDITION_NAME,
  LIST_NAME,
  MAX_LIST_BYTES,
  type TaxonList,
  type TaxonRow,
} from '@/taxa/taxonList';

import bundled from '../../assets/taxa/taxa-edition.json';
import { hostPack, md5 } from '../models/support/hostedPack';
import { scratchFolder } from '../support/cleanups';
import { KINGFISHER, MALLARD, NUTHATCH } from '../support/species';
import { relaunch, startTestCore } from '../support/testCore';
import { BUNDLED, idOf, openTaxa, rowOf } from './support/openTaxa';

const BLACK_DUCK = idOf('Anas rubripes');

function like(name: string, id: number, scientific: string, english: string, subspecies = '') {
  const change = { 0: id, 3: scientific, 4: english, 5: foldName(english), 11: subspecies };
  return Object.assign<TaxonRow, object>([...rowOf(name)], change);
}

/** Renames the kingfisher, splits the nuthatch, lumps two ducks and drops the Dodo. */
function nextYearsList(): TaxonList {
  const gone = [KINGFISHER, NUTHATCH, MALLARD, BLACK_DUCK, idOf('Raphus cucullatus')];
  const stays = (row: [number, ...unknown[]]) => !gone.includes(row[0]);
  return {
    ...BUNDLED,
    aliases: BUNDLED.aliases.filter(stays),
    ebirdForms: BUNDLED.ebirdForms.filter(stays),
    taxa: [
      ...BUNDLED.taxa.filter(stays),
      like('Alcedo atthis', KINGFISHER, 'Alcedo atthis', 'River Kingfisher'),
      like('Sitta europaea', 101, 'Sitta europaea', 'Northern Nuthatch'),
      like('Sitta europaea', 102, 'Sitta caesia', 'Western Nuthatch'),
      like('Anas platyrhynchos', 103, 'Anas platyrhynchos', 'Mallard', 'rubripes'),
    ],
  };
}

async function hostList(text: string, bytes = Buffer.byteLength(text)) {
  const folder = scratchFolder();
  const edition = { revision: bundled.revision + 1, title: 'Next', bytes, md5: md5(text) };
  writeFileSync(join(folder, LIST_NAME), text);
  writeFileSync(join(folder, EDITION_NAME), JSON.stringify(edition));
  return hostPack(folder);
}

test('a list that is current is not downloaded', async () => {
  const host = await hostPack();
  const taxa = await openTaxa({ fileHostUrl: host.url });
  expect(host.requests).toEqual([]);
  const results = await Promise.all([taxa.refresh(), taxa.refresh()]);
  expect(results).toEqual([{ outcome: 'upToDate' }, { outcome: 'upToDate' }]);
  expect(host.takeRequests()).toEqual([EDITION_NAME]);
});

test('a newer list renames in place, changes no record, and offers splits and lumps for review', async () => {
  const host = await hostList(JSON.stringify(nextYearsList()));
  let app = await startTestCore({ fileHostUrl: host.url, packDir: host.packDir });
  for (const taxonId of [KINGFISHER, NUTHATCH, BLACK_DUCK])
    await app.shoot({ birds: [{ taxonId }] });
  const records = () =>
    Promise.all(
      ['detections', 'lifeEntries'].map((table) => app.ports.sql.run(`select * from ${table}`, [])),
    );
  const before = await records();

  const split = {
    kind: 'split',
    taxon: { id: NUTHATCH, commonName: 'Eurasian Nuthatch' },
    successors: [{ commonName: 'Northern Nuthatch' }, { commonName: 'Western Nuthatch' }],
  };
  const lump = { kind: 'lump', taxon: { id: BLACK_DUCK }, successors: [{ id: 103 }] };
  expect(await app.core.taxa.refresh()).toMatchObject({
    outcome: 'updated',
    reviews: [lump, split],
  });
  expect(await records()).toEqual(before);
  expect((await app.photos()).map(({ detections }) => detections[0]?.commonName)).toEqual([
    'River Kingfisher',
    'Eurasian Nuthatch',
    'American Black Duck',
  ]);
  expect((await app.core.taxa.search('Sitta europaea')).map(({ id }) => id)).toEqual([101]);

  await app.core.taxa.dismissReview(BLACK_DUCK);
  app = await relaunch(app);
  expect(await app.core.taxa.status()).toMatchObject({
    title: 'Next',
    speciesCount: 11_130,
    reviews: [split],
  });
  expect(await app.core.taxa.refresh()).toEqual({ outcome: 'upToDate' });
});

test('models still find a retired species, and a newer app brings its own list', async () => {
  const host = await hostList(JSON.stringify(nextYearsList()));
  const taxa = await openTaxa({ fileHostUrl: host.url });
  await taxa.refresh();
  const nuthatches = (await taxa.lineages()).filter(
    (one) => one.scientificName === 'Sitta europaea',
  );
  expect(nuthatches.map(({ id }) => id)).toEqual([NUTHATCH, 101]);

  await taxa.context.ports.sql.run('update taxonEdition set revision = ?', [bundled.revision - 1]);
  await taxa.close();
  const updated = await openTaxa({ dataDir: taxa.dataDir });
  expect(await updated.status()).toMatchObject({ title: bundled.title, speciesCount: 11_131 });
  expect((await updated.search('Sitta europaea')).map(({ id }) => id)).toEqual([NUTHATCH]);
  expect(await updated.get(102)).toMatchObject({ commonName: 'Western Nuthatch' });
});

test.each<[string, (list: TaxonList) => TaxonList | string]>([
  ['is cut short', (list) => JSON.stringify(list).slice(0, 100_000)],
  ['has another shape', () => '{"taxa":[{"id":1}]}'],
  ['repeats an id', (list) => ({ ...list, taxa: [...list.taxa, rowOf('Larus canus')] })],
  ['lacks a genus', (list) => ({ ...list, taxa: list.taxa.filter((row) => row[3] !== 'Larus') })],
  [
    'lacks most birds',
    (list) => ({ ...list, taxa: list.taxa.slice(0, 99), aliases: [], ebirdForms: [], splits: [] }),
  ],
])('a list that %s is refused and changes nothing', async (_, spoil) => {
  const spoilt = spoil(nextYearsList());
  const host = await hostList(typeof spoilt === 'string' ? spoilt : JSON.stringify(spoilt));
  const taxa = await openTaxa({ fileHostUrl: host.url });
  const before = await taxa.status();
  expect(await taxa.refresh()).toEqual({ outcome: 'failed', reason: 'damaged' });
  expect(await taxa.status()).toEqual(before);
  expect(await taxa.get(KINGFISHER)).toMatchObject({ commonName: 'Common Kingfisher' });
});

test('an oversized list is refused unread', async () => {
  const host = await hostList('[]', MAX_LIST_BYTES + 1);
  const taxa = await openTaxa({ fileHostUrl: host.url });
  expect(await taxa.refresh()).toEqual({ outcome: 'failed', reason: 'damaged' });
  expect(host.takeRequests()).toEqual([EDITION_NAME]);
});

test('says what went wrong with the host, and succeeds on a later try', async () => {
  const host = await hostList(JSON.stringify(nextYearsList()));
  const taxa = await openTaxa({ fileHostUrl: host.url });
  for (const [fault, reason] of [
    ['notFound', 'notFound'],
    ['unavailable', 'hostBusy'],
    ['drop', 'unreachable'],
    ['wrongBytes', 'damaged'],
  ] as const) {
    host.setFault(fault);
    expect(await taxa.refresh()).toEqual({ outcome: 'failed', reason });
  }
  host.setFault('none');
  expect(await taxa.refresh()).toEqual({ outcome: 'updated', reviews: [] });
});
