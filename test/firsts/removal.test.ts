import { readdirSync } from 'node:fs';

import type { CorePorts } from '@/ports/core';
import { DAY } from '@/utils/time';

import { HERON, KINGFISHER } from '../support/species';
import { relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';

const pictureFiles = ({ dataDir }: TestCore) =>
  readdirSync(dataDir, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.jpg'))
    .sort();

test('deleting a trip removes its files and passes its firsts on', async () => {
  const app = await startTestCore();
  const { core } = app;
  const { id, tripId } = await app.shoot({ birds: [{ taxonId: KINGFISHER }, { taxonId: HERON }] });
  const leaf = await app.shoot();
  await core.names.correct({ detectionIds: leaf.detections.map((d) => d.id), taxonId: null });
  await app.shoot({ birds: new Error('Out of memory') });
  app.errors.length = 0;
  await core.marks.set([{ photoId: id, mark: 'pick' }]);
  await core.firsts.confirmAllSure();
  await core.trips.end();
  await app.standIns.clock.advance(DAY);
  const kept = await app.shoot({ birds: [{ taxonId: KINGFISHER }] });

  const preview = await core.removal.preview(tripId);
  expect(preview).toMatchObject({ photos: 3, picks: 1, lostSpecies: [{ id: HERON }] });
  expect(preview.bytes).toBeGreaterThan(3000);
  await core.removal.trip(tripId);

  expect(await app.photos()).toMatchObject([{ id: kept.id }]);
  expect(await core.trips.get(tripId)).toBeNull();
  expect(await core.firsts.entry(HERON)).toBeNull();
  expect(await core.firsts.ofTrip(kept.tripId)).toMatchObject([{ kind: 'lifer', pending: false }]);
  const keptFiles = [kept.filePath, kept.thumbPath, kept.detections[0]?.cropPath];
  expect(pictureFiles(app)).toEqual(keptFiles.sort());
});

test('files that a deletion did not get to are removed at the next launch', async () => {
  let removalsLeft = Infinity;
  const adaptPorts = (ports: CorePorts): CorePorts => {
    const remove = (path: string) =>
      removalsLeft-- > 0 ? ports.files.remove(path) : Promise.reject(new Error('Cut off'));
    return { ...ports, files: { ...ports.files, remove } };
  };
  const app = await startTestCore({ adaptPorts });
  await app.shoot();
  const { tripId } = await app.shoot();
  removalsLeft = 2;
  await app.core.removal.trip(tripId);
  expect(await app.photos()).toEqual([]);
  expect(pictureFiles(app)).toHaveLength(4);
  expect(app.errors.splice(0)).toHaveLength(4);

  removalsLeft = Infinity;
  await (await relaunch(app)).idle();
  expect(pictureFiles(app)).toEqual([]);
});

test('a photo whose trip is deleted in mid-analysis leaves no file and no lifer', async () => {
  const app = await startTestCore();
  const { analyzer } = app.standIns;
  const trip = await app.core.trips.start();
  analyzer.hold();
  await app.fire({ birds: [{ taxonId: HERON }] });
  await until(() => analyzer.seen.length > 0);
  await app.core.removal.trip(trip.id);
  analyzer.release();
  await app.idle();
  expect(pictureFiles(app)).toEqual([]);
  expect(await app.core.firsts.entry(HERON)).toBeNull();
});

test('analysing a trip again keeps its marks and leaves no old crop', async () => {
  const app = await startTestCore();
  const { id, name, tripId } = await app.shoot({ birds: [{ taxonId: HERON }] });
  await app.core.marks.set([{ photoId: id, mark: 'pick' }]);
  app.standIns.analyzer.script(name, [{ taxonId: KINGFISHER }]);
  expect(await app.core.analysis.redo(tripId)).toBe(1);
  expect(await app.photos()).toMatchObject([
    { mark: 'pick', detections: [{ taxonId: KINGFISHER }] },
  ]);
  expect(pictureFiles(app)).toHaveLength(3);
});
