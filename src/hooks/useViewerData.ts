import type { Photo } from '@/types/photo';

import { useCoreQuery } from './useCoreQuery';

export function useViewerPhotos(ids: string[]) {
  return useCoreQuery(['viewer.photos', ids], (core) => core.viewer.photos(ids), ['photos'], {
    keepPrevious: true,
    fleeting: true,
  });
}

/** The burst that a photo belongs to or interrupts. Its frames share one query. */
export function useBurstOf(photo: Pick<Photo, 'id' | 'burstId'> | null, taxonId?: number) {
  const { data } = useCoreQuery(
    ['bursts.around', 'any frame of', photo?.burstId ?? photo?.id, taxonId],
    async (core) => photo && core.bursts.around(photo.id, taxonId),
    ['photos'],
    { fleeting: true },
  );
  return data ?? null;
}

export function useFocusMap(detectionId: string) {
  const load = useCoreQuery(
    ['viewer.focusMap', detectionId],
    (core) => core.viewer.focusMap(detectionId),
    [],
    { fleeting: true },
  );
  return load.data ?? null;
}
