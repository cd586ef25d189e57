import type { Finding } from '@/types/detection';
import { clamp, sumOf } from '@/utils/numbers';

import { areaOf } from './boxes';

/** Below this a name counts for nothing: no score and no first. */
export const MIN_CONFIDENCE = 0.5;
export const SURE_CONFIDENCE = 0.85;
export const JUST_UNSURE = SURE_CONFIDENCE - 0.01;
const MIN_SHARE_OF_FRAME = 0.02;

/** Absorbs binary rounding, so that 0.285 gives 29 and a box of exactly 2% is scored. */
const EPSILON = 1e-9;

type Traits = Pick<Finding, 'sharpness' | 'headHidden' | 'occluded' | 'catchlight'>;
type Clarity = Pick<Finding, 'confidence' | 'bbox'>;

export type ScorePart = { trait: keyof Traits; points: number };

export type UnscoredReason = 'unsure' | 'tooSmall';

const ADJUSTMENTS = [
  { trait: 'headHidden', points: -30 },
  { trait: 'occluded', points: -20 },
  { trait: 'catchlight', points: 5 },
] as const;

export function scoreParts(bird: Traits): ScorePart[] {
  return [
    { trait: 'sharpness', points: Math.round(100 * bird.sharpness + EPSILON) },
    ...ADJUSTMENTS.filter(({ trait }) => bird[trait]),
  ];
}

/** The score formula's value, whether or not the bird is clear enough to be given it. */
export function meritOf(bird: Traits): number {
  const sum = sumOf(scoreParts(bird), (part) => part.points);
  return clamp(sum, 0, 100);
}

export function unscoredReason({ confidence, bbox }: Clarity): UnscoredReason | null {
  if (confidence < MIN_CONFIDENCE) return 'unsure';
  return areaOf(bbox) < MIN_SHARE_OF_FRAME - EPSILON ? 'tooSmall' : null;
}

export function scoreOf(bird: Traits & Clarity): number | null {
  return unscoredReason(bird) ? null : meritOf(bird);
}

export function isSure(confidence: number): boolean {
  return confidence >= SURE_CONFIDENCE;
}
