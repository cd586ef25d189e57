import { useState } from 'react';

import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';

/**
 * Runs what the user asked for. `run` never rejects: it shows a failure in a toast, and resolves
 * to whether the action went through.
 */
export function useAction<Args extends unknown[]>(
  act: (...args: Args) => Promise<unknown>,
  failure: string = t('common.actionFailed'),
) {
  const toast = useToast();
  const [running, setRunning] = useState(0);

  async function run(...args: Args): Promise<boolean> {
    setRunning((count) => count + 1);
    try {
      await act(...args);
      return true;
    } catch (error) {
      console.warn(failure, error);
      toast(failure, { tone: 'error' });
      return false;
    } finally {
      setRunning((count) => count - 1);
    }
  }

  return { run, busy: running > 0 };
}
