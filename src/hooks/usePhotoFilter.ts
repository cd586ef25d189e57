import { useMemo } from 'react';

import { photosFiltered } from '@/store/journalSlice';
import { useAppDispatch, useAppSelector } from '@/store/store';
import type { PhotoFilter } from '@/types/photoFilter';

/** The filter of a trip's Photos tab. */
export function usePhotoFilter(tripId: string) {
  const dispatch = useAppDispatch();
  const kept = useAppSelector((state) => state.journal.filter);
  const filter = useMemo(() => (kept.tripId === tripId ? kept : { tripId }), [kept, tripId]);
  const setFilter = (next: PhotoFilter) => void dispatch(photosFiltered({ ...next, tripId }));
  return { filter, setFilter };
}
