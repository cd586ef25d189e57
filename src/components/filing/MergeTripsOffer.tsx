import { useMergeTrips } from '@/hooks/useMergeTrips';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';

import { Offer } from './Offer';

export function MergeTripsOffer({ tripId }: { tripId: string }) {
  const { neighbours, merge } = useMergeTrips(tripId);
  const other = neighbours.data?.find(({ close }) => close);
  if (!other) return null;
  return (
    <Offer
      id={`merge ${[tripId, other.trip.id].sort().join(' ')}`}
      testID="merge.offer"
      icon="link"
      title={t('filing.mergeOfferTitle')}
      message={t(`filing.mergeOffer.${other.side}`, { name: tripTitle(other.trip) })}
      action={{
        testID: 'merge.accept',
        label: t('filing.merge'),
        busy: merge.busy,
        onPress: () => merge.run(other.trip.id),
      }}
    />
  );
}
