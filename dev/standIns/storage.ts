import type { FilesPort } from '@/ports/files';

export type StandInStorage = {
  /** Makes the phone report this much free space; null reports the computer's own. */
  setFreeBytes(bytes: number | null): void;
  freeBytes(): number | null;
  wrap(files: FilesPort): FilesPort;
};

export function createStandInStorage(
  initial: number | null = null,
  changed = () => {},
): StandInStorage {
  let freeBytes = initial;
  return {
    setFreeBytes(bytes) {
      freeBytes = bytes;
      changed();
    },
    freeBytes: () => freeBytes,
    wrap: (files) => ({ ...files, freeBytes: async () => freeBytes ?? files.freeBytes() }),
  };
}
