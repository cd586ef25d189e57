import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import type { TripSummary } from '@/types/journal';

import { useAction } from './useAction';
import { useModelStatus } from './useModelStatus';

/** Sends a trip through the current models again, after asking. */
export function useScoreAgain({ trip, photos }: TripSummary) {
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();
  const models = useModelStatus().data;

  const { run } = useAction(async () => {
    const agreed = await confirm({
      title: t('journal.scoreAgainTitle'),
      message: t('journal.scoreAgainMessage'),
      confirmLabel: t('journal.scoreAgain'),
    });
    if (!agreed) return;
    await core.analysis.redo(trip.id);
    toast(t('journal.scoringAgain'));
  });

  const hasModels = !!models?.installed && models.state !== 'unsupported';
  return { run, offered: hasModels && photos > 0 && !trip.isDemo };
}
