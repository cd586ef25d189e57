import { DAY, HOUR, MINUTE } from '@/utils/time';

import { HERON, KINGFISHER } from '../support/species';
import { MORNING, startTestCore } from '../support/testCore';
import { at, openTrips, taken } from './support/openTrips';

test.each([
  [HOUR, true],
  [HOUR + 1, false],
])('a merge is offered for photos %i ms apart: %s', async (gap, close) => {
  const { addEnded, file, trips } = await openTrips();
  await addEnded('early', at('06:00'), at('07:00'));
  await addEnded('demo', at('07:10'), at('07:20'), { isDemo: true });
  await addEnded('late', at('07:30'), at('09:00'));
  await addEnded('far', at('09:00') + DAY + 1, at('10:00') + DAY);
  for (const time of [at('06:10'), at('06:50'), at('06:50') + gap]) await file(taken(time));

  expect(await trips.neighbours('early')).toMatchObject([{ trip: { id: 'late' }, close }]);
  expect(await trips.neighbours('late')).toMatchObject([{ trip: { id: 'early' }, close }]);
  expect(await trips.merge('late', 'demo')).toBeNull();
  expect(await trips.merge('late', 'early')).toMatchObject({
    id: 'late',
    startedAt: at('06:00'),
    endedAt: at('09:00'),
  });
});

test('a trip merged into the open one brings its name, route and firsts, and that stays open', async () => {
  const { core, standIns, shoot, idle } = await startTestCore({
    location: { permission: 'granted' },
  });
  const { tripId } = await shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.6 }] });
  await core.trips.rename(tripId, 'The hide');
  standIns.clock.advance(3 * HOUR);
  const later = await shoot({
    birds: [{ taxonId: KINGFISHER, sharpness: 0.9 }, { taxonId: HERON }],
  });
  standIns.clock.advance(10 * MINUTE);
  await idle();

  await core.trips.merge(tripId, later.tripId);
  const trip = { id: later.tripId, title: 'The hide', startedAt: MORNING, state: 'active' };
  expect(await core.journal.trips({ offset: 0, limit: 9 })).toMatchObject([
    { trip, photos: 2, species: 2, possibleLifers: 2 },
  ]);
  expect(await core.journal.species(trip.id)).toContainEqual(
    expect.objectContaining({ frames: 2, bestScore: 90 }),
  );
  expect(await core.trips.track(trip.id)).toHaveLength(2);
});

test('an earlier start does not end an open trip that has no photo yet', async () => {
  const { addEnded, trips, clock } = await openTrips();
  await addEnded('morning', clock.now() - 5 * HOUR, clock.now() - 4 * HOUR);
  await trips.merge('morning', (await trips.start()).id);
  clock.advance(HOUR - 1);
  expect((await trips.open())?.state).toBe('active');
});
