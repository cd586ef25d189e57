import {
  readdirSync,
  readFileSync,
  statSync,
  symlinkSync,
  truncateSync,
  utimesSync,
} from 'node:fs';
import { join } from 'node:path';

import { MAX_FILE_BYTES, MAX_IMPORT_ENTRIES } from '@/rules/storage';
import { groupBy } from '@/utils/collections';
import { DAY, HOUR, MINUTE } from '@/utils/time';

import { noise, noiseJpeg } from '../reader/pictures';
import { SWAN } from '../support/species';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';
import {
  exposure,
  filesUnder,
  importCard,
  outcomeOf,
  picked,
  scanCard,
  series,
  stallAt,
  startImport,
  storedFiles,
  writeCard,
  type CardContent,
} from './support/cards';

const BOTH = { pairs: 'both', previewsOnly: false } as const;

const spoken = ({ events }: TestCore) => events.flatMap((e) => (e.type === 'spoken' ? e.text : []));

const snapshot = (card: string) =>
  filesUnder(card).map((path) => [
    path,
    statSync(join(card, path)).mtimeMs,
    readFileSync(join(card, path), 'hex'),
  ]);

test('clutter is skipped and counted, photos are known by their bytes, and the card is untouched', async () => {
  const app = await startTestCore();
  const { jpeg, raw } = await exposure(MORNING + MINUTE);
  const card = writeCard({
    ...(await series(2)),
    'DCIM/100NIKON/._DSC_1000.JPG': 'resource fork',
    'DCIM/100NIKON/DSC_1002.MOV': '\0\0\0\x14ftypqt  ',
    'DCIM/100NIKON/DSC_1002.THM': jpeg,
    'DCIM/CANONMSC/M0100.CTG': 'catalogue',
    '.Trashes/501/OLD.JPG': jpeg,
    '$RECYCLE.BIN/OLD.JPG': jpeg,
    'PRIVATE/M4ROOT/THMBNL/C0001T01.JPG': jpeg,
    'recovered/file0001.chk': jpeg,
    'recovered/really-raw.jpeg': raw,
  });
  const before = snapshot(card);

  expect(await scanCard(app, card)).toMatchObject({
    files: 4,
    skipped: 7,
    folderName: 'NIKON Z 8',
  });
  expect(await importCard(app, card)).toMatchObject({
    state: 'complete',
    done: 4,
    total: 4,
    files: { added: 4, skipped: 7, failed: 0 },
  });
  expect(await app.photos()).toMatchObject([
    { name: 'DSC_1000.JPG', source: 'cardReader' },
    { name: 'DSC_1001.JPG' },
    { name: 'file0001.chk', format: 'jpeg', analysisState: 'done' },
    { name: 'really-raw.jpeg', format: 'raw', analysisState: 'done' },
  ]);
  expect(snapshot(card)).toEqual(before);
});

test('200 bad files among 200 good fail alone, each with its reason', async () => {
  const app = await startTestCore({ phone: { canAnalyze: false } });
  const content = await series(200, '');
  for (let index = 0; index < 200; index += 1) {
    const { jpeg } = await exposure(MORNING + index * 10_000 + 5000);
    const bad = [jpeg.subarray(0, 2000), '', `${index}${noise(300).toString('hex')}`, 'grows'];
    content[`DSC_${1000 + index}-${index % 4}.JPG`] = bad[index % 4]!;
  }
  const card = writeCard(content);
  for (const name of Object.keys(content).filter((name) => content[name] === 'grows')) {
    truncateSync(join(card, name), MAX_FILE_BYTES + 1);
  }

  const { state, files, failures } = await importCard(app, card);
  expect({ state, ...files }).toMatchObject({ state: 'complete', added: 200, failed: 200 });
  const reasons = groupBy(failures, ({ relativePath, error }) => `${relativePath.at(-5)} ${error}`);
  expect([...reasons].map(([reason, own]) => [reason, own.length])).toEqual([
    ['0 truncated', 50],
    ['1 empty', 50],
    ['2 unreadable', 50],
    ['3 tooLarge', 50],
  ]);
  expect((await app.photos()).filter((photo) => photo.thumbPath)).toHaveLength(200);
});

test('importing twice adds nothing, even renamed or on a full phone', async () => {
  const app = await startTestCore();
  const { jpeg, raw } = await exposure();
  const card = writeCard({ 'A.JPG': jpeg, 'A.NEF': raw });
  await importCard(app, card);
  const stored = storedFiles(app);

  const renamed = await importCard(app, writeCard({ 'heron.jpg': jpeg, 'heron.nef': raw }));
  expect(renamed.files).toMatchObject({ added: 0, joined: 0, duplicate: 2 });
  app.standIns.storage.setFreeBytes(0);
  const { id } = await scanCard(app, card);
  expect(await app.core.imports.estimate(id, BOTH)).toMatchObject({ known: 2, shortBytes: 0 });
  expect(await importCard(app, card)).toMatchObject({ state: 'complete', files: { duplicate: 2 } });
  expect(storedFiles(app)).toEqual(stored);
});

test("a week's card becomes that week's trips", async () => {
  const app = await startTestCore();
  const content: CardContent = {};
  for (const [minutes, folder] of [
    [100, 'A'],
    [0, 'B'],
    [50, 'C'],
  ] as const) {
    for (let day = 1; day <= 7; day += 1) {
      const { jpeg } = await exposure(MORNING - day * DAY + minutes * MINUTE);
      content[`${folder}/DSC_000${day}.JPG`] = jpeg;
    }
  }
  const card = writeCard(content);
  expect(await scanCard(app, card)).toMatchObject({ joins: [], startsTrips: true });

  const { trips, tripId } = await importCard(app, card);
  expect(trips.map(({ trip, photos }) => [trip.startedAt, trip.endedAt, photos])).toEqual(
    [7, 6, 5, 4, 3, 2, 1].map((day) => [
      MORNING - day * DAY,
      MORNING - day * DAY + 100 * MINUTE,
      3,
    ]),
  );
  expect(trips.map(({ trip }) => trip.id)).toContain(tripId);
});

test('an undated photo is filed by the time of the file on the card', async () => {
  const app = await startTestCore();
  const card = writeCard({ 'scan.jpg': await noiseJpeg(48, 32) });
  utimesSync(join(card, 'scan.jpg'), new Date(), new Date(MORNING - 5 * HOUR));
  await importCard(app, card);
  expect((await importCard(app, card)).files.duplicate).toBe(1);
  expect(await app.photos()).toMatchObject([{ cameraTime: null, takenAt: MORNING - 5 * HOUR }]);
});

test('folders that link to each other are read once', async () => {
  const app = await startTestCore();
  const card = writeCard(await series(2));
  for (const link of ['DCIM/up', 'DCIM/100NIKON/top'])
    symlinkSync(card, join(card, link), 'junction');
  expect(await scanCard(app, card)).toMatchObject({ files: 2, failed: 0 });
});

test('more entries than the limit are refused', async () => {
  const entry = { name: '.x', isFolder: false, size: 1, modifiedAt: null };
  const list = async () =>
    Array.from({ length: MAX_IMPORT_ENTRIES }, (_, n) => ({ ...entry, path: `${n}` }));
  const app = await startTestCore();
  jest.spyOn(app.ports.files, 'list').mockImplementationOnce(list);
  expect(await scanCard(app, writeCard(await series(1)))).toBeNull();
});

test('what cannot be opened or fetched is listed as failed, and the rest comes in', async () => {
  const app = await startTestCore();
  const card = writeCard(await series(1, ''));
  const scan = await app.core.imports.scan('library', {
    picked: [...picked(join(card, 'DSC_1000.JPG')), ...picked(join(card, 'gone.jpg'))],
    unavailable: ['IMG_7.HEIC'],
  });
  await app.core.imports.start(scan!.id, BOTH);
  expect(await outcomeOf(app, scan!.id)).toMatchObject({
    files: { added: 1 },
    failures: [
      { relativePath: 'gone.jpg', error: 'cannotOpen' },
      { relativePath: 'IMG_7.HEIC', error: 'notDownloaded' },
    ],
  });
});

describe("a picker's copies are removed", () => {
  test('one by one as they are imported, and the rest on Cancel', async () => {
    const slow = stallAt('DSC_1002.JPG');
    const app = await startTestCore(slow);
    const copies = writeCard({ ...(await series(5, '')), 'clip.mov': 'video' });
    const { id } = await scanCard(app, copies, true);
    await app.core.imports.start(id, BOTH);
    await app.core.imports.discard(id);
    await slow.reached;
    await until(() => readdirSync(copies).length === 4);

    const cancelled = app.core.imports.cancel(id);
    slow.release();
    await cancelled;
    expect(await app.photos()).toHaveLength(3);
    expect([filesUnder(copies), await app.core.imports.current()]).toEqual([[], []]);
  });

  test('when the user backs out, or the app ends before they decide', async () => {
    const app = await startTestCore();
    const [left, forgotten] = [writeCard(await series(1)), writeCard(await series(1))];
    await app.core.imports.discard((await scanCard(app, left, true)).id);
    await scanCard(app, forgotten, true);
    await app.idle();
    expect([left, forgotten].map((folder) => filesUnder(folder).length)).toEqual([0, 1]);
    await (await relaunch(app)).idle();
    expect(filesUnder(forgotten)).toEqual([]);
  });
});

test('a live photo is scored while an import waits on a slow card', async () => {
  const slow = stallAt('DSC_1001.JPG');
  const app = await startTestCore(slow);
  const id = await startImport(app, writeCard(await series(3)));
  await slow.reached;

  const name = await app.fire();
  await until(() => app.standIns.analyzer.seen.some((photo) => photo.name === name));
  expect(await app.core.imports.get(id)).toMatchObject({ state: 'running', done: 1 });
});

test('an import into the open trip waits behind live photos, and then speaks like them', async () => {
  const app = await startTestCore({ location: { permission: 'denied' } });
  const { analyzer } = app.standIns;
  await app.core.settings.update({ announce: true, useSpeaker: true });
  await app.core.trips.start();
  analyzer.script('DSC_1001.JPG', [{ taxonId: SWAN }]);
  analyzer.hold();
  await startImport(app, writeCard(await series(2)));
  await until(() => analyzer.seen.length > 0);
  await app.fire({ name: 'LIVE.JPG', takenAt: MORNING + MINUTE });
  await until(async () => (await app.core.field.waiting()) === 3);

  analyzer.release();
  await app.idle();
  expect(analyzer.seen.map(({ name }) => name)).toEqual([
    'DSC_1000.JPG',
    'LIVE.JPG',
    'DSC_1001.JPG',
  ]);
  expect(spoken(app)).toEqual([expect.stringContaining('Mute Swan')]);
});

test('one line closes an import, after its last photo is analysed, and none follows a relaunch', async () => {
  const app = await startTestCore();
  await app.core.settings.update({ announce: true, useSpeaker: true });
  const card = writeCard(await series(3));
  app.standIns.analyzer.hold();
  const id = await startImport(app, card);
  await until(async () => (await app.core.imports.get(id))?.state === 'complete');
  expect([spoken(app), (await app.core.imports.result(id))?.waiting]).toEqual([[], 3]);

  app.standIns.analyzer.release();
  await importCard(app, card);
  expect(spoken(app)).toEqual([expect.stringContaining('3 photos')]);
  const next = await relaunch(app);
  await next.idle();
  expect(spoken(next)).toEqual([]);
});
