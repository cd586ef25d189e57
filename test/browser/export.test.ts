import { readFileSync } from 'node:fs';

import type { Page } from 'playwright-core';

import { MINUTE } from '@/utils/time';

import { speciesId } from '../../dev/samples/speciesId';
import { readCsv, readTrackTimes } from '../exports/support/readers';
import { HERON, KINGFISHER } from '../support/species';
import { openApp } from './support/app';
import { see, seeNo, shared, shown, tap } from './support/screen';

async function openExport(page: Page): Promise<void> {
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.menu');
  await tap(page, 'tripMenu.export');
}

const sharedText = async (page: Page) =>
  readFileSync((await shared(page, 'export.share')).path, 'utf8');

test('with no location the track says why it is missing, and the checklist asks for a place', async () => {
  const { page, fire, standIns } = await openApp({
    location: { permission: 'denied' },
    async before({ core, shoot }) {
      await core.places.save({ name: 'Bull Island', lat: 53.37, lon: -6.15 });
      await shoot({ birds: [{ taxonId: HERON, confidence: 0.6 }, { taxonId: KINGFISHER }] });
    },
  });
  standIns.analyzer.hold();
  await fire({ birds: [{ taxonId: speciesId('Corvus corone') }] });
  await openExport(page);
  await see(page, 'export.pending', '1 photo is still waiting');
  await see(page, 'export.track', 'location isn’t allowed');
  expect(await shown(page, 'export.track').getAttribute('aria-disabled')).toBe('true');
  standIns.analyzer.release();
  await seeNo(page, 'export.pending');

  await tap(page, 'export.checklist');
  await tap(page, 'export.share', 'Share 2 species');
  await see(page, 'checklist.list', 'eBird needs a place');
  await tap(page, 'checklist.savedPlace');
  await see(page, 'checklist.species', 'Hooded Crow');
  await tap(page, 'checklist.species', 'Purple Heron');
  await tap(page, 'checklist.species', 'Common Kingfisher');

  await tap(page, 'sheet.close');
  await openExport(page);
  await tap(page, 'export.checklist');
  const rows = async () => readCsv(await sharedText(page)).map((row) => row.slice(0, 8).join());
  expect(await rows()).toEqual([
    'Purple Heron,Ardea,purpurea,X,Photographed,Bull Island,53.370000,-6.150000',
    'Hooded Crow,Corvus,cornix,X,Photographed,Bull Island,53.370000,-6.150000',
  ]);

  await tap(page, 'checklist.form', 'Hooded Crow');
  await shown(page, 'checklist.place').fill('Howth, the pier');
  await tap(page, 'checklist.scientificOnly');
  expect((await rows())[1]).toBe(',Corvus,cornix,X,Photographed,Howth the pier,,');
});

test('the track stops at the last photo unless the user wants all of it', async () => {
  const { page } = await openApp({
    async before({ core, shoot, idle, standIns }) {
      await core.trips.start();
      await idle();
      standIns.location.walk();
      standIns.clock.advance(10 * MINUTE);
      await shoot({ birds: [] });
      standIns.clock.advance(10 * MINUTE);
      await idle();
      await core.trips.end();
    },
  });
  await openExport(page);
  await see(page, 'export.checklist', 'No bird on this trip');
  await tap(page, 'export.track');
  await see(page, 'export.discloses', 'where you went');
  const lastTime = async () =>
    readTrackTimes(await sharedText(page))
      .flat()
      .at(-1);
  expect(await lastTime()).toBe('06:10:00');
  await tap(page, 'track.stop');
  await see(page, 'track.period', '20 min');
  expect(await lastTime()).toBe('06:20:00');
  await tap(page, 'sheet.back');
  await see(page, 'export.sheet');
});
