import type { TrackPoint } from '@/types/track';
import { MINUTE, SECOND, type Span } from '@/utils/time';

import { routeOf, TRACK_REACH_MS } from './track';

/** Geotagging programs give up on a photo that is far in time from every point. */
const LONGEST_STEP_MS = 5 * MINUTE;

const secondBefore = (at: number) => Math.floor(at / SECOND) * SECOND;
const secondAfter = (at: number) => Math.ceil(at / SECOND) * SECOND;

/** Many programs tag nothing outside the track, so its ends wait for photos that are within reach. */
function stretchedOver(points: TrackPoint[], { from, to }: Span): TrackPoint[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  const inReach = (ms: number) => ms > 0 && ms <= TRACK_REACH_MS;
  const before = inReach(first.t - from) ? [{ ...first, t: from }] : [];
  const after = inReach(to - last.t) ? [{ ...last, t: to }] : [];
  return [...before, ...points, ...after];
}

function withShortSteps(segment: TrackPoint[]): TrackPoint[] {
  return segment.flatMap((point, index) => {
    const step = (segment[index + 1]?.t ?? NaN) - point.t;
    if (step === 0) return [];
    return step > LONGEST_STEP_MS ? [point, { ...point, t: point.t + LONGEST_STEP_MS }] : point;
  });
}

/** When the last photo was taken, if the route can place it and goes on afterwards. */
export function earlyStop(route: Span, shooting: Span | null): number | null {
  if (!shooting || shooting.to < route.from - TRACK_REACH_MS) return null;
  const stop = Math.max(shooting.to, route.from);
  return stop < route.to ? stop : null;
}

export function periodOf(route: TrackPoint[][]): Span | null {
  const [first, last] = [route[0]?.[0], route.at(-1)?.at(-1)];
  return first && last ? { from: first.t, to: last.t } : null;
}

/** The route as geotagging needs it: in whole seconds, rising, and with no long step. */
export function geotagTrack(
  route: TrackPoint[][],
  shooting: Span | null,
  stopAtLastPhoto: boolean,
): TrackPoint[][] {
  const period = periodOf(route);
  const stop = (stopAtLastPhoto && period && earlyStop(period, shooting)) || Infinity;
  const points = route
    .flat()
    .filter((point) => point.t <= stop)
    .map((point) => ({ ...point, t: secondBefore(point.t) }));
  const photos = shooting && { from: secondBefore(shooting.from), to: secondAfter(shooting.to) };
  return routeOf(photos ? stretchedOver(points, photos) : points).map(withShortSteps);
}
