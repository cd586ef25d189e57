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

/** Android blends only the four nearest pixels, so a shrink by more than half would skip some. */
function halvings(from: Size, to: Size): Size[] {
  const halve = (length: number, wanted: number) =>
    length > 2 * wanted ? Math.ceil(length / 2) : length;
  const next = { width: halve(from.width, to.width), height: halve(from.height, to.height) };
  const settled = next.width === from.width && next.height === from.height;
  return settled ? [] : [next, ...halvings(next, to)];
}

const render = (context: ImageManipulatorContext) =>
  context.renderAsync().finally(() => context.release());

/** Saves a region at a size in the cache, and gives the file's URI. */
async function saveView(frame: ImageRef, { x, y, w, h }: Box, size: Size, options: SaveOptions) {
  const context = ImageManipulator.manipulate(frame);
  const region = { width: w, height: h };
  // Android would copy the whole frame to crop nothing off it.
  if (w < frame.width || h < frame.height) context.crop({ originX: x, originY: y, ...region });
  if (Platform.OS === 'android') halvings(region, size).forEach((step) => context.resize(step));
  context.resize({ width: size.width, height: size.height });
  const view = await render(context);
  return (await view.saveAsync(options).finally(() => view.release())).uri;
}

export function createPhonePixels(files: FilesPort, inference: InferencePort): PixelsPort {
  const readRgb = createRgbReader(files, inference);
  return {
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
