import { z } from 'zod';

import type { Position } from '@/types/geometry';
import type { Region } from '@/types/taxon';

export const regionSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);

/**
 * The size of the smallest of the regions that holds the place, or Infinity if none does. Where
 * regions overlap, a place belongs to the smallest.
 */
export function tightestFit(regions: Region[], { lat, lon }: Position): number {
  let size = Infinity;
  for (const [south, west, north, east] of regions) {
    if (lat < south || lat > north || lon < west || lon > east) continue;
    size = Math.min(size, (north - south) * (east - west));
  }
  return size;
}
