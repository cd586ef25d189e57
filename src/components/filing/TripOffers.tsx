import type { Trip } from '@/types/trip';

import { CameraClockOffer } from './CameraClockOffer';
import { FileByDateOffer } from './FileByDateOffer';
import { MergeTripsOffer } from './MergeTripsOffer';

/** What the app has noticed about a trip's times, and would put right if asked. Mostly nothing. */
export function TripOffers({ trip }: { trip: Trip }) {
  if (trip.isDemo) return null;
  return (
    <>
      <CameraClockOffer tripId={trip.id} />
      <FileByDateOffer tripId={trip.id} />
      <MergeTripsOffer tripId={trip.id} />
    </>
  );
}
