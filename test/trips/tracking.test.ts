import { DAY, HOUR, MINUTE } from '@/utils/time';

import { MARSH_LOOP } from '../../dev/standIns/route';
import { HARRIER, OWL, SWAN } from '../support/species';
import { MORNING, relaunch, startTestCore } from '../support/testCore';
import { until } from '../support/until';

const GRANTED = { location: { permission: 'granted' } } as const;

test('the route runs from Start, through stand-by and a relaunch, to the end of the trip', async () => {
  const app = await startTestCore();
  const { location, clock } = app.standIns;
  await app.core.light.at(MORNING);
  await app.idle();
  expect(location.status()).toMatchObject({ permission: 'undetermined', tracking: false });

  const { id } = await app.core.trips.start();
  await until(() => location.status().tracking);
  location.walk();
  clock.advance(30 * MINUTE);
  await app.close();
  expect(location.status().tracking).toBe(false);

  clock.advance(40 * MINUTE);
  const { core, idle } = await relaunch(app);
  await idle();
  expect((await core.trips.open())?.state).toBe('standby');
  clock.advance(HOUR);
  await idle();
  expect(location.status().tracking).toBe(false);
  const minutes = (await core.trips.track(id)).map((segment) =>
    [segment[0]!, segment.at(-1)!].map(({ t }) => (t - MORNING) / MINUTE),
  );
  expect(minutes).toEqual([
    [0, 30],
    [70, 90],
  ]);
});

test('a refusal leaves no route and no position, until the phone’s settings allow it', async () => {
  const { core, standIns, shoot, idle } = await startTestCore();
  const asked = jest.spyOn(standIns.location, 'requestPermission');
  standIns.location.answerWith('denied');
  const { id } = await core.trips.start();
  expect(await shoot()).toMatchObject({ lat: null });
  expect(await core.trips.track(id)).toEqual([]);

  standIns.location.setPermission('granted');
  standIns.phone.wake();
  await idle();
  expect(await core.trips.track(id)).toHaveLength(1);
  expect(asked).toHaveBeenCalledTimes(1);
});

test('the switch takes effect at once, and so does deleting the trip', async () => {
  const { core, standIns, shoot, idle } = await startTestCore(GRANTED);
  const trackingAfter = async (change: Promise<unknown>) => {
    await change;
    await idle();
    return standIns.location.status().tracking;
  };
  const { tripId } = await shoot();

  expect(await trackingAfter(core.settings.update({ locationOn: false }))).toBe(false);
  standIns.clock.advance(5 * MINUTE);
  expect(await shoot()).toMatchObject({ lat: null });
  expect((await core.trips.track(tripId)).flat()).toHaveLength(1);
  expect(await trackingAfter(core.settings.update({ locationOn: true }))).toBe(true);
  expect(await trackingAfter(core.removal.trip(tripId))).toBe(false);
});

test('photos up to ten minutes before the first fix get its position', async () => {
  const app = await startTestCore({ location: { permission: 'granted', position: null } });
  await app.shoot({ takenAt: MORNING - 1 });
  await app.shoot();
  await app.shoot({ takenAt: MORNING + 1, position: { lat: 10, lon: 20 } });
  app.standIns.clock.advance(10 * MINUTE);
  app.standIns.location.setPosition(MARSH_LOOP[0]);
  expect((await app.photos()).map((photo) => photo.lat)).toEqual([null, MARSH_LOOP[0].lat, 10]);
});

test('birds named before the first fix, or as it comes, are named again with their region', async () => {
  const app = await startTestCore({ location: { permission: 'granted', position: null } });
  const { analyzer, location } = app.standIns;
  await app.shoot({ name: 'A.JPG', birds: [{ taxonId: HARRIER }] });
  analyzer.hold();
  await app.fire({ name: 'B.JPG', birds: [{ taxonId: SWAN }] });
  await until(() => analyzer.seen.length === 2);

  analyzer.script('A.JPG', [{ taxonId: OWL }]);
  location.setPosition(MARSH_LOOP[0]);
  analyzer.release();
  const photos = await app.photos();
  expect(photos.map(({ detections }) => detections.map((bird) => bird.taxonId))).toEqual([
    [OWL],
    [SWAN],
  ]);
  expect(analyzer.seen.map(({ position }) => position)).toEqual([
    null,
    null,
    MARSH_LOOP[0],
    MARSH_LOOP[0],
  ]);
  expect(await app.core.firsts.entry(HARRIER)).toBeNull();
});

test('a photo’s own position gives its region, unless location is off or refused', async () => {
  const { core, standIns, shoot } = await startTestCore(GRANTED);
  const position = { lat: 10, lon: 20 };
  await shoot({ position });
  await core.settings.update({ locationOn: false });
  await shoot({ position });
  standIns.location.setPermission('denied');
  await core.settings.update({ locationOn: true });
  await shoot({ position });
  expect(standIns.analyzer.seen.map((photo) => photo.position)).toEqual([position, null, null]);
});

test('a phone that stops reporting is asked for its position', async () => {
  const { core, standIns, idle } = await startTestCore(GRANTED);
  jest.spyOn(standIns.location, 'startTracking').mockResolvedValue();
  const { id } = await core.trips.start();
  await idle();
  standIns.clock.advance(13 * MINUTE);
  await idle();
  const minutes = (await core.trips.track(id)).flat().map(({ t }) => (t - MORNING) / MINUTE);
  expect(minutes).toEqual([4, 8, 12]);
});

test('the light takes one fix, and a saved place in its own zone when there is none', async () => {
  const { core, standIns } = await startTestCore(GRANTED);
  const { location, clock, phone } = standIns;
  const report = () => core.light.at(clock.now());
  await until(async () => (await report()).light);
  phone.wake();
  expect(await report()).toMatchObject({ place: null, light: { phase: 'day', utcOffsetMin: 0 } });
  expect(location.status()).toMatchObject({ fixesAsked: 1, tracking: false });

  clock.set(MORNING + DAY);
  location.setPosition({ lat: 40.7, lon: -74 });
  phone.wake();
  await until(async () => (await report()).light?.phase === 'night');

  await core.settings.update({ locationOn: false });
  expect(await report()).toEqual({ light: null, reason: 'off' });
  const place = await core.places.save({ name: ' Koshi Tappu ', lat: 26.65, lon: 87 });
  expect(place).toMatchObject({ name: 'Koshi Tappu', zone: 'Asia/Kathmandu' });
  expect(await report()).toMatchObject({ place, light: { utcOffsetMin: 345 } });

  await core.settings.update({ locationOn: true, lightPlaceId: place.id });
  expect(await report()).toMatchObject({ place });
  await core.places.remove(place.id);
  expect(await report()).toMatchObject({ place: null });
  expect(await core.settings.get()).toMatchObject({ lightPlaceId: null });
  await expect(core.places.save({ name: ' ', lat: 0, lon: 0 })).rejects.toThrow();
  expect(await core.places.list()).toEqual([]);
});
