import type { PhotoFilter } from '@/types/photoFilter';

import { HERON, KINGFISHER, SWAN } from '../support/species';
import { MORNING, startTestCore } from '../support/testCore';
import { shootMorning } from './morning';

it('lists the photos that meet every condition, in capture order', async () => {
  const app = await startTestCore();
  const { tripId, ids } = await shootMorning(app);
  await app.core.marks.set([
    { photoId: ids.sharp, mark: 'pick' },
    { photoId: ids.empty, mark: 'reject' },
    { photoId: ids.tiny, mark: 'reject' },
  ]);
  const nameOf = new Map(Object.entries(ids).map(([name, id]) => [id, name]));
  const listed = async (filter: PhotoFilter) =>
    (await app.core.journal.photoIds({ tripId, ...filter })).map((id) => nameOf.get(id)).join(' ');

  expect(await listed({})).toBe('sharp fifty blurred pair tiny genus empty failed');
  expect(await listed({ marks: ['pick', 'reject'] })).toBe('sharp tiny empty');
  expect(await listed({ minScore: 50 })).toBe('sharp fifty pair genus');
  expect(await listed({ minScore: 51 })).toBe('sharp pair genus');
  expect(await listed({ minScore: 0, taxonId: SWAN })).toBe('');
  expect(await listed({ taxonId: HERON })).toBe('blurred pair');
  expect(await listed({ taxonId: HERON, minScore: 40 })).toBe('blurred');
  expect(await listed({ taxonId: HERON, mainBird: true })).toBe('blurred');
  expect(await listed({ firstsOnly: true })).toBe('sharp blurred tiny');
  expect(await listed({ firstsOnly: true, marks: ['none'] })).toBe('blurred');
  expect(await listed({ lostTo: 'slowShutter' })).toBe('blurred');
  expect(await listed({ lostTo: 'other' })).toBe('tiny');
  expect(await listed({ inFlight: false, shutterS: { from: 1 / 250, to: 1 / 60 } })).toBe(
    'fifty pair',
  );
  expect(await listed({ birdless: 'noBird' })).toBe('empty');
  expect(await listed({ birdless: 'failed' })).toBe('failed');

  const birdOf = async (filter?: PhotoFilter) =>
    (await app.core.journal.tiles([ids.pair], filter))[0]?.bird;
  expect(await birdOf()).toMatchObject({ taxonId: KINGFISHER, score: 70, first: null });
  expect(await birdOf({ taxonId: HERON })).toMatchObject({ commonName: 'Purple Heron', score: 20 });
  expect(await app.core.journal.tiles([ids.failed, 'gone', ids.sharp])).toMatchObject([
    { id: ids.failed, analysisState: 'failed', bird: null, boxes: [] },
    { id: ids.sharp, mark: 'pick', bird: { first: 'lifer' } },
  ]);
});

it('orders by capture time and then file number, whatever the order of arrival', async () => {
  const app = await startTestCore();
  const last = await app.shoot({ name: 'IMG_0001.JPG', takenAt: MORNING + 1 });
  const second = await app.shoot({ name: 'IMG_0009.JPG' });
  const first = await app.shoot({ name: 'IMG_0008.JPG' });
  expect(await app.core.journal.photoIds({ tripId: last.tripId })).toEqual([
    first.id,
    second.id,
    last.id,
  ]);
});

it.each([
  ['waiting', { packDir: undefined }],
  ['unsupported', { phone: { canAnalyze: false } }],
] as const)('keeps a photo that is %s in view', async (kind, options) => {
  const app = await startTestCore(options);
  const { id, tripId, thumbPath } = await app.shoot();
  expect(await app.core.journal.birdless(tripId)).toEqual([{ kind, frames: 1, thumbPath }]);
  expect(await app.core.journal.photoIds({ tripId, birdless: kind })).toEqual([id]);
  expect(await app.core.journal.summary(tripId)).toMatchObject({
    photos: 1,
    species: 0,
    cover: { id, bird: null },
  });
});
