import { QueryClient, type Query } from '@tanstack/react-query';

import type { Events, Topic } from '@/events';
import { pause } from '@/utils/pause';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly Topic[] };
  }
}

/** A query rests for as long as it took, within these bounds, to leave the core time to analyse. */
const MIN_REST_MS = 150;
const MAX_REST_MS = 1000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The core is on the phone and says when data changes, so neither network nor age matters.
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/**
 * Reloads each query when one of its topics changes. A lone change shows at once. In a stream of
 * them, every load runs to its end and is followed by a rest, and the last change is never missed.
 */
export function refreshOnChanges(client: QueryClient, core: Pick<Events, 'subscribe'>) {
  const outdated = new Set<Query>();
  const refreshing = new Set<Query>();

  async function refresh(query: Query): Promise<void> {
    refreshing.add(query);
    while (outdated.has(query)) {
      // A load that is under way may have read before the change. Its own screen shows a failure.
      await query.promise?.catch(() => {});
      outdated.delete(query);
      const began = performance.now();
      await client.invalidateQueries({ queryKey: query.queryKey, exact: true });
      const rest = Math.max(MIN_REST_MS, performance.now() - began);
      if (query.isActive()) await pause(Math.min(rest, MAX_REST_MS));
    }
    refreshing.delete(query);
  }

  return core.subscribe((event) => {
    if (event.type !== 'changed') return;
    for (const query of client.getQueryCache().getAll()) {
      if (!query.meta?.topics.some((topic) => event.topics.includes(topic))) continue;
      outdated.add(query);
      if (!refreshing.has(query)) void refresh(query);
    }
  });
}
