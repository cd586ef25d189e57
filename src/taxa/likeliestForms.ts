import type { Position } from '@/types/geometry';
import type { EbirdForm } from '@/types/taxon';

import { tightestFit } from './regions';

const WHOLE_GLOBE = 360 * 180;

/** A form without regions ranks after those at home in the place, and before those that are not. */
function remoteness({ regions }: EbirdForm, place: Position | null): number {
  if (regions.length === 0) return WHOLE_GLOBE;
  return Math.min(WHOLE_GLOBE + 1, place ? tightestFit(regions, place) : Infinity);
}

/** The eBird forms of a lumped species, with the likeliest at that place first. */
export function likeliestForms(forms: EbirdForm[], place: Position | null): EbirdForm[] {
  return [...forms].sort((a, b) => remoteness(a, place) - remoteness(b, place));
}
