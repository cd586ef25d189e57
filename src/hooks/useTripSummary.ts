import { useCoreQuery, type CoreQueryOptions } from './useCoreQuery';

/** Its data is null once the trip is gone. */
export function useTripSummary(tripId: string, options?: CoreQueryOptions) {
  return useCoreQuery(
    ['journal.summary', tripId],
    (core) => core.journal.summary(tripId),
    ['trips', 'photos', 'lifeList'],
    options,
  );
}
