import { listPlaces, type PlaceRow } from '@/db/places';
import type { Locator } from '@/location/locator';
import { lightAt } from '@/rules/light';
import type { ServiceContext } from '@/serviceContext';
import type { LightReport } from '@/types/light';

import { withZone } from './placeService';
import { offsetInZone } from './zones';

function reportFor(row: PlaceRow, at: number): LightReport {
  const place = withZone(row);
  return { place, light: lightAt(at, place, offsetInZone(place.zone, at)) };
}

export function createLightService({ ports, db, settings }: ServiceContext, locator: Locator) {
  const api = {
    /** For the chosen place, else for where the phone is, else for the place saved last. */
    async at(time: number): Promise<LightReport> {
      const places = await listPlaces(db);
      const chosen = places.find(({ id }) => id === settings.current().lightPlaceId);
      if (chosen) return reportFor(chosen, time);

      const here = await locator.api.here();
      if (here.position) {
        return { place: null, light: lightAt(time, here.position, ports.clock.utcOffsetMin(time)) };
      }
      const fallback = here.reason !== 'searching' && places.at(-1);
      return fallback ? reportFor(fallback, time) : { light: null, reason: here.reason };
    },
  };

  return { api };
}
