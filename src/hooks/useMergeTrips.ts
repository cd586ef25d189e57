import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';

import { useAction } from './useAction';
import { useCoreQuery } from './useCoreQuery';

/** The trips that this one can be merged with, and the merge, which asks first. */
export function useMergeTrips(tripId: string) {
  const { trips } = useCore();
  const confirm = useConfirm();
  const toast = useToast();
  const neighbours = useCoreQuery(['trips.neighbours', tripId], () => trips.neighbours(tripId), [
    'trips',
  ]);

  const merge = useAction(async (otherId: string) => {
    const agreed = await confirm({
      title: t('filing.mergeQuestion'),
      message: t('filing.mergeEffect'),
      confirmLabel: t('filing.merge'),
    });
    const merged = agreed && (await trips.merge(tripId, otherId));
    if (merged) toast(t('filing.merged', { name: tripTitle(merged) }));
  }, t('filing.mergeFailed'));

  return { neighbours, merge };
}
