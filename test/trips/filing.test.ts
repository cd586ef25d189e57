import { tripDuration } from '@/rules/tripDuration';
import { HOUR, MINUTE } from '@/utils/time';

import { at, openTrips, taken } from './support/openTrips';

test.each([
  ['09:59:59', false],
  ['10:00:00', true],
  ['11:20:00', true],
  ['12:00:00', true],
  ['12:00:01', false],
])('an import taken at %s joins the trip of 10:00–11:00: %s', async (time, joins) => {
  const { addEnded, file, trips } = await openTrips();
  await addEnded('walk', at('10:00'), at('11:00'));
  await file(taken(at('11:50')));
  expect((await file(taken(at(time)))).tripId === 'walk').toBe(joins);
  expect(await trips.get('walk')).toMatchObject({ startedAt: at('10:00'), endedAt: at('11:00') });
});

test('a window beats the hour after an end, the latest start wins, and the demo takes nothing', async () => {
  const { addEnded, file, preview, trips } = await openTrips();
  await addEnded('long', at('06:00'), at('12:00'));
  await addEnded('inner', at('08:00'), at('09:00'));
  await addEnded('demo', at('08:15'), at('16:00'), { isDemo: true });
  const open = await trips.start();

  const tripAt = async (time: string) => (await file(taken(at(time)))).tripId;
  expect(await tripAt('08:30')).toBe('inner');
  expect(await tripAt('09:30')).toBe('long');
  expect(await tripAt('12:30')).toBe('long');
  expect(await tripAt('15:00')).toBe(open.id);
  expect(await preview({ ...taken(at('08:30')), fallbackAt: 0 })).toMatchObject({
    id: 'inner',
  });
});

test('a live photo joins the open trip, else a window that holds it, else starts a trip', async () => {
  const { addEnded, file, trips, clock } = await openTrips();
  await addEnded('walk', at('10:00'), at('11:00'));
  const send = async (time: string) => (await file({ live: true, ...taken(at(time)) })).tripId;

  expect(await send('11:00:00')).toBe('walk');
  expect(await trips.open()).toBeNull();
  const id = await send('11:00:01');
  expect(await trips.open()).toMatchObject({ id, startedByPhoto: true, startedAt: clock.now() });
  expect(await send('10:30:00')).toBe(id);
});

test('a trip that ended itself lasts until the last photo taken on it, whenever that is imported', async () => {
  const { addEnded, file, trips } = await openTrips();
  await addEnded('walk', at('10:00'), at('11:30'), { endedBy: 'idle' });
  await file(taken(at('10:40')));
  await file(taken(at('10:10')));
  expect(tripDuration((await trips.get('walk'))!)).toBe(40 * MINUTE);
});

test('only an import into the open trip keeps that trip active', async () => {
  const { addEnded, file, trips, clock } = await openTrips();
  await addEnded('walk', at('10:00'), at('11:00'));
  await trips.start();
  clock.advance(HOUR);
  await file(taken(at('10:30')));
  expect((await trips.open())?.state).toBe('standby');
  await file(taken(clock.now()));
  expect((await trips.open())?.state).toBe('active');
});

describe('the zone', () => {
  const zoneless = (cameraTime: string) => ({ cameraTime: `${cameraTime}:00.000` });

  test('is the file’s, else the trip’s, even once the phone is home again', async () => {
    const { addEnded, file } = await openTrips({ zone: 'Europe/London' });
    await addEnded('japan', at('00:00'), at('02:00'), { utcOffsetMin: 540 });
    const inJapan = { tripId: 'japan', takenAt: at('01:00') };

    expect(await file(taken(at('01:00'), 60))).toMatchObject({ ...inJapan, utcOffsetMin: 60 });
    expect(await file(zoneless('2026-05-09T10:00'))).toMatchObject({
      ...inJapan,
      utcOffsetMin: 540,
    });
    expect(await file({ fallbackAt: at('01:00') })).toMatchObject({
      ...inJapan,
      utcOffsetMin: 540,
    });
  });

  test('stays the trip’s when the phone crosses a border', async () => {
    const { file, trips, clock } = await openTrips({ zone: 'Europe/Lisbon' });
    await trips.start();
    clock.setZone('Europe/Madrid');
    expect((await file({ live: true, ...zoneless('2026-05-20T19:00') })).takenAt).toBe(clock.now());
  });

  test.each([
    ['America/Los_Angeles', '2026-03-08T01:59', -480],
    ['America/Los_Angeles', '2026-03-08T02:30', -480],
    ['America/Los_Angeles', '2026-03-08T03:00', -420],
    ['Pacific/Auckland', '2026-04-04T18:00', 780],
    ['Pacific/Auckland', '2026-04-05T02:30', 780],
    ['Pacific/Auckland', '2026-04-05T03:00', 720],
  ])('with no trip is the phone’s on that date: %s, %s', async (zone, time, utcOffsetMin) => {
    const { file } = await openTrips({ zone });
    expect(await file(zoneless(time))).toMatchObject({ utcOffsetMin });
  });
});

test('older imports land in the open trip until they are filed by date, and the rest follow', async () => {
  const { file, trips, journal, clock } = await openTrips();
  const { id } = await trips.start();
  for (const time of [at('07:00'), at('09:00'), at('07:00', 10), clock.now()])
    await file(taken(time));
  await file({ live: true, ...taken(at('05:00')) });
  expect(await journal()).toHaveLength(1);
  expect(await trips.strays(id)).toBe(3);

  expect(await trips.fileByDate(id)).toBe(3);
  await file(taken(at('08:00')));
  expect((await journal()).map((trip) => trip.times)).toEqual([
    [at('07:00'), at('08:00'), at('09:00')],
    [at('07:00', 10)],
    [at('05:00'), clock.now()],
  ]);
  expect(await trips.strays(id)).toBe(0);
});
