import { findPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import { findNextWithoutThumb, MOST_INTERRUPTIONS, setOutline } from '@/db/queue';
import { saveThumbnail } from '@/photos/thumbnails';
import type { Picture } from '@/ports/pixels';
import type { ServiceContext } from '@/serviceContext';
import type { PhotoError } from '@/types/photo';
import { createWorker } from '@/utils/worker';

/** About two screens of tiles. Older wishes have been scrolled past. */
const MOST_WANTED = 48;

type Parts = { canAnalyze(): boolean; fail(photo: PhotoRow, error?: PhotoError): Promise<void> };

export async function outline({ id }: PhotoRow, picture: Picture) {
  const { width, height } = picture;
  return { width, height, thumbPath: await saveThumbnail(picture, id) };
}

/**
 * Analysis makes a thumbnail from the decode that it needs anyway. This makes the others: all of
 * them where analysis cannot run, and otherwise those of waiting photos that are on a screen.
 */
export function createThumbnailer(context: ServiceContext, { canAnalyze, fail }: Parts) {
  const { ports, db, events } = context;
  const wanted: string[] = [];
  let isFirstOfLaunch = true;

  async function save(photo: PhotoRow, picture: Picture): Promise<void> {
    const outlined = await outline(photo, picture);
    await setOutline(db, photo, outlined);
    // Its trip may have been deleted while the thumbnail was made.
    if (!(await findPhoto(db, photo.id))) await ports.files.remove(outlined.thumbPath);
  }

  async function make(photo: PhotoRow, picturePath: string): Promise<void> {
    const picture = await ports.pixels.open(picturePath).catch(() => null);
    if (picture) await save(photo, picture).finally(picture.release);
    else if (!canAnalyze()) await fail(photo);
  }

  /** A picture too large for the phone ends the app, and is the first in line at every launch. */
  async function makeWarily(photo: PhotoRow, picturePath: string): Promise<void> {
    const { id, attempts } = photo;
    if (attempts >= MOST_INTERRUPTIONS) return fail(photo, 'interrupted');
    await updatePhoto(db, id, { attempts: attempts + 1 });
    await make(photo, picturePath).finally(() => updatePhoto(db, id, { attempts }));
  }

  async function step(): Promise<boolean> {
    const id = wanted.shift();
    if (!id && canAnalyze()) return false;
    const photo = await (id ? findPhoto(db, id) : findNextWithoutThumb(db));
    if (!photo?.picturePath || photo.thumbPath || photo.analysisState === 'failed')
      return id !== undefined;

    await (isFirstOfLaunch && !canAnalyze() ? makeWarily : make)(photo, photo.picturePath);
    isFirstOfLaunch = false;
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
