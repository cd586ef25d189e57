import { useToast, type ToastOptions } from '@/context/ToastContext';
import { t } from '@/i18n/t';

import { useAction } from './useAction';

/** Says what was done, and offers to undo it. */
export function useUndoToast(place: Pick<ToastOptions, 'atTop'> = {}) {
  const toast = useToast();
  const { run } = useAction((undo: () => Promise<unknown>) => undo(), t('common.undoFailed'));
  return (message: string, undo: () => Promise<unknown>) =>
    toast(message, { ...place, action: { label: t('common.undo'), onPress: () => run(undo) } });
}
