import { Note } from '@/components/kit/Note';
import { offerDeclined } from '@/store/offersSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';

import { useClockOffer, useFileByDateOffer, useMergeOffer, type Offer } from './useOffers';

/** One at a time, so that offers never push the birds off the screen. */
function FirstOffer({ of: offers }: { of: (Offer | null)[] }) {
  const dispatch = useAppDispatch();
  const declined = useAppSelector((state) => state.offers.declined);
  const offer = offers.find((one) => one && !declined.includes(one.id));
  if (!offer) return null;
  return <Note {...offer} onDecline={() => dispatch(offerDeclined(offer.id))} />;
}

type Props = { tripId: string };

/** What the app has noticed about a trip's times. Each fix can settle the ones after it. */
export function TripOffers({ tripId }: Props) {
  const offers = [useClockOffer(tripId), useFileByDateOffer(tripId), useMergeOffer(tripId)];
  return <FirstOffer of={offers} />;
}

export function FileByDateOffer({ tripId }: Props) {
  return <FirstOffer of={[useFileByDateOffer(tripId)]} />;
}
