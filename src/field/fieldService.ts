import { countWaiting } from '@/db/queue';
import { isStorageLow } from '@/rules/storage';
import type { ServiceContext } from '@/serviceContext';
import type { CameraStatus } from '@/types/camera';

import { loadFeed } from './loadFeed';

type Sources = { cameraStatus(): CameraStatus; skippedUploads(): number };

export function createFieldService({ ports, db, settings }: ServiceContext, sources: Sources) {
  const api = {
    feed: (tripId: string) => loadFeed(db, tripId),

    /** How many photos wait for their score. */
    waiting: () => countWaiting(db),

    async checks() {
      const freeBytes = await ports.files.freeBytes();
      return {
        network: await ports.network.state(),
        camera: sources.cameraStatus(),
        skippedUploads: sources.skippedUploads(),
        storage: { freeBytes, low: isStorageLow(freeBytes) },
        location: settings.current().locationOn
          ? await ports.location.permission()
          : ('off' as const),
      };
    },
  };

  return { api };
}
