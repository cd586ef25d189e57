import type { InferenceSession } from 'onnxruntime-common';

import type { Picture } from '@/ports/pixels';
import { expand } from '@/rules/boxes';
import type { Box, Size } from '@/types/geometry';

import { openBackbone } from './backbone';
import type { BirdAnatomy } from './birdAnatomy';
import type { PackModels } from './packModels';
import {
  boxFromEdges,
  boxIn,
  cropRegion,
  enclose,
  overlap,
  pointIn,
  regionAround,
  shareInside,
} from './regions';
import { floats } from './tensors';

const CROP_SIZE: Size = { width: 224, height: 224 };
const MASK_SIDE = 32;
/** The pack's verdicts are calibrated so that this is where each one turns. */
const LIKELY = 0.5;
/** In a burst, a verdict on the edge stays as it was, and so does not flicker from frame to frame. */
const STICKINESS = 0.2;
/** The corners of a head box are air; this much in from each side is bird. */
const HEAD_MARGIN = 0.2;
/** Below this, a better crop would not turn what was seen into a bird. */
const HOPELESS = 0.05;
const MOST_CROPS = 3;
const WELL_FRAMED = { overlap: 0.55, shown: 0.85 };

/** What one close look at a bird shows. */
export type Sighting = BirdAnatomy & {
  /** The chance that it is a bird at all. */
  birdness: number;
  inFlight: boolean;
  occluded: boolean;
  /** What the starter's species head reads. */
  descriptor: Float32Array;
  /** The bird and its surroundings as a unit vector, which changes little through a burst. */
  appearance: Float32Array;
};

/** Looks closely where a bird may be; null if there is none. `before` is it in the last frame. */
export type Inspector = (
  picture: Picture,
  guess: Box,
  before?: Sighting,
) => Promise<Sighting | null>;

function verdict(chance: number, before: boolean | undefined): boolean {
  if (before === undefined || Math.abs(chance - LIKELY) > STICKINESS) return chance >= LIKELY;
  return before;
}

function readSighting(
  results: InferenceSession.ReturnType,
  region: Box,
  picture: Size,
  before?: Sighting,
): Sighting {
  const verdicts = floats(results, 'verdicts');
  const [birdness = 0, flying = 0, hidden = 0, crossed = 0, eyeSeen = 0, headSeen = 0] = verdicts;
  const [headX = 0, headY = 0, logSide = 0] = floats(results, 'head');
  const [eyeX = 0, eyeY = 0] = floats(results, 'eye');
  const side = Math.exp(logSide) * Math.sqrt(region.w * picture.width * region.h * picture.height);
  const middle = pointIn(region, { x: headX, y: headY });
  const headBox = regionAround(middle, side / picture.width, side / picture.height, picture);
  const headHidden = verdict(hidden, before?.headHidden);
  const body = boxIn(region, boxFromEdges(floats(results, 'box')));
  return {
    box: headHidden ? body : enclose(body, expand(headBox, -HEAD_MARGIN)),
    headBox: headHidden && headSeen < LIKELY ? null : headBox,
    eye: headHidden || eyeSeen < LIKELY ? null : pointIn(region, { x: eyeX, y: eyeY }),
    headHidden,
    mask: { box: region, columns: MASK_SIDE, rows: MASK_SIDE, values: floats(results, 'mask') },
    birdness,
    inFlight: verdict(flying, before?.inFlight),
    occluded: verdict(crossed, before?.occluded),
    descriptor: floats(results, 'descriptor'),
    appearance: floats(results, 'appearance'),
  };
}

export async function createInspector(models: PackModels): Promise<Inspector> {
  const backbone = await openBackbone(models);
  const head = await models.session('anatomy');

  return async (picture, guess, before) => {
    let region = cropRegion(guess, picture);
    for (let crops = 1; ; crops++) {
      const results = await head.run(await backbone(picture, region, CROP_SIZE));
      const sighting = readSighting(results, region, picture, before);
      const better = cropRegion(sighting.box, picture);
      const wellFramed =
        overlap(region, better) >= WELL_FRAMED.overlap &&
        shareInside(better, region) >= WELL_FRAMED.shown;
      if (wellFramed || sighting.birdness < HOPELESS || crops === MOST_CROPS) {
        return sighting.birdness >= LIKELY ? sighting : null;
      }
      region = better;
    }
  };
}
