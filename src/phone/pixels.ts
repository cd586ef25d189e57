import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';
import { Platform } from 'react-native';

import type { FilesPort } from '@/ports/files';
import type { InferencePort } from '@/ports/inference';
import type { PixelsPort } from '@/ports/pixels';
import type { Box, Size } from '@/types/geometry';

import { createRgbReader } from './rgbReader';
import { uriOf } from './storage';

const JPEG = { format: SaveFormat.JPEG, compress: 0.88 };
const LOSSLESS = { format: SaveFormat.PNG };

/** The largest power of two by which a length can shrink without getting shorter than wanted. */
const halvable = (length: number, wanted: number) =>
  2 ** Math.max(0, Math.floor(Math.log2(length / wanted)));

/**
 * Android blends only the four nearest pixels, which turns fine feathers into moiré unless the
 * shrink is by exactly half. So the region loses a rim, of less than half a pixel of the result,
 * until it can be halved step by step.
 */
function planHalvings({ x, y, w, h }: Box, size: Size): { region: Box; steps: Size[] } {
  const [across, down] = [halvable(w, size.width), halvable(h, size.height)];
  const [rimX, rimY] = [w % across, h % down];
  const region = { x: x + (rimX >> 1), y: y + (rimY >> 1), w: w - rimX, h: h - rimY };
  const steps: Size[] = [];
  for (let by = 2; by <= Math.max(across, down); by *= 2) {
    steps.push({ width: region.w / Math.min(by, across), height: region.h / Math.min(by, down) });
  }
  return { region, steps };
}

const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

/** Saves a region at a size in the cache, and gives the file's URI. */
async function saveView(frame: ImageRef, wanted: Box, size: Size, options: SaveOptions) {
  const { region, steps } =
    Platform.OS === 'android' ? planHalvings(wanted, size) : { region: wanted, steps: [] };
  const context = ImageManipulator.manipulate(frame);
  // Android would copy the whole frame to crop nothing off it.
  if (region.w < frame.width || region.h < frame.height) {
    context.crop({ originX: region.x, originY: region.y, width: region.w, height: region.h });
  }
  for (const { width, height } of [...steps, size]) context.resize({ width, height });
  const view = await render(context);
  return (await view.saveAsync(options).finally(() => view.release())).uri;
}

export function createPhonePixels(files: FilesPort, inference: InferencePort): PixelsPort {
  const readRgb = createRgbReader(files, inference);
  return {
    // A frame of 45 MP takes 180 MB.
    decodesAhead: 1,
    async open(path) {
      const frame = await render(ImageManipulator.manipulate(uriOf(path)));
      return {
        width: frame.width,
        height: frame.height,
        async rgb(region, size) {
          const uri = await saveView(frame, region, size, LOSSLESS);
          return readRgb(uri).finally(() => files.remove(uri));
        },
        saveJpeg: async (region, size, to) =>
          files.move(await saveView(frame, region, size, JPEG), to),
        release: () => frame.release(),
      };
    },
  };
}
