import type { Box, Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

import { centreOf, expand, pixelSquareAround } from './boxes';

const BREATHING_ROOM = 0.06;
const MIDDLE = { x: 0.5, y: 0.5, w: 0, h: 0 };

/** Along one side: a span of `length`, as near the bird's middle as the picture's edges allow. */
function startOf(length: number, middle: number): number {
  if (length >= 1) return (1 - length) / 2;
  return clamp(middle - length / 2, 0, 1 - length);
}

export function windowAround(box: Box, w: number, h: number): Box {
  const middle = centreOf(box);
  return { x: startOf(w, middle.x), y: startOf(h, middle.y), w, h };
}

function windowOn(box: Box, picture: Size, aspect: number): Box {
  const { x, y, w, h } = expand(box, BREATHING_ROOM);
  const [left, right] = [Math.max(0, x), Math.min(1, x + w)];
  const [top, bottom] = [Math.max(0, y), Math.min(1, y + h)];

  const widthAtFullHeight = (aspect * picture.height) / picture.width;
  const filling = Math.min(1, widthAtFullHeight);
  // Breathing room alone is not worth a sliver of backdrop.
  const fits = Math.max(box.w, box.h * widthAtFullHeight) <= filling;
  const width = fits ? filling : Math.max(right - left, (bottom - top) * widthAtFullHeight);
  return windowAround(box, width, width / widthAtFullHeight);
}

function enclosing(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.w));
  const bottom = Math.max(...boxes.map((box) => box.y + box.h));
  return { x, y, w: right - x, h: bottom - y };
}

export const reachesPast = (window: Box) => window.w > 1 || window.h > 1;

/**
 * The part of a picture to show in a frame of another shape (`aspect` is width over height). It
 * fills the frame where it can, with the other birds too if they fit. Where filling it would cut
 * the bird, it reaches past the picture instead.
 */
export function windowOnBird(
  bird: Box | null,
  picture: Size,
  aspect: number,
  others: Box[] = [],
): Box {
  const onAll = windowOn(enclosing([bird ?? MIDDLE, ...others]), picture, aspect);
  return bird && reachesPast(onAll) ? windowOn(bird, picture, aspect) : onAll;
}

/** A square of pixels round a bird. Where the picture is too narrow for all of it, the head stays in. */
export function squareOnBird(bird: Box, head: Box | null, picture: Size): Box {
  const square = pixelSquareAround(bird, picture);
  if (!head) return square;
  const kept = pixelSquareAround(expand(head, BREATHING_ROOM), picture);
  const slide = (start: number, keptStart: number) =>
    clamp(start, keptStart + kept.w - square.w, keptStart);
  const isCut = Math.max(bird.w * picture.width, bird.h * picture.height) > square.w + 1;
  return isCut ? { ...square, x: slide(square.x, kept.x), y: slide(square.y, kept.y) } : square;
}
