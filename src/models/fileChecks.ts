import type { FilesPort } from '@/ports/files';

import type { PackBlob } from './manifest';

/** 0 for a missing file. */
export async function sizeOf(files: FilesPort, path: string): Promise<number> {
  return (await files.stat(path))?.size ?? 0;
}

export async function isIntact(files: FilesPort, path: string, blob: PackBlob): Promise<boolean> {
  return (await sizeOf(files, path)) === blob.bytes && (await files.md5(path)) === blob.md5;
}
