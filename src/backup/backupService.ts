import { hasUnfinishedImport } from '@/db/backup/replace';
import { discardCopies, noteCopies } from '@/db/importJobs';
import { readInstallFact } from '@/db/settings';
import type { Picked } from '@/ports/device';
import type { Sweeper } from '@/removal/sweeper';
import type { ServiceContext } from '@/serviceContext';
import type { Offered } from '@/types/backup';
import { HOUR } from '@/utils/time';
import type { Worker } from '@/utils/worker';

import { checkBackup, type Checked } from './checkBackup';
import { BACKUP_FOLDER, createJobs, MADE_AT_FACT, WORK_FOLDER } from './job';
import { estimateBackup, makeBackup } from './makeBackup';
import { restoreBackup } from './restoreBackup';
import { refuse } from './setback';

type Parts = Record<'imports' | 'intake' | 'queue', Pick<Worker, 'hold'>> & { sweeper: Sweeper };

/** The app that a backup was sent to may go on reading it long after the share sheet has closed. */
export const BACKUP_KEPT_MS = 2 * HOUR;

/** Under this id a picker's copy is noted, like those of an import. */
const PICKED = 'restore';

export function createBackupService(context: ServiceContext, parts: Parts) {
  const { ports, db, transact, events, onClose } = context;
  const { files, clock, onError } = ports;
  const { imports, intake, queue, sweeper } = parts;
  const jobs = createJobs(context);
  let checked: Checked | null = null;
  let cancelExpiry = () => {};

  /** Uploads are still received and imports still started. They are filed afterwards. */
  const atRest: Worker['hold'] = (work) =>
    imports.hold(() => intake.hold(() => queue.hold(() => sweeper.hold(work))));

  function removeInTurn(path: string): void {
    jobs.inTurn(() => files.remove(path)).then(() => events.changed('storage'), onError);
  }

  /** What it cannot remove goes at the next launch. */
  async function dropChecked(): Promise<void> {
    checked = null;
    await files.remove(WORK_FOLDER).catch(onError);
    await transact((tx) => discardCopies(tx, PICKED)).catch(onError);
    sweeper.wake();
  }

  removeInTurn(BACKUP_FOLDER);
  onClose(() => {
    jobs.cancel();
    return jobs.inTurn(async () => cancelExpiry());
  });

  const api = {
    async last() {
      const madeAt = Number(await readInstallFact(db, MADE_AT_FACT));
      return madeAt ? { madeAt, utcOffsetMin: clock.utcOffsetMin(madeAt) } : null;
    },

    progress: async () => jobs.progress(),
    estimate: () => estimateBackup(db),

    make: ({ withCovers }: { withCovers: boolean }) =>
      jobs.run(async (report) => {
        cancelExpiry();
        await dropChecked();
        await files.remove(BACKUP_FOLDER);
        try {
          await report('backingUp', 0);
          // Files that are on their way out may be what leaves no room.
          await sweeper.idle();
          const made = await sweeper.hold(() => makeBackup(context, withCovers, report));
          const expire = () => removeInTurn(made.file.path);
          cancelExpiry = clock.alarm(clock.now() + BACKUP_KEPT_MS, expire);
          return made;
        } catch (error) {
          await files.remove(BACKUP_FOLDER);
          throw error;
        }
      }),

    /** An offer stands until `restore` or `cancel`. */
    check: ({ path, temporary }: Picked) =>
      jobs.run(async (report): Promise<Offered> => {
        await dropChecked();
        try {
          if (temporary) await noteCopies(db, PICKED, [path]);
          if (await hasUnfinishedImport(db)) refuse('importing');
          checked = await checkBackup(context, path, report);
          return { outcome: 'offered', offer: checked.offer };
        } finally {
          if (!checked) await dropChecked();
        }
      }),

    /** Takes up the offer. It gives a new one if photos that would be lost have arrived since. */
    restore: () =>
      jobs.run(async (report) => {
        const agreed = checked ?? refuse('cancelled');
        checked = null;
        try {
          await report('restoring', 0);
          await sweeper.idle();
          const result = await atRest(async () => {
            // Its first photos would be lost and its last ones kept.
            if (await hasUnfinishedImport(db)) refuse('importing');
            return restoreBackup(context, agreed, report);
          });
          if (result.outcome === 'offered') checked = { ...agreed, offer: result.offer };
          return result;
        } finally {
          if (!checked) await dropChecked();
        }
      }),

    /** Stops the work under way, unless a restore is finishing, and turns down an offer. */
    cancel(): Promise<void> {
      jobs.cancel();
      return jobs.inTurn(dropChecked);
    },
  };

  return { api };
}
