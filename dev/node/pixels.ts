import { availableParallelism } from 'node:os';

import sharp from 'sharp';

import type { FilesPort } from '@/ports/files';
import type { Picture, PixelsPort } from '@/ports/pixels';
import type { Box, Size } from '@/types/geometry';

import { type Bitmap, cut, edit, fromAdobeRgb, MOST_FAST_SHRINK } from './pixels/bitmap';
import { decode, type Decoded } from './pixels/decode';
import { NO_TURN, storedRegion, type Turn, turnSize } from './pixels/orientation';

/** Views that need no more detail come from one copy at least this long, so a frame is shrunk once. */
const OVERVIEW_SIDE = 768;
const JPEG_QUALITY = 88;

const wholeOf = ({ width, height }: Size): Box => ({ x: 0, y: 0, w: width, h: height });

function scaleRegion({ x, y, w, h }: Box, scale: number): Box {
  const at = (pixel: number) => Math.round(pixel * scale);
  return { x: at(x), y: at(y), w: at(x + w) - at(x), h: at(y + h) - at(y) };
}

function createPicture(decoded: Decoded, files: FilesPort): Picture {
  const { turn, adobeRgb } = decoded;
  const stored = decoded.bitmap.info;
  const longSide = Math.max(stored.width, stored.height);
  const overviewScale = Math.max(OVERVIEW_SIDE / longSide, 1 / MOST_FAST_SHRINK);
  const { w, h } = scaleRegion(wholeOf(stored), overviewScale);
  let held: (Decoded & { cuts: Promise<Bitmap>[] }) | null = { ...decoded, cuts: [] };

  function cutFrame(region: Box, size: Size, turned: Turn): Promise<Bitmap> {
    if (!held) throw new Error('The picture has been released.');
    const bitmap = cut(held.bitmap, region, size, turned);
    held.cuts.push(bitmap);
    return bitmap;
  }

  // Begun at once, so that a frame which is decoded ahead is shrunk ahead too.
  let overview =
    overviewScale < 0.25 ? cutFrame(wholeOf(stored), { width: w, height: h }, NO_TURN) : null;
  overview?.catch(() => undefined);

  async function view(region: Box, size: Size): Promise<Bitmap> {
    const inFull = storedRegion(region, stored, turn);
    const inOverview = scaleRegion(inFull, overviewScale);
    const { width, height } = turnSize(size, turn);
    const overviewWillDo = inOverview.w >= width && inOverview.h >= height;
    if (!overview || !overviewWillDo) return cutFrame(inFull, size, turn);
    return cut(await overview, inOverview, size, turn);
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
      // A cut that is under way still reads the frame's memory.
      if (held) void Promise.allSettled(held.cuts).then(held.giveBack);
      held = overview = null;
    },
  };
}

export function createNodePixels(files: FilesPort): PixelsPort {
  // No operation is ever repeated, so the cache would only keep old frames alive.
  sharp.cache(false);
  sharp.concurrency(Math.min(availableParallelism(), 4));
  return {
    open: async (path) => createPicture(await decode(files, path), files),
    // A JPEG decodes on one core, and takes two or three times as long as the models do.
    decodesAhead: Math.min(availableParallelism(), 3),
  };
}
