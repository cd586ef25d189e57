import { samplePath } from '../../dev/samples/shots';
import { addCulledTrip, journalOf } from '../backup/support/journals';
import { watchSteps } from '../backup/support/steps';
import { SWAN } from '../support/species';
import { openApp } from './support/app';
import { openSettings, pick, see, seeNo, shared, tap } from './support/screen';

test('a backup is saved, and restoring it brings back a deleted trip and its lifer', async () => {
  const steps = watchSteps();
  const app = await openApp({ adaptPorts: steps.adaptPorts, before: addCulledTrip });
  const { page } = app;
  const before = await journalOf(app);

  await tap(page, 'header.settings');
  await tap(page, 'settings.backUp', 'No backup made');
  await see(page, 'backup.sheet', /1 trip · 8 photos.*doesn’t hold your photo files.*locations/);
  steps.once('append backup', () => see(page, 'backup.progress', 'Backing up'));
  await tap(page, 'backup.start');
  const file = await shared(page, 'backup.save');
  expect(file.name).toBe('Pinfeather 2026-05-09.pinfeather');
  await tap(page, 'sheet.close');
  await see(page, 'settings.backUp', /Last made .*2026/);

  await app.core.removal.trip((await app.photos())[0]!.tripId);
  await app.shoot({ sample: 'mute-swan', birds: [{ taxonId: SWAN }] });
  await app.core.firsts.confirm(SWAN);
  await tap(page, 'header.back');
  await tap(page, 'tab.LifeList');
  await see(page, 'lifeList.row', 'Mute Swan');
  await openSettings(page);

  await pick(page, 'settings.restore', samplePath('mute-swan'));
  await see(page, 'backup.setback', 'isn’t a Pinfeather backup');
  await tap(page, 'backup.closeSetback');
  await pick(page, 'settings.restore', file.path);
  await see(page, 'restore.lost', '1 newer photo would be lost');
  await tap(page, 'restore.confirm', 'Replace everything');

  await see(page, 'journal.counts', '8 photos');
  await tap(page, 'tab.LifeList');
  await see(page, 'lifeList.row', 'Purple Heron');
  await seeNo(page, 'lifeList.row', 'Mute Swan');
  await tap(page, 'tab.Field');
  await see(page, 'field.startTrip');
  expect(await journalOf(app)).toEqual(before);
});
