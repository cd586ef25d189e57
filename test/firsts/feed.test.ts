import { listLatestFrames } from '@/db/feed';
import { loadFeed } from '@/field/loadFeed';

import { GENUS_ARDEA, HERON, KINGFISHER } from '../support/species';
import { openLibrary, TOO_SMALL } from './support/openLibrary';

const at = (takenAt: number) => ({ tripId: 'today', takenAt });
const kingfisher = (sharpness: number) => ({ taxonId: KINGFISHER, sharpness });

test('a row has the firsts and bests of all its frames and birds', async () => {
  const app = await openLibrary();
  await app.arrive(at(0), kingfisher(0.4), { taxonId: HERON, bbox: TOO_SMALL });
  const best = await app.arrive(at(100), kingfisher(0.7));
  await app.arrive(at(5000), kingfisher(0.7), { taxonId: GENUS_ARDEA });
  const lifer = { kind: 'lifer', pending: true };
  expect(await loadFeed(app.db, 'today')).toMatchObject([
    { frames: 1, highlights: [] },
    {
      frames: 2,
      photo: { id: best },
      highlights: [
        { commonName: 'Purple Heron', first: lifer, best: false },
        { commonName: 'Common Kingfisher', first: lifer, best: true },
      ],
    },
  ]);

  await app.marks.set([{ photoId: best, mark: 'reject' }]);
  expect(await loadFeed(app.db, 'today')).toMatchObject([
    { highlights: [{ first: null, best: true }] },
    { highlights: [{}, { first: lifer, best: false }] },
  ]);
});

test('the oldest burst in the feed is whole', async () => {
  const app = await openLibrary();
  for (const time of [0, 5000, 5100, 5200, 9000]) await app.arrive(at(time), kingfisher(0.5));
  const frames = await listLatestFrames(app.db, 'today', 2);
  expect(frames.map((frame) => frame.takenAt)).toEqual([9000, 5200, 5100, 5000]);
});
