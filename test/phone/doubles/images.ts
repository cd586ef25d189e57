import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import type { Size } from '@/types/geometry';

import { type Bitmap, edit, scaleBilinear, toBitmap, toSrgb } from './bitmaps';
import type { System } from './system';

type Held = { bitmap: Bitmap };

/**
 * expo-image-manipulator and react-native-nitro-image. Neither converts colours until an image is
 * drawn on another. The filter of iOS is Apple's secret; a plain averaging one stands in for it.
 */
export function createImages(system: System, unreleased: Set<object>) {
  const profiles = new Map<string, Buffer | undefined>();

  function hold<Native extends object>(native: Native) {
    const release = () => void unreleased.delete(native);
    unreleased.add(native);
    return Object.assign(native, { release, dispose: release });
  }

  async function decode(uri: string): Promise<Bitmap> {
    const image = sharp(readFileSync(system.pathOf(uri)), { ignoreIcc: true, failOn: 'none' });
    const { icc } = await image.metadata();
    return toBitmap(image.autoOrient(), icc?.includes('s\0R\0G\0B') ? undefined : icc);
  }

  const imageRef = (bitmap: Bitmap) =>
    hold({
      ...bitmap,
      bitmap,
      async saveAsync({ format, compress = 1 }: { format: 'jpeg' | 'png'; compress?: number }) {
        const uri = system.uriOf(join(system.cache, `${randomUUID()}.${format}`));
        const options = format === 'png' ? { compressionLevel: 0 } : { quality: compress * 100 };
        await edit(bitmap).toFormat(format, options).toFile(system.pathOf(uri));
        profiles.set(uri, bitmap.icc);
        return { uri };
      },
    });

  function manipulate(source: string | Held) {
    if (typeof source !== 'string' && !unreleased.has(source)) {
      throw new Error('Cannot use shared object that was already released');
    }
    let result = typeof source === 'string' ? decode(source) : Promise.resolve(source.bitmap);
    const apply = (step: (bitmap: Bitmap) => Bitmap | Promise<Bitmap>) => {
      result = result.then(step);
    };
    return hold({
      crop: ({
        originX: left,
        originY: top,
        ...size
      }: Size & { originX: number; originY: number }) =>
        apply((bitmap) => toBitmap(edit(bitmap).extract({ left, top, ...size }), bitmap.icc)),
      resize: (size: Size) =>
        apply((bitmap) =>
          system.android
            ? scaleBilinear(bitmap, size)
            : toBitmap(edit(bitmap).resize({ ...size, fit: 'fill', kernel: 'linear' }), bitmap.icc),
        ),
      renderAsync: async () => imageRef(await result),
    });
  }

  function nitroImage(bitmap: Bitmap): Held {
    const pixelFormat = system.android ? 'RGBA' : 'BGRA';
    return hold({
      ...bitmap,
      bitmap,
      renderIntoAsync: async (image: Held) => nitroImage(await toSrgb(image.bitmap)),
      async toRawPixelDataAsync() {
        const { width, height, data } = bitmap;
        const order = [...pixelFormat].map((channel) => 'RGB'.indexOf(channel));
        const bytes = new Uint8Array(width * height * 4).map((_, at) =>
          at % 4 === 3 ? 255 : (data[(at >> 2) * 3 + (order[at % 4] ?? 0)] ?? 0),
        );
        return { buffer: bytes.buffer, width, height, pixelFormat };
      },
    });
  }

  const Images = {
    loadFromFileAsync: async (uri: string) =>
      nitroImage({ ...(await decode(uri)), icc: profiles.get(uri) }),
    createBlankImage: (width: number, height: number) =>
      nitroImage({ width, height, data: new Uint8Array(width * height * 3) }),
  };

  return {
    manipulator: { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } },
    nitro: { Images },
  };
}
