import type { Tensor, TensorConstructor } from 'onnxruntime-common';

import type { Picture } from '@/ports/pixels';
import type { Box, Size } from '@/types/geometry';

import { unitBoxOf } from './regions';

/** A part of the picture as bytes. `scale` is its pixels per pixel of the picture. */
export type View = Size & { rgb: Uint8Array; box: Box; scale: number };

export async function cutView(picture: Picture, region: Box, size: Size): Promise<View> {
  const rgb = await picture.rgb(region, size);
  return { ...size, rgb, box: unitBoxOf(region, picture), scale: size.width / region.w };
}

export function viewTensor(Tensor: TensorConstructor, { rgb, width, height }: View): Tensor {
  return new Tensor('uint8', rgb, [height, width, 3]);
}
