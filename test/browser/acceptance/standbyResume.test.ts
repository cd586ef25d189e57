import { MINUTE } from '@/utils/time';

import { openApp } from '../support/app';
import { see, tap } from '../support/screen';

test('acceptance 8: a photo ten minutes into stand-by makes the same trip active again', async () => {
  const { page, core, standIns, shoot } = await openApp();
  await tap(page, 'field.startTrip');
  await see(page, 'field.tripState', 'Active');
  const started = await core.trips.open();

  standIns.clock.advance(60 * MINUTE);
  await see(page, 'field.tripState', 'Standing by');
  await see(page, 'field.standbyUntil', '7:30');

  standIns.clock.advance(10 * MINUTE);
  await shoot();
  await see(page, 'field.tripState', 'Active');
  await see(page, 'feed.row');
  expect(await core.journal.trips({ offset: 0, limit: 9 })).toMatchObject([
    { trip: { id: started?.id, state: 'active' }, photos: 1 },
  ]);

  standIns.clock.advance(91 * MINUTE);
  await see(page, 'field.startTrip');
  await shoot();
  await see(page, 'field.startedByPhoto');
});
