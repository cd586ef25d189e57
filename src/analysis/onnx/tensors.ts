import type { InferenceSession, Tensor, TensorConstructor } from 'onnxruntime-common';

import type { Picture } from '@/ports/pixels';
import { toPixels } from '@/rules/boxes';
import type { Box, Size } from '@/types/geometry';

/** A region of the picture (0–1), stretched to `size`, as bytes of shape [1, height, width, 3]. */
export async function pixelTensor(
  Tensor: TensorConstructor,
  picture: Picture,
  region: Box,
  size: Size,
): Promise<Tensor> {
  const bytes = await picture.rgb(toPixels(region, picture), size);
  return new Tensor('uint8', bytes, [1, size.height, size.width, 3]);
}

export function output(results: InferenceSession.ReturnType, name: string): Tensor {
  const tensor = results[name];
  if (!tensor) throw new Error(`A model gave no "${name}". Download the models again.`);
  return tensor;
}

export function floats(results: InferenceSession.ReturnType, name: string): Float32Array {
  return output(results, name).data as Float32Array;
}
