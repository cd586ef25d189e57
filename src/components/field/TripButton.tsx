import { Button } from '@/components/kit/Button';
import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';

/** Start and End share a place, so the second half of a double tap must not undo the first. */
const outlastDoubleTap = () => new Promise((resolve) => setTimeout(resolve, 400));

export function TripButton({ tripOpen }: { tripOpen: boolean }) {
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

  return tripOpen ? (
    <Button
      testID="field.endTrip"
      size="main"
      variant="outlined"
      icon="stop"
      label={t('field.endTrip')}
      busy={end.busy}
      disabled={start.busy}
      onPress={end.run}
    />
  ) : (
    <Button
      testID="field.startTrip"
      size="main"
      icon="play"
      label={t('field.startTrip')}
      busy={start.busy}
      disabled={end.busy}
      onPress={start.run}
    />
  );
}
