import type { Box, Point } from '@/types/geometry';
import type { Light } from '@/types/light';
import { clamp } from '@/utils/numbers';

import { GOLDEN_ALTITUDE } from './light';

export type SunCourse = Pick<Light, 'path' | 'progress' | 'altitude' | 'phase'>;

export type SunArc = ReturnType<typeof fitSunArc>;

/** The sine makes a smooth wave even in the tropics, where the altitude has a point at noon. */
const heightOf = (altitude: number) => Math.sin((altitude * Math.PI) / 180);

/** The pieces of a line that lie between two heights. */
function piecesBetween(points: Point[], top: number, bottom: number): Point[][] {
  return points.flatMap((to, index) => {
    const from = points[index - 1];
    if (!from || Math.max(from.y, to.y) < top || Math.min(from.y, to.y) > bottom) return [];
    const cut = (end: Point) => {
      const y = clamp(end.y, top, bottom);
      return y === end.y
        ? end
        : { x: from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y), y };
    };
    return [[cut(from), cut(to)]];
  });
}

/** Lays a day's course of the sun, and the horizon, into a box. */
export function fitSunArc({ path, progress, altitude, phase }: SunCourse, box: Box) {
  const top = heightOf(Math.max(...path, GOLDEN_ALTITUDE));
  const bottom = heightOf(Math.min(...path, 0));
  const yOf = (degrees: number) => box.y + (box.h * (top - heightOf(degrees))) / (top - bottom);
  const pointAt = (share: number, degrees: number) => ({
    x: box.x + box.w * share,
    y: yOf(degrees),
  });

  const points = path.map((degrees, step) => pointAt(step / (path.length - 1), degrees));
  const sun = pointAt(progress, altitude);
  return {
    points,
    travelled: [...points.filter((point) => point.x < sun.x), sun],
    sun,
    risen: phase === 'golden' || phase === 'day',
    horizonY: yOf(0),
    golden: piecesBetween(points, yOf(GOLDEN_ALTITUDE), yOf(0)),
  };
}
