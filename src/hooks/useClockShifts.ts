import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { shiftWords } from '@/i18n/clockWords';
import { t } from '@/i18n/t';
import type { BodyRange, ClockShift } from '@/types/cameraClock';

import { useAction } from './useAction';

/** Shifting a camera's times, by its offer or by hand. Each says what it did and offers Undo. */
export function useClockShifts() {
  const { cameraClock } = useCore();
  const toast = useToast();
  const failure = t('cameraClock.failed');

  const undo = useAction(async (shiftId: string) => {
    await cameraClock.undo(shiftId);
    toast(t('cameraClock.undone'));
  }, failure);

  function report(made: ClockShift | null): void {
    if (!made) return;
    toast(t('cameraClock.shifted', { count: made.photos, shift: shiftWords(made.shiftMs) }), {
      action: { label: t('common.undo'), onPress: () => undo.run(made.id) },
    });
  }

  const accept = useAction((tripId: string) => cameraClock.accept(tripId).then(report), failure);
  const shift = useAction(
    (range: BodyRange, shiftMs: number) => cameraClock.shift(range, shiftMs).then(report),
    failure,
  );

  return { accept, shift, undo };
}
