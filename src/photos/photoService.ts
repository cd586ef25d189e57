import { listPhotoIds } from '@/db/photos';
import { requeueFailed } from '@/db/queue';
import type { ServiceContext } from '@/serviceContext';
import type { Photo } from '@/types/photo';

import { loadPhotos } from './photoViews';
import { waitingState } from './recordFile';

export function createPhotoService({ ports, db, events }: ServiceContext) {
  const api = {
    /** Every photo's id, in capture order. */
    ids: () => listPhotoIds(db),
    load: (ids: string[]) => loadPhotos(db, ids),
    get: async (id: string): Promise<Photo | null> => (await loadPhotos(db, [id]))[0] ?? null,

    /** Sends failed photos through analysis again. */
    async retry(ids: string[]): Promise<void> {
      await requeueFailed(db, ids, waitingState(ports));
      events.changed('photos');
    },
  };

  return { api };
}
