import type { SoftCause } from './detection';
import type { Mark } from './photo';

/** Why a photo shows no bird. */
export const BIRDLESS_KINDS = ['waiting', 'failed', 'unsupported', 'noBird'] as const;
export type Birdless = (typeof BIRDLESS_KINDS)[number];

/**
 * Which photos a grid lists and the viewer swipes through. Every condition given must hold, and
 * those about a bird must hold for one and the same bird.
 */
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
  /** Only each frame's main bird counts, as in the Coach. */
  mainBird?: boolean;
  birdless?: Birdless;
};
