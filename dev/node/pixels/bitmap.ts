import sharp, { type Matrix3x3, type Sharp } from 'sharp';

import type { Box, Size } from '@/types/geometry';

import { type Turn, turnSize } from './orientation';

export type Bitmap = { data: Uint8Array; info: Size & { channels: 1 | 2 | 3 | 4 } };

/** From this shrink on, libvips adds a pass down the rows that takes twice as long as all the rest. */
const SLOW_SHRINK = 4;
/** Just short of the shrink at which even every second row would take that pass. */
export const MOST_FAST_SHRINK = 2 * SLOW_SHRINK - 0.1;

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
  const source =
    h >= SLOW_SHRINK * stored.height
      ? everySecondRow(bitmap, region)
      : edit(bitmap).extract({ left: x, top: y, width: w, height: h });
  const sized = source.resize({ ...stored, fit: 'fill' });
  return toBitmap(sized.flop(turn.mirror).rotate(turn.degrees).removeAlpha());
}

export const fromAdobeRgb = (bitmap: Bitmap) => toBitmap(edit(bitmap).recomb(ADOBE_RGB_TO_SRGB));
