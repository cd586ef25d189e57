import type { Locator, Page } from 'playwright-core';

import type { Point } from '@/types/geometry';

import { see, shown, tap } from './screen';

/** Through the Journal and the trip's Photos, to its first frame. */
export async function openViewer(page: Page): Promise<void> {
  await tap(page, 'tab.Journal');
  await tap(page, 'journal.open');
  await tap(page, 'trip.tab.photos');
  await shown(page, 'grid.tile').first().click();
  await see(page, 'viewer.name');
}

export async function boxOf(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not on screen.`);
  return box;
}

/** Where on the screen a point (0–1) of an element lies. */
export async function pointOn(element: Locator, at: Point = { x: 0.5, y: 0.5 }): Promise<Point> {
  const { x, y, width, height } = await boxOf(element);
  return { x: x + at.x * width, y: y + at.y * height };
}

export const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

const STEPS = 10;
const STEP_S = 0.02;

/** Moves each finger along a straight line, all at once, at an even speed however busy the machine. */
export async function touch(page: Page, ...fingers: [from: Point, to: Point][]): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  const began = Date.now() / 1000 - STEPS * STEP_S;
  for (let step = 0; step <= STEPS; step += 1) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      timestamp: began + step * STEP_S,
      touchPoints: fingers.map(([from, to], id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / STEPS,
        y: from.y + ((to.y - from.y) * step) / STEPS,
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
    timestamp: began + STEPS * STEP_S,
  });
  await browser.detach();
}

/** Both taps are sent from inside the page, since a busy machine could leave too long between them. */
export function doubleTap(page: Page, at: Point): Promise<void> {
  return page.evaluate(({ x, y }) => {
    const pointer = { clientX: x, clientY: y, pointerId: 1, pointerType: 'mouse', bubbles: true };
    for (const type of ['pointerdown', 'pointerup', 'pointerdown', 'pointerup']) {
      const buttons = Number(type === 'pointerdown');
      document
        .elementFromPoint(x, y)
        ?.dispatchEvent(new PointerEvent(type, { ...pointer, buttons }));
    }
  }, at);
}
