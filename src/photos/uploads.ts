import type { Db } from '@/db/database';
import { renameFile } from '@/db/photoFiles';
import { findPhoto, updatePhoto } from '@/db/photos';
import {
  deleteUpload,
  findOldestUpload,
  insertUpload,
  renameUpload,
  type UploadRow,
} from '@/db/uploads';
import { revise } from '@/firsts/revise';
import { stemOf } from '@/rules/fileNames';
import type { ServiceContext } from '@/serviceContext';
import { allEnded } from '@/utils/allEnded';
import { MINUTE } from '@/utils/time';
import { createWorker } from '@/utils/worker';

import type { Arrival, Outcome } from './arrival';
import { inspectFile } from './inspectFile';
import { originalPath } from './paths';
import { paceFiling } from './rush';

export type Upload = {
  tempPath: string;
  name: string;
  /** The sender gave up on it, so it is kept only if it turns out to be whole. */
  wholeOnly?: boolean;
};

const RETRY_MS = MINUTE;

async function giveName(tx: Db, path: string, name: string): Promise<void> {
  await renameUpload(tx, path, name);
  const photoId = await renameFile(tx, path, name);
  if (!photoId || (await findPhoto(tx, photoId))?.filePath !== path) return;
  // Frames with equal times are ordered by their names.
  await revise(tx, [photoId], () => updatePhoto(tx, photoId, { name, stem: stemOf(name) }));
}

/** Makes what a camera sends safe at once, and hands it to `add` afterwards. */
export function createUploads(
  { ports, db, transact, events, onClose }: ServiceContext,
  add: (arrival: Arrival) => Promise<Outcome>,
) {
  const { files, random, clock } = ports;
  const beingSaved = new Set<string>();
  const passedOver: string[] = [];
  let cancelRetry = () => {};
  let received = 0;
  let skipped = 0;

  /**
   * The file and its row wait for the disk side by side. A kill between them leaves a row with no
   * file, of an upload that was never acknowledged.
   */
  async function save(tempPath: string, upload: UploadRow): Promise<void> {
    try {
      await allEnded([files.move(tempPath, upload.path), insertUpload(db, upload)]);
    } catch (error) {
      await files.remove(upload.path);
      throw error;
    }
  }

  async function file(upload: UploadRow): Promise<void> {
    const settle = (tx: Db) => deleteUpload(tx, upload.id);
    if (!(await files.stat(upload.path))) await settle(db);
    else if ((await add({ ...upload, source: 'ftp', settle })).kind === 'skipped') {
      skipped += 1;
      events.changed('photos');
    }
  }

  function tryAgain(): void {
    passedOver.length = 0;
    worker.wake();
  }

  /** An upload that cannot be filed just now keeps its row, and holds up none behind it. */
  function passOver(id: string, error: unknown): void {
    ports.onError(error);
    passedOver.push(id);
    cancelRetry();
    cancelRetry = clock.alarm(clock.now() + RETRY_MS, tryAgain);
  }

  const worker = createWorker(async () => {
    const upload = await findOldestUpload(db, passedOver);
    if (!upload || beingSaved.has(upload.id)) return false;
    await file(upload).catch((error) => passOver(upload.id, error));
    return true;
  }, ports.onError);
  onClose(() => worker.stop().then(() => cancelRetry()));
  onClose(ports.phone.onWake(tryAgain));
  const uploadsSoFar = () => received;
  const fileSoon = paceFiling(uploadsSoFar, worker.wake);

  return {
    /** Goes on with uploads that an earlier run acknowledged and did not get to. */
    start: worker.wake,
    idle(): Promise<void> {
      worker.wake();
      return worker.idle();
    },
    hold: worker.hold,
    uploadsSoFar,
    /** Uploads since launch that were not photos. */
    skippedUploads: () => skipped,

    /**
     * Resolves, with where the upload lies, once it would survive a kill. Reading and filing follow
     * by themselves, and remove it again if it is a duplicate or no photo.
     */
    async receive({ tempPath, name, wholeOnly }: Upload): Promise<string | null> {
      if (wholeOnly && (await inspectFile(files, { path: tempPath, name }))?.truncated) {
        await files.remove(tempPath);
        return null;
      }
      const id = random.uuid();
      const path = originalPath(id, name);
      beingSaved.add(id);
      try {
        await save(tempPath, { id, name, path, arrivedAt: clock.now() });
        received += 1;
        return path;
      } finally {
        beingSaved.delete(id);
        fileSoon();
      }
    },

    /** Some clients upload under a temporary name and give the real one afterwards. */
    async rename(path: string, name: string): Promise<void> {
      await worker.hold(() => transact((tx) => giveName(tx, path, name)));
      events.changed('photos');
    },
  };
}
