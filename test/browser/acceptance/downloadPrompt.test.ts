import { readManifest, STARTER_PACK_DIR } from '../../../dev/node/pack';
import { openApp } from '../support/app';
import { see, tap } from '../support/screen';

test('acceptance 1: a fresh install asks first, then downloads the models and opens Field', async () => {
  const { page, core, fileHost, requests, url } = await openApp({
    packReady: false,
    onboarded: false,
    network: { type: 'wifi' },
  });

  await see(page, 'models.size', '950 MB');
  await see(page, 'models.network', 'Wi-Fi');
  expect(fileHost.requests).toEqual([]);
  expect((await core.settings.get()).modelVersion).toBeNull();

  // The full ring shows only briefly, so it is watched for on every frame.
  const fullRing = '[data-testid="models.progress"][aria-valuenow="100"]';
  await Promise.all([
    page.waitForFunction((selector) => document.querySelector(selector) !== null, fullRing),
    tap(page, 'models.download'),
  ]);

  await see(page, 'field.startTrip');
  expect((await core.settings.get()).modelVersion).toBe(readManifest(STARTER_PACK_DIR).version);
  expect(requests.filter((asked) => new URL(asked).origin !== new URL(url).origin)).toEqual([]);
});
