import { MINUTE } from '@/utils/time';

import { OWL } from '../support/species';
import { relaunch, startTestCore } from '../support/testCore';

const MIDNIGHT = Date.parse('2027-01-01T00:00:00+02:00');

test('a night over New Year and a border is one trip, with each shot in its own local date', async () => {
  let app = await startTestCore({ clock: { frozenAt: MIDNIGHT - 500, zone: 'Europe/Helsinki' } });
  const { clock } = app.standIns;
  const owl = { birds: [{ taxonId: OWL }], utcOffsetMin: 120, writesZone: false };
  const { id, tripId } = await app.shoot(owl);
  clock.advance(500);
  await app.shoot(owl);

  // Across the river it is still last year, and the camera has not been told.
  clock.setZone('Europe/Stockholm');
  clock.advance(30 * MINUTE);
  app = await relaunch(app);
  await app.shoot(owl);

  expect(await app.photos()).toMatchObject([
    { tripId, takenAt: MIDNIGHT - 500, burstId: id },
    { tripId, takenAt: MIDNIGHT, burstId: id },
    { tripId, takenAt: MIDNIGHT + 30 * MINUTE, utcOffsetMin: 120 },
  ]);
  const { trips, firsts, exports, cameraClock } = app.core;
  expect(await trips.open()).toMatchObject({ id: tripId, state: 'active' });
  expect(await cameraClock.offer(tripId)).toBeNull();
  expect(await firsts.ofTrip(tripId)).toMatchObject([{ kind: 'lifer', photoId: id }]);
  expect(await exports.checklistDays(tripId)).toMatchObject([
    { date: '2026-12-31', sightings: [{ frames: 1 }] },
    { date: '2027-01-01', sightings: [{ frames: 2 }] },
  ]);
});
