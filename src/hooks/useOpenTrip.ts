import { useCoreQuery } from './useCoreQuery';

/** Its data is the active or stand-by trip, or null. */
export function useOpenTrip() {
  return useCoreQuery(['trips.open'], (core) => core.trips.open(), ['trips']);
}
