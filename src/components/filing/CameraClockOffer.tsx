import { useClockShifts } from '@/hooks/useClockShifts';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { cameraName, shiftAmount } from '@/i18n/clockWords';
import { t } from '@/i18n/t';

import { Offer } from './Offer';

export function CameraClockOffer({ tripId }: { tripId: string }) {
  const { accept } = useClockShifts();
  const { data: offer } = useCoreQuery(
    ['cameraClock.offer', tripId],
    (core) => core.cameraClock.offer(tripId),
    ['trips'],
  );

  if (!offer) return null;
  return (
    <Offer
      id={`clock ${tripId} ${offer.cameraModel} ${offer.cameraSerial}`}
      testID="clock.offer"
      tone="warning"
      icon="clock"
      title={t(offer.shiftMs < 0 ? 'cameraClock.ahead' : 'cameraClock.behind', {
        camera: cameraName(offer),
        amount: shiftAmount(offer.shiftMs),
      })}
      message={t('cameraClock.offer')}
      action={{
        testID: 'clock.accept',
        label: t('cameraClock.accept'),
        busy: accept.busy,
        onPress: () => accept.run(tripId),
      }}
    />
  );
}
