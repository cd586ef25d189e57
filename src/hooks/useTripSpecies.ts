import type { SightingKey } from '@/types/firsts';

import { useCoreQuery } from './useCoreQuery';

export function useTripSpecies(tripId: string) {
  return useCoreQuery(['journal.species', tripId], (core) => core.journal.species(tripId), [
    'photos',
    'lifeList',
  ]);
}

/** Every bird of one species in a trip, for renaming them together. */
export function useGroupBirds(key: SightingKey) {
  return useCoreQuery(
    ['journal.groupBirds', key],
    (core) => core.journal.groupBirds(key),
    ['photos'],
    { fleeting: true },
  );
}
