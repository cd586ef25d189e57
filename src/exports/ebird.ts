import type { ChecklistChoices, ChecklistDay } from '@/types/exports';
import type { Position } from '@/types/geometry';
import { groupBy } from '@/utils/collections';
import { toWallClock } from '@/utils/time';

import { plainField, reviewDay, type ReviewedDay, type ReviewedSighting } from './checklistReview';

function coordinatesAsName({ lat, lon }: Position): string {
  const degrees = (value: number) => Math.abs(value).toFixed(4);
  return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'} ${degrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}

function speciesColumns({ form, relation }: ReviewedSighting, scientificOnly: boolean) {
  const [genus, ...epithet] = plainField(form.scientificName).split(' ');
  return {
    // eBird goes by the scientific name only when this one is empty.
    commonName: scientificOnly || relation === 'split' ? '' : plainField(form.commonName),
    genus,
    species: epithet.join(' '),
    number: 'X',
    speciesComments: 'Photographed',
  };
}

/** The same in every row of a day, or eBird would make a checklist for each bird. */
function dayColumns({ placeName, position, firstPhotoAt, utcOffsetMin }: ReviewedDay) {
  const [year, month, day, hour, minute] = toWallClock(firstPhotoAt, utcOffsetMin).split(/\D/);
  return {
    locationName: plainField(placeName) || (position && coordinatesAsName(position)),
    latitude: position?.lat.toFixed(6),
    longitude: position?.lon.toFixed(6),
    date: `${month}/${day}/${year}`,
    startTime: `${hour}:${minute}`,
    state: '',
    country: '',
    // Photos are no full count.
    protocol: 'Incidental',
    observers: 1,
    duration: '',
    allReported: 'N',
    distance: '',
    area: '',
    comments: 'From photos',
  };
}

/** eBird Record Format (Extended): no header, and a row for each species and local date. */
export function ebirdRecords(days: ChecklistDay[], choices: ChecklistChoices): string {
  const rows = days.flatMap((draft) => {
    const day = reviewDay(draft, choices.days[draft.date]);
    const shared = dayColumns(day);
    // A species that the taxon list has retired can share its name with the one that followed it.
    const species = groupBy(day.reported, ({ form }) => form.scientificName);
    return [...species.values()].map(([sighting]) =>
      Object.values({ ...speciesColumns(sighting, choices.scientificOnly), ...shared }),
    );
  });
  return rows.map((row) => `${row.join(',')}\n`).join('');
}
