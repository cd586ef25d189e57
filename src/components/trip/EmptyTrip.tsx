import { ConnectCamera } from '@/components/field/ConnectCamera';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { Trip } from '@/types/trip';

export function EmptyTrip({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  const ended = trip.state === 'ended';
  return (
    <EmptyState
      compact
      testID="trip.empty"
      art="nest"
      title={t('trip.emptyTitle')}
      message={t(ended ? 'trip.emptyEnded' : 'trip.emptyOpen')}
    >
      {ended ? (
        <Button
          variant="outlined"
          icon="file-import"
          label={t('journal.importPhotos')}
          onPress={() => navigation.navigate('Import')}
        />
      ) : (
        <ConnectCamera />
      )}
    </EmptyState>
  );
}
