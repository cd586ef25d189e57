import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { RESERVED_BYTES } from '@/rules/storage';

import { samplePath } from '../../dev/samples/shots';
import { filesUnder } from '../imports/support/cards';
import { scratchFolder } from '../support/cleanups';
import { startTestCore } from '../support/testCore';
import { forge } from './support/forge';
import { backUp, check, expectFilesInOrder, journalOf } from './support/journals';

function saved(bytes: Uint8Array | string): string {
  const path = join(scratchFolder(), 'file');
  writeFileSync(path, bytes);
  return path;
}

async function phoneWithBackup() {
  const app = await startTestCore();
  await app.shoot();
  const reasonFor = async (path: string) => {
    const result = await check(app, path);
    return result.outcome === 'stopped' ? result.reason : null;
  };
  return { app, reasonFor, backup: await backUp(app) };
}

test('a foreign, cut, damaged or newer file is refused with its reason, and changes nothing', async () => {
  const { app, backup, reasonFor } = await phoneWithBackup();
  const before = await journalOf(app);
  const bytes = readFileSync(backup);
  const flipped = Buffer.from(bytes);
  flipped[bytes.length - 100]! ^= 1;

  expect(await reasonFor(samplePath('mute-swan'))).toBe('foreign');
  expect(await reasonFor(`${backup}.gone`)).toBe('unreadable');
  expect(await reasonFor(saved(''))).toBe('cut');
  expect(await reasonFor(saved(bytes.subarray(0, -1)))).toBe('cut');
  expect(await reasonFor(saved(flipped))).toBe('damaged');
  expect(await reasonFor(saved('PINFEATHER BACKUP 0002\nand more'))).toBe('newer');
  expect(await reasonFor(await forge(backup, { sql: 'pragma user_version = 999' }))).toBe('newer');
  for (const sql of [
    'drop table places',
    'delete from trips',
    `insert or replace into settings values ('standbyMin', '-1')`,
    `create trigger later after update on trips begin update photos set thumbPath = '..'; end`,
  ]) {
    expect([sql, await reasonFor(await forge(backup, { sql }))]).toEqual([sql, 'damaged']);
  }

  expect(await journalOf(app)).toEqual(before);
  await expectFilesInOrder(app);
});

test('no path in a backup reaches outside the photo folders', async () => {
  const { backup, reasonFor } = await phoneWithBackup();
  expect(await reasonFor(await forge(backup, { extraName: 'thumbs/ab/ab.jpg' }))).toBeNull();
  const columns =
    'tripId, source, name, stem, filePath, format, takenAt, utcOffsetMin, arrivedAt, analysisState';
  for (const change of [
    { extraName: 'thumbs/../a.jpg' },
    { extraName: 'models/ab/a.onnx' },
    { sql: `update photos set thumbPath = 'pinfeather.db'` },
    { sql: `update photos set picturePath = 'photos/ab'` },
    { sql: `update photos set filePath = 'photos/ab/a.jpg' || char(0) || '/../../../a'` },
    { sql: `update photoFiles set path = '${join(scratchFolder(), 'a.jpg')}'` },
    { sql: `update detections set cropPath = 'thumbs/ab/a.b\\c'` },
    { sql: `insert into photos (id, ${columns}) select '../a', ${columns} from photos` },
  ]) {
    expect([change, await reasonFor(await forge(backup, change))]).toEqual([change, 'damaged']);
  }
});

test('without room, neither a backup nor a restore begins', async () => {
  const { app, backup } = await phoneWithBackup();
  await check(app, backup);
  app.standIns.storage.setFreeBytes(RESERVED_BYTES + 1000);
  const noRoom = { outcome: 'stopped', reason: 'noRoom', missingBytes: expect.any(Number) };

  expect(await app.core.backup.restore()).toEqual(noRoom);
  expect(await app.core.backup.make({ withCovers: true })).toEqual(noRoom);
  expect(filesUnder(join(app.dataDir, 'backup'))).toEqual([]);
});
