import { HOUR, MINUTE } from '@/utils/time';

import app from '../../app.json';
import { KINGFISHER, NUTHATCH } from '../support/species';
import { until } from '../support/until';
import { BLACK_DUCK, hostList, nextYearsList } from '../taxa/support/nextYear';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';

test('each setting takes effect at once and survives a restart', async () => {
  const phone = await openApp({
    location: { permission: 'blocked' },
    before: ({ shoot }) => shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.7 }] }),
  });
  const { page, core, shoot, idle } = phone;
  const { speech, location, clock } = phone.standIns;
  speech.setRoute('speaker');
  await tap(page, 'header.settings');

  await tap(page, 'settings.sample');
  await tap(page, 'settings.announce');
  await tap(page, 'dialog.confirm', 'Use speaker');
  await tap(page, 'settings.margin.decrease');
  await tap(page, 'settings.margin.decrease');
  await tap(page, 'settings.standbyMin.increase');
  await until(async () => (await core.settings.get()).standbyMin === 35);
  await shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.73 }] });
  expect(speech.lines).toEqual([88, 73].map((n) => `New best: Common Kingfisher, score ${n}.`));

  await see(page, 'settings.locationNote', /blocked.*Open phone settings/);
  await tap(page, 'settings.location');
  await seeNo(page, 'settings.locationNote');
  location.setPermission('undetermined');
  await tap(page, 'settings.location');
  await until(() => location.status().tracking);
  await tap(page, 'settings.location');
  await until(() => !location.status().tracking);

  await clock.advance(HOUR + 32 * MINUTE);
  await idle();
  expect(await core.trips.open()).toMatchObject({ state: 'standby' });
  await tap(page, 'models.wifiOnly');
  await tap(page, 'settings.standby');
  await until(async () => !(await core.trips.open()));

  await phone.relaunch();
  await tap(page, 'header.settings');
  const isOn = (id: string) => shown(page, id).isChecked();
  const switches = ['announce', 'useSpeaker', 'location', 'standby'].map((id) => `settings.${id}`);
  expect(await Promise.all(switches.map(isOn))).toEqual([true, true, false, false]);
  expect(await isOn('models.wifiOnly')).toBe(false);
  await see(page, 'settings.margin.value', /^3$/);
  await tap(page, 'settings.standby');
  await see(page, 'settings.standbyMin.value', '35');
  await tap(page, 'settings.camera');
  await see(page, 'header.title', 'Camera setup');
});

test('models and the species list are fetched, credited, reviewed and deleted', async () => {
  const host = await hostList(JSON.stringify(nextYearsList()));
  const { page, core, shoot } = await openApp({ packReady: false, fileHostUrl: host.url });
  await tap(page, 'header.settings');
  await tap(page, 'models.download');
  await see(page, 'settings.modelVersion', /Version v1.*70 KB · 12 species/);
  await see(page, 'storage.models', '70 KB');
  const { id } = await shoot({ birds: [{ taxonId: NUTHATCH }, { taxonId: BLACK_DUCK }] });
  await see(page, 'storage.photos', '1 photo');

  host.setFault('notFound');
  await tap(page, 'settings.redownload');
  await see(page, 'models.failure');
  await tap(page, 'settings.keepModels');
  await tap(page, 'taxa.refresh');
  await see(page, 'taxa.outcome', 'No list is available');
  host.setFault('none');
  await tap(page, 'settings.redownload');
  await see(page, 'settings.modelOutcome', 'up to date');

  await tap(page, 'taxa.outcome.retry');
  await tap(page, 'taxa.review', 'Eurasian Nuthatch');
  await tap(page, 'taxa.successor', 'Western Nuthatch');
  await tap(page, 'taxa.accept');
  await tap(page, 'taxa.review', 'American Black Duck');
  await tap(page, 'taxa.keep');
  await seeNo(page, 'taxa.review');
  const names = (await core.photos.get(id))?.detections.map(({ commonName }) => commonName);
  expect(names?.sort()).toEqual(['American Black Duck', 'Western Nuthatch']);

  await tap(page, 'settings.about');
  await see(page, 'about.version', app.expo.version);
  await tap(page, 'credit.row', 'backbone');
  await see(page, 'credit.note', 'Noise');
  await tap(page, 'header.back');

  await tap(page, 'settings.deleteModels');
  await tap(page, 'dialog.confirm');
  await see(page, 'models.download');
  await see(page, 'storage.models', 'None');
});
