import { useCallback, useEffect, type ReactNode } from 'react';

import { Breakdown } from '@/components/kit/AppFrame';
import { useCore } from '@/context/CoreContext';
import { settingsFailed, settingsLoaded } from '@/store/settingsSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';

/** Holds the screens back until the settings say which comes first, and keeps their copy fresh. */
export function StartupGate({ children }: { children: ReactNode }) {
  const core = useCore();
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.settings.status);

  const load = useCallback(() => {
    core.settings.get().then(
      (settings) => dispatch(settingsLoaded(settings)),
      () => dispatch(settingsFailed()),
    );
  }, [core, dispatch]);

  useEffect(() => {
    load();
    return core.subscribe((event) => {
      if (event.type === 'changed' && event.topics.includes('settings')) load();
    });
  }, [core, load]);

  if (status === 'failed') return <Breakdown onRetry={load} />;
  return status === 'ready' ? children : null;
}
