import { forgetDiscards, listDiscards } from '@/db/discards';
import type { ServiceContext } from '@/serviceContext';
import { createWorker, type Worker } from '@/utils/worker';

/** Removing a file holds up a phone's JavaScript, so screens get a turn between batches. */
const FILES_AT_A_TIME = 64;

export type Sweeper = Pick<Worker, 'wake' | 'idle' | 'hold'>;

/** Removes the files that were discarded, in this run or in one that was killed. */
export function createSweeper({ ports, db, events, onClose }: ServiceContext): Sweeper {
  // A file that cannot be removed holds up no other, and is tried again at the next launch.
  let triedUpTo = 0;

  async function remove({ id, path }: { id: number; path: string }): Promise<number[]> {
    triedUpTo = id;
    try {
      await ports.files.remove(path);
      return [id];
    } catch (error) {
      ports.onError(error);
      return [];
    }
  }

  let freedSpace = false;
  const worker = createWorker(async () => {
    const batch = await listDiscards(db, triedUpTo, FILES_AT_A_TIME);
    if (batch.length > 0) await forgetDiscards(db, (await Promise.all(batch.map(remove))).flat());
    else if (freedSpace) events.changed('storage');
    freedSpace = batch.length > 0;
    return freedSpace;
  }, ports.onError);

  onClose(worker.stop);
  worker.wake();
  return worker;
}
