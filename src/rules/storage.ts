import type { Size } from '@/types/geometry';

/** Several times the largest RAW that any camera writes. */
export const MAX_FILE_BYTES = 1_000_000_000;

/** Decoded, a picture of this size takes 800 MB. */
export const MAX_MEGAPIXELS = 200;

/** Files and folders that one import looks at: several times what the largest card holds. */
export const MAX_IMPORT_ENTRIES = 200_000;

const LOW_STORAGE_BYTES = 1_000_000_000;

/** Left free, so that the database and the phone itself can still write. */
export const RESERVED_BYTES = 200_000_000;

const FULL_BELOW_BYTES = 20_000_000;

/** So little is left that a failed write is put down to it. */
export function isDiskFull(freeBytes: number): boolean {
  return freeBytes < FULL_BELOW_BYTES;
}

export function isStorageLow(freeBytes: number): boolean {
  return freeBytes < LOW_STORAGE_BYTES;
}

/** The size of the largest file that may still be stored. */
export function roomFor(freeBytes: number): number {
  return Math.max(0, freeBytes - RESERVED_BYTES);
}

export function hasTooManyPixels({ width, height }: Size): boolean {
  return width * height > MAX_MEGAPIXELS * 1e6;
}
