import { findPhoto, listWithPicture } from '@/db/photos';
import { saveShrunk } from '@/photos/thumbnails';
import { toPixels } from '@/rules/boxes';
import { CLOSE_UP_SIDE } from '@/rules/zoom';
import type { ServiceContext } from '@/serviceContext';
import type { CloseUpRequest } from '@/types/culling';
import type { Box } from '@/types/geometry';
import { createSerial } from '@/utils/serial';

/** A cache. It is emptied at launch. */
export const CLOSE_UPS_FOLDER = 'closeUps';
export const MOST_CLOSE_UPS = 48;

type CloseUp = { photoId: string; path: string };

/**
 * Cuts parts of photos out at their own resolution, since an image view shrinks a large picture as
 * it decodes it. They are cut one at a time, because a decoded frame can take 180 MB.
 */
export function createCloseUps({ ports, db, events, onClose }: ServiceContext) {
  const { files, pixels, random } = ports;
  const inTurn = createSerial();
  /** The least recently used comes first. */
  const kept = new Map<string, CloseUp>();

  inTurn(() => files.remove(CLOSE_UPS_FOLDER)).catch(ports.onError);
  onClose(() => inTurn(async () => {}));
  onClose(events.onChanged(['storage'], () => void inTurn(dropOrphans).catch(ports.onError)));

  async function cut(picturePath: string, region: Box): Promise<string | null> {
    const picture = await pixels.open(picturePath).catch(() => null);
    if (!picture) return null;
    const path = `${CLOSE_UPS_FOLDER}/${random.uuid()}.jpg`;
    return saveShrunk(picture, toPixels(region, picture), CLOSE_UP_SIDE, path).finally(() =>
      picture.release(),
    );
  }

  async function drop(entries: [string, CloseUp][]): Promise<void> {
    for (const [key, { path }] of entries) {
      kept.delete(key);
      await files.remove(path);
    }
  }

  async function keep(key: string, closeUp: CloseUp): Promise<void> {
    kept.delete(key);
    kept.set(key, closeUp);
    await drop([...kept].slice(0, -MOST_CLOSE_UPS));
  }

  /** No part of a deleted photo stays behind. */
  async function dropOrphans(): Promise<void> {
    if (kept.size === 0) return;
    const left = await listWithPicture(
      db,
      [...kept.values()].map(({ photoId }) => photoId),
    );
    await drop([...kept].filter(([, { photoId }]) => !left.includes(photoId)));
  }

  /** Null when the photo has no picture that can be read. */
  return ({ photoId, region }: CloseUpRequest): Promise<string | null> =>
    inTurn(async () => {
      const photo = await findPhoto(db, photoId);
      if (!photo?.picturePath) return null;
      const key = JSON.stringify([photo.picturePath, region]);
      const path = kept.get(key)?.path ?? (await cut(photo.picturePath, region));
      if (path) await keep(key, { photoId, path });
      return path;
    });
}
