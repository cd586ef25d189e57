import { isSure } from '@/rules/score';
import { EDITION_NAME, MAX_LIST_BYTES, type TaxonList } from '@/taxa/taxonList';
import { DAY } from '@/utils/time';

import bundled from '../../assets/taxa/taxa-edition.json';
import { hostPack } from '../models/support/hostedPack';
import { KINGFISHER, MALLARD, NUTHATCH } from '../support/species';
import { MORNING, relaunch, startTestCore } from '../support/testCore';
import { BLACK_DUCK, hostList, nextYearsList } from './support/nextYear';
import { openTaxa, rowOf } from './support/openTaxa';

async function startBeforeRefresh() {
  const host = await hostList(JSON.stringify(nextYearsList()));
  return startTestCore({ fileHostUrl: host.url, packDir: host.packDir });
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

test('following a split keeps the lifer and its cover, spares the demo and dismissed birds, and can be undone', async () => {
  const { core, shoot } = await startBeforeRefresh();
  const demo = await core.demo.load();
  await shoot({ birds: [{ taxonId: NUTHATCH }, { taxonId: BLACK_DUCK }] });
  const cover = await shoot({ birds: [{ taxonId: NUTHATCH, sharpness: 0.6 }] });
  await core.firsts.confirm(NUTHATCH);
  await core.firsts.setCover(NUTHATCH, cover.id);
  await core.firsts.dismiss(BLACK_DUCK);
  const lifer = await core.firsts.entry(NUTHATCH);
  const underReview = async () => (await core.taxa.status()).reviews.map(({ taxon }) => taxon.id);
  await core.taxa.refresh();
  expect(await underReview()).toEqual([NUTHATCH]);

  const way = await core.taxa.acceptReview(NUTHATCH, 102);
  expect(await core.firsts.entry(102)).toEqual({ ...lifer, taxonId: 102 });
  expect([await core.firsts.entry(NUTHATCH), await underReview()]).toEqual([null, []]);
  expect(await core.journal.photoIds({ tripId: demo.id, taxonId: 102 })).toEqual([]);

  await core.names.undo(way);
  expect(await core.firsts.entry(NUTHATCH)).toEqual(lifer);
  expect([await core.firsts.entry(102), await underReview()]).toEqual([null, [NUTHATCH]]);
});

test('a bird that was seen before stays so through a lump, under its old names and its new', async () => {
  const { core, shoot } = await startBeforeRefresh();
  for (const taxonId of [BLACK_DUCK, NUTHATCH]) await core.seenBefore.set(taxonId, true);
  await core.taxa.refresh();
  const { tripId } = await shoot({ birds: [{ taxonId: MALLARD }, { taxonId: 102 }] });
  const seen = async () =>
    (await core.firsts.ofTrip(tripId)).flatMap((first) => (first.seenBefore ? first.taxonId : []));
  expect(await seen()).toEqual([MALLARD]);

  await core.taxa.acceptReview(MALLARD, 103);
  await core.firsts.confirm(103);
  expect(await seen()).toEqual([103]);
  expect(await core.lifeList.species(103)).toMatchObject({ seenBefore: true });
  expect(await core.journal.summary(tripId)).toMatchObject({ lifers: 0, possibleLifers: 1 });
  expect(await core.lifeList.counts()).toMatchObject({ seenBefore: 2, toPhotograph: 1 });
});

test('once a lump is followed, the models’ old name makes no second lifer', async () => {
  const { core, shoot } = await startBeforeRefresh();
  const nextDuck = async () =>
    (await shoot({ birds: [{ taxonId: BLACK_DUCK }] })).detections[0]?.taxonId;
  await core.taxa.refresh();
  expect(await nextDuck()).toBe(BLACK_DUCK);

  await core.taxa.acceptReview(BLACK_DUCK, 103);
  expect(await nextDuck()).toBe(103);
  expect(await core.lifeList.rows()).toMatchObject([{ taxonId: 103 }]);
});

test('once a split is followed, the models’ old name becomes the half last seen, and is not sure', async () => {
  const { core, shoot } = await startBeforeRefresh();
  const nextNuthatch = async (day: number) => {
    const birds = [{ taxonId: NUTHATCH, confidence: 0.99 }];
    return (await shoot({ birds, takenAt: MORNING + day * DAY })).detections[0]!;
  };
  await nextNuthatch(-3);
  await core.taxa.refresh();
  await core.taxa.acceptReview(NUTHATCH, 102);

  const abroad = await nextNuthatch(-2);
  expect(abroad).toMatchObject({ taxonId: 102, candidates: [{ taxonId: 102 }, { taxonId: 101 }] });
  expect([isSure(abroad.confidence), abroad.score === null]).toEqual([false, false]);
  expect(await core.lifeList.rows()).toMatchObject([{ taxonId: 102 }]);

  await core.names.correct({ detectionIds: [abroad.id], taxonId: 101 });
  expect((await nextNuthatch(-1)).taxonId).toBe(101);
});

test('a split that cannot be followed to the end changes nothing', async () => {
  const { core, shoot, ports } = await startBeforeRefresh();
  await shoot({ birds: [{ taxonId: NUTHATCH }] });
  await core.firsts.confirm(NUTHATCH);
  await core.taxa.refresh();
  const refusal = `create temp trigger refusal before update on lifeEntries
    when new.state = 'confirmed' begin select raise(abort, 'disk full'); end`;
  await ports.sql.run(refusal, []);

  await expect(core.taxa.acceptReview(NUTHATCH, 102)).rejects.toBeDefined();
  expect(await core.lifeList.rows()).toMatchObject([{ taxonId: NUTHATCH, state: 'confirmed' }]);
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
