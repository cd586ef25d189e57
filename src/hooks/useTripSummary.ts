import { useCoreQuery } from './useCoreQuery';

/** Its data is null once the trip is gone. */
export function useTripSummary(tripId: string) {
  return useCoreQuery(['journal.summary', tripId], (core) => core.journal.summary(tripId), [
    'trips',
    'photos',
    'lifeList',
  ]);
}
