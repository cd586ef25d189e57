import type { Db } from '@/db/database';
import { discardFiles } from '@/db/discards';
import { renameFile } from '@/db/photoFiles';
import { findPhoto } from '@/db/photos';
import { deleteUpload, findOldestUpload, insertUpload } from '@/db/uploads';
import type { Sweeper } from '@/removal/sweeper';
import type { ServiceContext } from '@/serviceContext';
import type { Filing } from '@/trips/filing';
import type { PhotoSource } from '@/types/photo';
import { createSerial } from '@/utils/serial';
import { createWorker } from '@/utils/worker';

import { inspectFile, previewSuffices, type Inspected } from './inspectFile';
import { matchFile, type Match } from './matchFile';
import { INCOMING_FOLDER, originalPath, previewPath } from './paths';
import { readUprightPreview } from './reader/embeddedJpeg';
import { createRecorder, hasGoodPicture } from './recordFile';

export type Outcome =
  | { kind: 'skipped' }
  | { kind: 'added' | 'joined' | 'duplicate'; photoId: string; tripId: string | null };

export type Arrival = {
  /** Names the stored copy. Doing an arrival again after a kill overwrites it, leaving no litter. */
  id: string;
  name: string;
  path: string;
  source: PhotoSource;
  arrivedAt: number;
  /** Of the source file, where `path` is a copy. */
  modifiedAt?: number | null;
  /** The same for every file of one import, so that the trips it makes grow with it. */
  importId?: string;
  /** Keep only the embedded JPEG of a RAW. */
  previewsOnly?: boolean;
  /** Runs in the transaction that records the outcome, so the caller's books never disagree. */
  settle(tx: Db, outcome: Outcome): Promise<void>;
};

export type Upload = {
  tempPath: string;
  name: string;
  /** The sender gave up on it, so it is kept only if it turns out to be whole. */
  wholeOnly?: boolean;
};

export type Intake = Awaited<ReturnType<typeof createIntake>>;

/** The one way in for photos, from the camera link and from imports alike. */
export async function createIntake(context: ServiceContext, filing: Filing, sweeper: Sweeper) {
  const { ports, db, transact, events } = context;
  const { files, random, clock } = ports;
  const record = createRecorder(ports, filing);
  // One file at a time, or two copies arriving together would not see each other.
  const inTurn = createSerial();
  let skippedUploads = 0;

  /** A RAW that joins a photo with a good picture needs no preview of its own. */
  async function needsPicture(match: Match): Promise<boolean> {
    if (match.kind !== 'sibling') return true;
    const photo = await findPhoto(db, match.photoId);
    return !photo || !hasGoodPicture(photo) || match.replaces !== null;
  }

  async function store({ id, name, previewsOnly }: Arrival, file: Inspected, match: Match) {
    const extracts = file.format === 'raw' && (await needsPicture(match));
    const preview =
      extracts && file.facts ? await readUprightPreview(file.bytes, file.facts) : null;
    if (preview) await files.write(previewPath(id), preview);
    const dispensable = previewsOnly && previewSuffices(file) && (preview || !extracts);
    const original = dispensable ? null : originalPath(id, name);
    if (original && original !== file.path) await files.copy(file.path, original);
    const picture = file.format === 'raw' ? preview && previewPath(id) : original;
    return { originalPath: original, picturePath: picture, previewBytes: preview?.length ?? null };
  }

  async function settleUnstored(arrival: Arrival, outcome: Outcome): Promise<Outcome> {
    await transact((tx) => arrival.settle(tx, outcome));
    await files.remove(originalPath(arrival.id, arrival.name));
    return outcome;
  }

  async function take(arrival: Arrival): Promise<Outcome> {
    const inspected = await inspectFile(files, arrival);
    if (!inspected) return settleUnstored(arrival, { kind: 'skipped' });
    const { source, modifiedAt = inspected.modifiedAt } = arrival;
    const file = { ...inspected, modifiedAt };

    const match = await matchFile(db, files, file, source === 'ftp');
    if (match.kind === 'duplicate') {
      const tripId = (await findPhoto(db, match.photoId))?.tripId ?? null;
      return settleUnstored(arrival, { ...match, tripId });
    }

    const paths = await store(arrival, file, match);
    const { outcome, fresh, obsolete } = await transact(async (tx) => {
      const { photoId, tripId, ...rest } = await record(tx, { ...arrival, ...paths, file, match });
      const result = { kind: match.kind === 'new' ? 'added' : 'joined', photoId, tripId } as const;
      await arrival.settle(tx, result);
      await discardFiles(tx, rest.obsolete);
      return { outcome: result, ...rest };
    });
    if (fresh) events.emit({ type: 'saved', photoId: outcome.photoId });
    events.changed('photos', 'trips', 'storage');
    if (obsolete.length > 0) sweeper.wake();
    return outcome;
  }

  const add = (arrival: Arrival) => inTurn(() => take(arrival));

  const uploadWorker = createWorker(async () => {
    const upload = await findOldestUpload(db);
    if (!upload) return false;
    const settle = (tx: Db) => deleteUpload(tx, upload.id);
    // A file that the system has lost must not hold up those behind it.
    if (!(await files.stat(upload.path))) await settle(db);
    else if ((await add({ ...upload, source: 'ftp', settle })).kind === 'skipped') {
      skippedUploads += 1;
      events.changed('photos');
    }
    return true;
  }, ports.onError);

  await files.remove(INCOMING_FOLDER);
  context.onClose(uploadWorker.stop);

  return {
    add,
    /** Goes on with uploads that an earlier run acknowledged and did not get to. */
    start: uploadWorker.wake,
    idle: uploadWorker.idle,
    /** Uploads since launch that were not photos. */
    skippedUploads: () => skippedUploads,
    tempPath: () => `${INCOMING_FOLDER}/${random.uuid()}`,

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
      await files.move(tempPath, path);
      try {
        await insertUpload(db, { id, name, path, arrivedAt: clock.now() });
      } catch (error) {
        await files.remove(path);
        throw error;
      }
      uploadWorker.wake();
      return path;
    },

    /** Some clients upload under a temporary name and give the real one afterwards. */
    async rename(path: string, name: string): Promise<void> {
      await uploadWorker.idle();
      await transact((tx) => renameFile(tx, path, name));
      events.changed('photos');
    },
  };
}
