import { useCorePages } from './useCorePages';
import { useCoreQuery } from './useCoreQuery';

export function useLifeCounts() {
  return useCoreQuery(['lifeList.counts'], (core) => core.lifeList.counts(), ['lifeList']);
}

export function useLifeRows() {
  return useCoreQuery(['lifeList.rows'], (core) => core.lifeList.rows(), ['lifeList']);
}

export function useLifeGlance(taxonId: number) {
  return useCoreQuery(
    ['lifeList.glance', taxonId],
    (core) => core.lifeList.glance(taxonId),
    ['lifeList'],
    { fleeting: true },
  );
}

/** Any new frame can change how sure a lifer is, and which birds a correction renames. */
export function usePendingLifers(pageSize: number, taxonId?: number) {
  return useCorePages(
    ['lifeList.pending', pageSize, taxonId],
    (core, page) => core.lifeList.pending({ ...page, taxonId }),
    ['lifeList', 'photos'],
    { pageSize },
  );
}

/** Its data is the ids of the matching species, best first, or null with nothing to search for. */
export function useLifeSearch(query: string) {
  return useCoreQuery(
    ['lifeList.search', query],
    async (core) => (query ? core.lifeList.search(query) : null),
    ['lifeList'],
    { keepPrevious: true, fleeting: true },
  );
}
