import { distanceM } from '@/rules/track';
import type { Position } from '@/types/geometry';

export type Route = readonly [Position, ...Position[]];

/** A loop of about 3 km through the reedbeds and along the beach at Minsmere, Suffolk. */
export const MARSH_LOOP: Route = [
  { lat: 52.2472, lon: 1.6177 },
  { lat: 52.2484, lon: 1.6208 },
  { lat: 52.2479, lon: 1.6249 },
  { lat: 52.2476, lon: 1.6285 },
  { lat: 52.2431, lon: 1.6281 },
  { lat: 52.2378, lon: 1.6273 },
  { lat: 52.2386, lon: 1.6231 },
  { lat: 52.2412, lon: 1.6203 },
  { lat: 52.2443, lon: 1.6189 },
  { lat: 52.2455, lon: 1.6158 },
  { lat: 52.2472, lon: 1.6177 },
];

/** Where someone is after walking so far along the route; at its end they stand still. */
export function alongRoute([start, ...rest]: Route, metres: number) {
  let from = start;
  let left = Math.max(0, metres);
  for (const to of rest) {
    const length = distanceM(from, to);
    if (left < length) {
      const part = left / length;
      const lat = from.lat + (to.lat - from.lat) * part;
      return { position: { lat, lon: from.lon + (to.lon - from.lon) * part }, arrived: false };
    }
    left -= length;
    from = to;
  }
  return { position: from, arrived: true };
}
