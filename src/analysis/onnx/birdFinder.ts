import type { Picture } from '@/ports/pixels';
import { boxFromEdges, boxIn } from '@/rules/boxes';
import type { Box } from '@/types/geometry';

const CLEAR_SCORE = 0.35;
const FAINT_SCORE = 0.1;
/** A finder's graph gives a row for each peak: its score, then its box's four edges. */
const ROW = 5;

/** A place that is worth a closer look. */
export type Proposal = {
  box: Box;
  /** A faint one is looked at only while the frame has shown no bird. */
  faint: boolean;
};

/** Scans one region (0–1). Gives boxes in the whole picture, the likeliest first. */
export type BirdFinder = (picture: Picture, region: Box) => Promise<Proposal[]>;

export function readPeaks(peaks: Float32Array, region: Box): Proposal[] {
  const proposals: Proposal[] = [];
  for (let at = 0; at < peaks.length; at += ROW) {
    const [score = 0, ...edges] = peaks.subarray(at, at + ROW);
    if (score < FAINT_SCORE) break;
    proposals.push({ box: boxIn(region, boxFromEdges(edges)), faint: score < CLEAR_SCORE });
  }
  return proposals;
}
