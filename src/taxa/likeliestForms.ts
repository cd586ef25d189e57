import type { Position } from '@/types/geometry';
import type { EbirdForm } from '@/types/taxon';

const WHOLE_GLOBE = 360 * 180;

/** The size of the smallest of the form's regions that holds the place. */
function remoteness({ regions }: EbirdForm, place: Position | null): number {
  if (regions.length === 0) return WHOLE_GLOBE;
  const sizes = regions
    .filter(
      ([south, west, north, east]) =>
        place && place.lat >= south && place.lat <= north && place.lon >= west && place.lon <= east,
    )
    .map(([south, west, north, east]) => (north - south) * (east - west));
  return Math.min(WHOLE_GLOBE + 1, ...sizes);
}

/** The eBird forms of a lumped species, with the likeliest at that place first. */
export function likeliestForms(forms: EbirdForm[], place: Position | null): EbirdForm[] {
  return [...forms].sort((a, b) => remoteness(a, place) - remoteness(b, place));
}
