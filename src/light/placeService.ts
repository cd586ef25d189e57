import zoneAt from '@photostructure/tz-lookup';

import { deletePlace, listPlaces, writePlace, type PlaceRow } from '@/db/places';
import type { ServiceContext } from '@/serviceContext';
import { placeSchema, type Place, type PlaceDraft } from '@/types/place';

export const withZone = (row: PlaceRow): Place => ({ ...row, zone: zoneAt(row.lat, row.lon) });

export function createPlaceService({ ports, db, events, settings }: ServiceContext) {
  const api = {
    /** By name. */
    async list(): Promise<Place[]> {
      return (await listPlaces(db)).map(withZone).sort((a, b) => a.name.localeCompare(b.name));
    },

    async save(draft: PlaceDraft): Promise<Place> {
      const { id = ports.random.uuid(), ...facts } = placeSchema.parse(draft);
      await writePlace(db, { id, ...facts });
      events.changed('places');
      return withZone({ id, ...facts });
    },

    async remove(id: string): Promise<void> {
      await deletePlace(db, id);
      if (settings.current().lightPlaceId === id) await settings.update({ lightPlaceId: null });
      events.changed('places');
    },
  };

  return { api };
}
