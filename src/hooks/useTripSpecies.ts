import { useCoreQuery } from './useCoreQuery';

export function useTripSpecies(tripId: string) {
  return useCoreQuery(['journal.species', tripId], (core) => core.journal.species(tripId), [
    'photos',
    'lifeList',
  ]);
}
