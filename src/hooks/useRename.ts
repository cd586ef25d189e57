import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import type { Correction } from '@/culling/corrections';
import { t } from '@/i18n/t';

import { useAction } from './useAction';
import { useUndoToast } from './useUndoToast';

/** Null is "not a bird". */
export type NewName = { taxonId: number; commonName: string } | null;

/** Corrects a name, asking first if a confirmed lifer would go, and offers to undo it. */
export function useRename(onRenamed?: (name: NewName) => void) {
  const core = useCore();
  const confirm = useConfirm();
  const tell = useUndoToast({ atTop: true });

  async function mayGoAhead(correction: Correction): Promise<boolean> {
    const lost = await core.names.preview(correction);
    if (lost.length === 0) return true;
    return confirm({
      title: t('naming.loseLiferTitle', { names: lost.map((one) => one.commonName).join(', ') }),
      message: t('naming.loseLifer'),
      confirmLabel: t('naming.loseLiferConfirm'),
      destructive: true,
    });
  }

  return useAction(async (detectionIds: string[], name: NewName) => {
    const correction = { detectionIds, taxonId: name?.taxonId ?? null };
    if (!(await mayGoAhead(correction))) return;
    const way = await core.names.correct(correction);
    const outcome = name ? t('naming.renamed', { name: name.commonName }) : t('naming.removed');
    tell(outcome, () => core.names.undo(way));
    onRenamed?.(name);
  }, t('naming.failed'));
}
