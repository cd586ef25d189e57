import { everything } from '../../demo/traces';
import { HERON, KINGFISHER } from '../../support/species';
import { openApp } from '../support/app';
import { openSettings, see, seeNo, shown, tap } from '../support/screen';

test('acceptance 12: removing the demo takes its trip away and leaves the life list unchanged', async () => {
  const app = await openApp({
    async before({ core, shoot }) {
      await shoot({ birds: [{ taxonId: KINGFISHER, sharpness: 0.6 }] });
      await shoot({ birds: [{ taxonId: HERON }] });
      await core.firsts.confirm(KINGFISHER);
      await core.trips.end();
    },
  });
  const { page } = app;
  const before = await everything(app);

  async function seeOwnLifeList() {
    await tap(page, 'tab.LifeList');
    await see(page, 'lifeList.row', 'Common Kingfisher');
    const cover = await shown(page, 'lifeList.row').locator('img').getAttribute('src');
    expect(before.files.some((own) => cover?.endsWith(own))).toBe(true);
    await see(page, 'lifer.card', 'Purple Heron');
    const counts = ['lifeList.row', 'lifer.card'].map((id) => shown(page, id).count());
    expect(await Promise.all(counts)).toEqual([1, 1]);
  }

  await openSettings(page);
  await tap(page, 'demo.open');
  await see(page, 'trip.pill', '7 lifers');
  await tap(page, 'header.back');
  await see(page, 'settings.screen');
  await tap(page, 'header.back');
  await seeOwnLifeList();
  await tap(page, 'tab.Journal');
  await see(page, 'journal.list', 'Demo morning');

  await openSettings(page);
  await tap(page, 'demo.remove');
  await tap(page, 'dialog.confirm');
  await seeNo(page, 'demo.remove');
  await tap(page, 'header.back');
  await see(page, 'journal.list', 'Saturday morning');
  await seeNo(page, 'journal.list', 'Demo morning');
  await seeOwnLifeList();
  expect(await everything(app)).toEqual(before);
});
