import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanups: (() => unknown)[] = [];

/** Undoes all that the test set up, and fails with the first failure. */
export async function runCleanups(): Promise<void> {
  const failures: unknown[] = [];
  for (const cleanup of cleanups.splice(0)) {
    try {
      await cleanup();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
}

export function afterTest(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'pinfeather-'));
  cleanups.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** A copy of a data folder that is in use: what a kill at this moment would leave. */
export function leftByKill(dataDir: string): string {
  const copy = scratchFolder();
  cpSync(dataDir, copy, { recursive: true });
  return copy;
}
