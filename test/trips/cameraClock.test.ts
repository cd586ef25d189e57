import { HOUR, MINUTE } from '@/utils/time';

import { KINGFISHER } from '../support/species';
import { startTestCore } from '../support/testCore';
import { at, openTrips, R5, taken } from './support/openTrips';

async function onTrip() {
  const app = await openTrips({ zone: 60 });
  const { id } = await app.trips.start();

  /** Two minutes on, a shot from a camera that is this far ahead. Gives the error that is left. */
  async function send(aheadMs: number, body = R5) {
    app.clock.advance(2 * MINUTE);
    const now = app.clock.now();
    return (await app.file({ live: true, body, ...taken(now + aheadMs) })).takenAt - now;
  }
  const minutes = async () =>
    (await app.journal())[0]?.times.map((time) => (time - at('18:00', 20)) / MINUTE);
  return { ...app, id, send, minutes };
}

test('an accepted shift covers that camera’s later photos, until its clock is set', async () => {
  const { id, send, minutes, cameraClock } = await onTrip();
  await send(HOUR);
  const shift = await cameraClock.accept(id);
  expect(shift).toMatchObject({ shiftMs: -HOUR, photos: 1 });
  expect(await cameraClock.bodies(id)).toMatchObject([{ utcOffsetMin: 60 }]);

  expect(await send(HOUR)).toBe(0);
  expect(await send(MINUTE, { ...R5, cameraSerial: '2' })).toBe(MINUTE);
  expect(await send(0)).toBe(0);
  expect(await send(-3 * MINUTE)).toBe(-3 * MINUTE);
  expect(await cameraClock.offer(id)).toBeNull();

  await cameraClock.undo(shift!.id);
  expect(await minutes()).toEqual([7, 7, 8, 62, 64]);
});

test('an accepted shift spares photos from before the clock went wrong and after it was set', async () => {
  const { id, send, minutes, cameraClock } = await onTrip();
  for (const aheadMs of [0, -HOUR, -HOUR, -HOUR, 0]) await send(aheadMs);
  expect(await cameraClock.accept(id)).toMatchObject({ shiftMs: HOUR, photos: 3 });
  await send(0);
  expect(await minutes()).toEqual([2, 4, 6, 8, 10, 12]);
});

test('a clock that was reset to the year 2000 is caught too', async () => {
  const { id, send, minutes, cameraClock, clock } = await onTrip();
  const aheadMs = Date.parse('2000-01-01T23:55Z') - clock.now();
  for (let shot = 0; shot < 3; shot += 1) await send(aheadMs);
  await cameraClock.accept(id);
  expect(await minutes()).toEqual([2, 4, 6]);
});

test('a shift covers its dates to the millisecond', async () => {
  const { file, cameraClock } = await openTrips();
  const [body] = await cameraClock.bodies((await file(taken(at('12:00')))).tripId);
  await cameraClock.shift(body!, HOUR);
  const moved = [];
  for (const time of [at('00:00') - 1, at('00:00'), at('00:00', 10) - 1, at('00:00', 10)]) {
    moved.push((await file(taken(time))).takenAt - time);
  }
  expect(moved).toEqual([0, HOUR, HOUR, 0]);
  expect(await cameraClock.count(body!)).toBe(3);
});

test('positions, bursts and firsts follow a shift over New Year, and its undo', async () => {
  const midnight = Date.parse('2027-01-01T00:00+01:00');
  const { core, standIns, shoot, photos, idle } = await startTestCore({
    clock: { frozenAt: midnight - 9 * HOUR, zone: 60 },
    location: { permission: 'granted' },
  });
  const shot = { birds: [{ taxonId: KINGFISHER }], utcOffsetMin: 60 };
  await shoot({ ...shot, serial: 'right' });
  await core.trips.end();
  standIns.clock.set(midnight + 10 * MINUTE);
  const { id } = await core.trips.start();
  await idle();
  const takenAt = standIns.clock.now();
  await shoot({ ...shot, serial: 'slow', takenAt: takenAt - HOUR });
  await shoot({ ...shot, serial: 'slower', takenAt: takenAt - 2 * HOUR + 500 });

  const facts = async () => ({ photos: await photos(), firsts: await core.firsts.ofTrip(id) });
  const before = await facts();
  expect(before).toMatchObject({
    photos: [{}, { lat: null, burstId: null }, { lat: null, burstId: null }],
    firsts: [{ kind: 'tripFirst' }],
  });

  for (const body of await core.cameraClock.bodies(id)) {
    await core.cameraClock.shift(body, body.cameraSerial === 'slow' ? HOUR : 2 * HOUR);
  }
  const placed = { lat: expect.any(Number), burstId: before.photos[2]?.id };
  expect(await facts()).toMatchObject({
    photos: [{}, { ...placed, takenAt, cameraTime: '2026-12-31T23:10:00.000' }, placed],
    firsts: [{ kind: 'yearFirst' }],
  });

  for (const shift of await core.cameraClock.shifts(id)) await core.cameraClock.undo(shift.id);
  expect(await facts()).toEqual(before);
});

test('live photos that a slow clock sent into yesterday’s trip leave it, and return on undo', async () => {
  const { id, send, cameraClock, clock, trips, journal } = await onTrip();
  const counts = async () => (await journal()).map((trip) => trip.times.length);
  clock.advance(HOUR);
  await trips.end();
  clock.advance(23 * HOUR);
  for (let shot = 0; shot < 3; shot += 1) await send(-24 * HOUR);

  const shift = await cameraClock.accept(id);
  expect(await counts()).toEqual([0, 3]);
  await cameraClock.undo(shift!.id);
  expect(await counts()).toEqual([3]);
});
