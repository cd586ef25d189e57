import { everything } from '../../demo/traces';
import { HERON, KINGFISHER } from '../../support/species';
import { openApp } from '../support/app';
import { see, seeNo, shown, tap } from '../support/screen';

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
  expect(before.rows.lifeEntries).toHaveLength(2);

  await tap(page, 'header.settings');
  await tap(page, 'demo.open');
  await see(page, 'trip.pill', '7 lifers');
  expect((await everything(app)).rows.lifeEntries).toEqual(before.rows.lifeEntries);

  await tap(page, 'header.back');
  await tap(page, 'demo.remove');
  await tap(page, 'dialog.confirm');
  await seeNo(page, 'demo.remove');
  await tap(page, 'header.back');
  await tap(page, 'tab.Journal');
  await see(page, 'journal.open', 'Saturday morning');
  expect(await shown(page, 'journal.list', 'Demo').count()).toBe(0);
  expect(await everything(app)).toEqual(before);
});
