import type { ChecklistDay } from '@/types/exports';

/** A May morning on the upper Rhine. `birds` gives eBird's English name for each scientific one. */
export function sureDay(placeName: string, birds: Record<string, string>): ChecklistDay {
  return {
    date: '2026-05-09',
    firstPhotoAt: Date.parse('2026-05-09T06:05:00+02:00'),
    utcOffsetMin: 120,
    position: { lat: 49.27, lon: 8.52 },
    placeName,
    sightings: Object.entries(birds).map(([scientificName, commonName], taxonId) => ({
      taxonId,
      thumbPath: null,
      frames: 1,
      certainty: 'sure',
      relation: 'same',
      forms: [{ code: null, scientificName, commonName, regions: [] }],
    })),
  };
}
