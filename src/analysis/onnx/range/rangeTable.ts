import { z } from 'zod';

import { regionSchema, tightestFit } from '@/taxa/regions';
import type { Position } from '@/types/geometry';

/** Ranges fade out rather than stop, so a zone counts this many degrees beyond its border. */
const REACH = 1;
const STEPS = [-REACH, 0, REACH];

/** Written by training/range/build.py. */
export const rangeTableSchema = z.object({
  zones: z.array(z.object({ name: z.string(), regions: z.array(regionSchema) })),
  /** By letter: how likely a bird is in each month, against one that lives there all year. */
  seasons: z.record(z.string(), z.array(z.number().positive().max(1)).length(12)),
  /** A season's letter for each zone in turn, and the ids of the species with that range. */
  ranges: z.array(z.tuple([z.string(), z.array(z.int())])),
});

export type RangeTable = z.infer<typeof rangeTableSchema>;

/** The indexes of the zones at and near a place, in order. On the open sea there are none. */
export function zonesAround({ zones }: RangeTable, { lat, lon }: Position): number[] {
  const near = new Set<number>();
  for (const north of STEPS) {
    for (const east of STEPS) {
      const point = { lat: lat + north, lon: ((lon + east + 540) % 360) - 180 };
      const fits = zones.map(({ regions }) => tightestFit(regions, point));
      const tightest = Math.min(...fits);
      if (tightest < Infinity) near.add(fits.indexOf(tightest));
    }
  }
  return [...near].sort((a, b) => a - b);
}

/** Each range's weight in the best of the zones, in a month (0–11) or else in its best month. */
export function rangeWeights(table: RangeTable, zones: number[], month: number | null): number[] {
  const bySeason = new Map<string | undefined, number | undefined>();
  for (const [letter, months] of Object.entries(table.seasons)) {
    bySeason.set(letter, month === null ? Math.max(...months) : months[month]);
  }
  return table.ranges.map(([letters]) =>
    zones.reduce((best, zone) => Math.max(best, bySeason.get(letters[zone]) ?? 1), 0),
  );
}
