import { connect, type Database } from '@/db/database';
import type { CorePorts } from '@/ports/core';
import type { ServiceContext } from '@/serviceContext';
import type { BackupProgress, Stopped } from '@/types/backup';
import { createBreather } from '@/utils/pause';
import { createSerial } from '@/utils/serial';

import { refuse, SetbackError } from './setback';

/** All that a backup or restore writes on its way. It is emptied at launch. */
export const BACKUP_FOLDER = 'backup';
export const WORK_FOLDER = `${BACKUP_FOLDER}/work`;
export const BLOCK_PATH = `${WORK_FOLDER}/block`;

/** In a backup's own `installFacts`, and for the last backup in the phone's. */
export const MADE_AT_FACT = 'backupMadeAt';

/** Await it between steps: it lets the screens run, and throws once the user has cancelled. */
export type Report = (step: BackupProgress['step'], share: number) => Promise<void> | undefined;

/** A working copy is thrown away after a failure or a kill, so it needs no journal. */
const WORKING_COPY = ['main.journal_mode = OFF', 'main.synchronous = OFF', 'cache_size = -32000'];

/** Works on a database through a connection of its own, so that no screen waits for it. */
export async function withRecords<Result>(
  { files, openSql }: CorePorts,
  path: string,
  work: (records: Database) => Promise<Result>,
): Promise<Result> {
  const port = await openSql(files.nativePath(path));
  try {
    return await work(await connect(port, WORKING_COPY));
  } finally {
    await port.close();
  }
}

/** Runs one long job at a time, and tells the screens how far it is. */
export function createJobs({ events }: ServiceContext) {
  const inTurn = createSerial();
  let progress: BackupProgress | null = null;
  let cancellations = 0;

  function show(next: BackupProgress | null): void {
    if (next?.step === progress?.step && next?.share === progress?.share) return;
    progress = next;
    events.changed('backup');
  }

  function run<Result>(work: (report: Report) => Promise<Result>): Promise<Result | Stopped> {
    const before = cancellations;
    const breathe = createBreather();
    const report: Report = (step, share) => {
      if (cancellations > before) refuse('cancelled');
      show({ step, share: Math.floor(share * 100) / 100 });
      return breathe();
    };
    return inTurn(async () => {
      try {
        return await work(report);
      } catch (error) {
        if (error instanceof SetbackError) return { outcome: 'stopped', ...error.setback };
        throw error;
      } finally {
        show(null);
        events.changed('storage');
      }
    });
  }

  return { run, inTurn, progress: () => progress, cancel: () => void (cancellations += 1) };
}
