import type { Tensor } from 'onnxruntime-common';

import type { Picture } from '@/ports/pixels';
import type { Box, Size } from '@/types/geometry';

import type { PackModels } from './packModels';
import { output, pixelTensor } from './tensors';

/** The backbone gives one token for each square of this many pixels. */
export const PATCH = 14;

/** Handed on to the heads unread. */
type Features = { tokens: Tensor; detail: Tensor; summary: Tensor };

export type Backbone = (picture: Picture, region: Box, size: Size) => Promise<Features>;

export async function openBackbone(models: PackModels): Promise<Backbone> {
  const session = await models.session('backbone');
  return async (picture, region, size) => {
    const pixels = await pixelTensor(models.Tensor, picture, region, size);
    const results = await session.run({ pixels });
    return {
      tokens: output(results, 'tokens'),
      detail: output(results, 'detail'),
      summary: output(results, 'summary'),
    };
  };
}
