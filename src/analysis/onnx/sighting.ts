import type { InferenceSession } from 'onnxruntime-common';

import { boxFromEdges, boxIn, enclose, expand, pointIn } from '@/rules/boxes';
import type { Box, Size } from '@/types/geometry';

import type { BirdAnatomy } from './birdAnatomy';
import { regionAround } from './regions';
import { floats } from './tensors';

/** The pack's verdicts are set so that this is where each one turns. */
export const LIKELY = 0.5;
/** In a burst, a verdict this near the edge stays as it was, and so does not flicker. */
const STICKINESS = 0.2;
/** The corners of a head box are air; this much in from each side is bird. */
const HEAD_MARGIN = 0.2;
const MASK_SIDE = 32;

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

function verdict(chance: number, before: boolean | undefined): boolean {
  if (before === undefined || Math.abs(chance - LIKELY) > STICKINESS) return chance >= LIKELY;
  return before;
}

export function readSighting(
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
