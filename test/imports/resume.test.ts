import { readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { RESERVED_BYTES } from '@/rules/storage';
import { DAY } from '@/utils/time';

import { list, startCli } from '../dev/support/cliProcess';
import { leftByKill, scratchFolder } from '../support/cleanups';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';
import {
  beforeCopying,
  exposure,
  importCard,
  outcomeOf,
  picked,
  scanCard,
  series,
  stallAt,
  startImport,
  storedFiles,
  writeCard,
  filesUnder,
} from './support/cards';

async function expectAllIn(app: TestCore, id: string, count: number) {
  const { trips, ...outcome } = await outcomeOf(app, id);
  expect(outcome).toMatchObject({
    state: 'complete',
    done: count,
    files: { added: count, failed: 0 },
  });
  expect(trips).toMatchObject([{ photos: count }]);
  expect(storedFiles(app)).toHaveLength(count);
}

/** A card of five photos that is pulled out while the third is copied. */
async function pullMidway() {
  const card = writeCard(await series(5));
  const pulled = join(scratchFolder(), 'NIKON Z 8 1');
  const pull = jest.fn().mockImplementationOnce(() => renameSync(card, pulled));
  const app = await startTestCore({ adaptPorts: beforeCopying('DSC_1002.JPG', pull) });
  const { id, ...job } = await importCard(app, card);
  expect(job).toMatchObject({ state: 'paused', obstacle: 'sourceMissing', done: 2, failures: [] });
  return { app, id, card, pulled };
}

test('a paused import stays paused over a relaunch, and resumes where it was', async () => {
  const slow = stallAt('DSC_1001.JPG');
  let app = await startTestCore(slow);
  const id = await startImport(app, writeCard(await series(5)));
  await slow.reached;
  await app.core.imports.pause(id);
  slow.release();

  app = await relaunch(app);
  expect(await outcomeOf(app, id)).toMatchObject({
    state: 'paused',
    obstacle: null,
    done: 2,
    cursor: 'NIKON Z 8/DCIM/100NIKON/DSC_1001.JPG',
  });
  expect(await app.core.imports.resume(id)).toBeNull();
  await expectAllIn(app, id, 5);
});

test('deleting a trip cancels the import that is filling it, and deleting another does not', async () => {
  const slow = stallAt('DSC_1001.JPG');
  const app = await startTestCore(slow);
  const { removal, imports, journal } = app.core;
  const other = await importCard(app, writeCard({ 'A.JPG': (await exposure(MORNING - DAY)).jpeg }));
  const id = await startImport(app, writeCard(await series(5)));
  await slow.reached;

  expect(await removal.preview(other.tripId!)).toMatchObject({ stopsImport: false });
  await removal.trip(other.tripId!);
  const [job, ...others] = await imports.current();
  expect([job, others]).toMatchObject([{ id, state: 'running' }, []]);

  expect(await removal.preview(job!.tripId!)).toMatchObject({ stopsImport: true });
  const deleted = removal.trip(job!.tripId!);
  slow.release();
  await deleted;
  await app.idle();
  expect(await journal.trips({ offset: 0, limit: 9 })).toEqual([]);
  expect([await imports.current(), storedFiles(app)]).toEqual([[], []]);
});

test('a pulled card that is put back needs only Resume', async () => {
  const { app, id, card, pulled } = await pullMidway();
  expect(await app.core.imports.resume(id)).toBe('sourceMissing');
  renameSync(pulled, card);
  expect(await app.core.imports.resume(id)).toBeNull();
  await expectAllIn(app, id, 5);
});

test.each(['', '..', 'DCIM'])(
  'a card that comes back elsewhere is found from "%s"',
  async (level) => {
    const { app, id, pulled } = await pullMidway();
    const place = level === '..' ? join(pulled, '../NIKON Z 8') : pulled;
    renameSync(pulled, place);
    expect(await app.core.imports.relocate(id, picked(join(place, level)))).toBe(true);
    await app.core.imports.resume(id);
    await expectAllIn(app, id, 5);
  },
);

test('another card with the same names is not taken for it', async () => {
  const { app, id, card } = await pullMidway();
  const { raw } = await exposure();
  writeCard(Object.fromEntries(Object.keys(await series(5)).map((path) => [path, raw])), card);
  expect(await app.core.imports.resume(id)).toBe('sourceMissing');
  expect(await app.core.imports.relocate(id, picked(card))).toBe(false);
});

test('importing the card anew replaces its paused import', async () => {
  const { app, pulled } = await pullMidway();
  const { id, files } = await importCard(app, pulled);
  expect(files).toMatchObject({ duplicate: 2, added: 3 });
  expect(await app.core.imports.current()).toMatchObject([{ id }]);
});

test('a file that was deleted, or cannot be read, fails alone', async () => {
  const card = writeCard(await series(5));
  const adaptPorts = beforeCopying('DSC_1001.JPG', () => {
    rmSync(join(card, 'DCIM/100NIKON/DSC_1004.JPG'));
    throw new Error('EIO: i/o error');
  });
  const app = await startTestCore({ adaptPorts });
  expect(await importCard(app, card)).toMatchObject({
    state: 'complete',
    files: { added: 3 },
    failures: [{ error: 'cannotOpen' }, { error: 'missing' }],
  });
  expect(storedFiles(app)).toHaveLength(3);
});

test('an import pauses rather than leave under 200 MB', async () => {
  const { length } = (await exposure()).jpeg;
  const app = await startTestCore({ freeBytes: RESERVED_BYTES + length - 1 });
  const card = writeCard(await series(3));
  const options = { pairs: 'both', previewsOnly: false } as const;
  const estimate = await app.core.imports.estimate((await scanCard(app, card)).id, options);
  expect(estimate).toMatchObject({ bytes: 3 * length, shortBytes: 2 * length + 1 });

  const { id, ...job } = await importCard(app, card);
  expect(job).toMatchObject({ state: 'paused', obstacle: 'noRoom', done: 0, tripId: null });
  expect(await app.core.imports.resume(id)).toBe('noRoom');
  app.standIns.storage.setFreeBytes(RESERVED_BYTES + length);
  await app.core.imports.resume(id);
  await expectAllIn(app, id, 3);
});

test('a disk that fills up during a copy pauses the import and keeps no part of the file', async () => {
  const fill = jest.fn().mockImplementationOnce(async (to: string) => {
    await app.ports.files.write(to, 'the first bytes');
    app.standIns.storage.setFreeBytes(0);
    throw new Error('ENOSPC: no space left on device');
  });
  const app = await startTestCore({ adaptPorts: beforeCopying('DSC_1001.JPG', fill) });
  const { id, ...job } = await importCard(app, writeCard(await series(3)));
  expect(job).toMatchObject({ obstacle: 'noRoom', done: 1 });
  expect(storedFiles(app)).toHaveLength(1);

  app.standIns.storage.setFreeBytes(null);
  await app.core.imports.resume(id);
  await expectAllIn(app, id, 3);
});

test('a database error stops the import without blaming a file, and Resume goes on', async () => {
  const app = await startTestCore();
  const { run } = app.ports.sql;
  const broken = jest.spyOn(app.ports.sql, 'run').mockImplementation(async (text, params) => {
    if (text.includes('cross join "photoFiles"')) throw new Error('disk I/O error');
    return run(text, params);
  });
  const { id, ...job } = await importCard(app, writeCard(await series(2)));
  expect(job).toMatchObject({ state: 'failed', done: 0 });
  expect(app.errors.splice(0)).toHaveLength(1);

  broken.mockRestore();
  await app.core.imports.resume(id);
  await expectAllIn(app, id, 2);
});

test('a file that takes the app down three times fails, and the import goes on', async () => {
  const card = writeCard(await series(3));
  let dataDir = scratchFolder();
  let id = '';
  for (let launch = 0; launch < 3; launch += 1) {
    const slow = stallAt('DSC_1001.JPG');
    const app = await startTestCore({ ...slow, dataDir, phone: { canAnalyze: false } });
    id ||= await startImport(app, card);
    await slow.reached;
    await until(
      async () => (await app.core.photos.load(await app.core.photos.ids()))[0]?.thumbPath,
    );
    dataDir = leftByKill(app.dataDir);
  }
  expect(await outcomeOf(await startTestCore({ dataDir }), id)).toMatchObject({
    state: 'complete',
    files: { added: 2 },
    failures: [{ error: 'interrupted' }],
  });
});

test('killed midway and run again, the command line ends with every photo once, in one trip', async () => {
  const dataDir = scratchFolder();
  const content = await series(8, '');
  const command = ['import', '--data', dataDir, writeCard({ ...content, 'empty.jpg': '' })];
  const cli = startCli(command);
  await cli.until(() => cli.lines.length > 0);
  await cli.stop('SIGKILL');

  const { code, stderr } = await startCli(command).ended;
  expect({ code, stderr }).toEqual({
    code: 0,
    stderr: expect.stringContaining('empty.jpg: The file is empty.'),
  });

  const photos = (await list(dataDir)).filter(({ analysisState }) => analysisState === 'done');
  expect(photos.map(({ name }) => name)).toEqual(Object.keys(content));
  expect(new Set(photos.map(({ tripId }) => tripId)).size).toBe(1);
  for (const { name, filePath } of photos) expect(readFileSync(filePath)).toEqual(content[name]);
  expect(filesUnder(join(dataDir, 'photos'))).toHaveLength(9);
});
