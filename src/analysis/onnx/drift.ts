import type { Picture } from '@/ports/pixels';
import { areaOf, boxWithin, centreOf, pointIn, toPixels } from '@/rules/boxes';
import type { Box, Point, Size } from '@/types/geometry';

import type { PackModels } from './packModels';
import { regionAround } from './regions';
import { floats } from './tensors';
import { cutView, viewTensor, type View } from './views';

// A hand-held lens swings by half a bird between frames, and each crop that misses costs a pass of
// the backbone. Comparing two tiny sketches tells where to cut.

/** The bird's mean side, in a sketch's pixels. */
const BIRD_SIDE = 14;
/** How far it is looked for, in the same pixels. */
const REACH = 20;

const scaleFor = (bird: Box, { width, height }: Size) =>
  Math.min(1, BIRD_SIDE / Math.sqrt(areaOf(bird) * width * height));

export function sketchAround(picture: Picture, bird: Box, scale = scaleFor(bird, picture)) {
  const span = (share: number, pixels: number) =>
    Math.max(1, Math.round(Math.min(share * pixels * scale + 2 * REACH, pixels * scale)));
  const size = { width: span(bird.w, picture.width), height: span(bird.h, picture.height) };
  const [w, h] = [size.width / scale / picture.width, size.height / scale / picture.height];
  return cutView(picture, toPixels(regionAround(centreOf(bird), w, h, picture), picture), size);
}

const placeInPicture = ({ x, y }: Point, { box, width, height }: View) =>
  pointIn(box, { x: x / width, y: y / height });

/** The box, moved to where what it held in one sketch fits best in another of the same scale. */
export type FindAgain = (bird: Box, before: View, now: View) => Promise<Box>;

export async function openDrift(models: PackModels): Promise<FindAgain> {
  const session = await models.session('drift');
  const { Tensor } = models;

  return async (bird, before, now) => {
    const patch = toPixels(boxWithin(before.box, bird), before);
    const results = await session.run({
      before: viewTensor(Tensor, before),
      corner: new Tensor('int32', [patch.y, patch.x]),
      size: new Tensor('int32', [Math.min(patch.h, now.height), Math.min(patch.w, now.width)]),
      now: viewTensor(Tensor, now),
    });
    const [y = 0, x = 0] = floats(results, 'place');
    const [from, to] = [placeInPicture(patch, before), placeInPicture({ x, y }, now)];
    return { ...bird, x: bird.x + to.x - from.x, y: bird.y + to.y - from.y };
  };
}
