import type { Position } from '@/types/geometry';
import type { TrackPoint } from '@/types/track';
import { splitAtGaps } from '@/utils/collections';
import { MINUTE, SECOND } from '@/utils/time';

/** A point further than this from a shot, or from the next point, says nothing about the time between. */
export const TRACK_REACH_MS = 10 * MINUTE;
export const WORST_ACCURACY_M = 100;
export const CLOSEST_POINTS_MS = 10 * SECOND;
export const SMALLEST_STEP_M = 10;
/** Standing still leaves points too, or photos from a hide could not be geotagged. */
export const STILL_POINT_MS = 2 * MINUTE;

const METRES_PER_DEGREE = 111_320;

/** For short distances, over which the earth may be taken as flat. */
export function distanceM(from: Position, to: Position): number {
  const degreesEast = ((to.lon - from.lon + 540) % 360) - 180;
  const east = degreesEast * Math.cos((from.lat * Math.PI) / 180);
  return Math.hypot(east, to.lat - from.lat) * METRES_PER_DEGREE;
}

const isGood = (point: TrackPoint) => point.accuracyM <= WORST_ACCURACY_M;

/**
 * What to store for a fix, if anything. A poor fix counts only when nothing better has come for a
 * while: it repeats the last position if it agrees with it, and otherwise still gives the region.
 */
export function nextPoint(last: TrackPoint | null, fix: TrackPoint): TrackPoint | null {
  if (!last) return fix;
  const waited = fix.t - last.t;
  if (waited < CLOSEST_POINTS_MS) return null;
  const moved = distanceM(last, fix) > Math.max(SMALLEST_STEP_M, fix.accuracyM);
  const due = waited >= STILL_POINT_MS;
  if (isGood(fix)) return moved || due || !isGood(last) ? fix : null;
  if (!due) return null;
  return moved ? fix : { ...last, t: fix.t };
}

/** The route to draw or export, from points in time order. */
export function routeOf(points: TrackPoint[]): TrackPoint[][] {
  return splitAtGaps(points.filter(isGood), (point) => point.t, TRACK_REACH_MS);
}
