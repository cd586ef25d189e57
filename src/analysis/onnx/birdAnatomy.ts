import type { Box, Point } from '@/types/geometry';

/** How much of each cell is bird, 0–1, row by row. `box` holds the bird and a margin. */
export type BirdMask = { box: Box; columns: number; rows: number; values: Float32Array };

/** Where a bird and its parts lie in the upright picture. */
export type BirdAnatomy = {
  box: Box;
  headBox: Box | null;
  /** Null when no eye can be seen. */
  eye: Point | null;
  headHidden: boolean;
  mask: BirdMask;
};
