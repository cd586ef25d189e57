import type { Box, Size } from '@/types/geometry';

import { expand } from './boxes';

const BREATHING_ROOM = 0.06;

/** Along one side: a span of `length`, as near the bird's middle as the picture's edges allow. */
function startOf(length: number, birdFrom: number, birdTo: number): number {
  if (length >= 1) return (1 - length) / 2;
  return Math.min(1 - length, Math.max(0, (birdFrom + birdTo - length) / 2));
}

/**
 * The part of a picture to show in a frame of another shape (`aspect` is width over height). It
 * fills the frame where it can. Where that would cut the bird, it reaches past the picture instead.
 */
export function windowOnBird(bird: Box | null, picture: Size, aspect: number): Box {
  const { x, y, w, h } = expand(bird ?? { x: 0.5, y: 0.5, w: 0, h: 0 }, BREATHING_ROOM);
  const [left, right] = [Math.max(0, x), Math.min(1, x + w)];
  const [top, bottom] = [Math.max(0, y), Math.min(1, y + h)];

  const widthAtFullHeight = (aspect * picture.height) / picture.width;
  const filling = Math.min(1, widthAtFullHeight);
  const width = Math.max(filling, right - left, (bottom - top) * widthAtFullHeight);
  const height = width / widthAtFullHeight;
  return { x: startOf(width, left, right), y: startOf(height, top, bottom), w: width, h: height };
}
