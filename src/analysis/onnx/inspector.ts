import type { Picture } from '@/ports/pixels';
import { expand, overlap, shareInside } from '@/rules/boxes';
import type { Box, Size } from '@/types/geometry';

import { openBackbone } from './backbone';
import type { PackModels } from './packModels';
import { cropRegion, growWhereCut } from './regions';
import { LIKELY, readSighting, type Sighting } from './sighting';

const CROP_SIZE: Size = { width: 224, height: 224 };
/** Below this, a better crop would not turn what was seen into a bird. */
const HOPELESS = 0.05;
const MOST_CROPS = 3;
const WELL_FRAMED = { overlap: 0.55, shown: 0.85 };
/** A head of fewer pixels may seem to have no face. */
const SMALL_HEAD = 48;

/** Looks closely where a bird may be; null if there is none. `before` is it in the last frame. */
export type Inspector = (
  picture: Picture,
  guess: Box,
  before?: Sighting,
) => Promise<Sighting | null>;

export async function createInspector(models: PackModels): Promise<Inspector> {
  const backbone = await openBackbone(models);
  const anatomy = await models.session('anatomy');

  async function look(picture: Picture, region: Box, before?: Sighting): Promise<Sighting> {
    const results = await anatomy.run(await backbone(picture, region, CROP_SIZE));
    return readSighting(results, region, picture, before);
  }

  /** Spread wings or a long neck shrink the head in the crop, so it gets a look of its own. */
  async function checkHiddenHead(picture: Picture, bird: Sighting): Promise<Sighting> {
    const { headHidden, headBox, mask } = bird;
    if (!headHidden || !headBox) return bird;
    const inCrop = (CROP_SIZE.width * headBox.w) / mask.box.w;
    if (inCrop >= Math.min(SMALL_HEAD, headBox.w * picture.width)) return bird;
    const close = await look(picture, cropRegion(expand(headBox, 1), picture));
    if (close.headHidden || !close.headBox || overlap(close.headBox, headBox) < 0.2) return bird;
    return { ...bird, headHidden: false, headBox: close.headBox, eye: close.eye };
  }

  return async (picture, guess, before) => {
    let region = cropRegion(guess, picture);
    for (let crops = 1; ; crops++) {
      const sighting = await look(picture, region, before);
      const better = cropRegion(growWhereCut(sighting.box, region), picture);
      const wellFramed =
        overlap(region, better) >= WELL_FRAMED.overlap &&
        shareInside(better, region) >= WELL_FRAMED.shown;
      if (wellFramed || sighting.birdness < HOPELESS || crops === MOST_CROPS) {
        return sighting.birdness >= LIKELY ? checkHiddenHead(picture, sighting) : null;
      }
      region = better;
    }
  };
}
