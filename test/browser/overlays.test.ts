import { until } from '../support/until';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';
import { boxOf, pointOn, touch } from './support/viewer';

test('with motion on, Escape closes only the top layer, a sheet is pulled down and tabs keep their place', async () => {
  const { page } = await openApp({
    touch: true,
    motion: true,
    before: ({ core }) => core.demo.load(),
  });
  await tap(page, 'field.lastTrip');
  await tap(page, 'trip.menu');
  await tap(page, 'tripMenu.rename');
  await shown(page, 'trip.name').fill('Half a name');
  await page.keyboard.press('Escape');
  await see(page, 'dialog', 'Discard the new name?');
  await page.keyboard.press('Escape');
  await seeNo(page, 'dialog');
  await tap(page, 'trip.saveName');
  await see(page, 'header.title', 'Half a name');

  await tap(page, 'trip.export');
  await shown(page, 'export.track').hover();
  const top = await pointOn(shown(page, 'sheet.top', 'Export'));
  await touch(page, [top, { ...top, y: top.y + 200 }]);
  await seeNo(page, 'export.sheet');

  const row = shown(page, 'birds.group', 'Common Kingfisher');
  const { y } = await boxOf(row);
  await shown(page, 'birds.list').evaluate((list) => (list.scrollTop = 200));
  await until(async () => (await boxOf(row)).y === y - 200);
  await tap(page, 'trip.tab.coach');
  await seeNo(page, 'birds.group');
  await tap(page, 'trip.tab.birds');
  expect((await boxOf(row)).y).toBe(y - 200);
});
