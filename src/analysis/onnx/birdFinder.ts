import type { Picture } from '@/ports/pixels';
import type { Box } from '@/types/geometry';

/** A place that is worth a closer look. */
export type Proposal = {
  box: Box;
  /** A faint one is looked at only while the frame has shown no bird. */
  faint: boolean;
};

/** Scans one region (0–1). Gives boxes in the whole picture, the likeliest first. */
export type BirdFinder = (picture: Picture, region: Box) => Promise<Proposal[]>;
