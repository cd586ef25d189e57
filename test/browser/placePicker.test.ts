import { until } from '../support/until';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';
import { pointOn, touch } from './support/viewer';

test('a place picked on the map gives Field its light, until the user goes back to where they are', async () => {
  const { page, core } = await openApp({ location: { permission: 'denied' } });
  await tap(page, 'light.place');
  await see(page, 'map.town', 'Lagos');
  const dot = await pointOn(shown(page, 'map.town', 'Lagos'), { x: 0.5, y: 1 });
  await page.mouse.click(dot.x, dot.y);
  await see(page, 'map.placePin');

  await shown(page, 'places.name').fill('  ');
  await tap(page, 'places.save');
  await see(page, 'places.screen', 'Give this place a name.');
  await shown(page, 'places.name').fill('Lekki Lagoon');
  await shown(shown(page, 'places.screen'), 'header.back').click();
  await tap(page, 'dialog.cancel');
  await tap(page, 'places.save');
  await see(page, 'light.place', /Lekki Lagoon.*7:00.*UTC\+1/);
  await see(page, 'light.sunrise', /6:[23]\d/);

  await tap(page, 'light.place');
  await see(page, 'map.savedPin');
  await tap(page, 'places.saved');
  await tap(page, 'places.delete');
  await tap(page, 'dialog.confirm');
  await see(page, 'places.sheet', 'No places yet');
  await tap(page, 'places.here');
  await seeNo(page, 'places.screen');
  await see(page, 'light.missing');
  expect(await core.places.list()).toEqual([]);
});

test('the map pans, pinches and zooms, and a pin dropped by button takes the nearest town’s name', async () => {
  const { page } = await openApp({ touch: true, location: { permission: 'granted' } });
  const name = () => shown(page, 'places.name').inputValue();
  await see(page, 'light.sunrise');
  await tap(page, 'light.place');
  await see(page, 'map.scale', /^20 km/);
  await tap(page, 'places.dropPin');
  expect(await name()).toBe('Leiston');
  await tap(page, 'places.cancel');

  await touch(page, [
    { x: 60, y: 300 },
    { x: 200, y: 300 },
  ]);
  await until(async () => (await pointOn(shown(page, 'map.here'))).x > 300);
  await tap(page, 'places.showHere');

  await tap(page, 'map.zoomIn');
  await see(page, 'map.scale', /^10 km/);
  await page.mouse.dblclick(195, 300);
  await see(page, 'map.scale', /^5 km/);
  await touch(
    page,
    [
      { x: 180, y: 300 },
      { x: 20, y: 300 },
    ],
    [
      { x: 210, y: 300 },
      { x: 370, y: 300 },
    ],
  );
  await seeNo(page, 'map.ground');
  await see(page, 'map.grid');
  expect(await shown(page, 'map.placePin').count()).toBe(0);
});
