import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { BACKUP_KEPT_MS } from '@/backup/backupService';

import { exposure, filesUnder, importCard, writeCard } from '../imports/support/cards';
import { SWAN } from '../support/species';
import { MORNING, relaunch, startTestCore } from '../support/testCore';
import { until } from '../support/until';
import { forge } from './support/forge';
import {
  addCulledTrip,
  backUp,
  check,
  expectFilesInOrder,
  journalOf,
  namesWithFiles,
  restore,
} from './support/journals';

test('a fresh install gets the same Journal and life list, and the card brings the files back', async () => {
  const old = await startTestCore();
  const { card } = await addCulledTrip(old);
  await old.core.places.save({ name: 'Cley', lat: 52.96, lon: 1.05 });
  await old.core.settings.update({ announce: true, beatMargin: 9 });
  const fresh = await startTestCore();
  const password = (await fresh.core.camera.login()).password;

  expect(await restore(fresh, await backUp(old))).toMatchObject({
    madeAt: MORNING,
    backup: { trips: 1, photos: 8, species: 1 },
    phone: { trips: 0, photos: 0, species: 0 },
    lostPhotos: 0,
  });

  expect(await journalOf(fresh)).toEqual(await journalOf(old));
  expect(await namesWithFiles(fresh)).toEqual(['BEST', 'HERON_COVER']);
  await expectFilesInOrder(fresh);
  const { picturePath, thumbPath } = (await fresh.photos())[1]!;
  for (const path of [picturePath!, thumbPath!]) {
    expect(await fresh.ports.files.md5(path)).toBe(await old.ports.files.md5(path));
  }
  expect(fresh.standIns.speech.lines).toEqual([]);

  await importCard(fresh, card);
  expect(await namesWithFiles(fresh)).toHaveLength(8);
  expect(await journalOf(fresh)).toEqual(await journalOf(old));
  await expectFilesInOrder(fresh);
  expect(await (await relaunch(fresh)).core.camera.login()).toMatchObject({ password });
});

test('a backup omits the password, the demo and, if asked, the covers, and does not linger', async () => {
  const old = await startTestCore();
  await addCulledTrip(old);
  await old.core.demo.load();
  expect(await old.core.backup.last()).toBeNull();
  const backup = await backUp(old, false);
  expect(await old.core.backup.last()).toMatchObject({ madeAt: MORNING });
  expect(readFileSync(backup).includes((await old.core.camera.login()).password)).toBe(false);

  const fresh = await startTestCore();
  await restore(fresh, backup);
  expect(await fresh.photos()).toHaveLength(8);
  expect(await namesWithFiles(fresh)).toEqual([]);
  await expectFilesInOrder(fresh);

  old.standIns.clock.advance(BACKUP_KEPT_MS);
  await until(() => filesUnder(join(old.dataDir, 'backup')).length === 0);
});

test('on the same phone, known photos keep their files and newer ones are counted and removed', async () => {
  const app = await startTestCore();
  const { idOf } = await addCulledTrip(app);
  const { jpeg, raw } = await exposure();
  await importCard(app, writeCard({ 'PAIR.JPG': jpeg }));
  const [before, backup] = [await journalOf(app), await backUp(app)];
  await importCard(app, writeCard({ 'PAIR.NEF': raw }));
  await app.core.cleanUp.run(await app.core.cleanUp.plan({ kind: 'rejects' }));
  await app.core.marks.set([{ photoId: idOf('PLAIN'), mark: 'pick' }]);
  await app.shoot({ birds: [{ taxonId: SWAN }] });

  expect(await restore(app, backup)).toMatchObject({ lostPhotos: 1, keptPhotos: 8 });

  expect(await journalOf(app)).toEqual(before);
  expect((await app.photos()).map(({ files }) => files.length)).toEqual([
    1, 1, 1, 1, 0, 1, 1, 1, 2,
  ]);
  await expectFilesInOrder(app);
  expect(await app.core.trips.open()).toBeNull();
  expect(await app.core.imports.current()).toEqual([]);
  expect(await app.shoot()).toMatchObject({ analysisState: 'done' });
});

test('a card that was imported before the restore keeps its files', async () => {
  const old = await startTestCore();
  const { card } = await addCulledTrip(old);
  const fresh = await startTestCore();
  await importCard(fresh, card);

  expect(await restore(fresh, await backUp(old))).toMatchObject({ lostPhotos: 0, keptPhotos: 8 });

  expect(await journalOf(fresh)).toEqual(await journalOf(old));
  expect(await namesWithFiles(fresh)).toHaveLength(8);
  await expectFilesInOrder(fresh);
});

test('a capable phone silently analyses unsupported photos that have a picture', async () => {
  const old = await startTestCore({ phone: { canAnalyze: false } });
  const [first, second] = [await exposure(MORNING - 5000), await exposure(MORNING)];
  await old.send('COVER.JPG', first.jpeg);
  await old.send('OTHER.JPG', second.jpeg);
  await old.core.settings.update({ announce: true });
  await old.idle();
  const fresh = await startTestCore();
  fresh.standIns.analyzer.script('COVER.JPG', [{ taxonId: SWAN }]);

  await restore(fresh, await backUp(old));

  expect(await fresh.photos()).toMatchObject([
    { analysisState: 'done', detections: [{ taxonId: SWAN }] },
    { analysisState: 'failed', error: 'notOnPhone', thumbPath: expect.any(String) },
  ]);
  expect(fresh.standIns.speech.lines).toEqual([]);
  await importCard(fresh, writeCard({ 'OTHER.JPG': second.jpeg }));
  expect((await fresh.photos()).map((photo) => photo.analysisState)).toEqual(['done', 'done']);
});

test('the phone keeps its models, its choice against location and the newer species list', async () => {
  const old = await startTestCore();
  await old.core.settings.update({ modelVersion: 'old', standbyMin: 45 });
  const backup = await forge(await backUp(old), { sql: 'update taxonEdition set revision = 0' });
  const fresh = await startTestCore();
  const own = await fresh.core.settings.update({ onboarded: true, locationOn: false });
  const taxa = await fresh.core.taxa.status();

  await restore(fresh, backup);

  expect(await fresh.core.taxa.status()).toEqual(taxa);
  expect(await (await relaunch(fresh)).core.settings.get()).toEqual({ ...own, standbyMin: 45 });
});

test('turning an offer down removes what was unpacked, and the picker’s copy', async () => {
  const app = await startTestCore();
  const copy = await backUp(app);
  expect(await check(app, copy, true)).toMatchObject({ outcome: 'offered' });
  await app.core.backup.cancel();
  await app.idle();
  expect([copy, join(app.dataDir, 'backup/work')].filter(existsSync)).toEqual([]);
  expect(await app.core.backup.restore()).toMatchObject({ reason: 'cancelled' });
});
