import { useQuery } from '@tanstack/react-query';

import { useCore } from '@/context/CoreContext';
import { SECOND } from '@/utils/time';

import { useIsShown } from './useIsShown';

/** The core's clock, read again at intervals. Undefined until the first reading. */
export function useNow(): number | undefined {
  const core = useCore();
  return useQuery({
    queryKey: ['clock.now'],
    queryFn: () => core.clock.now(),
    meta: { topics: ['trips'] },
    enabled: useIsShown(),
    staleTime: 0,
    refetchInterval: 15 * SECOND,
  }).data;
}
