import { listLatestFrames } from '@/db/feed';
import { countWaiting } from '@/db/queue';
import { loadPhotos } from '@/photos/photoViews';
import { foldFeed } from '@/rules/feed';
import { isStorageLow } from '@/rules/storage';
import type { ServiceContext } from '@/serviceContext';
import type { CameraStatus } from '@/types/camera';
import type { Photo } from '@/types/photo';

/** One photo, or a burst shown by its best frame. */
export type FeedRow = { key: string; frames: number; photo: Photo };

type Sources = { cameraStatus(): CameraStatus; skippedUploads(): number };

/** The feed shows what just arrived; the trip's own screen has the rest. */
const FEED_ROWS = 30;
const FEED_FRAMES = 400;

export function createFieldService({ ports, db, settings }: ServiceContext, sources: Sources) {
  const api = {
    async feed(tripId: string): Promise<FeedRow[]> {
      const groups = foldFeed(await listLatestFrames(db, tripId, FEED_FRAMES)).slice(0, FEED_ROWS);
      const shown = await loadPhotos(
        db,
        groups.map((group) => group.bestId),
      );
      return groups.flatMap(({ key, frameIds, bestId }) => {
        const photo = shown.find(({ id }) => id === bestId);
        return photo ? { key, frames: frameIds.length, photo } : [];
      });
    },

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
