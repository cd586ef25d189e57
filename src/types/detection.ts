import type { Box } from './geometry';

export const SOFT_CAUSES = ['none', 'slowShutter', 'focusOffHead', 'other'] as const;
export type SoftCause = (typeof SOFT_CAUSES)[number];

export type Candidate = { taxonId: number; confidence: number };

/** What X-Ray draws: two grids of whole numbers 0–100, row by row, laid over `box`. */
export type FocusMap = {
  box: Box;
  columns: number;
  rows: number;
  /** Sharpness of each cell, on the scale of the head's; -1 where there is no edge to judge. */
  focus: number[];
  /** How much of each cell is bird. */
  mask: number[];
};

/** What the analyzer measures on one bird. Score and soft cause follow from it by rule. */
export type Finding = {
  bbox: Box;
  headBox: Box | null;
  taxonId: number;
  confidence: number;
  /** The five likeliest species, best first. */
  candidates: Candidate[];
  inFlight: boolean;
  sharpness: number;
  headHidden: boolean;
  occluded: boolean;
  catchlight: boolean;
  separation: number | null;
  focusMap: FocusMap | null;
  /** Shared by findings of one bird followed through a burst; they all take its latest name. */
  trackId: string | null;
};
