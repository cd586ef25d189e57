import type { CleanUpScope } from '@/types/cleanUp';
import { DAY } from '@/utils/time';

import {
  addCulledTrip,
  expectFilesInOrder,
  journalOf,
  namesWithFiles,
} from '../backup/support/journals';
import { watchSteps } from '../backup/support/steps';
import { exposure, importCard, writeCard } from '../imports/support/cards';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';

const REJECTS: CleanUpScope = { kind: 'rejects' };
const OLD: CleanUpScope = { kind: 'oldTrips', days: 30 };
const KEEPERS = ['FIRST', 'BEST', 'PICK', 'FLAG', 'HERON_FIRST', 'HERON_COVER'];

async function rejectAll(app: TestCore): Promise<void> {
  await app.core.marks.set((await app.photos()).map(({ id }) => ({ photoId: id, mark: 'reject' })));
}

test('an old trip keeps its keepers, its records and its sidecars, and gets its files back', async () => {
  const app = await startTestCore();
  const { cleanUp, storage, exports } = app.core;
  const { card, tripId } = await addCulledTrip(app);
  await app.core.demo.load();
  const sidecars = async () =>
    (await app.ports.files.stat((await exports.sidecars(tripId, 'base')).path))?.size;
  app.standIns.clock.advance(29 * DAY);
  expect(await cleanUp.plan(OLD)).toMatchObject({ photos: 0, bytes: 0 });
  app.standIns.clock.advance(DAY);
  const before = [await journalOf(app), await sidecars()];
  const [used, names] = [(await storage.usage()).bytes.photos, await namesWithFiles(app)];

  const plan = await cleanUp.plan(OLD);
  expect(plan).toMatchObject({ photos: 2, unculledTrips: 0 });
  expect(await cleanUp.run(plan)).toEqual({ photos: 2, bytes: plan.bytes });

  expect(await namesWithFiles(app)).toEqual(
    names.filter((name) => !['REJECT', 'PLAIN'].includes(name)),
  );
  expect((await storage.usage()).bytes.photos).toBe(used - plan.bytes);
  expect([await journalOf(app), await sidecars()]).toEqual(before);
  await expectFilesInOrder(app);
  expect(await cleanUp.plan(OLD)).toMatchObject({ photos: 0 });

  await importCard(app, card);
  expect(await namesWithFiles(app)).toEqual(names);
});

test('only what was shown goes, and not if it has become a keeper since', async () => {
  const app = await startTestCore();
  const { idOf } = await addCulledTrip(app);
  const plan = await app.core.cleanUp.plan(REJECTS);
  expect(plan.photoIds).toEqual([idOf('REJECT')]);
  await app.core.marks.set([
    { photoId: idOf('REJECT'), mark: 'pick' },
    { photoId: idOf('PLAIN'), mark: 'reject' },
  ]);
  expect(await app.core.cleanUp.run(plan)).toEqual({ photos: 0, bytes: 0 });
});

test('a RAW goes with its preview and a pair goes whole, but not a trip’s cover', async () => {
  const app = await startTestCore();
  const [cover, raw, pair] = await Promise.all([0, 1, 2].map((n) => exposure(MORNING + n * 5000)));
  const content = {
    'A.JPG': cover!.jpeg,
    'B.NEF': raw!.raw,
    'C.JPG': pair!.jpeg,
    'C.NEF': pair!.raw,
  };
  for (const name of Object.keys(content)) app.standIns.analyzer.script(name, []);
  await importCard(app, writeCard(content));
  await rejectAll(app);

  const freed = await app.core.cleanUp.run(await app.core.cleanUp.plan(REJECTS));

  expect(freed.bytes).toBeGreaterThan(raw!.raw.length + pair!.jpeg.length + pair!.raw.length);
  expect(await namesWithFiles(app)).toEqual(['A']);
  await expectFilesInOrder(app);
});

test.each([
  ['wait for the models stay', { packDir: undefined }, 0],
  ['can never be analysed go only as rejects', { phone: { canAnalyze: false } }, 7],
])('photos that %s', async (_, options, photos) => {
  const app = await startTestCore(options);
  await addCulledTrip(app);
  await app.core.marks.set((await app.photos()).map(({ id }) => ({ photoId: id, mark: 'none' })));
  app.standIns.clock.advance(30 * DAY);
  expect(await app.core.cleanUp.plan(OLD)).toMatchObject({ photos: 0 });
  await rejectAll(app);
  expect(await app.core.cleanUp.plan(REJECTS)).toMatchObject({ photos });
});

test('files that were not removed before the app ended go at the next launch', async () => {
  const steps = watchSteps();
  const app = await startTestCore({ adaptPorts: steps.adaptPorts });
  await addCulledTrip(app);
  app.standIns.clock.advance(30 * DAY);
  steps.before = (step) => step.startsWith('remove photos') && Promise.reject(new Error('killed'));
  await app.core.cleanUp.run(await app.core.cleanUp.plan(OLD));
  await app.idle();
  expect(app.errors.splice(0)).toHaveLength(2);

  const relaunched = await relaunch(app, { adaptPorts: undefined });
  expect(await namesWithFiles(relaunched)).toEqual(KEEPERS);
  await expectFilesInOrder(relaunched);
});
