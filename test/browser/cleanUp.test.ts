import { DAY } from '@/utils/time';

import { addCulledTrip, namesWithFiles } from '../backup/support/journals';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

test('space is freed from Field’s check and from Settings, and the frames can still be viewed', async () => {
  const app = await openApp({
    freeBytes: 800e6,
    async before(core) {
      await addCulledTrip(core);
      core.standIns.clock.advance(40 * DAY);
    },
  });
  const { page } = app;

  await tap(page, 'field.checks');
  await tap(page, 'field.fix.storage', 'Free up space');
  await see(page, 'cleanUp.rejects', /1 photo · \d+ KB/);
  await tap(page, 'cleanUp.run');
  await tap(page, 'dialog.cancel');
  expect(await namesWithFiles(app)).toHaveLength(8);
  await tap(page, 'cleanUp.run');
  await tap(page, 'dialog.confirm');
  await see(page, 'toast', /Freed \d+ KB/);

  await tap(page, 'header.settings');
  await tap(page, 'settings.cleanUp');
  await see(page, 'cleanUp.rejects', 'Nothing to remove');
  await tap(page, 'cleanUp.oldTrips', 'Nothing to remove');
  await tap(page, 'cleanUp.age.30');
  await see(page, 'cleanUp.oldTrips', '1 photo');
  await tap(page, 'cleanUp.run');
  await tap(page, 'dialog.confirm');
  await seeNo(page, 'cleanUp.sheet');
  expect(await namesWithFiles(app)).toHaveLength(6);

  await tap(page, 'header.back');
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  await tap(page, 'trip.tab.photos');
  await shown(page, 'grid.tile').nth(4).click();
  await see(page, 'viewer.cleanedUp');
});
