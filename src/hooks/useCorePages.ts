import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';

import { useCore } from '@/context/CoreContext';
import type { Core } from '@/core';
import type { Topic } from '@/events';

import type { CoreQueryOptions } from './useCoreQuery';
import { useIsShown } from './useIsShown';

const joinPages = <Item>({ pages }: InfiniteData<Item[], number>) => pages.flatMap((page) => page);

/** `useCoreQuery` for a long list. `data` holds the items so far, and a short page is the last. */
export function useCorePages<Item>(
  key: QueryKey,
  load: (core: Core, page: { offset: number; limit: number }) => Promise<Item[]>,
  topics: readonly Topic[],
  { enabled = true, keepPrevious, pageSize = 60 }: CoreQueryOptions & { pageSize?: number } = {},
) {
  const core = useCore();
  const shown = useIsShown();
  const { data, isError, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(core, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length < pageSize ? null : offset + pageSize),
    select: joinPages<Item>,
    meta: { topics },
    enabled: enabled && shown,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });

  async function loadMore(): Promise<void> {
    if (!hasNextPage) return;
    // Waits for a refresh that is under way, since cancelling it would lose the change.
    if (isFetching) await refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  return { data, isError, refetch, loadMore };
}
