import { useMemo } from 'react';

import { speciesPins } from '@/rules/report';

import { useCoreQuery } from './useCoreQuery';
import { useTripSpecies } from './useTripSpecies';

/** Close enough for a morning in one hide. */
const HIDE_ZOOM = 16;

export type TripGeography = ReturnType<typeof useTripGeography>;

/** A trip's route and species pins, and the focus that shows them all. */
export function useTripGeography(tripId: string) {
  const groups = useTripSpecies(tripId).data;
  const query = useCoreQuery(
    ['report.geography', tripId],
    async (core) => ({
      route: await core.trips.track(tripId),
      places: await core.report.places(tripId),
    }),
    ['track', 'trips', 'photos'],
  );
  const { data } = query;
  const focus = useMemo(
    () => ({ positions: data ? [...data.route.flat(), ...data.places] : [], zoom: HIDE_ZOOM }),
    [data],
  );
  const pins = speciesPins(groups ?? [], data?.places ?? []);
  return { query, tripId, route: data?.route ?? [], pins, focus };
}
