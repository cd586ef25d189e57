import type { Box, Size } from '@/types/geometry';

/** What makes stored pixels upright: a left-right mirror first, then a clockwise turn. */
export type Turn = { mirror: boolean; degrees: 0 | 90 | 180 | 270 };

export const NO_TURN: Turn = { mirror: false, degrees: 0 };

const EXIF_TURNS: Record<number, Turn> = {
  2: { mirror: true, degrees: 0 },
  3: { mirror: false, degrees: 180 },
  4: { mirror: true, degrees: 180 },
  5: { mirror: true, degrees: 270 },
  6: { mirror: false, degrees: 90 },
  7: { mirror: true, degrees: 90 },
  8: { mirror: false, degrees: 270 },
};

export const turnOf = (exifOrientation = 1): Turn => EXIF_TURNS[exifOrientation] ?? NO_TURN;

export function turnSize({ width, height }: Size, turn: Turn): Size {
  return turn.degrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Where a region of the upright picture lies among the stored pixels. */
export function storedRegion({ x, y, w, h }: Box, stored: Size, turn: Turn): Box {
  const { width, height } = stored;
  const unturned = {
    0: { x, y, w, h },
    90: { x: y, y: height - x - w, w: h, h: w },
    180: { x: width - x - w, y: height - y - h, w, h },
    270: { x: width - y - h, y: x, w: h, h: w },
  }[turn.degrees];
  return turn.mirror ? { ...unturned, x: width - unturned.x - unturned.w } : unturned;
}
