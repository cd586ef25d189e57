import { insertFindings } from '@/analysis/judge';
import { coverDetectionId } from '@/db/lifeEntries';
import { insertPhoto } from '@/db/photos';
import { lifeEntries } from '@/db/schema/firsts';
import { seenBefore } from '@/db/schema/seenBefore';
import { revise } from '@/firsts/revise';

import { GENUS_ARDEA, HERON, KINGFISHER, SWAN } from '../support/species';
import { foundBirds } from './support/library';
import { openLibrary, TOO_SMALL } from './support/openLibrary';

const kingfisher = { taxonId: KINGFISHER };
const at = (tripId: string, time: string, utcOffsetMin = 0) => {
  return { tripId, takenAt: Date.parse(time), utcOffsetMin };
};

test('a species is a lifer, then a trip first, and a year first the next year', async () => {
  const app = await openLibrary();
  const photoId = await app.arrive(at('a', '2025-03-01T08:00Z'), kingfisher);
  await app.arrive(at('a', '2025-03-01T08:05Z'), kingfisher);
  await app.arrive(at('b', '2025-09-01T08:00Z'), kingfisher);
  await app.arrive(at('today', '2026-05-09T08:00Z'), kingfisher);

  expect(app.eventKinds()).toEqual(['lifer', 'tripFirst', 'yearFirst']);
  expect(app.firstEvents[0]).toMatchObject({ photoId, scientificName: 'Alcedo atthis' });
  expect(await app.firsts.ofTrip('a')).toMatchObject([{ kind: 'lifer', photoId, pending: true }]);
});

test('a first needs a species at 0.5, however small the bird', async () => {
  const app = await openLibrary();
  await app.shoot({ taxonId: HERON, confidence: 0.499 }, { taxonId: GENUS_ARDEA });
  await app.shoot({ ...kingfisher, confidence: 0.5, bbox: TOO_SMALL });
  expect(app.firstEvents).toMatchObject([{ kind: 'lifer', taxonId: KINGFISHER }]);
  expect(await app.firsts.entry(HERON)).toBeNull();
});

test('the year turns at midnight where the shot was taken, in mid-trip too', async () => {
  const app = await openLibrary();
  await app.arrive(at('a', '2025-06-01T08:00Z'), kingfisher);
  await app.arrive(at('today', '2025-12-31T23:59:59.999+13:00', 780), kingfisher);
  expect(app.eventKinds()).toEqual(['lifer', 'tripFirst']);

  const photoId = await app.arrive(at('today', '2026-01-01T00:00:00+13:00', 780), kingfisher);
  expect(app.eventKinds()).toEqual(['lifer', 'tripFirst', 'yearFirst']);
  expect(await app.firsts.ofTrip('today')).toMatchObject([{ kind: 'yearFirst', photoId }]);
});

test('an earlier photo takes a first over in silence; confirmation and cover stay', async () => {
  const app = await openLibrary();
  const coverPhotoId = await app.arrive(at('today', '2026-05-09T08:00Z'), kingfisher);
  await app.firsts.confirm(KINGFISHER);
  await app.firsts.setCover(KINGFISHER, coverPhotoId);

  const sameTrip = await app.arrive(at('today', '2026-05-09T07:00Z'), kingfisher);
  const firstPhotoId = await app.arrive(at('a', '2020-01-05T08:00Z'), kingfisher);
  await app.arrive(at('b', '2026-02-01T08:00Z'), kingfisher);

  expect(app.eventKinds()).toEqual(['lifer']);
  expect(await app.firsts.ofTrip('today')).toMatchObject([
    { kind: 'tripFirst', photoId: sameTrip },
  ]);
  expect(await app.firsts.ofTrip('b')).toMatchObject([{ kind: 'yearFirst' }]);
  const entry = { state: 'confirmed', firstPhotoId, coverPhotoId };
  expect(await app.firsts.entry(KINGFISHER)).toMatchObject(entry);
});

test('a known bird from a camera whose clock was reset is still new to the open trip', async () => {
  const app = await openLibrary();
  await app.arrive(at('a', '2025-06-01T08:00Z'), kingfisher);
  await app.arrive(at('today', '2000-01-01T00:03Z'), kingfisher);
  expect(app.eventKinds()).toEqual(['lifer', 'tripFirst']);
});

test('a dismissed species stays dismissed, and a later trip offers Reopen', async () => {
  const app = await openLibrary();
  await app.arrive({ tripId: 'a' }, kingfisher);
  await app.firsts.dismiss(KINGFISHER);
  const tail = await app.arrive({ tripId: 'a' }, kingfisher);
  expect(await app.birdsOf(tail)).toMatchObject([{ dismissed: true }]);
  expect(await app.firsts.confirm(KINGFISHER)).toBe(false);

  const photoId = await app.shoot(kingfisher);
  expect(await app.firsts.ofTrip('today')).toMatchObject([{ kind: 'tripFirst', canReopen: true }]);

  await app.firsts.reopen(KINGFISHER, 'today');
  expect(await app.firsts.ofTrip('today')).toMatchObject([
    { kind: 'lifer', pending: true, photoId },
  ]);
  expect(await app.firsts.ofTrip('a')).toEqual([]);
  expect(app.eventKinds()).toEqual(['lifer', 'tripFirst']);
});

test('Confirm all sure takes 0.85 and leaves 0.849, and can be undone', async () => {
  const app = await openLibrary();
  const photoId = await app.shoot({ ...kingfisher, confidence: 0.85 });
  await app.shoot({ taxonId: HERON, confidence: 0.849 }, { taxonId: SWAN });
  await app.firsts.dismiss(SWAN);

  expect(await app.firsts.confirmAllSure()).toEqual([KINGFISHER]);
  expect(await app.firsts.entry(KINGFISHER)).toMatchObject({ confirmedAt: expect.any(Number) });
  expect(await app.birdsOf(photoId)).toMatchObject([{ confirmed: true }]);

  await app.firsts.unconfirm([KINGFISHER]);
  expect(await app.firsts.entry(KINGFISHER)).toMatchObject({ state: 'pending', confirmedAt: null });
  expect(await app.birdsOf(photoId)).toMatchObject([{ confirmed: false }]);
});

test('a renamed track leaves no lifer behind, unless the user had confirmed it', async () => {
  const app = await openLibrary();
  const photoId = await app.shoot({ taxonId: HERON, trackId: 'one' });
  await app.shoot({ ...kingfisher, trackId: 'one' });
  expect(await app.firsts.entry(HERON)).toBeNull();
  expect(await app.firsts.ofTrip('today')).toMatchObject([{ taxonId: KINGFISHER, photoId }]);

  await app.firsts.confirm(KINGFISHER);
  await app.shoot({ taxonId: SWAN, trackId: 'one' });
  expect(await app.firsts.entry(KINGFISHER)).toMatchObject({ state: 'confirmed' });
});

test('the cover is the chosen photo, else the best that is not rejected', async () => {
  const app = await openLibrary();
  const cover = async () => (await app.db.select({ coverDetectionId }).from(lifeEntries).get())!;
  const poor = await app.arrive({ tripId: 'a' }, { ...kingfisher, id: 'poor', sharpness: 0.3 });
  await app.arrive({ tripId: 'a' }, { ...kingfisher, id: 'fair', sharpness: 0.6 });
  const fine = await app.arrive({ tripId: 'b' }, { ...kingfisher, id: 'fine', sharpness: 0.9 });
  await app.arrive({ tripId: 'demo' }, { ...kingfisher, sharpness: 1 });

  await app.firsts.setCover(KINGFISHER, poor);
  expect(await cover()).toEqual({ coverDetectionId: 'poor' });
  await app.names.correct({ detectionIds: ['poor'], taxonId: null });
  expect(await cover()).toEqual({ coverDetectionId: 'fine' });
  await app.marks.set([{ photoId: fine, mark: 'reject' }]);
  expect(await cover()).toEqual({ coverDetectionId: 'fair' });
  expect(await app.firsts.setCover(KINGFISHER, poor)).toBe(false);
});

test('the demo has firsts of its own, and ready-made findings go in silently', async () => {
  const app = await openLibrary();
  await app.db.insert(seenBefore).values(kingfisher);
  const photo = app.photoRow({ tripId: 'demo', analysisState: 'done' });
  await app.transact((tx) =>
    revise(tx, [photo.id], async () => {
      await insertPhoto(tx, photo);
      await insertFindings(tx, [{ photo, birds: foundBirds([kingfisher]) }]);
    }),
  );
  expect(await app.firsts.entry(KINGFISHER)).toBeNull();

  await app.shoot(kingfisher);
  expect(app.firstEvents).toMatchObject([{ kind: 'lifer', tripId: 'today' }]);
  expect(await app.firsts.ofTrip('today')).toMatchObject([{ pending: true, seenBefore: true }]);
  await app.firsts.dismiss(KINGFISHER);
  expect(await app.firsts.ofTrip('demo')).toMatchObject([
    { kind: 'lifer', pending: false, seenBefore: false, canReopen: false },
  ]);
});
