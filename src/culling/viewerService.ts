import { listUsualSizes } from '@/db/burstPhotos';
import { findFocusMap, listMarks } from '@/db/viewer';
import { loadPhotos } from '@/photos/photoViews';
import type { ServiceContext } from '@/serviceContext';
import type { ViewerPhoto } from '@/types/culling';

import { createCloseUps } from './closeUps';

export function createViewerService(context: ServiceContext) {
  const { db } = context;

  const api = {
    /** By id, with null for a photo that is gone. */
    async photos(ids: string[]): Promise<Record<string, ViewerPhoto | null>> {
      const photos = await loadPhotos(db, ids);
      const sizes = await listUsualSizes(
        db,
        photos.flatMap((photo) => photo.burstId ?? []),
      );
      const byId = Object.fromEntries<ViewerPhoto | null>(ids.map((id) => [id, null]));
      for (const photo of photos) {
        const own = sizes.filter((size) => size.burstId === photo.burstId);
        const detections = photo.detections.map((bird) => ({
          ...bird,
          usual: own.find((size) => size.taxonId === bird.taxonId) ?? null,
        }));
        byId[photo.id] = { ...photo, detections };
      }
      return byId;
    },

    marks: (ids: string[]) => listMarks(db, ids),
    focusMap: (detectionId: string) => findFocusMap(db, detectionId),
    closeUp: createCloseUps(context),
  };

  return { api };
}
