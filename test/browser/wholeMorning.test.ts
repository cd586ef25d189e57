import { Socket } from 'node:net';

import { MINUTE } from '@/utils/time';

import { afterTest } from '../support/cleanups';
import { openApp } from './support/app';
import { openSettings, see, shared, shown, tap } from './support/screen';

test('a whole morning makes no request beyond the file host and the dev bridge', async () => {
  const connect = jest.spyOn(Socket.prototype, 'connect');
  afterTest(async () => connect.mockRestore());
  const app = await openApp({ packReady: false, onboarded: false, fixedAnalyzer: false });
  const { page, fileHost, standIns } = app;

  await tap(page, 'models.download');
  await tap(page, 'light.locate');
  await see(page, 'light.sunrise');
  const downloads = [...fileHost.requests];
  await tap(page, 'light.place');
  await see(page, 'map.town');
  await tap(page, 'header.back');

  await tap(page, 'field.startTrip');
  await see(page, 'field.noPhotos');
  await app.idle();
  standIns.location.walk();
  for (const sample of ['scarlet-macaw', 'tawny-owl'] as const) {
    standIns.clock.advance(4 * MINUTE);
    for (const later of [0, 100])
      await app.shoot({ sample, width: 1200, takenAt: standIns.clock.now() + later });
  }
  await tap(page, 'feed.open', 'Scarlet Macaw');
  await tap(page, 'viewer.zoom.head');
  await tap(page, 'viewer.xray');
  await see(page, 'stage.xray');
  await tap(page, 'viewer.compare');
  await tap(page, 'compare.pickBest');
  await see(page, 'toast', '1 picked, 1 rejected');
  await tap(shown(page, 'compare'), 'header.back');
  await tap(shown(page, 'viewer'), 'header.back');
  await tap(page, 'field.endTrip');

  await tap(page, 'field.lastTrip', '4 photos');
  await tap(page, 'trip.tab.report');
  await see(page, 'map.route');
  await tap(page, 'report.share');
  await see(page, 'card.preview');
  await page.locator('[data-testid="card.share"][aria-busy="false"]').waitFor();
  const files = [await shared(page, 'card.share')];
  await tap(page, 'sheet.close');
  await tap(page, 'trip.tab.birds');
  await tap(page, 'trip.export');
  for (const kind of ['sidecars', 'checklist', 'track']) {
    await tap(page, `export.${kind}`);
    files.push(await shared(page, 'export.share'));
    await tap(page, 'sheet.back');
  }
  expect(files.map(({ name }) => name.split('.').at(-1))).toEqual(['jpg', 'zip', 'csv', 'gpx']);
  await tap(page, 'sheet.close');
  await tap(page, 'header.back');

  await tap(page, 'tab.LifeList');
  await tap(shown(page, 'lifer.card', 'Scarlet Macaw'), 'lifer.confirm');
  await openSettings(page);
  await tap(page, 'demo.open');
  await tap(page, 'trip.tab.coach');
  await see(page, 'coach.tip');

  const asked = app.requests.filter((url) => !url.startsWith('data:'));
  expect(new Set(asked.map((url) => new URL(url).origin))).toEqual(
    new Set([new URL(app.url).origin]),
  );
  expect(fileHost.requests).toEqual(downloads);
  // The core runs in this process, as do the file host and the camera that it talks to.
  const dialled = connect.mock.calls.map((call) => call.flat()[0]);
  expect(dialled).toContainEqual(expect.objectContaining({ port: new URL(fileHost.url).port }));
  for (const address of dialled) expect(address).toMatchObject({ host: '127.0.0.1' });
});
