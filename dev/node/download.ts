import { open, rm, stat } from 'node:fs/promises';

import type { DownloadOptions } from '@/ports/files';

const PARTIAL_CONTENT = 206;
const RANGE_NOT_SATISFIABLE = 416;

const sizeOf = (path: string) =>
  stat(path).then(
    ({ size }) => size,
    () => 0,
  );

/** Fetches `url` into the file at `target`, going on from the bytes that are already there. */
export async function download(url: string, target: string, options: DownloadOptions) {
  const kept = await sizeOf(target);
  const response = await fetch(url, {
    signal: options.signal,
    headers: kept > 0 ? { Range: `bytes=${kept}-` } : {},
  });

  if (!response.ok || !response.body) {
    await response.body?.cancel();
    if (response.status !== RANGE_NOT_SATISFIABLE || kept === 0) {
      throw new Error(`The file host answered ${response.status}.`);
    }
    if (response.headers.get('Content-Range') === `bytes */${kept}`) {
      options.onProgress(kept);
    } else {
      await rm(target);
      await download(url, target, options);
    }
    return;
  }

  // A host that ignores the range sends the whole file again.
  const resumed = response.status === PARTIAL_CONTENT;
  let bytes = resumed ? kept : 0;
  const reader = response.body.getReader();
  // Asked for at once: a stream that breaks discards whatever nobody has asked for yet.
  let chunk = await reader.read();
  const file = await open(target, resumed ? 'a' : 'w');
  try {
    for (; !chunk.done; chunk = await reader.read()) {
      await file.writeFile(chunk.value);
      bytes += chunk.value.length;
      options.onProgress(bytes);
    }
  } finally {
    await reader.cancel().catch(() => undefined);
    await file.close();
  }
}
