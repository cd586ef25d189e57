import type { Finding, SoftCause } from '@/types/detection';
import type { Photo } from '@/types/photo';
import type { Taxon } from '@/types/taxon';

import { contains, expand } from './boxes';

export const SOFT_BELOW = 0.5;
export const HEAD_MARGIN = 0.25;

export type ShutterNeeds = Pick<Taxon, 'requiredShutterFlightS' | 'requiredShutterPerchedS'>;
export type Exposure = Pick<Photo, 'shutterS' | 'focusPoint'>;

export function neededShutter(needs: ShutterNeeds, inFlight: boolean): number {
  return inFlight ? needs.requiredShutterFlightS : needs.requiredShutterPerchedS;
}

/** Cameras store speeds as rounded fractions, so the same nominal speed is not slower. */
export function isSlower(shutterS: number, neededS: number): boolean {
  return shutterS > neededS * 1.0001;
}

export function softCauseOf(
  bird: Pick<Finding, 'sharpness' | 'inFlight' | 'headBox'>,
  { shutterS, focusPoint }: Exposure,
  needs: ShutterNeeds,
): SoftCause {
  if (bird.sharpness >= SOFT_BELOW) return 'none';
  if (shutterS !== null && isSlower(shutterS, neededShutter(needs, bird.inFlight))) {
    return 'slowShutter';
  }
  if (focusPoint && bird.headBox && !contains(expand(bird.headBox, HEAD_MARGIN), focusPoint)) {
    return 'focusOffHead';
  }
  return 'other';
}
