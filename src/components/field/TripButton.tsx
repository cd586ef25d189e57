import { Button } from '@/components/kit/Button';
import { useTripControls } from '@/hooks/useTripControls';
import { t } from '@/i18n/t';

export function TripButton({ tripOpen }: { tripOpen: boolean }) {
  const { start, end } = useTripControls();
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
