import { useCore } from '@/context/CoreContext';
import { t } from '@/i18n/t';
import { saveEnded, saveStarted, selectSettings } from '@/store/settingsSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';
import type { Settings } from '@/types/settings';

import { useAction } from './useAction';

/** A change shows at once. If the core cannot save it, it is taken back with a message. */
export function useSettings() {
  const core = useCore();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  const save = useAction(async (change: Partial<Settings>) => {
    let saved: Settings | null = null;
    dispatch(saveStarted(change));
    try {
      saved = await core.settings.update(change);
    } finally {
      dispatch(saveEnded(saved));
    }
  }, t('common.saveFailed'));

  return { settings, update: save.run };
}
