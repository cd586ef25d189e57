import { useState } from 'react';

import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import type { LifeSpecies } from '@/types/lifeList';

import { useAction } from './useAction';
import { useUndoToast } from './useUndoToast';

/** In its usual place, a toast's Undo would lie over the next lifer's Confirm. */
const AT_TOP = { atTop: true };

export type Verdicts = ReturnType<typeof useVerdicts>;

/** Confirm and Dismiss with their Undo, and Reopen. `cheers` counts the confirmations made. */
export function useVerdicts() {
  const { firsts } = useCore();
  const device = useDevice();
  const toast = useToast();
  const [cheers, setCheers] = useState(0);
  const failed = t('common.saveFailed');
  const tell = useUndoToast(AT_TOP);

  function cheer(message: string, taxonIds: number[]): void {
    device.haptic();
    setCheers((count) => count + 1);
    tell(message, () => firsts.unconfirm(taxonIds));
  }

  const confirm = useAction(async ({ taxonId, commonName: name }: LifeSpecies) => {
    if (await firsts.confirm(taxonId)) cheer(t('lifeList.confirmed', { name }), [taxonId]);
  }, failed);

  const confirmAllSure = useAction(async () => {
    const ids = await firsts.confirmAllSure();
    if (ids.length > 0) cheer(t('lifeList.confirmedAll', { count: ids.length }), ids);
  }, failed);

  const dismiss = useAction(async ({ taxonId, commonName: name }: LifeSpecies) => {
    const way = await firsts.dismiss(taxonId);
    if (way) tell(t('lifeList.wasDismissed', { name }), () => firsts.undoDismiss(way));
  }, failed);

  const reopen = useAction(async ({ taxonId, commonName: name }: LifeSpecies) => {
    if (await firsts.reopen(taxonId)) toast(t('lifeList.reopened', { name }), AT_TOP);
  }, failed);

  return { confirm, confirmAllSure, dismiss, reopen, cheers };
}
