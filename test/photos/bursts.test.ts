import fc from 'fast-check';

import { assignBursts, compareInBurst } from '@/rules/bursts';

import { HERON, KINGFISHER } from '../support/species';
import { MORNING, startTestCore } from '../support/testCore';

const burstsOf = (...frames: [takenAt: number, ...taxonIds: number[]][]) => [
  ...assignBursts(
    frames.map(([takenAt, ...taxonIds], index) => ({ id: `f${index}`, takenAt, taxonIds })),
  ).values(),
];

test('1,499 ms links two frames and 1,500 ms does not', () => {
  expect(burstsOf([0, 1], [1499, 1], [2999, 1])).toEqual(['f0', 'f0', null]);
});

test('an empty or differently named frame does not break a chain', () => {
  expect(burstsOf([0, 1], [100], [200, 2], [300, 1])).toEqual(['f0', null, null, 'f0']);
});

test('a frame with two species joins their chains, and two birds alone make no burst', () => {
  expect(burstsOf([0, 1], [50, 2], [100, 1, 2])).toEqual(['f0', 'f0', 'f0']);
  expect(burstsOf([0, 1, 1])).toEqual([null]);
});

test('a burst ranks by the score formula, then sharpness, then time, with rejects last', () => {
  const ranked = [
    { mark: 'none', merit: 71, sharpness: 0.66, takenAt: 4 },
    { mark: 'none', merit: 70, sharpness: 0.9, takenAt: 3 },
    { mark: 'none', merit: 70, sharpness: 0.7, takenAt: 1 },
    { mark: 'pick', merit: 70, sharpness: 0.7, takenAt: 2 },
    { mark: 'reject', merit: 99, sharpness: 0.99, takenAt: 0 },
  ] as const;
  expect([...ranked].reverse().sort(compareInBurst)).toEqual(ranked);
});

test('stored bursts do not depend on the order in which frames arrive', async () => {
  const app = await startTestCore();
  const frame = fc.record({
    at: fc.integer({ min: 0, max: 7000 }),
    taxonIds: fc.subarray([KINGFISHER, HERON]),
  });
  let start = MORNING;
  await fc.assert(
    fc.asyncProperty(fc.array(frame, { minLength: 6, maxLength: 9 }), async (frames) => {
      start += 60_000;
      for (const { at, taxonIds } of frames) {
        const birds = taxonIds.map((taxonId) => ({ taxonId }));
        await app.shoot({ takenAt: start + at, birds, width: 64 });
      }
      const photos = await app.photos();
      const rebuilt = assignBursts(
        photos.map((photo) => ({ ...photo, taxonIds: photo.detections.map((d) => d.taxonId) })),
      );
      expect(new Map(photos.map((photo) => [photo.id, photo.burstId]))).toEqual(rebuilt);
    }),
    { numRuns: 8 },
  );
});

test('undated frames make no burst', async () => {
  const app = await startTestCore();
  await app.fire({ takenAt: null });
  await app.fire({ takenAt: null });
  expect((await app.photos()).map((photo) => photo.burstId)).toEqual([null, null]);
});

test('a tracked bird takes its latest name in every frame, and the feed folds them', async () => {
  const app = await startTestCore();
  const seen = (taxonId: number, sharpness: number) => [{ taxonId, sharpness, trackId: 'one' }];
  const best = await app.shoot({ takenAt: MORNING, birds: seen(HERON, 0.9) });
  await app.shoot({ takenAt: MORNING + 100, birds: seen(KINGFISHER, 0.6) });

  expect(await app.core.field.feed(best.tripId)).toMatchObject([
    { frames: 2, photo: { id: best.id, detections: [{ taxonId: KINGFISHER, score: 90 }] } },
  ]);
});
