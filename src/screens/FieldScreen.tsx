import { CheckLine } from '@/components/field/CheckLine';
import { ConnectCamera } from '@/components/field/ConnectCamera';
import { Feed } from '@/components/field/Feed';
import { ScoresWaiting } from '@/components/field/ScoresWaiting';
import { ScreenOnNote } from '@/components/field/ScreenOnNote';
import { StorageWarning } from '@/components/field/StorageWarning';
import { TripButton } from '@/components/field/TripButton';
import { TripHeading } from '@/components/field/TripHeading';
import { TripOffers } from '@/components/filing/TripOffers';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { LightPanel } from '@/components/light/LightPanel';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import { t } from '@/i18n/t';
import type { Trip } from '@/types/trip';

function OnTrip({ trip }: { trip: Trip }) {
  return (
    <>
      <StorageWarning />
      <TripHeading trip={trip} />
      <TripOffers trip={trip} />
      <Feed tripId={trip.id} />
    </>
  );
}

function BetweenTrips() {
  return (
    <>
      <ScoresWaiting />
      <ConnectCamera />
      <EmptyState
        compact
        testID="field.noTrip"
        art="bird"
        title={t('field.noTripTitle')}
        message={t('field.noTrip')}
      />
    </>
  );
}

export function FieldScreen() {
  const openTrip = useOpenTrip();
  return (
    <Screen
      testID="field.screen"
      footer={openTrip.data !== undefined && <TripButton tripOpen={openTrip.data !== null} />}
    >
      {!openTrip.isPending && <LightPanel onTrip={!!openTrip.data} />}
      <CheckLine />
      <ScreenOnNote />
      <Loaded query={openTrip}>
        {(trip) => (trip ? <OnTrip trip={trip} /> : <BetweenTrips />)}
      </Loaded>
    </Screen>
  );
}
