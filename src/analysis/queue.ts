import { findPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import {
  claimForAnalysis,
  failPicture,
  listNextPending,
  listNextWithoutThumb,
  resetUnfinished,
} from '@/db/queue';
import { waitingState } from '@/photos/recordFile';
import { saveBirdCrop, saveThumbnail } from '@/photos/thumbnails';
import type { Picture } from '@/ports/pixels';
import type { ServiceContext } from '@/serviceContext';
import type { Position } from '@/types/geometry';
import type { PhotoError } from '@/types/photo';
import { createWorker } from '@/utils/worker';

import type { Analyzer } from './analyzer';
import { createPictureLoader } from './pictureLoader';
import type { SaveFindings } from './saveFindings';

type Parts = { analyzer: Analyzer; hasModels(): boolean; saveFindings: SaveFindings };

/**
 * Works through the pending photos, which SQLite holds, so a restart goes on where it stopped.
 * Where analysis cannot run yet, photos still get their thumbnails.
 */
export function createAnalysisQueue(context: ServiceContext, parts: Parts) {
  const { ports, db, events, settings } = context;
  const { analyzer, hasModels, saveFindings } = parts;
  const pictures = createPictureLoader(ports.pixels);

  async function regionOf({ lat, lon }: PhotoRow): Promise<Position | null> {
    if (lat === null || lon === null || !settings.current().locationOn) return null;
    const permission = await ports.location.permission();
    return permission === 'denied' || permission === 'blocked' ? null : { lat, lon };
  }

  async function outline(photo: PhotoRow, picture: Picture) {
    const { width, height } = picture;
    return { width, height, thumbPath: await saveThumbnail(picture, photo.id) };
  }

  async function saveOutline(photo: PhotoRow, picture: Picture): Promise<void> {
    const outlined = await outline(photo, picture);
    await updatePhoto(db, photo.id, outlined);
    // Its trip may have been deleted while the thumbnail was made.
    if (!(await findPhoto(db, photo.id))) await ports.files.remove(outlined.thumbPath);
  }

  async function findBirds(photo: PhotoRow, picture: Picture) {
    const findings = await analyzer.analyze({
      id: photo.id,
      name: photo.name,
      picture,
      takenAt: photo.takenAt,
      dated: photo.cameraTime !== null,
      position: await regionOf(photo),
      focusPoint: photo.focusPoint,
    });
    return Promise.all(
      findings.map(async (finding) => {
        const id = ports.random.uuid();
        return { ...finding, id, cropPath: await saveBirdCrop(picture, finding, id) };
      }),
    );
  }

  async function analyze(photo: PhotoRow, picture: Picture): Promise<void> {
    const work = [outline(photo, picture), findBirds(photo, picture)] as const;
    // Both must have let go of the picture before a failure of either releases it.
    await Promise.allSettled(work);
    const [outlined, birds] = await Promise.all(work);
    await saveFindings({ photoId: photo.id, picture: outlined, birds });
  }

  async function fail(photo: PhotoRow, error: PhotoError): Promise<void> {
    if (await failPicture(db, photo, error)) events.emit({ type: 'analyzed', photoId: photo.id });
  }

  async function step(): Promise<boolean> {
    const canAnalyze = ports.phone.canAnalyze() && hasModels();
    if (!canAnalyze) await analyzer.release();
    const [photo, next] = await (canAnalyze ? listNextPending(db) : listNextWithoutThumb(db));
    if (!photo) {
      await pictures.drop();
      return false;
    }
    if (canAnalyze && !(await claimForAnalysis(db, photo))) return true;

    const picture = photo.picturePath
      ? await pictures.open(photo.picturePath, next?.picturePath)
      : null;
    try {
      // A retried photo that still cannot be opened keeps its first, more exact reason.
      if (!picture) await fail(photo, photo.error ?? 'unreadable');
      else if (canAnalyze) await analyze(photo, picture);
      else await saveOutline(photo, picture);
    } catch (error) {
      const modelsWereDeleted = canAnalyze && !hasModels();
      if (modelsWereDeleted) {
        await resetUnfinished(db, waitingState(ports));
      } else {
        ports.onError(error);
        await fail(photo, 'analysisFailed');
      }
    } finally {
      picture?.release();
    }
    events.changed('photos');
    return true;
  }

  const worker = createWorker(step, ports.onError);
  context.onClose(async () => {
    await worker.stop();
    await pictures.drop();
    await analyzer.release();
  });

  return {
    idle: worker.idle,
    hold: worker.hold,
    async start(): Promise<void> {
      await resetUnfinished(db, waitingState(ports));
      events.onChanged(['photos', 'models'], worker.wake);
      worker.wake();
    },
  };
}
