import fc from 'fast-check';

import { pickBestRejectRest } from '@/rules/pickBest';
import type { BurstPhoto, BurstScope } from '@/types/culling';
import { MARKS } from '@/types/photo';

import { HERON, KINGFISHER } from '../support/species';
import { MORNING, startTestCore, type TestCore } from '../support/testCore';
import { kingfisher, marksOf, shootBurst } from './burstScene';

const heron = (sharpness: number) => [{ taxonId: HERON, sharpness }];
const ids = (photos: { id: string }[] = []) => photos.map((photo) => photo.id);

const pickBest = async ({ core }: TestCore, scope: BurstScope) =>
  core.marks.set(await core.bursts.planPickBest(scope));

it('picks the best of a burst, a species or a trip, and undoes it in one step', async () => {
  const app = await startTestCore();
  const tiny = (sharpness: number) => [
    { taxonId: KINGFISHER, sharpness, bbox: { x: 0.4, y: 0.4, w: 0.1, h: 0.1 } },
  ];
  const [first, , flagged] = await shootBurst(app, [
    kingfisher(0.6),
    kingfisher(0.9),
    kingfisher(0.7),
  ]);
  const [small] = await shootBurst(app, [tiny(0.5), tiny(0.8)], { takenAt: MORNING + 10_000 });
  await shootBurst(app, [heron(0.8), heron(0.8)], { takenAt: MORNING + 20_000 });
  await shootBurst(app, [heron(0.3)], { takenAt: MORNING + 30_000 });
  await app.core.marks.set([{ photoId: flagged.id, mark: 'flag' }]);
  expect(small.detections[0]?.score).toBeNull();

  const { tripId } = first;
  const outcomes: [BurstScope, string][] = [
    [{ photoId: first.id }, 'rpf-----'],
    [{ tripId, taxonId: KINGFISHER }, 'rpfrp---'],
    [{ tripId }, 'rpfrppr-'],
  ];
  for (const [scope, marks] of outcomes) {
    const undo = await pickBest(app, scope);
    expect(await marksOf(app)).toBe(marks);
    await app.core.marks.set(undo);
    expect(await marksOf(app)).toBe('--f-----');
  }
});

it('keeps the best frame of each species in a mixed burst', async () => {
  const app = await startTestCore();
  const [{ tripId }] = await shootBurst(app, [
    kingfisher(0.9),
    [...kingfisher(0.5), ...heron(0.8)],
    [...kingfisher(0.6), ...heron(0.4)],
    heron(0.7),
  ]);
  await pickBest(app, { tripId, taxonId: KINGFISHER });
  expect(await marksOf(app)).toBe('p-r-');
  await pickBest(app, { tripId });
  expect(await marksOf(app)).toBe('pprr');
});

it('sets empty and differently named frames beside their burst, and never marks them', async () => {
  const app = await startTestCore();
  const [first, empty, misnamed, last, after] = await shootBurst(app, [
    kingfisher(0.6),
    [],
    heron(0.9),
    kingfisher(0.7),
    [],
  ]);
  for (const from of [first, empty, misnamed]) {
    const burst = await app.core.bursts.around(from.id, from.detections[0]?.taxonId);
    expect(burst?.taxonId).toBe(KINGFISHER);
    expect(ids(burst?.members)).toEqual(ids([first, last]));
    expect(ids(burst?.strays)).toEqual(ids([empty, misnamed]));
  }
  expect(await app.core.bursts.around(after.id)).toBeNull();
  await pickBest(app, { photoId: first.id });
  expect(await marksOf(app)).toBe('r--p-');
});

it('changes only unmarked frames, leaves every species a frame, and is done after one go', () => {
  const bird = fc.record({ taxonId: fc.nat(2), merit: fc.nat(100) });
  const frame = fc.record({
    mark: fc.constantFrom(...MARKS, 'none', 'none'),
    birds: fc.array(bird, { minLength: 1, maxLength: 3 }),
  });
  const named = { id: '', commonName: '', rank: 'species', sharpness: 0.5 } as const;
  const blank = { score: null, separation: null, cropPath: null };
  const keptTaxa = (frames: BurstPhoto[]) =>
    new Set(frames.flatMap((f) => (f.mark === 'reject' ? [] : f.birds.map((b) => b.taxonId))));

  fc.assert(
    fc.property(fc.array(frame), fc.option(fc.nat(2), { nil: undefined }), (drawn, taxonId) => {
      const before = drawn.map(({ mark, birds }, takenAt) => ({
        ...{ id: `${takenAt}`, burstId: '0', thumbPath: null, takenAt, mark },
        birds: birds.map((one) => ({ ...named, ...blank, ...one })),
      }));
      const plan = new Map(pickBestRejectRest(before, taxonId).map((c) => [c.photoId, c.mark]));
      const after = before.map((one) => ({ ...one, mark: plan.get(one.id) ?? one.mark }));

      expect(before.filter((one) => plan.has(one.id) && one.mark !== 'none')).toEqual([]);
      expect(keptTaxa(after)).toEqual(keptTaxa(before));
      expect(pickBestRejectRest(after, taxonId)).toEqual([]);
    }),
    { seed: 5 },
  );
});
