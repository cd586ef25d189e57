import { distanceM, nextPoint } from '@/rules/track';
import type { Position } from '@/types/geometry';
import type { TrackPoint } from '@/types/track';
import { MINUTE, SECOND } from '@/utils/time';

import { alongRoute, type Route } from '../../dev/standIns/route';
import { ENDED_AT, onTheMorning, SCENES, STARTED_AT } from './scenes';

const FIX_EVERY_MS = 30 * SECOND;
const LINGER_MS = 2 * MINUTE;
const ACCURACY_M = 6;

/** A made-up loop of about 3 km near the Wagbachniederung, Germany. It follows no real path. */
const LOOP: Route = [
  { lat: 49.2562, lon: 8.5148 },
  { lat: 49.2569, lon: 8.5127 },
  { lat: 49.2581, lon: 8.5109 },
  { lat: 49.2596, lon: 8.5113 },
  { lat: 49.2607, lon: 8.5098 },
  { lat: 49.2624, lon: 8.5104 },
  { lat: 49.2633, lon: 8.5131 },
  { lat: 49.2646, lon: 8.5146 },
  { lat: 49.2642, lon: 8.5173 },
  { lat: 49.2651, lon: 8.5201 },
  { lat: 49.2638, lon: 8.5228 },
  { lat: 49.2619, lon: 8.5236 },
  { lat: 49.2606, lon: 8.5214 },
  { lat: 49.2588, lon: 8.5221 },
  { lat: 49.2574, lon: 8.5203 },
  { lat: 49.2575, lon: 8.5176 },
  { lat: 49.2562, lon: 8.5148 },
];

const LOOP_M = LOOP.reduce((sum, to, i) => sum + distanceM(LOOP[i - 1] ?? to, to), 0);

/** Where the walker is at each moment that they stop or set off. */
const TIMETABLE = [
  { t: STARTED_AT, along: 0 },
  ...SCENES.flatMap(({ along, bursts }) => {
    const times = bursts.map(({ at }) => onTheMorning(at));
    const stay = [Math.min(...times) - LINGER_MS, Math.max(...times) + LINGER_MS];
    return stay.map((t) => ({ t, along }));
  }),
  { t: ENDED_AT, along: 1 },
];

function positionAt(t: number): Position {
  const from = TIMETABLE.findLast((stop) => stop.t <= t) ?? { t, along: 0 };
  const to = TIMETABLE.find((stop) => stop.t > t) ?? { t: Infinity, along: 1 };
  const metres = LOOP_M * (from.along + ((to.along - from.along) * (t - from.t)) / (to.t - from.t));
  const { lat, lon } = alongRoute(LOOP, metres).position;
  // Nobody walks a straight line.
  return { lat: lat + 9e-5 * Math.sin(metres / 37), lon: lon + 14e-5 * Math.sin(metres / 53) };
}

/** The track that the app would have recorded. */
export function walk(): TrackPoint[] {
  const track: TrackPoint[] = [];
  for (let t = STARTED_AT; t <= ENDED_AT; t += FIX_EVERY_MS) {
    const point = nextPoint(track.at(-1) ?? null, { t, ...positionAt(t), accuracyM: ACCURACY_M });
    if (point) track.push(point);
  }
  return track;
}
