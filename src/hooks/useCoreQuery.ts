import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import { useCore } from '@/context/CoreContext';
import type { Core } from '@/core';
import type { Topic } from '@/events';

import { useIsShown } from './useIsShown';

export type CoreQueryOptions = {
  enabled?: boolean;
  /** Goes on showing the last key's data while a new key loads, as a filter or search should. */
  keepPrevious?: boolean;
  /** Forgotten as soon as nothing shows it, for keys that change with every frame or letter. */
  fleeting?: boolean;
  /** Stays fresh behind other screens too. */
  always?: boolean;
};

/** Reads from the core, and again whenever one of the topics changes while the screen shows. */
export function useCoreQuery<Data>(
  key: QueryKey,
  load: (core: Core) => Promise<Data>,
  topics: readonly Topic[],
  { enabled = true, keepPrevious, fleeting, always = false }: CoreQueryOptions = {},
) {
  const core = useCore();
  const shown = useIsShown();
  return useQuery({
    queryKey: key,
    queryFn: () => load(core),
    meta: { topics },
    enabled: enabled && (shown || always),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...(fleeting && { gcTime: 0 }),
  });
}
