import type { Box, Size } from '@/types/geometry';

import { expand } from './boxes';

const BREATHING_ROOM = 0.06;
const MIDDLE = { x: 0.5, y: 0.5, w: 0, h: 0 };

/** Along one side: a span of `length`, as near the bird's middle as the picture's edges allow. */
function startOf(length: number, birdFrom: number, birdTo: number): number {
  if (length >= 1) return (1 - length) / 2;
  return Math.min(1 - length, Math.max(0, (birdFrom + birdTo - length) / 2));
}

function windowOn(box: Box, picture: Size, aspect: number): Box {
  const { x, y, w, h } = expand(box, BREATHING_ROOM);
  const [left, right] = [Math.max(0, x), Math.min(1, x + w)];
  const [top, bottom] = [Math.max(0, y), Math.min(1, y + h)];

  const widthAtFullHeight = (aspect * picture.height) / picture.width;
  const filling = Math.min(1, widthAtFullHeight);
  const width = Math.max(filling, right - left, (bottom - top) * widthAtFullHeight);
  const height = width / widthAtFullHeight;
  return { x: startOf(width, left, right), y: startOf(height, top, bottom), w: width, h: height };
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
