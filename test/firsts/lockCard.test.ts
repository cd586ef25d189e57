import { wordCard } from '@/pocket/cardWords';
import { CARD_REST_MS } from '@/pocket/lockCard';
import type { CameraStatus } from '@/types/camera';
import type { Trip, TripState } from '@/types/trip';

import { connectCamera } from '../../dev/camera/testCamera';
import { KINGFISHER } from '../support/species';
import { MORNING, relaunch, startTestCore, type TestCore } from '../support/testCore';
import { until } from '../support/until';

async function cardWhenCameraIs(state: string, { core, standIns, idle }: TestCore) {
  await until(async () => (await core.camera.status()).state === state);
  await standIns.clock.advance(CARD_REST_MS);
  await idle();
  return standIns.lockCard.current();
}

test('the card shows camera and last bird from Start to End, and after a relaunch', async () => {
  let app = await startTestCore();
  const { lockCard, speech } = app.standIns;
  await app.core.camera.listen();
  expect(await cardWhenCameraIs('neverConnected', app)).toBeNull();
  await app.core.settings.update({ announce: true });
  await app.core.trips.start();
  await app.idle();
  expect(lockCard.current()).toEqual({ title: 'No camera connected yet', body: 'No photos yet' });

  const camera = await connectCamera(await app.core.camera.login());
  await app.shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.76 }] });
  await app.shoot({ birds: [] });
  const body = expect.stringMatching(/^Common Kingfisher · Score 76 · 0?6:00/);
  expect(await cardWhenCameraIs('connected', app)).toEqual({ title: 'Camera connected', body });
  await camera.quit();
  const waiting = { title: 'Waiting for the next shot', body };
  expect(await cardWhenCameraIs('waiting', app)).toEqual(waiting);

  app = await relaunch(app);
  await app.idle();
  expect(lockCard.current()).toEqual(waiting);
  expect(speech.lines).toHaveLength(1);

  app.standIns.network.set({ hotspot: 'off', address: null });
  expect(await cardWhenCameraIs('waiting', app)).toMatchObject({ title: 'Hotspot is off' });
  await app.core.trips.end();
  await app.idle();
  expect(lockCard.current()).toBeNull();
});

test('a burst redraws the card once, when its rest is over', async () => {
  const app = await startTestCore();
  const { lockCard, clock } = app.standIns;
  await app.core.trips.start();
  await app.idle();
  for (const frame of [1, 2, 3, 4, 5]) {
    const birds = [{ taxonId: KINGFISHER, sharpness: frame / 10 }];
    await app.shoot({ takenAt: MORNING + frame * 50, birds });
  }
  await clock.advance(CARD_REST_MS - 1);
  await app.idle();
  expect(lockCard.shown).toHaveLength(1);

  await clock.advance(1);
  await app.idle();
  expect(lockCard.shown).toMatchObject([{}, { body: expect.stringContaining('Score 50') }]);
});

test('with no analysis, the card says when the last photo came', async () => {
  const app = await startTestCore({ packDir: undefined });
  await app.shoot();
  expect((await cardWhenCameraIs('waiting', app))?.body).toMatch(/^Last photo at 0?6:00/);
});

test.each<[TripState, Partial<CameraStatus>, string]>([
  ['standby', {}, 'Trip standing by · Waiting for the next shot'],
  ['active', { state: 'receiving' }, 'Camera connected'],
  ['active', { problem: 'wrongPassword' }, 'Camera can’t send'],
])('a trip that is %s, with a camera of %j, reads "%s"', (state, camera, title) => {
  const card = wordCard({
    trip: { state, lastPhotoAt: null } as Trip,
    camera: {
      state: 'waiting',
      server: 'listening',
      lastArrivalAt: null,
      problem: null,
      ...camera,
    },
    network: { type: 'cellular', hotspot: 'on', address: '172.20.10.1' },
    bird: null,
    utcOffsetMin: 0,
  });
  expect(card.title).toBe(title);
});
