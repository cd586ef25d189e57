import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'libsql';

export const DATABASE_NAME = 'pinfeather.db';

/** Long enough for a run that was just told to stop to finish its frame. */
const PATIENCE_MS = 5000;

/** A connection that nothing refers to would be collected, and its lock with it. */
const held = new Map<string, Database.Database>();

/**
 * Takes the folder for the life of this process, or gives false if another has it. The lock is
 * SQLite's, which the system lifts however the process ends.
 */
export function tryClaimDataFolder(dataDir: string, waitMs = 0): boolean {
  if (held.has(dataDir)) return true;
  mkdirSync(dataDir, { recursive: true });
  const lock = new Database(join(dataDir, 'in-use.lock'));
  try {
    lock.exec(`pragma busy_timeout = ${waitMs}; pragma journal_mode = memory; begin exclusive`);
    held.set(dataDir, lock);
    return true;
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code === 'SQLITE_BUSY') return false;
    throw error;
  }
}

/** A second core on one folder would take the first one's work in progress for a crash's remains. */
export function claimDataFolder(dataDir: string): void {
  if (!tryClaimDataFolder(dataDir, PATIENCE_MS)) {
    throw new Error(`Pinfeather is already running on ${dataDir}. Stop it, or use another --data.`);
  }
}
