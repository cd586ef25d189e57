import type { ByteRange } from '@/ports/files';

import { type Bytes, NO_BYTES } from '../bytes';
import { endOf, type RangeReader } from '../rangeReader';

/** A box of the ISO media format, which HEIF and CR3 share. The range is its content. */
export type MediaBox = ByteRange & {
  /** Four letters; for a `uuid` box, the first eight hex digits of its id. */
  type: string;
};

const MAX_BOXES = 2048;
const UUID_BYTES = 16;

/** The boxes in `parent`, after `skip` bytes. The last may reach past the end of a cut file. */
export async function listBoxes(
  file: RangeReader,
  parent: ByteRange | null,
  skip = 0,
): Promise<MediaBox[]> {
  if (!parent) return [];
  const boxes: MediaBox[] = [];
  const end = Math.min(endOf(parent), file.size);
  let at = parent.offset + skip;
  while (at + 8 <= end && boxes.length < MAX_BOXES) {
    const head = await file.read(at, 20);
    const isLarge = head.u32(0) === 1;
    const size = isLarge ? head.sized(8, 8) : head.u32(0) || end - at;
    let headBytes = isLarge ? 16 : 8;
    let type = head.text(4, 4);
    if (type === 'uuid') {
      type = head.u32(headBytes).toString(16);
      headBytes += UUID_BYTES;
    }
    if (size < headBytes) break;
    boxes.push({ type, offset: at + headBytes, length: size - headBytes });
    at += size;
  }
  return boxes;
}

export function findBox(boxes: MediaBox[], type: string): MediaBox | null {
  return boxes.find((box) => box.type === type) ?? null;
}

/** The boxes inside the box that `path` leads to. */
export async function openBox(
  file: RangeReader,
  boxes: MediaBox[],
  ...path: string[]
): Promise<MediaBox[]> {
  let inside = boxes;
  for (const type of path) inside = await listBoxes(file, findBox(inside, type));
  return inside;
}

export async function readBox(file: RangeReader, boxes: MediaBox[], type: string): Promise<Bytes> {
  const box = findBox(boxes, type);
  return box ? file.read(box.offset, box.length) : NO_BYTES;
}

/** Only the named boxes count, since bytes after the last box may look like a broken one. */
export function lacksBox(file: RangeReader, boxes: MediaBox[], type: string): boolean {
  const box = findBox(boxes, type);
  return !box || !file.holds(box);
}
