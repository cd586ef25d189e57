import type { FocusMap } from '@/types/detection';
import type { Detection } from '@/types/photo';

import { SOFT_BELOW } from './softCause';

/** On the focus map's scale of 0–100. */
export const FAIR_FROM = 100 * SOFT_BELOW;
export const SHARP_FROM = 70;
export const ON_BIRD_FROM = 40;

/** The share of the bird, or of what lies round it, that must be sharp to say that focus is there. */
const TELLING_SHARE = 0.2;
const MOST = 0.5;

/** A cell is measured on the edges up to two cells away, as steps across and down. */
const REACH = [-2, 0, 2].flatMap((x) =>
  [-2, 0, 2].map((y) => (x && y ? { x: x / 2, y: y / 2 } : { x, y })),
);

/**
 * How much of each cell (0–100) is bird, or something else in focus. Plain sky beside a sharp wing
 * measures as sharp too, so ground counts only where all within reach of it does.
 */
export function litCells({ columns, rows, focus, mask }: FocusMap): number[] {
  const holds = (x: number, y: number) =>
    x < 0 || y < 0 || x >= columns || y >= rows || (focus[y * columns + x] ?? 0) >= FAIR_FROM;
  return mask.map((share, cell) => {
    const [x, y] = [cell % columns, Math.floor(cell / columns)];
    const inFocus = REACH.every((step) => holds(x + step.x, y + step.y));
    return inFocus ? Math.max(share, 1.5 * ON_BIRD_FROM) : share;
  });
}

export type FocusVerdict = 'sharp' | 'headOnly' | 'fair' | 'onBody' | 'onSurroundings' | 'soft';

function sharpShare({ focus, mask }: FocusMap, onBird: boolean): number {
  const cells = focus.filter((_, cell) => (mask[cell] ?? 0) >= ON_BIRD_FROM === onBird);
  return cells.filter((value) => value >= SHARP_FROM).length / Math.max(1, cells.length);
}

/** Whether the head is in focus and, if it is not, what is. */
export function focusVerdict(
  { sharpness }: Pick<Detection, 'sharpness'>,
  map: FocusMap | null,
): FocusVerdict {
  if (Math.round(100 * sharpness) >= SHARP_FROM) {
    return map && sharpShare(map, true) < MOST ? 'headOnly' : 'sharp';
  }
  if (sharpness >= SOFT_BELOW) return 'fair';
  if (map && sharpShare(map, true) >= TELLING_SHARE) return 'onBody';
  return map && sharpShare(map, false) >= TELLING_SHARE ? 'onSurroundings' : 'soft';
}

export function separationVerdict(separation: number) {
  if (separation >= 0.6) return 'clear';
  return separation >= 0.35 ? 'some' : 'blends';
}
