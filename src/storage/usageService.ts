import { weighLibrary } from '@/db/storage';
import type { ServiceContext } from '@/serviceContext';

/** A photo's thumbnail, bird crop and rows. Asking 100,000 small files their size takes too long. */
export const TYPICAL_EXTRA_BYTES = 70_000;

export type StorageUsage = {
  photoCount: number;
  bytes: Record<'photos' | 'models' | 'free', number>;
};

export function createUsageService({ ports, db }: ServiceContext, modelBytes: () => number) {
  const api = {
    async usage(): Promise<StorageUsage> {
      const { photos, originalBytes, previewBytes } = await weighLibrary(db);
      return {
        photoCount: photos,
        bytes: {
          photos: originalBytes + previewBytes + photos * TYPICAL_EXTRA_BYTES,
          models: modelBytes(),
          free: await ports.files.freeBytes(),
        },
      };
    },
  };

  return { api };
}
