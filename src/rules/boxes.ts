import type { Box, Point, Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

/** Absorbs binary rounding, so that a point on an edge is inside. */
const EDGE = 1e-9;

export function areaOf(box: Box): number {
  return box.w * box.h;
}

export function centreOf(box: Box): Point {
  return { x: box.x + box.w / 2, y: box.y + box.h / 2 };
}

export function contains(box: Box, point: Point): boolean {
  const centre = centreOf(box);
  return (
    Math.abs(point.x - centre.x) <= box.w / 2 + EDGE &&
    Math.abs(point.y - centre.y) <= box.h / 2 + EDGE
  );
}

/** Adds `share` of the box's width and height on each side. */
export function expand({ x, y, w, h }: Box, share: number): Box {
  return { x: x - w * share, y: y - h * share, w: w * (1 + 2 * share), h: h * (1 + 2 * share) };
}

/** The square of whole pixels round a box, slid and shrunk as needed to stay inside the picture. */
export function pixelSquareAround(box: Box, { width, height }: Size): Box {
  const wanted = Math.round(Math.max(box.w * width, box.h * height, 1));
  const side = Math.min(wanted, width, height);
  const centre = centreOf(box);
  const start = (middle: number, extent: number) =>
    clamp(Math.round(middle * extent - side / 2), 0, extent - side);
  return { x: start(centre.x, width), y: start(centre.y, height), w: side, h: side };
}
