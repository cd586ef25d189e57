import { HOUR } from '@/utils/time';

import { STARTER_PACK_DIR } from '../../dev/node/pack';
import { offeredSamples } from '../../dev/samples/offered';
import { samplePath } from '../../dev/samples/shots';
import { until } from '../support/until';
import { pick, see, seeNo, shown, tap } from './support/screen';
import { openWorkbench } from './support/workbench';

const firstSample = `panel.sample.${offeredSamples(STARTER_PACK_DIR)[0]}`;

test('the panel beside the app plays the camera and the phone', async () => {
  const { page, phone } = await openWorkbench({ width: 1280, height: 800 });
  const app = page.frameLocator('iframe');

  await tap(page, 'panel.host.notFound');
  await tap(app, 'models.download');
  await see(app, 'models.failure');
  await tap(page, 'panel.host.none');
  await tap(page, 'panel.fixedAnalyzer');
  await tap(app, 'models.retry');
  await tap(app, 'field.startTrip');

  await tap(page, 'panel.mode.sendBurst');
  await tap(page, firstSample);
  await see(app, 'feed.frames', '5');
  await see(app, 'feed.score', '90');
  await pick(page, 'panel.own', samplePath('tawny-owl'));
  await see(app, 'feed.score', '80');

  await tap(page, 'panel.storage.full');
  await tap(page, firstSample);
  await see(page, 'panel.report', '452');
  await see(app, 'field.storageWarning');
  await tap(page, 'panel.storage.ample');
  await tap(page, 'panel.wifi');
  await tap(page, 'panel.hotspot');
  await see(app, 'field.checkLine', /hotspot/i);

  await tap(page, 'panel.clock.day');
  await until(() => phone.standIns.clock.now() > Date.now() + 23 * HOUR);

  const heard: string[] = [];
  await page.exposeFunction('hear', (text: string) => heard.push(text));
  await page.evaluate('void (speechSynthesis.speak = ({ text }) => hear(text))');
  await phone.standIns.speech.speak('Kingfisher, 76.');
  await phone.standIns.lockCard.show({ title: 'Camera waiting', body: 'Kingfisher' });
  await see(page, 'panel.lines', 'Kingfisher, 76.');
  await see(page, 'panel.lockCard', 'Camera waiting');
  await until(() => heard.length > 0);
  expect(heard).toEqual(['Kingfisher, 76.']);
});

test('in a narrow window the panel folds away, and the page comes back after a restart', async () => {
  const { page } = await openWorkbench({ width: 360, height: 700 });
  await see(page, 'onboarding.screen');
  const bar = await shown(page, 'panel.toggle').boundingBox();
  const screen = await shown(page, 'onboarding.screen').boundingBox();
  expect(bar?.y).toBe(0);
  expect(screen?.y).toBeGreaterThanOrEqual(bar?.height ?? Infinity);

  await tap(page, 'onboarding.later');
  await tap(page, 'panel.toggle');
  await tap(page, firstSample);
  await see(page, 'panel.report', 'Download the models');

  await tap(page, 'panel.oldPhone');
  await seeNo(page, 'panel');
  await see(page, 'feed.row', 'Saved without a score');
});
