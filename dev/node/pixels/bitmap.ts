import sharp, { type Matrix3x3, type Sharp } from 'sharp';

import type { Box, Size } from '@/types/geometry';

import { type Turn, turnSize } from './orientation';

export type Bitmap = { data: Uint8Array; info: Size & { channels: 1 | 2 | 3 | 4 } };

/** From this shrink on, libvips adds a pass down the rows that takes twice as long as all the rest. */
const SLOW_SHRINK = 4;
/** Just short of the shrink at which even every second row would take that pass. */
export const MOST_FAST_SHRINK = 2 * SLOW_SHRINK - 0.1;
/** A region of fewer rows is quick anyway, and may be an eye whose glint lies in one of them. */
const MANY_ROWS = 1024;

/** Shortcuts are for these only. A smaller picture needs none, and has detail in every pixel. */
export const isSensorSized = ({ width, height }: Size) => width * height >= 6e6;

/** Meant for linear light. On encoded values it keeps greys, and overshoots strong colours a little. */
const ADOBE_RGB_TO_SRGB: Matrix3x3 = [
  [1.3984, -0.3984, 0],
  [0, 1, 0],
  [0, -0.0429, 1.0429],
];

export const edit = ({ data, info: { width, height, channels } }: Bitmap) =>
  sharp(data, { raw: { width, height, channels } });

export const toBitmap = (image: Sharp): Promise<Bitmap> =>
  image.raw().toBuffer({ resolveWithObject: true });

/** Read at twice its width, a bitmap has every second row in its left half, with no copying. */
function everySecondRow({ data, info }: Bitmap, { x, y, w, h }: Box): Sharp {
  const [rowBytes, height] = [info.width * info.channels, h >> 1];
  return edit({
    data: data.subarray(y * rowBytes, (y + 2 * height) * rowBytes),
    info: { ...info, width: 2 * info.width, height },
  }).extract({ left: x, top: 0, width: w, height });
}

/** A strong shrink reads every second row. Only detail finer than a sensor resolves could alias. */
export function cut(bitmap: Bitmap, region: Box, size: Size, turn: Turn): Promise<Bitmap> {
  const { x, y, w, h } = region;
  const stored = turnSize(size, turn);
  const isStrong = h >= Math.max(MANY_ROWS, SLOW_SHRINK * stored.height);
  const source =
    isStrong && isSensorSized(bitmap.info)
      ? everySecondRow(bitmap, region)
      : edit(bitmap).extract({ left: x, top: y, width: w, height: h });
  const sized = source.resize({ ...stored, fit: 'fill' });
  return toBitmap(sized.flop(turn.mirror).rotate(turn.degrees).removeAlpha());
}

export const fromAdobeRgb = (bitmap: Bitmap) => toBitmap(edit(bitmap).recomb(ADOBE_RGB_TO_SRGB));
