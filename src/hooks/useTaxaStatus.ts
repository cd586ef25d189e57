import { useCoreQuery } from './useCoreQuery';

/** The list in use and its reviews, which come and go with the photos of a retired species. */
export function useTaxaStatus() {
  return useCoreQuery(['taxa.status'], (core) => core.taxa.status(), ['taxa', 'photos']);
}
