import { focusMaps } from '@/db/schema/detections';
import { findTaxa } from '@/db/taxa';

import { HERON, KINGFISHER, NUTHATCH, OWL, SWAN } from '../support/species';
import { openLibrary } from './support/openLibrary';

const box = (x: number) => ({ x, y: 0.3, w: 0.2, h: 0.3 });

test('a correction counts as certain, redoes score and cause, and makes a pending lifer', async () => {
  const app = await openLibrary();
  const [swan] = await findTaxa(app.db, [SWAN]);
  const frame = { tripId: 'a', shutterS: swan?.requiredShutterFlightS };
  const bird = { id: 'bird', taxonId: SWAN, confidence: 0.3, sharpness: 0.4, inFlight: true };
  const photoId = await app.arrive(frame, bird);
  const before = await app.birdsOf(photoId);
  expect(before).toMatchObject([{ score: null, softCause: 'other' }]);

  const way = await app.names.correct({ detectionIds: ['bird'], taxonId: NUTHATCH });
  expect(await app.birdsOf(photoId)).toMatchObject([
    { taxonId: NUTHATCH, confidence: 1, corrected: true, score: 40, softCause: 'slowShutter' },
  ]);
  expect(await app.firsts.ofTrip('a')).toMatchObject([{ kind: 'lifer', pending: true }]);

  await app.names.undo(way);
  expect(await app.birdsOf(photoId)).toEqual(before);
  expect(await app.firsts.entry(NUTHATCH)).toBeNull();
});

test('losing a confirmed species is foretold, and undo brings its entry back', async () => {
  const app = await openLibrary();
  const photoId = await app.shoot(
    { id: 'one', taxonId: OWL },
    { id: 'two', taxonId: OWL, sharpness: 0.6 },
  );
  await app.firsts.confirm(OWL);
  await app.firsts.setCover(OWL, photoId);
  const [entry, birds] = [await app.firsts.entry(OWL), await app.birdsOf(photoId)];
  const notBirds = { detectionIds: ['one', 'two'], taxonId: null };

  expect(await app.names.preview({ detectionIds: ['one'], taxonId: null })).toEqual([]);
  expect(await app.names.preview({ ...notBirds, taxonId: OWL })).toEqual([]);
  expect(await app.names.preview(notBirds)).toMatchObject([{ commonName: 'Tawny Owl' }]);

  const way = await app.names.correct(notBirds);
  expect([await app.firsts.entry(OWL), await app.birdsOf(photoId)]).toEqual([null, []]);
  await app.names.undo(way);
  expect([await app.firsts.entry(OWL), await app.birdsOf(photoId)]).toEqual([entry, birds]);
  expect(await app.db.select().from(focusMaps)).toHaveLength(2);
});

test('an unknown taxon changes nothing, and an undo after its trip is gone does nothing', async () => {
  const app = await openLibrary();
  const photoId = await app.shoot({ id: 'bird', taxonId: OWL });
  await expect(app.names.correct({ detectionIds: ['bird'], taxonId: -5 })).rejects.toThrow();
  expect(await app.birdsOf(photoId)).toMatchObject([{ taxonId: OWL, corrected: false }]);

  const way = await app.names.correct({ detectionIds: ['bird'], taxonId: SWAN });
  await app.removal.trip('today');
  await app.names.undo(way);
  expect(await app.firsts.entry(OWL)).toBeNull();
});

test('analysing a photo again keeps what the user said and replaces the rest', async () => {
  const app = await openLibrary();
  const birds = ['named', 'leaf', 'plain'].map((id, n) => ({
    id,
    taxonId: SWAN,
    bbox: box(n / 3),
  }));
  const photoId = await app.shoot(...birds);
  await app.names.correct({ detectionIds: ['named'], taxonId: KINGFISHER });
  await app.names.correct({ detectionIds: ['leaf'], taxonId: null });

  const again = birds.map(({ bbox }) => ({
    taxonId: HERON,
    sharpness: 0.9,
    bbox: box(bbox.x + 0.02),
  }));
  await app.analyzeAgain(photoId, ...again);
  expect(await app.birdsOf(photoId)).toMatchObject([
    { taxonId: HERON, bbox: again[2]?.bbox },
    { id: 'named', taxonId: KINGFISHER },
  ]);
  expect(await app.firsts.entry(SWAN)).toBeNull();
  expect(app.firstEvents).toMatchObject([{ taxonId: SWAN }]);
});

test('marks give back just what undoes them', async () => {
  const app = await openLibrary();
  const [one, two] = [await app.shoot({ taxonId: OWL }), await app.shoot()];
  await app.marks.set([{ photoId: one, mark: 'flag' }]);
  const undo = await app.marks.set([
    { photoId: one, mark: 'pick' },
    { photoId: one, mark: 'reject' },
    { photoId: two, mark: 'none' },
    { photoId: 'deleted', mark: 'pick' },
  ]);
  expect(undo).toEqual([{ photoId: one, mark: 'flag' }]);
  expect(await app.marks.set(undo)).toEqual([{ photoId: one, mark: 'reject' }]);
});
