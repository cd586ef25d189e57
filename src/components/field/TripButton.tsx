import { Button } from '@/components/kit/Button';
import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n/t';

export function TripButton({ tripOpen }: { tripOpen: boolean }) {
  const core = useCore();
  const device = useDevice();
  const toast = useToast();

  const start = useAction(async () => {
    await core.trips.start();
    device.haptic();
  }, t('field.startFailed'));

  const end = useAction(async () => {
    await core.trips.end();
    device.haptic();
    toast(t('field.ended'));
  }, t('field.endFailed'));

  return tripOpen ? (
    <Button
      testID="field.endTrip"
      size="main"
      variant="outlined"
      icon="stop"
      label={t('field.endTrip')}
      busy={end.busy}
      onPress={end.run}
    />
  ) : (
    <Button
      testID="field.startTrip"
      size="main"
      icon="play"
      label={t('field.startTrip')}
      busy={start.busy}
      onPress={start.run}
    />
  );
}
