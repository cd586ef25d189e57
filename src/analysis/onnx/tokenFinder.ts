import type { Size } from '@/types/geometry';

import { openBackbone, PATCH } from './backbone';
import { type BirdFinder, readPeaks } from './birdFinder';
import type { PackModels } from './packModels';
import { floats } from './tensors';

/** 28 by 19 on a 3:2 frame, where a bird just large enough to score covers ten. */
const TOKENS_A_SCAN = 532;
const MOST_ELONGATED = 4;

function scanSize(aspect: number): Size {
  const shape = Math.min(MOST_ELONGATED, Math.max(1 / MOST_ELONGATED, aspect));
  return {
    width: PATCH * Math.round(Math.sqrt(TOKENS_A_SCAN * shape)),
    height: PATCH * Math.round(Math.sqrt(TOKENS_A_SCAN / shape)),
  };
}

/** Finds birds with a small head on the backbone's tokens. */
export async function createTokenFinder(models: PackModels): Promise<BirdFinder> {
  const backbone = await openBackbone(models);
  const head = await models.session('finder');

  return async (picture, region) => {
    const size = scanSize((region.w * picture.width) / (region.h * picture.height));
    const { tokens, detail } = await backbone(picture, region, size);
    return readPeaks(floats(await head.run({ tokens, detail }), 'peaks'), region);
  };
}
