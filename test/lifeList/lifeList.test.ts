import { createLifeListService } from '@/lifeList/lifeListService';
import { isHeading, lifeLines, otherLikelyNames, type LifeOrder } from '@/rules/lifeList';

import { openLibrary } from '../firsts/support/openLibrary';
import { HERON, KINGFISHER, MALLARD, OWL, SWAN } from '../support/species';
import { idOf } from '../taxa/support/openTaxa';

const ALL = { offset: 0, limit: 10 };

async function openLifeList() {
  const library = await openLibrary();
  return { ...library, list: createLifeListService(library).api };
}

test('only confirmed species count and are listed, by family or by local year', async () => {
  const { list, firsts, arrive, shoot } = await openLifeList();
  const newYearsEve = Date.parse('2025-12-31T23:30:00Z');
  await arrive({ tripId: 'a', takenAt: newYearsEve - 1 }, { taxonId: MALLARD });
  await arrive({ tripId: 'b', takenAt: newYearsEve, utcOffsetMin: 60 }, { taxonId: SWAN });
  await shoot({ taxonId: KINGFISHER });
  await firsts.confirmAllSure();
  await shoot({ taxonId: HERON, confidence: 0.6 });
  await arrive({ tripId: 'demo' }, { taxonId: OWL });

  expect(await list.counts()).toMatchObject({ confirmed: 3, families: 2, pending: 1, sure: 0 });
  const rows = await list.rows();
  const read = (order: LifeOrder) =>
    lifeLines(rows, order)
      .map((line) => (isHeading(line) ? `${line.title} (${line.species})` : line.commonName))
      .join(', ');
  expect(read('family')).toBe(
    'Duck family (2), Mute Swan, Mallard, Kingfisher family (1), Common Kingfisher',
  );
  expect(read('newest')).toBe('2026 (2), Common Kingfisher, Mute Swan, 2025 (1), Mallard');
  expect(await list.glance(SWAN)).toMatchObject({ firstAt: newYearsEve, utcOffsetMin: 60 });
  expect(await list.glance(OWL)).toBeNull();
});

test('search finds photographed birds by name, family or order, despite typos', async () => {
  const { list, shoot } = await openLifeList();
  const vulture = idOf('Gyps rueppelli');
  for (const taxonId of [KINGFISHER, SWAN, vulture]) await shoot({ taxonId });
  expect(await list.search('kingfsher')).toEqual([KINGFISHER]);
  expect(await list.search('ruppells')).toEqual([vulture]);
  expect(await list.search('Anatidae')).toEqual([SWAN]);
  expect(await list.search('ducks')).toEqual([SWAN]);
  expect(await list.search('coraciformes')).toEqual([KINGFISHER]);
  expect(await list.search('penguin')).toEqual([]);
});

test('a pending lifer is judged on the trip that holds it', async () => {
  const { list, arrive, names } = await openLifeList();
  const candidates = [
    { taxonId: SWAN, confidence: 0.6 },
    { taxonId: MALLARD, confidence: 0.02 },
    { taxonId: OWL, confidence: 0.019 },
  ];
  const swan = { taxonId: SWAN, candidates };
  await arrive({ tripId: 'a' }, { ...swan, confidence: 0.7, sharpness: 0.3 });
  const best = await arrive({ tripId: 'a' }, { ...swan, confidence: 0.6 });
  await arrive({ tripId: 'b' }, { taxonId: SWAN, sharpness: 0.99 }, { taxonId: HERON });

  const [newest, lifer] = await list.pending(ALL);
  expect(newest).toMatchObject({ taxonId: HERON, sure: true });
  expect(lifer).toMatchObject({ best: { id: best }, confidence: 0.7, sure: false });
  expect(await list.pending({ offset: 1, limit: 1 })).toEqual([lifer]);
  expect(lifer && otherLikelyNames(lifer)).toMatchObject([{ taxonId: MALLARD }]);

  await names.correct({ detectionIds: lifer?.detectionIds ?? [], taxonId: MALLARD });
  expect(await list.pending({ ...ALL, taxonId: MALLARD })).toMatchObject([{ namedByUser: true }]);
  expect(await list.pending({ ...ALL, taxonId: SWAN })).toMatchObject([{ best: { tripId: 'b' } }]);
});

test('a species’ record leaves out the demo, and its best shots leave out rejects', async () => {
  const { list, arrive, firsts, marks } = await openLifeList();
  const owl = (tripId: string, sharpness: number) =>
    arrive({ tripId }, { taxonId: OWL, sharpness });
  const [first, best, latest] = [await owl('a', 0.6), await owl('a', 0.8), await owl('b', 0.9)];
  await owl('demo', 0.99);
  await marks.set([{ photoId: latest, mark: 'reject' }]);

  expect(await list.species(OWL)).toMatchObject({
    ...{ family: 'Strigidae', order: 'Strigiformes', photos: 3, trips: 2, bestScore: 80 },
    ...{ first: { id: first }, latest: { id: latest }, cover: { id: best }, coverIsChosen: false },
    bestShots: [{ id: best }, { id: first }],
  });
  expect(await list.shotIds(OWL)).toEqual([best, first, latest]);
  await firsts.setCover(OWL, first);
  expect(await list.species(OWL)).toMatchObject({ cover: { id: first }, coverIsChosen: true });
  expect(await list.species(SWAN)).toBeNull();
});

test('undoing Dismiss brings back confirmation and cover, but no earlier mistake', async () => {
  const { list, arrive, firsts, birdsOf } = await openLifeList();
  const mistake = await arrive({ tripId: 'a' }, { taxonId: OWL });
  await firsts.dismiss(OWL);
  expect(await list.species(OWL)).toMatchObject({ state: 'dismissed', cover: { id: mistake } });
  const real = await arrive({ tripId: 'b' }, { taxonId: OWL });
  await firsts.reopen(OWL, 'b');
  await firsts.confirm(OWL);
  await firsts.setCover(OWL, real);

  const state = () =>
    Promise.all([list.species(OWL), firsts.entry(OWL), birdsOf(mistake), birdsOf(real)]);
  const before = await state();
  expect(before[0]).toMatchObject({ photos: 1, first: { id: real } });
  const way = await firsts.dismiss(OWL);
  expect(await list.counts()).toMatchObject({ confirmed: 0, dismissed: 1 });
  expect(way && (await firsts.undoDismiss(way))).toBe(true);
  expect(await state()).toEqual(before);
});

test('screens hear when a frame makes a lifer sure, and not of a frame that changes nothing', async () => {
  const { list, events, shoot } = await openLifeList();
  await shoot({ taxonId: HERON, confidence: 0.6, sharpness: 0.9 });
  const heard = jest.fn();
  events.onChanged(['lifeList'], heard);
  await shoot({ taxonId: HERON, confidence: 0.6, sharpness: 0.5 });
  expect(heard).not.toHaveBeenCalled();

  await shoot({ taxonId: HERON, confidence: 0.9, sharpness: 0.5 });
  expect(heard).toHaveBeenCalled();
  expect(await list.counts()).toMatchObject({ sure: 1 });
});
