import type { ComponentProps } from 'react';

import { Note } from '@/components/kit/Note';
import { offerDeclined } from '@/store/offersSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';

/** A note with an action. Once declined, an offer with the same `id` is not made again. */
export function Offer({ id, ...note }: ComponentProps<typeof Note> & { id: string }) {
  const dispatch = useAppDispatch();
  const declined = useAppSelector((state) => state.offers.declined.includes(id));
  return declined ? null : <Note {...note} onDecline={() => dispatch(offerDeclined(id))} />;
}
