import type { ComponentProps } from 'react';

import type { Note } from '@/components/kit/Note';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { useAction } from '@/hooks/useAction';
import { useClockShifts } from '@/hooks/useClockShifts';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useMergeTrips } from '@/hooks/useMergeTrips';
import { cameraName, shiftAmount } from '@/i18n/clockWords';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';

/** A note with an action. Once declined, an offer with the same `id` is not made again. */
export type Offer = ComponentProps<typeof Note> & { id: string };

export function useClockOffer(tripId: string): Offer | null {
  const { accept } = useClockShifts();
  const { data: offer } = useCoreQuery(
    ['cameraClock.offer', tripId],
    (core) => core.cameraClock.offer(tripId),
    ['trips'],
  );
  if (!offer) return null;
  return {
    id: `clock ${tripId} ${offer.cameraModel} ${offer.cameraSerial}`,
    testID: 'clock.offer',
    tone: 'warning',
    icon: 'clock',
    title: t(offer.shiftMs < 0 ? 'cameraClock.ahead' : 'cameraClock.behind', {
      camera: cameraName(offer),
      amount: shiftAmount(offer.shiftMs),
    }),
    message: t('cameraClock.offer'),
    action: {
      testID: 'clock.accept',
      label: t('cameraClock.accept'),
      busy: accept.busy,
      onPress: () => accept.run(tripId),
    },
  };
}

export function useFileByDateOffer(tripId: string): Offer | null {
  const { trips } = useCore();
  const toast = useToast();
  const count = useCoreQuery(['trips.strays', tripId], () => trips.strays(tripId), ['trips']).data;
  const file = useAction(async () =>
    toast(t('filing.filed', { count: await trips.fileByDate(tripId) })),
  );
  if (!count) return null;
  return {
    id: `strays ${tripId} ${count}`,
    testID: 'strays.offer',
    icon: 'calendar-alt',
    message: t('filing.strays', { count }),
    action: {
      testID: 'strays.file',
      label: t('filing.byDate'),
      busy: file.busy,
      onPress: file.run,
    },
  };
}

export function useMergeOffer(tripId: string): Offer | null {
  const { neighbours, merge } = useMergeTrips(tripId);
  const other = neighbours.data?.find(({ close }) => close);
  if (!other) return null;
  return {
    id: `merge ${[tripId, other.trip.id].sort().join(' ')}`,
    testID: 'merge.offer',
    icon: 'link',
    title: t('filing.mergeOfferTitle'),
    message: t(`filing.mergeOffer.${other.side}`, { name: tripTitle(other.trip) }),
    action: {
      testID: 'merge.accept',
      label: t('filing.merge'),
      busy: merge.busy,
      onPress: () => merge.run(other.trip.id),
    },
  };
}
