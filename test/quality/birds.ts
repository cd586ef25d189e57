import { join } from 'node:path';

import sharp from 'sharp';

import type { BirdAnatomy } from '@/analysis/onnx/birdAnatomy';
import { gridOver } from '@/analysis/onnx/quality/grids';
import { contains, expand } from '@/rules/boxes';
import type { Box, Point } from '@/types/geometry';

import { toFrame } from '../support/faults';

/** A sample photo with its bird marked, so that the meter is tested apart from the finder. */
function sample(name: string, box: Box, headBox: Box, eye: Point, body: Box) {
  const onBird = (point: Point) =>
    Number(contains(expand(headBox, -0.15), point) || contains(body, point));
  const mask = { box, ...gridOver(box, 32, 32, onBird) };
  const bird: BirdAnatomy = { box, headBox, eye, headHidden: false, mask };
  const path = join(__dirname, `../../dev/samples/photos/${name}.jpg`);
  return { name, bird, headBox, body, eye, load: () => toFrame(sharp(path)) };
}

export const kingfisher = sample(
  'common-kingfisher',
  { x: 0.28, y: 0.1, w: 0.35, h: 0.78 },
  { x: 0.38, y: 0.05, w: 0.17, h: 0.3 },
  { x: 0.481, y: 0.203 },
  { x: 0.33, y: 0.32, w: 0.18, h: 0.3 },
);

export const whiteDuck = sample(
  'domestic-duck',
  { x: 0.12, y: 0.22, w: 0.68, h: 0.68 },
  { x: 0.6, y: 0.2, w: 0.19, h: 0.2 },
  { x: 0.69, y: 0.27 },
  { x: 0.25, y: 0.46, w: 0.5, h: 0.28 },
);

export const heron = sample(
  'purple-heron',
  { x: 0.06, y: 0.055, w: 0.59, h: 0.8 },
  { x: 0.47, y: 0.515, w: 0.09, h: 0.16 },
  { x: 0.524, y: 0.585 },
  { x: 0.24, y: 0.15, w: 0.16, h: 0.55 },
);
