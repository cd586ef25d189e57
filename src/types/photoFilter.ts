import type { SoftCause } from './detection';
import type { Mark } from './photo';

/** Which photos a grid lists and the viewer swipes through. Every condition given must hold. */
export type PhotoFilter = {
  /** Without it, all real trips are searched. */
  tripId?: string;
  /** Also says which bird of each frame is shown and judged. */
  taxonId?: number;
  marks?: Mark[];
  minScore?: number;
  firstsOnly?: boolean;
  /** Lost keepers (rejected or low-scoring frames) with this cause. */
  lostTo?: SoftCause;
  inFlight?: boolean;
  /** Exposure times in seconds, both ends included. */
  shutterS?: { from: number; to: number };
};
