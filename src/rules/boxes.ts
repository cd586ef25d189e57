import type { Box, Point, Size } from '@/types/geometry';
import { clamp } from '@/utils/numbers';

export const WHOLE_PICTURE: Box = { x: 0, y: 0, w: 1, h: 1 };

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

export function boxFromEdges([left = 0, top = 0, right = 0, bottom = 0]: Iterable<number>): Box {
  return { x: left, y: top, w: Math.max(0, right - left), h: Math.max(0, bottom - top) };
}

export function intersect(a: Box, b: Box): Box {
  return boxFromEdges([
    Math.max(a.x, b.x),
    Math.max(a.y, b.y),
    Math.min(a.x + a.w, b.x + b.w),
    Math.min(a.y + a.h, b.y + b.h),
  ]);
}

export function enclose(a: Box, b: Box): Box {
  return boxFromEdges([
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x + a.w, b.x + b.w),
    Math.max(a.y + a.h, b.y + b.h),
  ]);
}

/** Intersection over union. */
export function overlap(a: Box, b: Box): number {
  const shared = areaOf(intersect(a, b));
  return shared && shared / (areaOf(a) + areaOf(b) - shared);
}

export function shareInside(inner: Box, outer: Box): number {
  const shared = areaOf(intersect(inner, outer));
  return shared && shared / areaOf(inner);
}

/** Turns a place in a region into the same place in the picture. */
export function pointIn(region: Box, { x, y }: Point): Point {
  return { x: region.x + x * region.w, y: region.y + y * region.h };
}

export function boxIn(region: Box, box: Box): Box {
  return { ...pointIn(region, box), w: box.w * region.w, h: box.h * region.h };
}

/** The reverse of `boxIn`: a box of the picture, as shares of the region. */
export function boxWithin(region: Box, { x, y, w, h }: Box): Box {
  return {
    x: (x - region.x) / region.w,
    y: (y - region.y) / region.h,
    w: w / region.w,
    h: h / region.h,
  };
}

/** The nearest region of whole pixels, slid and then cut to lie inside the picture. */
export function toPixels(region: Box, { width, height }: Size): Box {
  const centre = centreOf(region);
  const length = (share: number, extent: number) => clamp(Math.round(share * extent), 1, extent);
  const start = (middle: number, size: number, extent: number) =>
    clamp(Math.round(middle * extent - size / 2), 0, extent - size);
  const [w, h] = [length(region.w, width), length(region.h, height)];
  return { x: start(centre.x, w, width), y: start(centre.y, h, height), w, h };
}

/** The square of whole pixels round a box, slid and shrunk as needed to stay inside the picture. */
export function pixelSquareAround(box: Box, picture: Size): Box {
  const { width, height } = picture;
  const side = Math.min(Math.round(Math.max(box.w * width, box.h * height)), width, height);
  const { x, y } = centreOf(box);
  const [w, h] = [side / width, side / height];
  return toPixels({ x: x - w / 2, y: y - h / 2, w, h }, picture);
}
