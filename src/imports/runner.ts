import { findNextFile, updateImportFile } from '@/db/importFiles';
import {
  changeJob,
  deleteJob,
  deleteOldImports,
  discardCopies,
  findRunningJob,
  listUnseenJobs,
} from '@/db/importJobs';
import type { Intake } from '@/photos/intake';
import type { Sweeper } from '@/removal/sweeper';
import type { ServiceContext } from '@/serviceContext';
import type { ImportJob, Obstacle } from '@/types/import';
import { createSerial } from '@/utils/serial';
import { createWorker } from '@/utils/worker';

import { fileDamagedWithNeighbours } from './fileDamaged';
import { createFileTaker } from './takeFile';

type Parts = { intake: Intake; sweeper: Sweeper; onComplete(jobId: string): void };

/** A file that is next each time the app ends may be what takes it down. */
const MOST_INTERRUPTIONS = 3;

/** Works through the running imports a file at a time. SQLite holds their place. */
export function createRunner(context: ServiceContext, { intake, sweeper, onComplete }: Parts) {
  const { ports, db, transact, events } = context;
  const taker = createFileTaker(context, intake);
  const inTurn = createSerial();

  async function complete({ id }: ImportJob): Promise<void> {
    await transact(async (tx) => {
      await fileDamagedWithNeighbours(tx, id);
      await changeJob(tx, id, ['running', 'paused'], { state: 'complete' });
      await discardCopies(tx, id);
    });
    sweeper.wake();
    onComplete(id);
  }

  async function advance(job: ImportJob): Promise<Obstacle | null> {
    try {
      const file = await findNextFile(db, job.id);
      if (!file) await complete(job);
      const obstacle = file && (await taker.take(job, file));
      if (obstacle) await changeJob(db, job.id, ['running'], { state: 'paused', obstacle });
      if (file?.temporary) sweeper.wake();
      return obstacle;
    } catch (error) {
      ports.onError(error);
      await changeJob(db, job.id, ['running'], { state: 'failed' });
      return null;
    } finally {
      events.changed('imports');
    }
  }

  async function step(): Promise<boolean> {
    const job = await findRunningJob(db);
    if (job) await advance(job);
    return job !== null;
  }

  async function clearUpLastRun(): Promise<void> {
    await transact(deleteOldImports);
    const running = await findRunningJob(db);
    // A job that was paused a moment before the app ended had a file under way too.
    for (const { id } of await listUnseenJobs(db)) {
      const file = await findNextFile(db, id);
      if (!file) continue;
      await taker.removeStored(file);
      if (id !== running?.id) continue;
      const interruptions = file.interruptions + 1;
      const givenUp = { path: null, error: 'interrupted' } as const;
      const change = interruptions < MOST_INTERRUPTIONS ? { interruptions } : givenUp;
      await updateImportFile(db, file, change);
    }
  }

  const worker = createWorker(() => inTurn(step), ports.onError);
  context.onClose(() => Promise.all([worker.stop(), inTurn(async () => {})]));
  // On a disk so full that not even the pause could be saved, the job still counts as running.
  context.onClose(ports.phone.onWake(worker.wake));

  return {
    wake: worker.wake,
    idle: worker.idle,
    hold: worker.hold,

    /** Goes on with what was running when the app last ended. */
    async start(): Promise<void> {
      // A full phone cannot write this, and must open all the same.
      await clearUpLastRun().catch(ports.onError);
      sweeper.wake();
      worker.wake();
    },

    /** The file that is under way is finished first. */
    async pause(id: string): Promise<void> {
      await changeJob(db, id, ['running'], { state: 'paused' });
      events.changed('imports');
    },

    /** Tries the next file, and says what still stands in the way. */
    async resume(id: string): Promise<Obstacle | null> {
      const obstacle = await inTurn(async () => {
        const running = { state: 'running', obstacle: null } as const;
        const job = await changeJob(db, id, ['paused', 'failed'], running);
        return job && advance(job);
      });
      worker.wake();
      return obstacle;
    },

    /** The photos that have come in stay. */
    async cancel(id: string): Promise<void> {
      await inTurn(() => transact((tx) => deleteJob(tx, id)));
      sweeper.wake();
      events.changed('imports');
    },
  };
}
