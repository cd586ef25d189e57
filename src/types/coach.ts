import type { SoftCause } from './detection';
import type { TaxonName } from './taxon';

export type LossCause = Exclude<SoftCause, 'none'>;

/** So many frames whose main birds are alike in all that the Coach looks at. */
export type FrameTally = {
  taxonId: number;
  inFlight: boolean;
  shutterS: number | null;
  softCause: SoftCause;
  /** Rejected, or low in score. */
  lost: boolean;
  frames: number;
};

/** Exposure times in seconds, so `from` is the faster speed. */
export type SpeedRange = { from: number; to: number };

export type SpeedBar = {
  /** Whole stops faster than needed; negative is slower. */
  stop: number;
  frames: number;
  /** The speeds used within this stop; null for an empty bar. */
  shutterS: SpeedRange | null;
};

export type SpeedChart = {
  frames: number;
  medianS: number;
  range: SpeedRange;
  /** From slow to fast. */
  bars: SpeedBar[];
  /** Frames shot slower than needed, and how many of those are soft. */
  slower: { frames: number; soft: number };
};

export type PoseSpeeds = {
  inFlight: boolean;
  neededS: number;
  frames: number;
  /** Null when no frame in this pose has a known speed. */
  chart: SpeedChart | null;
};

export type SpeciesSpeeds = { taxon: TaxonName; frames: number; poses: PoseSpeeds[] };

/** The bird and pose that lost the most frames to the top cause. */
export type Lesson = {
  cause: LossCause;
  commonName: string;
  inFlight: boolean;
  frames: number;
  /** The median speed of those frames. */
  usedS: number | null;
  neededS: number;
};

export type Coaching = {
  /** Photos that are rejected or low in score, soft or not. */
  lost: number;
  /** The top cause first. */
  causes: { cause: LossCause; frames: number }[];
  lesson: Lesson | null;
  species: SpeciesSpeeds[];
};
