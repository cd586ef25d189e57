import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useMarkDesk } from '@/context/MarkDeskContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import type { BurstScope } from '@/types/culling';
import type { MarkChange } from '@/types/photo';

import { useAction } from './useAction';
import { useUndoToast } from './useUndoToast';

export function countPlan(plan: MarkChange[]) {
  const picks = plan.filter((change) => change.mark === 'pick').length;
  return { picks, rejects: plan.length - picks };
}

/** "Pick the best, reject the rest" for a screen with no Undo button of its own, so it asks first. */
export function usePickBest() {
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();
  const desk = useMarkDesk();

  const tell = useUndoToast();

  async function undo(way: MarkChange[]): Promise<void> {
    await core.marks.set(way);
    // The toast outlives its screen, so the viewer may be showing these photos by now.
    desk.clear();
  }

  return useAction(async (scope: BurstScope) => {
    const plan = await core.bursts.planPickBest(scope);
    if (plan.length === 0) return toast(t('bursts.nothing'));
    const agreed = await confirm({
      title: t('bursts.question', countPlan(plan)),
      message: t('bursts.explanation'),
      confirmLabel: t('bursts.confirm', { count: plan.length }),
    });
    if (!agreed) return;
    const way = await core.marks.set(plan);
    tell(t('bursts.done', countPlan(plan)), () => undo(way));
  }, t('common.saveFailed'));
}
