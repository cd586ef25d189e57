import { availableParallelism } from 'node:os';

import sharp, { type Matrix3x3 } from 'sharp';

import type { FilesPort } from '@/ports/files';
import type { Picture, PixelsPort } from '@/ports/pixels';
import type { Box, Size } from '@/types/geometry';

import { type Bitmap, decode, type Decoded } from './pixels/decode';
import { NO_TURN, storedRegion, type Turn, turnSize } from './pixels/orientation';

/** Views that need no more detail come from one copy this long, so a large frame is shrunk once. */
const OVERVIEW_SIDE = 768;
const JPEG_QUALITY = 88;

/** Meant for linear light. On encoded values it keeps greys, and overshoots strong colours a little. */
const ADOBE_RGB_TO_SRGB: Matrix3x3 = [
  [1.3984, -0.3984, 0],
  [0, 1, 0],
  [0, -0.0429, 1.0429],
];

const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, w: width, h: height });

function scaleRegion({ x, y, w, h }: Box, scale: number): Box {
  const at = (pixel: number) => Math.round(pixel * scale);
  return { x: at(x), y: at(y), w: at(x + w) - at(x), h: at(y + h) - at(y) };
}

const edit = ({ data, info: { width, height, channels } }: Bitmap) =>
  sharp(data, { raw: { width, height, channels } });

function cut(bitmap: Bitmap, { x, y, w, h }: Box, size: Size, turn: Turn): Promise<Bitmap> {
  return edit(bitmap)
    .extract({ left: x, top: y, width: w, height: h })
    .resize({ ...turnSize(size, turn), fit: 'fill' })
    .flop(turn.mirror)
    .rotate(turn.degrees)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
}

function fromAdobeRgb(bitmap: Bitmap): Promise<Bitmap> {
  return edit(bitmap).recomb(ADOBE_RGB_TO_SRGB).raw().toBuffer({ resolveWithObject: true });
}

function createPicture(decoded: Decoded, files: FilesPort): Picture {
  const { turn, adobeRgb } = decoded;
  const stored = decoded.bitmap.info;
  const overviewScale = OVERVIEW_SIDE / Math.max(stored.width, stored.height);
  const { w, h } = scaleRegion(wholeOf(stored), overviewScale);
  let held: { full: Bitmap; overview?: Promise<Bitmap> } | null = { full: decoded.bitmap };
  if (overviewScale < 0.25) {
    // Begun at once, so that a frame which is decoded ahead is shrunk ahead too.
    held.overview = cut(held.full, wholeOf(stored), { width: w, height: h }, NO_TURN);
    held.overview.catch(() => undefined);
  }

  async function view(region: Box, size: Size): Promise<Bitmap> {
    if (!held) throw new Error('The picture has been released.');
    const inFull = storedRegion(region, stored, turn);
    const inOverview = scaleRegion(inFull, overviewScale);
    const { width, height } = turnSize(size, turn);
    const overviewWillDo = inOverview.w >= width && inOverview.h >= height;
    if (!held.overview || !overviewWillDo) return cut(held.full, inFull, size, turn);
    return cut(await held.overview, inOverview, size, turn);
  }

  async function srgbView(region: Box, size: Size): Promise<Bitmap> {
    const bitmap = await view(region, size);
    return adobeRgb ? fromAdobeRgb(bitmap) : bitmap;
  }

  return {
    ...turnSize(stored, turn),
    rgb: async (region, size) => new Uint8Array((await srgbView(region, size)).data),
    async saveJpeg(region, size, path) {
      const jpeg = edit(await srgbView(region, size)).jpeg({ quality: JPEG_QUALITY });
      await files.write(path, await jpeg.toBuffer());
    },
    release() {
      held = null;
    },
  };
}

export function createNodePixels(files: FilesPort): PixelsPort {
  // No operation is ever repeated, so the cache would only keep old frames alive.
  sharp.cache(false);
  sharp.concurrency(Math.min(availableParallelism(), 4));
  return {
    open: async (path) => createPicture(await decode(files, path), files),
    // A JPEG decodes on one core, and takes about three times as long as the models do.
    decodesAhead: Math.min(availableParallelism(), 3),
  };
}
