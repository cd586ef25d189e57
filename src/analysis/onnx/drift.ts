import type { Picture } from '@/ports/pixels';
import { areaOf, centreOf, pointIn, toPixels } from '@/rules/boxes';
import type { Box, Point, Size } from '@/types/geometry';

import { regionAround } from './regions';
import { cutView, type View } from './views';

// A hand-held lens swings by half a bird between frames, and each crop that misses costs a pass of
// the models. Comparing two tiny sketches tells where to cut.

/** The bird's mean side, in a sketch's pixels. */
const BIRD_SIDE = 10;
/** How far it is looked for, in the same pixels. */
const REACH = 14;

const scaleFor = (bird: Box, { width, height }: Size) =>
  Math.min(1, BIRD_SIDE / Math.sqrt(areaOf(bird) * width * height));

export function sketchAround(picture: Picture, bird: Box, scale = scaleFor(bird, picture)) {
  const span = (share: number, pixels: number) =>
    Math.max(1, Math.floor(Math.min(share * pixels * scale + 2 * REACH, pixels * scale)));
  const size = { width: span(bird.w, picture.width), height: span(bird.h, picture.height) };
  const [w, h] = [size.width / scale / picture.width, size.height / scale / picture.height];
  return cutView(picture, toPixels(regionAround(centreOf(bird), w, h, picture), picture), size);
}

function placeInSketch({ x, y, w, h }: Box, sketch: View): Box {
  const { box } = sketch;
  const within = { x: (x - box.x) / box.w, y: (y - box.y) / box.h, w: w / box.w, h: h / box.h };
  return toPixels(within, sketch);
}

type Match = { patch: Box; before: View; now: View };

/** Stops adding once the sum passes `enough`, which for most places is within a row or two. */
function difference({ patch, before, now }: Match, x: number, y: number, enough: number): number {
  const { rgb: was } = before;
  const { rgb: is } = now;
  let sum = 0;
  for (let row = 0; row < patch.h && sum < enough; row++) {
    let from = 3 * ((patch.y + row) * before.width + patch.x);
    let to = 3 * ((y + row) * now.width + x);
    for (const end = from + 3 * patch.w; from < end; from++, to++) {
      const gap = (was[from] ?? 0) - (is[to] ?? 0);
      sum += gap < 0 ? -gap : gap;
    }
  }
  return sum;
}

/** The best of every `step`th place within `reach` of the start, which wins a tie. */
function bestFit(match: Match, start: Point, reach: number, step: number): Point {
  const { patch, now } = match;
  const right = Math.min(start.x + reach, now.width - patch.w);
  const bottom = Math.min(start.y + reach, now.height - patch.h);
  let [best, least] = [start, difference(match, start.x, start.y, Infinity)];
  for (let y = Math.max(start.y - reach, 0); y <= bottom; y += step) {
    for (let x = Math.max(start.x - reach, 0); x <= right; x += step) {
      const sum = difference(match, x, y, least);
      if (sum < least) [best, least] = [{ x, y }, sum];
    }
  }
  return best;
}

/** The box, moved to where what it held in one sketch fits best in another of the same scale. */
export function findAgain(bird: Box, before: View, now: View): Box {
  const patch = placeInSketch(bird, before);
  const match = { patch, before, now };
  const rough = bestFit(match, placeInSketch(bird, now), Infinity, 2);
  const best = bestFit(match, rough, 1, 1);
  const inPicture = ({ x, y }: Point, { box, width, height }: View) =>
    pointIn(box, { x: x / width, y: y / height });
  const [from, to] = [inPicture(patch, before), inPicture(best, now)];
  return { ...bird, x: bird.x + to.x - from.x, y: bird.y + to.y - from.y };
}
