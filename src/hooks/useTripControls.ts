import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { t } from '@/i18n/t';
import { pause } from '@/utils/pause';

import { useAction } from './useAction';

/** Start and End share a place, so the second half of a double tap must not undo the first. */
const outlastDoubleTap = () => pause(400);

export function useTripControls() {
  const core = useCore();
  const device = useDevice();
  const toast = useToast();

  const start = useAction(async () => {
    await core.trips.start();
    device.haptic();
    await outlastDoubleTap();
  }, t('field.startFailed'));

  const end = useAction(async () => {
    await core.trips.end();
    device.haptic();
    toast(t('field.ended'));
    await outlastDoubleTap();
  }, t('field.endFailed'));

  return { start, end };
}
