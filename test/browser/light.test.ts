import { MINUTE } from '@/utils/time';

import { HERON, KINGFISHER } from '../support/species';
import { openApp } from './support/app';
import { see, shown, tap } from './support/screen';

test('Field leads with the light, and leaves room for the feed on a small phone', async () => {
  const { page, core, standIns, shoot } = await openApp({
    width: 360,
    height: 640,
    clock: { frozenAt: Date.parse('2026-05-09T05:35+01:00'), zone: 'Europe/London' },
  });
  await see(page, 'light.missing');
  await tap(page, 'field.checks');
  await tap(page, 'field.fix.location');
  await see(page, 'field.check.location', 'Location is on');
  await tap(page, 'field.checks');
  await see(page, 'light.phase', 'Golden hour');
  await see(page, 'light.altitude', '3°');
  await see(page, 'light.sunrise', /5:08.*Golden until 5:58/);
  await see(page, 'light.sunset', /8:32.*Golden from 7:42/);
  expect(standIns.location.status()).toMatchObject({ fixesAsked: 1, tracking: false });

  await core.settings.update({ locationOn: false });
  await see(page, 'light.missing', 'Location is off');
  await core.places.save({ name: 'Adventdalen', lat: 78.2, lon: 15.8 });
  await see(page, 'light.place', /Adventdalen.*6:35.*UTC\+2/);
  await see(page, 'light.polar', 'Midnight sun');

  await shoot({ birds: [{ taxonId: KINGFISHER }] });
  standIns.clock.advance(MINUTE);
  await shoot({ birds: [{ taxonId: HERON }] });
  await see(page, 'light.brief', 'Daylight');
  await see(page, 'feed.name', 'Purple Heron');
  const second = await shown(page, 'feed.row', 'Kingfisher').boundingBox();
  const footer = await shown(page, 'field.endTrip').boundingBox();
  expect(second!.y + second!.height).toBeLessThan(footer!.y);
  await tap(page, 'light.brief');
  await see(page, 'light.polar');
});
