import fc from 'fast-check';

import { tripDuration } from '@/rules/tripDuration';
import { DAY, HOUR, MINUTE } from '@/utils/time';

import { MORNING, relaunch, startTestCore } from '../support/testCore';
import { openTrips } from './support/openTrips';

test.each([
  [true, HOUR - 1, 'active'],
  [true, HOUR, 'standby'],
  [true, 90 * MINUTE - 1, 'standby'],
  [true, 90 * MINUTE, 'ended'],
  [false, HOUR - 1, 'active'],
  [false, HOUR, 'ended'],
])('with stand-by %s, %i ms after the last photo a trip is %s', async (standby, quietMs, state) => {
  const { trips, file, clock, settings } = await openTrips();
  await settings.update({ standby });
  const { id } = await trips.start();
  clock.advance(40 * MINUTE);
  await file({ live: true });
  clock.advance(quietMs);
  expect((await trips.get(id))?.state).toBe(state);

  await file({ live: true, cameraTime: '2020-01-01T00:00:00.000' });
  const open = await trips.open();
  expect(open?.state).toBe('active');
  expect(open?.id === id).toBe(state !== 'ended');
});

test('how often the app looks at the clock changes nothing', async () => {
  const { trips, file, clock, journal, wipe } = await openTrips();
  const start = clock.now();
  async function live(waits: number[], watching: boolean) {
    await wipe();
    clock.set(start);
    await trips.start();
    for (const halfHours of [...waits, 4]) {
      for (let step = 0; step < halfHours; step += 1) {
        clock.set(clock.now() + 30 * MINUTE);
        if (watching) await trips.open();
      }
      await file({ live: true });
    }
    return journal();
  }
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(4), { maxLength: 6 }), async (waits) => {
      expect(await live(waits, false)).toEqual(await live(waits, true));
    }),
    { numRuns: 15 },
  );
});

test('End skips stand-by, and comes too late for a trip that has ended itself', async () => {
  const { trips, clock } = await openTrips();
  const first = await trips.start();
  clock.advance(70 * MINUTE);
  await trips.end();
  expect(await trips.get(first.id)).toMatchObject({ endedAt: clock.now(), endedBy: 'user' });

  const { id, startedAt } = await trips.start();
  clock.set(startedAt + DAY);
  await trips.end();
  expect(await trips.get(id)).toMatchObject({ endedAt: startedAt + 90 * MINUTE, endedBy: 'idle' });
});

test.each([
  [75, { standby: false }, 60],
  [75, { standbyMin: 10 }, 70],
  [75, { standbyMin: 120 }, 180],
  [95, { standbyMin: 120 }, 90],
])('after %i quiet minutes, %j ends the trip at %i', async (quiet, change, end) => {
  const { trips, clock, settings } = await openTrips();
  jest.spyOn(clock, 'alarm').mockReturnValue(() => {});
  const { id, startedAt } = await trips.start();
  clock.advance(quiet * MINUTE);
  await settings.update(change);
  clock.advance(DAY);
  expect((await trips.get(id))?.endedAt).toBe(startedAt + end * MINUTE);
});

test('a trip stands by and ends with nobody asking, and across a relaunch', async () => {
  const app = await startTestCore();
  const { clock } = app.standIns;
  const { id } = await app.core.trips.start();
  clock.advance(20 * MINUTE);
  await app.shoot();
  clock.advance(HOUR);
  await app.idle();
  expect((await app.core.journal.summary(id))?.trip.state).toBe('standby');

  await app.close();
  clock.set(MORNING + 3 * DAY);
  const { trip } = (await (await relaunch(app)).core.journal.summary(id))!;
  expect(trip).toMatchObject({ state: 'ended', endedAt: MORNING + 110 * MINUTE });
  expect(tripDuration(trip)).toBe(20 * MINUTE);
});

test('uploads that are filed days late go where they would have gone at the time', async () => {
  const read = () => Promise.reject(new Error('Killed before reading'));
  const app = await startTestCore({
    adaptPorts: (ports) => ({ ...ports, files: { ...ports.files, read } }),
  });
  const { id } = await app.core.trips.start();
  for (const minutes of [80, 160, 300]) {
    app.standIns.clock.set(MORNING + minutes * MINUTE);
    await app.fire({ takenAt: MORNING - DAY });
  }
  expect(await app.photos()).toEqual([]);
  await app.close();
  app.errors.length = 0;

  app.standIns.clock.set(MORNING + 3 * DAY);
  const { core, idle } = await relaunch(app, { adaptPorts: undefined });
  await idle();
  expect(await core.journal.trips({ offset: 0, limit: 9 })).toMatchObject([
    { photos: 1, trip: { startedAt: MORNING + 300 * MINUTE, endedAt: MORNING + 390 * MINUTE } },
    { photos: 2, trip: { id, endedAt: MORNING + 250 * MINUTE } },
  ]);
});
