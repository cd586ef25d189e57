import { likeliestForms } from '@/taxa/likeliestForms';
import type { ChecklistDay, DayChoices } from '@/types/exports';

export type ReviewedDay = ReturnType<typeof reviewDay>;
export type ReviewedSighting = ReviewedDay['sightings'][number];

/**
 * Text that needs no quotes, which eBird may not read, and that no spreadsheet takes for a formula.
 */
export function plainField(text: string): string {
  return text
    .replace(/[\s,;"\u0000-\u001f\u007f-\u009f\ud800-\udfff]+/gu, ' ')
    .replace(/^[ =+@-]+/, '')
    .trimEnd();
}

/** A day's checklist with the user's choices, and the usual ones where they made none. */
export function reviewDay(day: ChecklistDay, { place, ticked, forms: chosen }: DayChoices = {}) {
  const position = day.position ?? place?.position ?? null;
  const placeName = place?.name ?? day.placeName;
  const sightings = day.sightings.flatMap((sighting) => {
    const { taxonId, certainty } = sighting;
    const forms = likeliestForms(sighting.forms, position);
    const form =
      forms.find(({ scientificName }) => scientificName === chosen?.[taxonId]) ?? forms[0];
    if (!form) return [];
    return { ...sighting, forms, form, ticked: ticked?.[taxonId] ?? certainty !== 'unsure' };
  });
  const reported = sightings.filter((sighting) => sighting.ticked);
  return {
    ...day,
    /** The photos themselves say where this was. */
    located: day.position !== null,
    position,
    placeName,
    sightings,
    reported,
    needsPlace: reported.length > 0 && !position && !plainField(placeName),
  };
}
