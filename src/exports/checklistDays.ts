import type { Db } from '@/db/database';
import { listDaySightings, listPhotoDays } from '@/db/exports';
import { listPlaces, type PlaceRow } from '@/db/places';
import { findEbirdNames } from '@/db/taxaEbird';
import { distanceM } from '@/rules/track';
import type { ChecklistDay } from '@/types/exports';
import type { Position } from '@/types/geometry';
import { groupBy, leastBy } from '@/utils/collections';

/** About the reach of a walk round one reserve. */
const SAME_PLACE_M = 2000;

function placeAt(position: Position, places: PlaceRow[]): string {
  const away = (place: PlaceRow) => distanceM(position, place);
  const [near, ...others] = places.filter((place) => away(place) <= SAME_PLACE_M);
  return near ? leastBy([near, ...others], away).name : '';
}

/** The trip's local dates that have a bird named to species. */
export async function checklistDays(db: Db, tripId: string): Promise<ChecklistDay[]> {
  const seen = await listDaySightings(db, tripId);
  const taxonIds = new Set(seen.map(({ taxonId }) => taxonId));
  const ebird = await findEbirdNames(db, [...taxonIds]);
  const byDate = groupBy(seen, ({ date }) => date);
  const places = await listPlaces(db);

  return (await listPhotoDays(db, tripId)).flatMap((day) => {
    const sightings = byDate.get(day.date)?.flatMap((sighting) => {
      const names = ebird.get(sighting.taxonId);
      return names ? { ...sighting, ...names } : [];
    });
    const placeName = day.position ? placeAt(day.position, places) : '';
    return sightings ? { ...day, placeName, sightings } : [];
  });
}
