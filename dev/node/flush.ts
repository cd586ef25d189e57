import { closeSync, fdatasync, fsync, openSync } from 'node:fs';
import { promisify } from 'node:util';

/** Enough to keep a fast disk busy, and few enough that a slow one leaves pool threads free. */
const MOST_EARLY_FLUSHES = 4;

/** By path. A failed one stays until it is reported, since the system tells of it only once. */
const earlyFlushes = new Map<string, Set<Promise<void>>>();

/**
 * On an upload's way, only the wait for the disk goes to the thread pool: while analysis keeps the
 * cores busy, each trip there takes far longer than the call itself.
 */
async function writeOut(path: string, sync: typeof fsync): Promise<void> {
  const file = openSync(path, process.platform === 'win32' ? 'r+' : 'r');
  await promisify(sync)(file).finally(() => closeSync(file));
}

/** Sets the disk to work on a file that is still growing, so that `flush` has less to wait for. */
export function flushEarly(path: string): void {
  const running = earlyFlushes.get(path) ?? new Set();
  if (running.size >= MOST_EARLY_FLUSHES) return;
  const early: Promise<void> = writeOut(path, fdatasync).then(() => {
    running.delete(early);
    if (running.size === 0) earlyFlushes.delete(path);
  });
  early.catch(() => undefined);
  earlyFlushes.set(path, running.add(early));
}

export async function flush(path: string): Promise<void> {
  const running = earlyFlushes.get(path) ?? [];
  earlyFlushes.delete(path);
  await Promise.all([...running, writeOut(path, fsync)]);
}
