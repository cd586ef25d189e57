import sharp, { type Sharp } from 'sharp';

import type { Size } from '@/types/geometry';

import { segment, withSegment } from '../../support/cameraFiles/jpeg';

/** R, G, B bytes in the colour space of `icc`, or in sRGB without one. */
export type Bitmap = Size & { data: Uint8Array; icc?: Buffer };

export const edit = ({ data, width, height }: Bitmap) =>
  sharp(data, { raw: { width, height, channels: 3 } });

export async function toBitmap(image: Sharp, icc?: Buffer): Promise<Bitmap> {
  const { data, info } = await image.removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, icc };
}

export async function toSrgb(bitmap: Bitmap): Promise<Bitmap> {
  if (!bitmap.icc) return bitmap;
  const jpeg = await edit(bitmap).jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();
  return toBitmap(sharp(withSegment(jpeg, segment(0xe2, 'ICC_PROFILE\0\x01\x01', bitmap.icc))));
}

function taps(from: number, to: number) {
  return Array.from({ length: to }, (_, index) => {
    const at = Math.min(Math.max(((index + 0.5) * from) / to - 0.5, 0), from - 1);
    return { low: Math.floor(at), high: Math.ceil(at), share: at % 1 };
  });
}

/** Android's `createScaledBitmap`: the four nearest pixels, however strong the shrink. */
export function scaleBilinear(from: Bitmap, { width, height }: Size): Bitmap {
  const data = new Uint8Array(width * height * 3);
  const source = (x: number, y: number, channel: number) =>
    from.data[(y * from.width + x) * 3 + channel] ?? 0;
  const mix = (a: number, b: number, share: number) => a + (b - a) * share;
  const columns = taps(from.width, width);
  let at = 0;
  for (const y of taps(from.height, height)) {
    for (const x of columns) {
      for (let channel = 0; channel < 3; channel += 1) {
        const top = mix(source(x.low, y.low, channel), source(x.high, y.low, channel), x.share);
        const low = mix(source(x.low, y.high, channel), source(x.high, y.high, channel), x.share);
        data[at++] = mix(top, low, y.share) + 0.5;
      }
    }
  }
  return { ...from, data, width, height };
}
