import { DrizzleQueryError } from 'drizzle-orm';

import type { Db } from '@/db/database';
import { discardFiles } from '@/db/discards';
import {
  findNextFile,
  recordVerdict,
  sampleImportFiles,
  type ImportFile,
  type Verdict,
} from '@/db/importFiles';
import { findPhoto } from '@/db/photos';
import { inspectFile, previewSuffices, type Inspected } from '@/photos/inspectFile';
import type { Intake } from '@/photos/intake';
import { recognize } from '@/photos/matchFile';
import { originalPath, previewPath } from '@/photos/paths';
import { hasGoodPicture } from '@/photos/recordFile';
import { MAX_FILE_BYTES, roomFor } from '@/rules/storage';
import type { ServiceContext } from '@/serviceContext';
import type { FileError, ImportJob, Obstacle } from '@/types/import';

/** A file that intake can take from `path` without waiting on the card. */
type Fetched = { file: Inspected; path: string };

/** How many of a job's files are looked for, to tell a deleted file from a pulled card. */
const PROBES = 8;

const failed = (error: FileError): Verdict => ({ outcome: 'failed', error });

/** Damage is reported whatever became of the file. A RAW without a preview is not damaged. */
function judged({ fault }: Inspected, verdict: Verdict): Verdict {
  return fault && fault !== 'noPreview' ? { ...failed(fault), photoId: verdict.photoId } : verdict;
}

/** Takes one file of an import from its source to intake. */
export function createFileTaker({ ports, db, transact }: ServiceContext, intake: Intake) {
  const { files, clock } = ports;

  const fits = async (bytes: number) => bytes <= roomFor(await files.freeBytes());
  const find = (path: string | null) => (path ? files.stat(path).catch(() => null) : null);
  const isThere = async ({ path, size }: ImportFile) => (await find(path))?.size === size;

  async function isSourceGone(entry: ImportFile): Promise<boolean> {
    for (const probe of [entry, ...(await sampleImportFiles(db, entry.jobId, PROBES))]) {
      if (await isThere(probe)) return false;
    }
    return true;
  }

  async function removeStored({ fileId, name }: ImportFile): Promise<void> {
    await files.remove(originalPath(fileId, name));
    await files.remove(previewPath(fileId));
  }

  /** The verdict on a file that need not be copied. */
  async function passOver(job: ImportJob, entry: ImportFile, file: Inspected) {
    const known = await recognize(db, files, file);
    const photo = known && (await findPhoto(db, known.photoId));
    if (!photo) return null;
    if (entry.spare && hasGoodPicture(photo)) return { outcome: 'leftOut' as const };
    const asPreview = job.previewsOnly && previewSuffices(file) && photo.picturePath !== null;
    const isHere = known.copy === 'kept' || (known.copy === 'gone' && asPreview);
    const duplicate = { outcome: 'duplicate', photoId: photo.id, tripId: photo.tripId } as const;
    return isHere ? judged(file, duplicate) : null;
  }

  /** The move makes the copy durable: the user may format the card as soon as the import ends. */
  async function copyIn({ fileId, name }: ImportFile, file: Inspected): Promise<string> {
    const [partial, path] = [intake.tempPath(), originalPath(fileId, name)];
    try {
      await files.copy(file.path, partial);
      if ((await files.stat(partial))?.size !== file.size) throw new Error(`${name} was cut off.`);
      await files.move(partial, path);
      return path;
    } catch (error) {
      await files.remove(partial);
      throw error;
    }
  }

  async function fetchFile(
    job: ImportJob,
    entry: ImportFile,
  ): Promise<Fetched | Verdict | Obstacle> {
    if (!entry.path) return failed(entry.error ?? 'missing');
    const found = await find(entry.path);
    if (found?.size !== entry.size && (await isSourceGone(entry))) return 'sourceMissing';
    if (!found) return failed('missing');
    if (found.size > MAX_FILE_BYTES) return failed('tooLarge');

    const file = await inspectFile(files, { path: entry.path, name: entry.name });
    if (!file) return { outcome: 'skipped' };
    const verdict = await passOver(job, entry, file);
    if (verdict) return verdict;

    const copies = !(job.previewsOnly && previewSuffices(file));
    const previewBytes = (file.format === 'raw' && file.facts?.preview?.length) || 0;
    if (!(await fits(previewBytes + (copies ? file.size : 0)))) return 'noRoom';
    return { file, path: copies ? await copyIn(entry, file) : file.path };
  }

  /** After an error: a full phone or a pulled card stops the job, and anything else one file. */
  async function diagnose(entry: ImportFile, error: FileError): Promise<Verdict | Obstacle> {
    await removeStored(entry);
    if (await isSourceGone(entry)) return 'sourceMissing';
    return (await fits(entry.size)) ? failed(error) : 'noRoom';
  }

  async function settle(tx: Db, entry: ImportFile, verdict: Verdict): Promise<void> {
    await recordVerdict(tx, entry, verdict);
    if (entry.temporary && entry.path) await discardFiles(tx, [entry.path]);
  }

  async function handOver(job: ImportJob, entry: ImportFile, { file, path }: Fetched) {
    try {
      await intake.add({
        id: entry.fileId,
        name: entry.name,
        path,
        modifiedAt: file.modifiedAt,
        source: job.source,
        importId: job.id,
        previewsOnly: job.previewsOnly,
        arrivedAt: clock.now(),
        settle: (tx, { kind, ...photo }) =>
          settle(tx, entry, judged(file, { outcome: kind, ...photo })),
      });
      return null;
    } catch (error) {
      // Once the file is recorded, what is stored belongs to a photo.
      if ((await findNextFile(db, job.id))?.position !== entry.position) throw error;
      const isOwnFault = path !== file.path || error instanceof DrizzleQueryError;
      if (isOwnFault) ports.onError(error);
      return diagnose(entry, isOwnFault ? 'notSaved' : 'cannotOpen');
    }
  }

  return {
    /** Removes what an attempt that never ended has written. */
    removeStored,

    /** Settles the file, or leaves it waiting and says what stands in the way. */
    async take(job: ImportJob, entry: ImportFile): Promise<Obstacle | null> {
      const fetched = await fetchFile(job, entry).catch((error) => {
        // A failing database stops the job, since it is no fault of the file.
        if (error instanceof DrizzleQueryError) throw error;
        return diagnose(entry, 'cannotOpen');
      });
      const isReady = typeof fetched === 'object' && 'file' in fetched;
      const open = isReady ? await handOver(job, entry, fetched) : fetched;
      if (open === null || typeof open === 'string') return open;
      await transact((tx) => settle(tx, entry, open));
      return null;
    },
  };
}
