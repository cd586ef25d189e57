import { BetweenTrips } from '@/components/field/BetweenTrips';
import { CheckLine } from '@/components/field/CheckLine';
import { Feed } from '@/components/field/Feed';
import { ScreenOnNote } from '@/components/field/ScreenOnNote';
import { StorageWarning } from '@/components/field/StorageWarning';
import { TripButton } from '@/components/field/TripButton';
import { TripHeading } from '@/components/field/TripHeading';
import { TripOffers } from '@/components/filing/TripOffers';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { LightPanel } from '@/components/light/LightPanel';
import { useOpenTrip } from '@/hooks/useOpenTrip';
import type { Trip } from '@/types/trip';

function OnTrip({ trip }: { trip: Trip }) {
  return (
    <>
      <StorageWarning />
      <TripHeading trip={trip} />
      <TripOffers tripId={trip.id} />
      <Feed tripId={trip.id} />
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
