import sharp from 'sharp';

import { SECOND } from '@/utils/time';

import { HERON, KINGFISHER, SWAN } from '../support/species';
import type { TestCore } from '../support/testCore';
import { until } from '../support/until';
import { openApp } from './support/app';
import { see, shared, shown, tap } from './support/screen';
import { boxOf, pointOn, touch } from './support/viewer';

/** A swan known from an earlier trip, then a kingfisher and a doubtful heron further on. */
async function walkTheMarsh({ core, standIns, shoot, idle }: TestCore) {
  async function wait(seconds: number) {
    standIns.clock.advance(seconds * SECOND);
    await idle();
  }
  await shoot({ birds: [{ taxonId: SWAN }] });
  await core.trips.end();
  await wait(7200);
  await core.trips.start();
  await idle();
  standIns.location.walk();
  const { tripId } = await shoot({ birds: [{ taxonId: SWAN, sharpness: 0.5 }] });
  for (let step = 0; step < 4; step += 1) await wait(240);
  for (const sharpness of [0.6, 0.9, 0.7, 0.8]) {
    await wait(2);
    await shoot({ birds: [{ taxonId: KINGFISHER, sharpness }] });
  }
  await wait(2);
  await shoot({
    sample: 'purple-heron',
    birds: [{ taxonId: HERON, confidence: 0.7, sharpness: 0.99 }],
  });
  await core.trips.rename(tripId, 'Nest by the sluice');
  await core.trips.end();
}

test('the Report maps the trip, lists lifers first and shares a card of its certain birds', async () => {
  const { page } = await openApp({ touch: true, before: walkTheMarsh });
  await tap(page, 'tab.Journal');
  await shown(page, 'journal.open').first().click();
  await tap(page, 'trip.tab.report');
  await see(page, 'map.route');
  await see(page, 'report.route', /\d+ m route.*of Leiston/);
  const first = shown(page, 'report.species').first();
  await see(first, 'report.name', 'Common Kingfisher');
  await see(first, 'tile.score', '70');
  expect(await shown(first, 'tile.score').allInnerTexts()).toEqual(['90', '80', '70']);
  expect(await shown(page, 'map.pin').allInnerTexts()).toEqual(['+1', '']);

  await tap(page, 'report.share');
  const card = shown(page, 'card.preview');
  await see(card, 'card.name', 'Common Kingfisher');
  await see(card, 'card.first', /^Possible lifer\s*Common Kingfisher$/);
  await see(card, 'card.figure', /^2\s*species$/);
  expect(await card.innerText()).not.toMatch(/Heron|sluice|Leiston|°/);
  await shown(page, 'card.place').fill('Minsmere');
  await see(card, 'card.caption', 'Minsmere · May 9, 2026');

  const file = await shared(page, 'card.share');
  const { format, width, height, exif, xmp } = await sharp(file.path).metadata();
  expect(file.name).toBe('Pinfeather 2026-05-09.jpg');
  expect({ format, width, height, exif, xmp }).toEqual({
    format: 'jpeg',
    width: 1080,
    height: 1350,
  });
  const onOrangeBreast = { left: 500, top: 400, width: 1, height: 1 };
  const [red, , blue] = await sharp(file.path).extract(onOrangeBreast).raw().toBuffer();
  expect(red! - blue!).toBeGreaterThan(120);
  await tap(page, 'sheet.close');

  const map = shown(page, 'report.map');
  const { y } = await boxOf(map);
  const from = await pointOn(map, { x: 0.5, y: 0.75 });
  await touch(page, [from, { ...from, y: from.y - 120 }]);
  await until(async () => (await boxOf(map)).y < y - 50);

  await tap(page, 'report.openMap');
  await tap(shown(page, 'tripMap.screen'), 'map.pin', '+1');
  await tap(page, 'map.species', 'Common Kingfisher');
  await see(page, 'viewer.score', '90');
});
