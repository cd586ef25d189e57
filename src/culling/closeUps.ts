import { toPixels } from '@/analysis/onnx/regions';
import { findPhoto } from '@/db/photos';
import { saveShrunk } from '@/photos/thumbnails';
import { CLOSE_UP_SIDE } from '@/rules/zoom';
import type { ServiceContext } from '@/serviceContext';
import type { CloseUpRequest } from '@/types/culling';
import type { Box } from '@/types/geometry';
import { createSerial } from '@/utils/serial';

/** A cache. It is emptied at launch. */
export const CLOSE_UPS_FOLDER = 'closeUps';
export const MOST_CLOSE_UPS = 48;

/**
 * Cuts parts of photos out at their own resolution, since an image view shrinks a large picture as
 * it decodes it. They are cut one at a time, because a decoded frame can take 180 MB.
 */
export function createCloseUps({ ports, db, onClose }: ServiceContext) {
  const { files, pixels, random } = ports;
  const inTurn = createSerial();
  /** The least recently used comes first. */
  const kept = new Map<string, string>();

  inTurn(() => files.remove(CLOSE_UPS_FOLDER)).catch(ports.onError);
  onClose(() => inTurn(async () => {}));

  async function cut(picturePath: string, region: Box): Promise<string | null> {
    const picture = await pixels.open(picturePath).catch(() => null);
    if (!picture) return null;
    const path = `${CLOSE_UPS_FOLDER}/${random.uuid()}.jpg`;
    return saveShrunk(picture, toPixels(region, picture), CLOSE_UP_SIDE, path).finally(() =>
      picture.release(),
    );
  }

  async function keep(key: string, path: string): Promise<void> {
    kept.delete(key);
    kept.set(key, path);
    for (const [oldKey, oldPath] of [...kept].slice(0, -MOST_CLOSE_UPS)) {
      kept.delete(oldKey);
      await files.remove(oldPath);
    }
  }

  /** Null when the photo has no picture that can be read. */
  return ({ photoId, region }: CloseUpRequest): Promise<string | null> =>
    inTurn(async () => {
      const photo = await findPhoto(db, photoId);
      if (!photo?.picturePath) return null;
      const key = JSON.stringify([photo.picturePath, region]);
      const path = kept.get(key) ?? (await cut(photo.picturePath, region));
      if (path) await keep(key, path);
      return path;
    });
}
