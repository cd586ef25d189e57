import type { Locator } from 'playwright-core';

import { centreOf } from '@/rules/boxes';
import type { Point } from '@/types/geometry';

import { sampleShot } from '../../dev/samples/shots';
import { cameraJpeg } from '../support/cameraFiles/jpeg';
import { HERON, KINGFISHER } from '../support/species';
import type { TestCore } from '../support/testCore';
import { until } from '../support/until';
import { openApp } from './support/app';
import { see, seeNo, shown, tap } from './support/screen';
import { boxOf, distance, doubleTap, openViewer, pointOn, touch } from './support/viewer';

const HEADS = [
  { x: 0.2, y: 0.3, w: 0.06, h: 0.09 },
  { x: 0.35, y: 0.5, w: 0.07, h: 0.1 },
] as const;
const HERON_BOX = { x: 0.7, y: 0.2, w: 0.2, h: 0.5 };
const FOCUS = { x: 0.25, y: 0.6 };

async function shootLargeFrames(app: TestCore): Promise<void> {
  const picture = await sampleShot('common-kingfisher', { width: 2700, height: 1800 });
  for (const [index, headBox] of HEADS.entries()) {
    const name = `BIG_${index}.JPG`;
    app.standIns.analyzer.script(name, [
      { taxonId: KINGFISHER, bbox: { x: 0.15, y: 0.25, w: 0.3, h: 0.5 }, headBox },
      { taxonId: HERON, bbox: HERON_BOX },
    ]);
    const time = `2026-05-09T06:00:00.${index}00`;
    await app.send(name, cameraJpeg(picture, { time, focus: FOCUS }));
  }
  await app.idle();
}

const moved = ({ x, y }: Point, right: number): Point => ({ x: x + right, y });
const widthOf = async (element: Locator) => Math.round((await boxOf(element)).width);

it('swipes, pinches, pans and taps, and holds the head still through a burst', async () => {
  const { page } = await openApp({ touch: true, width: 360, before: shootLargeFrames });
  await openViewer(page);
  const current = shown(page, 'viewer.page');
  const picture = shown(current, 'stage.picture');
  const middle = await pointOn(shown(page, 'viewer.stage'));
  const seeAt = (spot: Point, at: Point, within = picture) =>
    until(async () => distance(await pointOn(within, at), spot) < 1);
  const swipe = (by: number) => touch(page, [moved(middle, -by / 2), moved(middle, by / 2)]);
  const pinch = (at: Point) =>
    touch(page, [moved(at, -20), moved(at, -130)], [moved(at, 20), moved(at, 130)]);

  await tap(page, 'viewer.focusPoint');
  await seeAt(await pointOn(shown(current, 'stage.focusPoint')), FOCUS);

  await tap(page, 'viewer.zoom.head');
  await seeAt(middle, centreOf(HEADS[0]));
  await see(current, 'stage.closeUp');
  const headZoom = await widthOf(picture);
  await swipe(-240);
  await see(page, 'viewer.place', '2 of 2');
  await seeAt(middle, centreOf(HEADS[1]));
  expect(await widthOf(picture)).toBe(headZoom);

  await tap(page, 'viewer.zoom.full');
  await seeNo(current, 'stage.closeUp');
  await pinch(middle);
  await see(current, 'stage.closeUp');
  expect(await widthOf(picture)).toBeGreaterThan(2 * 360);
  const before = await pointOn(picture);
  await swipe(120);
  await until(async () => (await pointOn(picture)).x > before.x + 60);
  await see(page, 'viewer.place', '2 of 2');

  await doubleTap(page, middle);
  await until(async () => (await widthOf(picture)) === 360);
  const onHeron = await pointOn(picture, centreOf(HERON_BOX));
  await page.touchscreen.tap(onHeron.x, onHeron.y);
  await see(page, 'viewer.name', 'Purple Heron');
  await swipe(240);
  await see(page, 'viewer.place', '1 of 2');
  await see(page, 'viewer.name', 'Purple Heron');
  await tap(page, 'viewer.nextBird', 'Bird 2 of 2');
  await see(page, 'viewer.name', 'Common Kingfisher');

  await tap(page, 'viewer.compare');
  const panes = shown(page, 'compare.picture');
  const [upper, lower] = [panes.first(), panes.nth(1)];
  await seeAt(await pointOn(upper), centreOf(HEADS[0]), shown(upper, 'stage.picture'));
  await seeAt(await pointOn(lower), centreOf(HEADS[1]), shown(lower, 'stage.picture'));
  const unpinched = await widthOf(shown(lower, 'stage.picture'));
  await pinch(await pointOn(upper));
  await until(async () => (await widthOf(shown(lower, 'stage.picture'))) > 1.5 * unpinched);
});
