import type { CardFile, ImportEstimate, ImportOptions } from '@/types/import';
import { sumOf } from '@/utils/numbers';

import { isRaw, nameAndSize, queueShots } from './cardFiles';
import { MAX_FILE_BYTES, RESERVED_BYTES, roomFor } from './storage';

export type Inventory = {
  shots: CardFile[][];
  /** The `nameAndSize` of files that are on the phone. */
  known: ReadonlySet<string>;
  /** The part of a RAW that its embedded JPEG takes. */
  previewShare: number;
};

export function estimateImport(
  { shots, known, previewShare }: Inventory,
  { pairs, previewsOnly }: ImportOptions,
  freeBytes: number,
): ImportEstimate {
  const isKnown = (file: CardFile) => known.has(nameAndSize(file));

  /** Only the first file of a shot has to give its picture. */
  function storedBytes(file: CardFile, place: number): number {
    if (isKnown(file) || file.size > MAX_FILE_BYTES) return 0;
    if (!isRaw(file)) return file.size;
    return Math.round(file.size * ((previewsOnly ? 0 : 1) + (place === 0 ? previewShare : 0)));
  }

  const chosen = shots.map((shot) => queueShots([shot], pairs).filter((file) => !file.spare));
  const files = chosen.flat();
  const sizes = chosen.flatMap((shot) => shot.map(storedBytes));
  const bytes = sumOf(sizes, (size) => size);
  // A picker's copies are removed one by one, so together they need room for only the largest.
  const freed = sumOf(files, (file) => (file.temporary ? file.size : 0));
  const peak = sizes.reduce((most, size) => Math.max(most, size), bytes - freed);
  return {
    files: files.length,
    raws: files.filter(isRaw).length,
    known: files.filter(isKnown).length,
    bytes,
    shortBytes: peak > roomFor(freeBytes) ? peak + RESERVED_BYTES - freeBytes : 0,
  };
}
