import { ConnectCamera } from '@/components/field/ConnectCamera';
import { ImportButton } from '@/components/import/ImportButton';
import { EmptyState } from '@/components/kit/EmptyState';
import { t } from '@/i18n/t';
import type { Trip } from '@/types/trip';

export function EmptyTrip({ trip }: { trip: Trip }) {
  const ended = trip.state === 'ended';
  return (
    <EmptyState
      compact
      testID="trip.empty"
      art="nest"
      title={t('trip.emptyTitle')}
      message={t(ended ? 'trip.emptyEnded' : 'trip.emptyOpen')}
    >
      {ended ? <ImportButton /> : <ConnectCamera />}
    </EmptyState>
  );
}
