import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/routes';

import { useIsShown } from './useIsShown';

/** Goes back once the thing that the screen is about no longer exists. */
export function useLeaveWhenGone(query: { data: unknown; isStale: boolean }): void {
  const navigation = useAppNavigation();
  // Only on fresh data, since what was deleted can come back with an Undo or a backup.
  const gone = useIsShown() && query.data === null && !query.isStale;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [navigation, gone]);
}
