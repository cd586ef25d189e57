import { MINUTE } from '@/utils/time';

import { HARRIER, KINGFISHER, SWAN } from '../support/species';
import { openApp } from './support/app';
import { see, shown, tap } from './support/screen';

test('the feed folds a burst and says why a photo has no score', async () => {
  const app = await openApp();
  const { page, standIns } = app;
  await shown(page, 'field.startTrip').dblclick({ delay: 40 });
  await see(page, 'field.noPhotos');

  for (const sharpness of [0.5, 0.92, 0.7]) {
    await app.shoot({ birds: [{ taxonId: KINGFISHER, sharpness }] });
  }
  await see(page, 'feed.frames', '3');
  await see(page, 'feed.score', '92');

  await standIns.clock.advance(MINUTE);
  await app.shoot({ birds: [] });
  await see(page, 'feed.name', 'No bird found');
  await app.shoot({ birds: [{ taxonId: HARRIER, bbox: { x: 0.4, y: 0.4, w: 0.1, h: 0.1 } }] });
  await see(page, 'feed.row', /Northern Harrier.*Too small to score/);

  await app.shoot({ name: 'SWAN.JPG', birds: new Error('Out of memory') });
  app.errors.length = 0;
  standIns.analyzer.script('SWAN.JPG', [{ taxonId: SWAN }]);
  await see(page, 'feed.row', /Couldn’t be scored.*went wrong while scoring/);
  await tap(page, 'feed.retry');
  await see(page, 'feed.name', 'Mute Swan');

  standIns.storage.setFreeBytes(600e6);
  await app.shoot();
  await see(page, 'field.storageWarning', '600 MB');
  standIns.network.set({ hotspot: 'off' });
  await see(page, 'field.checkLine', 'Hotspot is off');

  await tap(page, 'field.endTrip');
  await see(page, 'field.noTrip');
  expect(await app.core.trips.open()).toBeNull();
});

test('a setting that cannot be saved is taken back, with a message', async () => {
  const { page, core } = await openApp({ packReady: false, onboarded: false });
  jest.spyOn(core.settings, 'update').mockRejectedValueOnce(new Error('The disk is full'));
  await tap(page, 'models.wifiOnly');
  await see(page, 'toast', 'couldn’t be saved');
  expect(await shown(page, 'models.wifiOnly').isChecked()).toBe(true);
});
