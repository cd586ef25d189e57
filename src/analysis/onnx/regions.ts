import { boxFromEdges, centreOf, intersect, toPixels, WHOLE_PICTURE } from '@/rules/boxes';
import type { Box, Point, Size } from '@/types/geometry';

// The heads learned from crops cut this way: see training/starter/crops.py.
const CROP_MARGIN = 1.2;
const NARROWEST_CROP = 0.8;

const TOUCHING = 0.015;
/** Enough for the neck of a heron whose body alone was found. */
const GROWTH = 0.3;

export function unitBoxOf({ x, y, w, h }: Box, { width, height }: Size): Box {
  return { x: x / width, y: y / height, w: w / width, h: h / height };
}

/** A region of the given shares of the picture, as near to `centre` as fits. */
export function regionAround(centre: Point, w: number, h: number, picture: Size): Box {
  return unitBoxOf(toPixels({ x: centre.x - w / 2, y: centre.y - h / 2, w, h }, picture), picture);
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
