import type { FilesPort } from '@/ports/files';

import { createRecentMap } from './recentMap';

/** The first `size` bytes of an upload, in a file. */
export type Part = { path: string; size: number };

export type KeptParts = ReturnType<typeof createKeptParts>;

/** What arrived of the latest broken uploads, so that a camera can go on from there. */
export function createKeptParts(files: FilesPort, capacity: number) {
  const parts = createRecentMap<Part>(capacity);

  async function remove(dropped: Part[]): Promise<void> {
    for (const part of dropped) await files.remove(part.path);
  }

  return {
    get: (peer: string, path: string) => parts.get(peer + path) ?? null,
    keep: (peer: string, path: string, part: Part) => remove(parts.set(peer + path, part)),
    drop: (peer: string, path: string) => remove(parts.delete(peer + path)),
    hasSize: (size: number) => parts.entries().some(([, part]) => part.size === size),
  };
}
