import type { ShownFirst } from './firsts';
import type { Photo } from './photo';

/** A species whose first or trip best is among the frames of a feed row. */
export type Highlight = {
  taxonId: number;
  commonName: string;
  first: ShownFirst | null;
  best: boolean;
};

/** One photo, or a burst shown by its best frame. */
export type FeedRow = { key: string; frames: number; photo: Photo; highlights: Highlight[] };
