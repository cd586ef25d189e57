import type { Point } from '@/types/geometry';
import type { Detection } from '@/types/photo';

import { areaOf, contains } from './boxes';

/** The main bird leads: the one under the focus point, else the best scored, else the largest. */
export function mainBirdFirst<Bird extends Pick<Detection, 'bbox' | 'score'>>(
  birds: Bird[],
  focusPoint: Point | null,
): Bird[] {
  const focused = (bird: Bird) => Number(focusPoint !== null && contains(bird.bbox, focusPoint));
  return [...birds].sort(
    (a, b) =>
      focused(b) - focused(a) ||
      (b.score ?? -1) - (a.score ?? -1) ||
      areaOf(b.bbox) - areaOf(a.bbox),
  );
}
