import { areaOf, centreOf } from '@/rules/boxes';
import type { Box, Point, Size } from '@/types/geometry';

export const WHOLE_PICTURE: Box = { x: 0, y: 0, w: 1, h: 1 };

// The heads learned from crops cut this way: see training/starter/crops.py.
const CROP_MARGIN = 1.2;
const NARROWEST_CROP = 0.8;

const TOUCHING = 0.015;
/** Enough for the neck of a heron whose body alone was found. */
const GROWTH = 0.3;

export function boxFromEdges([left = 0, top = 0, right = 0, bottom = 0]: Iterable<number>): Box {
  return { x: left, y: top, w: Math.max(0, right - left), h: Math.max(0, bottom - top) };
}

function intersect(a: Box, b: Box): Box {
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

/** The nearest region of whole pixels, slid and then cut to lie inside the picture. */
export function toPixels(region: Box, { width, height }: Size): Box {
  const centre = centreOf(region);
  const length = (share: number, extent: number) =>
    Math.min(extent, Math.max(1, Math.round(share * extent)));
  const start = (middle: number, size: number, extent: number) =>
    Math.min(extent - size, Math.max(0, Math.round(middle * extent - size / 2)));
  const [w, h] = [length(region.w, width), length(region.h, height)];
  return { x: start(centre.x, w, width), y: start(centre.y, h, height), w, h };
}

/** A region of the given shares of the picture, as near to `centre` as fits. */
export function regionAround(centre: Point, w: number, h: number, picture: Size): Box {
  const pixels = toPixels({ x: centre.x - w / 2, y: centre.y - h / 2, w, h }, picture);
  return boxIn({ x: 0, y: 0, w: 1 / picture.width, h: 1 / picture.height }, pixels);
}

/** Grows a box on each side where it runs out of the region in which it was seen. */
export function growWhereCut(box: Box, region: Box): Box {
  const growth = (room: number, length: number) => (room < TOUCHING * length ? GROWTH * length : 0);
  const [right, bottom] = [box.x + box.w, box.y + box.h];
  const grown = boxFromEdges([
    box.x - growth(box.x - region.x, box.w),
    box.y - growth(box.y - region.y, box.h),
    right + growth(region.x + region.w - right, box.w),
    bottom + growth(region.y + region.h - bottom, box.h),
  ]);
  return intersect(grown, WHOLE_PICTURE);
}

/** What to cut out to look at a bird: its box with a margin, and nearly square. */
export function cropRegion(bird: Box, picture: Size): Box {
  const { width, height } = picture;
  const narrowest = NARROWEST_CROP * Math.max(bird.w * width, bird.h * height);
  const w = CROP_MARGIN * Math.max(bird.w, narrowest / width);
  const h = CROP_MARGIN * Math.max(bird.h, narrowest / height);
  return regionAround(centreOf(bird), w, h, picture);
}
