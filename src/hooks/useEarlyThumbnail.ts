import { useEffect } from 'react';

import { useCore } from '@/context/CoreContext';
import type { Photo } from '@/types/photo';
import { SECOND } from '@/utils/time';

/** A frame that is analysed sooner than this is not worth decoding twice. */
const PATIENCE_MS = SECOND;

type Shown = Pick<Photo, 'id' | 'thumbPath' | 'analysisState'>;

/** Asks for the thumbnail of a photo that stays on the screen while it waits behind others. */
export function useEarlyThumbnail({ id, thumbPath, analysisState }: Shown): void {
  const core = useCore();
  const lacksOne = analysisState === 'pending' && thumbPath === null;
  useEffect(() => {
    if (!lacksOne) return;
    const timer = setTimeout(() => void core.photos.wantThumbnail(id), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [core, id, lacksOne]);
}
