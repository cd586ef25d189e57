import type { Db } from '@/db/database';
import { insertImportFiles, listImportFiles, type ImportFile } from '@/db/importFiles';
import { deleteJob, discardCopies, insertJob, listUnseenJobs, noteCopies } from '@/db/importJobs';
import type { Picked, Selection } from '@/ports/device';
import type { Sweeper } from '@/removal/sweeper';
import { findAgain, queueShots, type QueuedFile } from '@/rules/cardFiles';
import { estimateImport, type Inventory } from '@/rules/importSize';
import type { ServiceContext } from '@/serviceContext';
import type { Filing } from '@/trips/filing';
import type { CardFile, FileFailure, ImportOptions, ImportScan } from '@/types/import';
import type { ImportSource } from '@/types/photo';

import { listPicked, type Listing } from './listPicked';
import { survey } from './survey';

type Draft = Listing & { source: ImportSource; inventory: Inventory };

export const copiesAmong = (picked: Picked[]) =>
  picked.filter((one) => one.temporary).map((copy) => copy.path);

/** Picking a card anew, instead of resuming its import, must not leave two. */
async function deleteSupersededJobs(tx: Db, photos: CardFile[]): Promise<void> {
  for (const { id, state } of await listUnseenJobs(tx)) {
    if (state !== 'paused' && state !== 'failed') continue;
    const waiting = (await listImportFiles(tx, id)).filter((file) => file.outcome === null);
    if (!findAgain(waiting, photos).includes(null)) await deleteJob(tx, id);
  }
}

/** Holds what was picked while the user decides. A scan's id becomes its job's. */
export function createDrafts(context: ServiceContext, filing: Filing, sweeper: Sweeper) {
  const { ports, db, transact } = context;
  const drafts = new Map<string, Draft>();

  async function discard(id: string): Promise<void> {
    await transact((tx) => discardCopies(tx, id));
    sweeper.wake();
  }

  function rowsFor(jobId: string, failures: FileFailure[], queue: QueuedFile[]): ImportFile[] {
    const unread = { name: '', path: null, size: 0, temporary: false, spare: false };
    const waiting = { jobId, interruptions: 0, outcome: null, error: null, photoId: null };
    return [...failures, ...queue].map((file, position) => ({
      ...unread,
      ...waiting,
      ...file,
      position,
      fileId: ports.random.uuid(),
    }));
  }

  return {
    /** Null when more was picked than one import takes. */
    async scan(source: ImportSource, selection: Selection): Promise<ImportScan | null> {
      const { picked, unavailable = [] } = selection;
      const id = ports.random.uuid();
      await noteCopies(db, id, copiesAmong(picked));
      const listing = await listPicked(ports.files, picked);
      if (!listing) {
        await discard(id);
        return null;
      }
      const { photos, skipped, failures } = listing;
      for (const name of unavailable) failures.push({ relativePath: name, error: 'notDownloaded' });
      const { inventory, outlook } = await survey(context, filing, photos);
      drafts.set(id, { ...listing, source, inventory });
      const isFolder = picked.length === 1 && picked[0]?.path !== photos[0]?.path;
      const folderName = (isFolder && picked[0]?.name) || null;
      const counts = { files: photos.length, skipped, failed: failures.length };
      return { id, source, folderName, ...counts, ...outlook };
    },

    async estimate(id: string, options: ImportOptions) {
      const draft = drafts.get(id);
      return draft ? estimateImport(draft.inventory, options, await ports.files.freeBytes()) : null;
    },

    /** Lets go of a scan. One that has become a job is left alone. */
    async discard(id: string): Promise<void> {
      if (drafts.delete(id)) await discard(id);
    },

    async saveAsJob(id: string, { pairs, previewsOnly }: ImportOptions): Promise<void> {
      const draft = drafts.get(id);
      if (!draft) throw new Error('These files have to be picked again.');
      const { source, skipped, failures } = draft;
      const rows = rowsFor(id, failures, queueShots(draft.inventory.shots, pairs));
      const total = rows.filter((file) => !file.spare).length;
      // Taken out first, so that leaving the screen meanwhile cannot discard its copies.
      drafts.delete(id);
      try {
        await transact(async (tx) => {
          await deleteSupersededJobs(tx, draft.photos);
          await insertJob(tx, { id, source, total, skipped, previewsOnly, state: 'running' });
          await insertImportFiles(tx, rows);
        });
      } catch (error) {
        drafts.set(id, draft);
        throw error;
      }
    },
  };
}
