import { findPhoto, type PhotoRow } from '@/db/photos';
import { findNextWithoutThumb, setOutline } from '@/db/queue';
import { saveThumbnail } from '@/photos/thumbnails';
import type { Picture } from '@/ports/pixels';
import type { ServiceContext } from '@/serviceContext';
import { createWorker } from '@/utils/worker';

/** About two screens of tiles. Older wishes have been scrolled past. */
const MOST_WANTED = 48;

type Parts = { canAnalyze(): boolean; onUnreadable(photo: PhotoRow): Promise<void> };

export async function outline({ id }: PhotoRow, picture: Picture) {
  const { width, height } = picture;
  return { width, height, thumbPath: await saveThumbnail(picture, id) };
}

/**
 * Analysis makes a thumbnail from the decode that it needs anyway. This makes the others: all of
 * them where analysis cannot run, and otherwise those of waiting photos that are on a screen.
 */
export function createThumbnailer(context: ServiceContext, { canAnalyze, onUnreadable }: Parts) {
  const { ports, db, events } = context;
  const wanted: string[] = [];

  async function save(photo: PhotoRow, picture: Picture): Promise<void> {
    const outlined = await outline(photo, picture);
    await setOutline(db, photo, outlined);
    // Its trip may have been deleted while the thumbnail was made.
    if (!(await findPhoto(db, photo.id))) await ports.files.remove(outlined.thumbPath);
  }

  async function step(): Promise<boolean> {
    const id = wanted.shift();
    if (!id && canAnalyze()) return false;
    const photo = await (id ? findPhoto(db, id) : findNextWithoutThumb(db));
    if (!photo?.picturePath || photo.thumbPath) return id !== undefined;

    const picture = await ports.pixels.open(photo.picturePath).catch(() => null);
    if (picture) await save(photo, picture).finally(picture.release);
    else if (!canAnalyze()) await onUnreadable(photo);
    events.changed('photos');
    return true;
  }

  const worker = createWorker(step, ports.onError);
  context.onClose(worker.stop);

  return {
    ...worker,
    save,
    async want(photoId: string): Promise<void> {
      if (wanted.push(photoId) > MOST_WANTED) wanted.shift();
      worker.wake();
    },
  };
}
