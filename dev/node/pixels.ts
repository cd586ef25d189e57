import { availableParallelism } from 'node:os';

import sharp, { type Matrix3x3 } from 'sharp';

import type { FilesPort } from '@/ports/files';
import type { Picture, PixelsPort } from '@/ports/pixels';
import type { Box, Size } from '@/types/geometry';

import { type Bitmap, decode, type Decoded } from './pixels/decode';
import { NO_TURN, storedRegion, type Turn, turnSize } from './pixels/orientation';

/** Small views of the whole frame all come from one copy this long, so it is read through once. */
const OVERVIEW_SIDE = 768;
const JPEG_QUALITY = 88;

/** Meant for linear light. On encoded values it keeps greys, and overshoots strong colours a little. */
const ADOBE_RGB_TO_SRGB: Matrix3x3 = [
  [1.3984, -0.3984, 0],
  [0, 1, 0],
  [0, -0.0429, 1.0429],
];

const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, w: width, h: height });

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
  const upright = turnSize(stored, turn);
  const overviewScale = OVERVIEW_SIDE / Math.max(stored.width, stored.height);
  const overviewSize = {
    width: Math.ceil(stored.width * overviewScale),
    height: Math.ceil(stored.height * overviewScale),
  };
  let held: { full: Bitmap; overview?: Promise<Bitmap> } | null = { full: decoded.bitmap };

  function suitsOverview(region: Box, size: Size): boolean {
    const { width, height } = turnSize(size, turn);
    const isWhole = region.w === upright.width && region.h === upright.height;
    const fits = width <= overviewSize.width && height <= overviewSize.height;
    return isWhole && fits && overviewScale < 0.25;
  }

  async function view(region: Box, size: Size): Promise<Bitmap> {
    if (!held) throw new Error('The picture has been released.');
    if (!suitsOverview(region, size)) {
      return cut(held.full, storedRegion(region, stored, turn), size, turn);
    }
    held.overview ??= cut(held.full, wholeOf(stored), overviewSize, NO_TURN);
    return cut(await held.overview, wholeOf(overviewSize), size, turn);
  }

  async function srgbView(region: Box, size: Size): Promise<Bitmap> {
    const bitmap = await view(region, size);
    return adobeRgb ? fromAdobeRgb(bitmap) : bitmap;
  }

  return {
    ...upright,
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
  return { open: async (path) => createPicture(await decode(files.nativePath(path)), files) };
}
