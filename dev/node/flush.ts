import { closeSync, fsync, openSync } from 'node:fs';
import { promisify } from 'node:util';

/** By path. A failed one stays until it is reported, since the system tells of it only once. */
const earlyFlushes = new Map<string, Promise<void>>();

/**
 * On an upload's way, only the wait for the disk goes to the thread pool: while analysis keeps the
 * cores busy, each trip there takes far longer than the call itself.
 */
async function writeOut(path: string): Promise<void> {
  const file = openSync(path, process.platform === 'win32' ? 'r+' : 'r');
  await promisify(fsync)(file).finally(() => closeSync(file));
}

/** Sets the disk to work on a file that is still growing, so that `flush` has less to wait for. */
export function flushEarly(path: string): void {
  if (earlyFlushes.has(path)) return;
  const early = writeOut(path).then(() => void earlyFlushes.delete(path));
  early.catch(() => undefined);
  earlyFlushes.set(path, early);
}

export async function flush(path: string): Promise<void> {
  const early = earlyFlushes.get(path);
  earlyFlushes.delete(path);
  await Promise.all([early, writeOut(path)]);
}
