import { DAY, HOUR, MINUTE } from '@/utils/time';

import { MORNING } from '../support/testCore';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

test('a wrong camera clock is noticed, shifted and undone, and can be shifted by hand', async () => {
  const { page, shoot, photos, standIns } = await openApp();
  const times = async () => (await photos()).map((photo) => photo.takenAt - MORNING);
  await shoot({ takenAt: MORNING + HOUR });
  await see(page, 'clock.offer', 'Canon EOS R5 is 1 h ahead');
  await see(page, 'feed.row', '7:00');

  await tap(page, 'clock.accept');
  await see(page, 'feed.row', '6:00');
  await tap(page, 'toast.action');
  await see(page, 'feed.row', '7:00');
  await tap(page, 'clock.offer.decline');
  await seeNo(page, 'clock.offer');

  await tap(page, 'tab.Journal');
  await tap(page, 'journal.menu');
  await tap(page, 'tripMenu.clock');
  await shown(page, 'clock.date').fill('08/05/2026');
  await tap(page, 'clock.shift');
  await see(page, 'clock.sheet', 'Year first');
  await shown(page, 'clock.date').fill('2026-05-08');
  await tap(page, 'clock.hourEarlier');
  await tap(page, 'clock.shift', 'Shift 1 photo 1 day 1 h earlier');
  await seeNo(page, 'clock.sheet');
  standIns.clock.advance(MINUTE);
  await shoot({ takenAt: MORNING + HOUR + MINUTE });
  expect(await times()).toEqual([-DAY, MINUTE - DAY]);

  await tap(page, 'journal.menu');
  await tap(page, 'tripMenu.clock');
  await see(page, 'clock.made', '2 photos');
  await tap(page, 'clock.undo');
  await seeNo(page, 'clock.made');
  expect(await times()).toEqual([HOUR, HOUR + MINUTE]);
});
