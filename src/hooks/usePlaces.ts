import { useCoreQuery } from './useCoreQuery';

export function usePlaces() {
  return useCoreQuery(['places.list'], (core) => core.places.list(), ['places']);
}

/** Where the phone is, or why that is not known. */
export function useHere(enabled = true) {
  return useCoreQuery(['location.here'], (core) => core.location.here(), ['location', 'settings'], {
    enabled,
  });
}
