import type { PhotoRow } from '@/db/photos';
import {
  claimForAnalysis,
  failPicture,
  findNextPending,
  listClaimed,
  listNextPictures,
  putBack,
  resetUnfinished,
} from '@/db/queue';
import { findOpenTrip } from '@/db/trips';
import { waitingState } from '@/photos/recordFile';
import { watchForRush } from '@/photos/rush';
import { saveBirdCrop } from '@/photos/thumbnails';
import type { Picture } from '@/ports/pixels';
import { isDiskFull } from '@/rules/storage';
import type { ServiceContext } from '@/serviceContext';
import type { Position } from '@/types/geometry';
import { allEnded } from '@/utils/allEnded';
import { createWorker, type Worker } from '@/utils/worker';

import type { Analyzer } from './analyzer';
import { cropName, removeStrayCrops } from './crops';
import { createPictureLoader } from './pictureLoader';
import type { SaveFindings } from './saveFindings';
import { createThumbnailer, outline } from './thumbnailer';

type Parts = {
  analyzer: Analyzer;
  hasModels(): boolean;
  saveFindings: SaveFindings;
  uploadsSoFar(): number;
};

/** Works through the pending photos, which SQLite holds, so a restart goes on where it stopped. */
export function createAnalysisQueue(context: ServiceContext, parts: Parts) {
  const { ports, db, transact, events, settings } = context;
  const { analyzer, hasModels, saveFindings, uploadsSoFar } = parts;
  const canAnalyze = () => ports.phone.canAnalyze() && hasModels();
  const pictures = createPictureLoader(ports.pixels);
  const thumbnailer = createThumbnailer(context, { canAnalyze, fail });
  let knownTripId: string | undefined;
  /** After a kill or a failed write, a photo may be claimed with nothing working on it. */
  let mayHaveClaim = true;

  async function regionOf({ lat, lon }: PhotoRow): Promise<Position | null> {
    if (lat === null || lon === null || !settings.current().locationOn) return null;
    const permission = await ports.location.permission();
    return permission === 'denied' || permission === 'blocked' ? null : { lat, lon };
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
        return {
          ...finding,
          id,
          cropPath: await saveBirdCrop(picture, finding, cropName(photo.id, id)),
        };
      }),
    );
  }

  async function analyze(photo: PhotoRow, picture: Picture): Promise<void> {
    const [outlined, birds] = await allEnded([outline(photo, picture), findBirds(photo, picture)]);
    await saveFindings({ photoId: photo.id, picture: outlined, birds });
  }

  /** A retried photo that still cannot be opened keeps its first, more exact reason. */
  async function fail(photo: PhotoRow, error = photo.error ?? 'unreadable'): Promise<void> {
    if (await failPicture(db, photo, error)) events.emit({ type: 'analyzed', photoId: photo.id });
  }

  async function releaseClaims(): Promise<void> {
    for (const id of await listClaimed(db)) await removeStrayCrops(context, id);
    await resetUnfinished(db, waitingState(ports));
    mayHaveClaim = false;
  }

  async function onFailure(photo: PhotoRow, picture: Picture, error: unknown): Promise<void> {
    await removeStrayCrops(context, photo.id);
    const modelsWereDeleted = !hasModels();
    if (modelsWereDeleted) return putBack(db, photo);
    if (isDiskFull(await ports.files.freeBytes())) {
      // Every other photo would fail too, so the queue rests until something changes.
      await putBack(db, photo);
      throw error;
    }
    ports.onError(error);
    await fail(photo, 'analysisFailed');
    // Where making the thumbnail is what failed, that has just been reported.
    await thumbnailer.save(photo, picture).catch(() => undefined);
  }

  /** Never for a trip that was open at launch: models that end the app would end every launch. */
  async function prepareForNewTrip(): Promise<void> {
    const trip = await findOpenTrip(db);
    if (!trip || trip.id === knownTripId) return;
    knownTripId = trip.id;
    await analyzer.prepare?.();
  }

  /** Starts to decode the photos behind this one as they come in, until `loading` has ended. */
  async function decodeAheadDuring(loading: Promise<unknown>, goesAlone: () => boolean) {
    const ahead = createWorker(async () => {
      await pictures.expect(
        await listNextPictures(db, goesAlone() ? 0 : ports.pixels.decodesAhead),
      );
      return false;
    }, ports.onError);
    const stopWatching = events.onChanged(['photos'], ahead.wake);
    await loading;
    stopWatching();
    ahead.wake();
    await ahead.idle();
  }

  async function step(): Promise<boolean> {
    if (mayHaveClaim) await releaseClaims();
    const photo = canAnalyze() && (await findNextPending(db));
    if (!photo) {
      await pictures.expect([]);
      await (canAnalyze() ? prepareForNewTrip() : analyzer.release());
      return false;
    }
    if (!(await transact((tx) => claimForAnalysis(tx, photo), { redoable: true }))) return true;

    const rush = watchForRush(uploadsSoFar);
    const decoding = photo.picturePath ? pictures.open(photo.picturePath) : null;
    const preparing = analyzer.prepare?.();
    // A photo that was cut off before goes alone, so that it is never blamed for another.
    const goesAlone = () => photo.attempts > 0 || rush.isOn();
    await decodeAheadDuring(Promise.allSettled([decoding, preparing]), goesAlone);
    const picture = await decoding;
    if (picture) {
      try {
        await preparing;
        await analyze(photo, picture);
      } catch (error) {
        await onFailure(photo, picture, error);
      } finally {
        picture.release();
      }
    } else await fail(photo);
    events.changed('photos');
    await rush.giveWay();
    return true;
  }

  const worker = createWorker(step, (error) => {
    mayHaveClaim = true;
    ports.onError(error);
  });
  context.onClose(async () => {
    await worker.stop();
    await pictures.expect([]);
    await analyzer.release();
  });

  const hold: Worker['hold'] = (work) => worker.hold(() => thumbnailer.hold(work));

  return {
    hold,
    idle: () => worker.idle().then(thumbnailer.idle),
    wantThumbnail: thumbnailer.want,
    async start(): Promise<void> {
      // A full phone cannot write this, and must open all the same.
      await releaseClaims().catch(ports.onError);
      knownTripId = (await findOpenTrip(db))?.id;
      for (const { wake } of [worker, thumbnailer]) {
        events.onChanged(['photos', 'models', 'trips', 'storage'], wake);
        wake();
      }
    },
  };
}
