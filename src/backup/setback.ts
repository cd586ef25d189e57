import type { FilesPort } from '@/ports/files';
import { RESERVED_BYTES } from '@/rules/storage';
import type { Setback } from '@/types/backup';

/** Ends a backup or restore for a reason that the user is told. It never leaves the service. */
export class SetbackError extends Error {
  constructor(readonly setback: Setback) {
    super(setback.reason);
  }
}

export function refuse(reason: Exclude<Setback['reason'], 'noRoom'>): never {
  throw new SetbackError({ reason });
}

export async function requireRoom(files: FilesPort, bytes: number): Promise<void> {
  const missingBytes = bytes + RESERVED_BYTES - (await files.freeBytes());
  if (missingBytes > 0) throw new SetbackError({ reason: 'noRoom', missingBytes });
}
