import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { CleanUpPlan, CleanUpScope } from '@/types/cleanUp';

import { useAction } from './useAction';
import { useCoreQuery } from './useCoreQuery';

export function useCleanUpPlan(scope: CleanUpScope) {
  return useCoreQuery(
    ['cleanUp.plan', scope],
    (core) => core.cleanUp.plan(scope),
    ['photos', 'trips', 'lifeList'],
    { fleeting: true },
  );
}

/** Says what would go, asks, and then removes it. */
export function useCleanUp(onFreed: () => void) {
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async (plan: CleanUpPlan) => {
    const lines = [t('cleanUp.consequence', { size: formatBytes(plan.bytes) })];
    if (plan.scope.kind === 'oldTrips' && plan.unculledTrips > 0) {
      lines.unshift(t('cleanUp.unculled', { count: plan.unculledTrips }));
    }
    const agreed = await confirm({
      title: t('cleanUp.question', { count: plan.photos }),
      message: lines.join('\n\n'),
      confirmLabel: t('cleanUp.remove'),
      destructive: true,
    });
    if (!agreed) return;
    const { bytes } = await core.cleanUp.run(plan);
    onFreed();
    toast(t('cleanUp.freed', { size: formatBytes(bytes) }));
  }, t('cleanUp.failed'));
}
