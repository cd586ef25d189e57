import { useState } from 'react';

import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ListRefusal, ListReport } from '@/types/seenBefore';

function wordRefusal(refusal: ListRefusal, name: string): string {
  switch (refusal.reason) {
    case 'tooBig':
      return t('seenBefore.refusal.tooBig', { name, limit: formatBytes(refusal.limit) });
    case 'brokenRow':
      return t('seenBefore.refusal.brokenRow', { name, row: refusal.row });
    default:
      return t(`seenBefore.refusal.${refusal.reason}`, { name });
  }
}

/** Choosing a file and clearing the list, with what the last file came to. */
export function useListImport() {
  const { seenBefore } = useCore();
  const { pickers } = useDevice();
  const confirm = useConfirm();
  const [outcome, setOutcome] = useState<{ report?: ListReport; refusal?: string }>({});

  const choose = useAction(async () => {
    const picked = await pickers.document();
    if (!picked) return;
    setOutcome({});
    const result = await seenBefore.importFile(picked);
    setOutcome('report' in result ? result : { refusal: wordRefusal(result.refusal, picked.name) });
  }, t('seenBefore.readFailed'));

  const clear = useAction(async (count: number) => {
    const agreed = await confirm({
      title: t('seenBefore.clearTitle', { count }),
      message: t('seenBefore.clearMessage'),
      confirmLabel: t('seenBefore.clearConfirm'),
      destructive: true,
    });
    if (!agreed) return;
    await seenBefore.clear();
    setOutcome({});
  }, t('common.saveFailed'));

  return { ...outcome, choose, clear, closeReport: () => setOutcome({}) };
}
