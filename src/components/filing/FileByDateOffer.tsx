import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';

import { Offer } from './Offer';

export function FileByDateOffer({ tripId }: { tripId: string }) {
  const { trips } = useCore();
  const toast = useToast();
  const count = useCoreQuery(['trips.strays', tripId], () => trips.strays(tripId), ['trips']).data;
  const file = useAction(async () =>
    toast(t('filing.filed', { count: await trips.fileByDate(tripId) })),
  );

  if (!count) return null;
  return (
    <Offer
      id={`strays ${tripId} ${count}`}
      testID="strays.offer"
      icon="calendar-alt"
      message={t('filing.strays', { count })}
      action={{
        testID: 'strays.file',
        label: t('filing.byDate'),
        busy: file.busy,
        onPress: file.run,
      }}
    />
  );
}
