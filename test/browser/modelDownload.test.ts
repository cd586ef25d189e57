import { KINGFISHER } from '../support/species';
import { openApp } from './support/app';
import { see, seeNo, tap } from './support/screen';

test('after Later, photos wait, and Field fetches the models that score them', async () => {
  const app = await openApp({ packReady: false, onboarded: false, network: { type: 'cellular' } });
  const { page, fileHost } = app;
  await see(page, 'models.network', 'Mobile data');
  await tap(page, 'onboarding.later');
  await see(page, 'field.checkLine', 'No bird models yet');

  await app.fire({ birds: [{ taxonId: KINGFISHER, sharpness: 0.76 }] });
  await see(page, 'field.waiting', '1 score waiting');
  await see(page, 'feed.name', 'Waiting for a score');

  await tap(page, 'field.checks');
  await tap(page, 'field.fix.model');
  await tap(page, 'models.download');
  await see(page, 'models.state', 'Waiting for Wi-Fi');
  expect(fileHost.requests).toEqual([]);
  // A screen reader reaches only the sheet.
  expect(await page.getByRole('button', { name: 'End trip' }).count()).toBe(0);

  await tap(page, 'models.pause');
  await see(page, 'models.state', 'Download paused');
  fileHost.setFault('notFound');
  await tap(page, 'models.wifiOnly');
  await tap(page, 'models.resume');
  await see(page, 'models.failure', 'aren’t available');

  fileHost.setFault('none');
  await tap(page, 'models.retry');
  await see(page, 'models.progress', '100%');
  await tap(page, 'models.done');
  await see(page, 'feed.score', '76');
  await seeNo(page, 'field.waiting');
  expect(await page.getByRole('button', { name: 'End trip' }).count()).toBe(1);
});
