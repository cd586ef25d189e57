import { MINUTE } from '@/utils/time';

import { useCoreQuery } from './useCoreQuery';
import { useNow } from './useNow';

/** The light as it is this minute. */
export function useLight() {
  const now = useNow();
  const minute = Math.floor((now ?? 0) / MINUTE) * MINUTE;
  return useCoreQuery(
    ['light.at', minute],
    (core) => core.light.at(minute),
    ['location', 'places', 'settings'],
    { enabled: now !== undefined, keepPrevious: true, fleeting: true },
  );
}
