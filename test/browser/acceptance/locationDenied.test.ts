import { MINUTE } from '@/utils/time';

import { KINGFISHER } from '../../support/species';
import { openApp } from '../support/app';
import { see, tap } from '../support/screen';

test('acceptance 10: with location denied a trip has no route, and the Report map no line', async () => {
  const { page, core, standIns, shoot } = await openApp({ location: { permission: 'denied' } });
  await tap(page, 'field.startTrip');
  await see(page, 'field.endTrip');
  standIns.location.walk();
  standIns.clock.advance(5 * MINUTE);
  const { tripId } = await shoot({ birds: [{ taxonId: KINGFISHER }] });

  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  await tap(page, 'trip.tab.report');
  await see(page, 'report.noRoute', 'Location isn’t allowed');
  await see(page, 'map.ground');
  await see(page, 'report.name', 'Common Kingfisher');
  expect(await page.getByTestId(/^map\.(route|pin)$/).count()).toBe(0);
  expect(await core.trips.track(tripId)).toEqual([]);

  standIns.location.answerWith('granted');
  await tap(page, 'report.useLocation');
  await see(page, 'map.route');
});
