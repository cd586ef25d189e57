import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { DAY } from '@/utils/time';

import {
  exposure,
  filesUnder,
  importCard,
  series,
  stallAt,
  writeCard,
} from '../imports/support/cards';
import { MORNING } from '../support/testCore';
import { openApp } from './support/app';
import { pick, see, shown, tap } from './support/screen';

test("a card is imported with a pause, and resumed from its trip's Journal card", async () => {
  const slow = stallAt('DSC_1002.JPG');
  const { page, photos, dataDir } = await openApp({ adaptPorts: slow.adaptPorts });
  const card = writeCard({
    ...(await series(5)),
    'DCIM/100NIKON/DSC_1000.NEF': (await exposure()).raw,
    'DCIM/100NIKON/DSC_1005.JPG': (await exposure(MORNING + 55_000)).jpeg.subarray(0, 2000),
    'DCIM/100NIKON/DSC_1006.MOV': 'video',
  });

  await tap(page, 'tab.Journal');
  await tap(page, 'journal.import');
  await pick(page, 'import.cardReader', card);
  await see(page, 'import.count', '7 files');
  await see(page, 'import.destination', 'start a new trip');
  await tap(page, 'import.pairs.raw');
  await tap(page, 'import.start', 'Import 6 files');
  await see(page, 'import.progress', '2 of 6');
  await slow.reached;
  await tap(page, 'import.pause');
  await see(page, 'import.state', 'Import paused');
  slow.release();

  await tap(page, 'header.back');
  const tripCard = shown(page, 'journal.card', 'Saturday morning');
  await see(tripCard, 'import.brief', '3 of 6');
  expect(await tripCard.count()).toBe(1);
  await tap(tripCard, 'import.resume');
  await tap(tripCard, 'import.open', 'Import finished');

  await see(page, 'import.headline', '5 photos added');
  await see(page, 'import.skipped', '1');
  await see(page, 'import.failure', /DSC_1005\.JPG.*cut short/);
  expect((await photos())[0]).toMatchObject({ files: [{ name: 'DSC_1000.NEF' }] });
  expect(filesUnder(join(dataDir, 'picked'))).toEqual([]);
});

test('an import with no photo yet has its own card, asks for a lost card and offers filing by date', async () => {
  const content = await series(2);
  const card = writeCard(content);
  const { page, core, standIns } = await openApp({
    freeBytes: 1e8,
    clock: { frozenAt: MORNING + 3 * DAY, zone: 'UTC' },
    before: (app) => importCard(app, card),
  });
  await tap(page, 'tab.Journal');
  await see(page, 'import.trouble', 'This phone is full');

  standIns.storage.setFreeBytes(64e9);
  rmSync(card, { recursive: true });
  await core.trips.start();
  await tap(page, 'import.resume');
  await pick(page, 'dialog.confirm', writeCard(content));
  await tap(page, 'import.open', 'Import finished');
  await see(page, 'import.trip', 'Tuesday morning');
  await tap(page, 'strays.file');
  await see(page, 'import.trip', /Saturday morning.*2 photos/);
});
