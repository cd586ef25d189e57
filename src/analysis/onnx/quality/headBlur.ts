import type { BirdAnatomy } from '@/analysis/onnx/birdAnatomy';
import { cutView } from '@/analysis/onnx/views';
import type { Picture } from '@/ports/pixels';
import { areaOf, centreOf, pixelSquareAround } from '@/rules/boxes';
import type { Box, Point, Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

import { CELL, type QualityGraphs } from './graphs';
import { gridOver, maskAt, middleOf } from './grids';

/** A larger head is shrunk to this many pixels, which averages noise away. None is enlarged. */
const HEAD_PIXELS = 192;
/** A head's usual size beside the square root of its bird's box. */
const USUAL_HEAD_SHARE = 0.36;
/** How much of the body stands in for a head that is out of sight, in head sizes. */
const BODY_SIDE = 1.5;
/** Where the window has fallen to a half, in head sizes. */
const WINDOW_RADIUS = 0.3;
const WINDOW_CELLS = 16;
/** The graph reads widths up to about 8 pixels. Across this span a smaller view takes over. */
const HAND_OVER = { from: 4, to: 6, shrink: 3 };

/** The part of a bird that is judged. Lengths are in the picture's pixels. */
export type Target = {
  centre: Point;
  side: number;
  headSize: number;
  /** How much a point of the picture counts, 0–1. */
  weightAt(point: Point): number;
};

/** The face, centred near the eye, or the middle of the body when no head was found. */
export function targetOf(
  { box, headBox, eye, mask }: BirdAnatomy,
  { width, height }: Size,
): Target {
  const headSize = headBox
    ? Math.max(headBox.w * width, headBox.h * height)
    : USUAL_HEAD_SHARE * Math.sqrt(areaOf(box) * width * height);
  const side = Math.max(headSize * (headBox ? 1 : BODY_SIDE), 2 * CELL);
  const middle = headBox ? centreOf(headBox) : middleOf(mask);
  const centre =
    headBox && eye ? { x: (3 * eye.x + middle.x) / 4, y: (3 * eye.y + middle.y) / 4 } : middle;
  return {
    centre,
    side,
    headSize,
    weightAt(point) {
      const distance = Math.hypot((point.x - centre.x) * width, (point.y - centre.y) * height);
      const onBird = clamp(1.5 * maskAt(mask, point), 0.1, 1);
      return onBird * 0.5 ** Math.min(20, (distance / (WINDOW_RADIUS * side)) ** 4);
    },
  };
}

export function pixelSquareAt(centre: Point, side: number, picture: Size): Box {
  const [w, h] = [side / picture.width, side / picture.height];
  return pixelSquareAround({ x: centre.x - w / 2, y: centre.y - h / 2, w, h }, picture);
}

/** The width of the blur on the target, in the picture's pixels. */
export async function measureBlur(graphs: QualityGraphs, picture: Picture, target: Target) {
  const wholeCells = (pixels: number) => CELL * Math.max(2, Math.floor(pixels / CELL));
  const side = wholeCells(Math.min(target.side + CELL, picture.width, picture.height));
  const region = pixelSquareAt(target.centre, side, picture);

  async function widthAt(pixels: number): Promise<number> {
    const view = await cutView(picture, region, { width: pixels, height: pixels });
    const window = gridOver(view.box, WINDOW_CELLS, WINDOW_CELLS, target.weightAt);
    return (await graphs.blur(view, window)).width / view.scale;
  }

  const pixels = Math.min(side, HEAD_PIXELS);
  const fine = await widthAt(pixels);
  const { from, to, shrink } = HAND_OVER;
  const share = clamp(((fine * pixels) / side - from) / (to - from), 0, 1);
  if (share === 0) return fine;
  const coarse = await widthAt(wholeCells(pixels / shrink));
  return fine + share * Math.max(0, coarse - fine);
}
