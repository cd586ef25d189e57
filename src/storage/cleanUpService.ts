import { findRemovable, letFilesGo } from '@/db/cleanUp';
import type { Sweeper } from '@/removal/sweeper';
import type { ServiceContext } from '@/serviceContext';
import type { CleanUpPlan, CleanUpScope, Freed } from '@/types/cleanUp';
import { chunksOf } from '@/utils/collections';

/** A small transaction needs little room on a full phone, and keeps no upload waiting. */
const PHOTOS_AT_A_TIME = 2000;

export function createCleanUpService(context: ServiceContext, sweeper: Sweeper) {
  const { ports, db, transact, events } = context;

  const api = {
    async plan(scope: CleanUpScope): Promise<CleanUpPlan> {
      return { scope, ...(await findRemovable(db, scope, ports.clock.now())) };
    },

    /**
     * Takes no photo that the user was not shown, and none that has become a keeper since. The
     * files themselves follow in the background.
     */
    async run({ scope, photoIds }: CleanUpPlan): Promise<Freed> {
      const freed = { photos: 0, bytes: 0 };
      try {
        for (const batch of chunksOf(photoIds, PHOTOS_AT_A_TIME)) {
          const { photos, bytes } = await transact(async (tx) => {
            const found = await findRemovable(tx, scope, ports.clock.now(), batch);
            await letFilesGo(tx, found.photoIds);
            return found;
          });
          freed.photos += photos;
          freed.bytes += bytes;
          sweeper.wake();
        }
      } finally {
        events.changed('photos', 'storage');
      }
      return freed;
    },
  };

  return { api };
}
