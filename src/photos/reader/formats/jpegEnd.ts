import type { ByteRange } from '@/ports/files';

import { END_MARKER, JPEG_SIGNATURE } from '../jpegHeader';
import type { RangeReader } from '../rangeReader';

const LAST_BLOCK_BYTES = 16 * 1024;
const BLOCK_BYTES = 255 * 1024;
/** Some cameras pad with stale scan data, so the end marker is sought well before the end. */
const LOOK_BACK_BYTES = 512 * 1024;
/** An encoder may put a few 0xFF before a marker. More than that is padding. */
const MAX_FILL_BYTES = 64;

/** What may follow 0xFF in picture data: stuffing, restarts, and what starts a further scan. */
const WITHIN_SCAN = new Set([
  0x00, 0xd0, 0xd1, 0xd2, 0xd3, 0xd4, 0xd5, 0xd6, 0xd7, 0xc4, 0xda, 0xdb, 0xdc, 0xdd,
]);

/** Visits only the 0xFF bytes, which the engine finds natively. */
function classify(block: Uint8Array): 'scan' | 'afterScan' | 'unknown' {
  let sawScan = false;
  let fill = 0;
  for (let at = block.indexOf(0xff); at >= 0; at = block.indexOf(0xff, at + 1)) {
    const next = block[at + 1];
    if (next === undefined) break;
    fill = next === 0xff ? fill + 1 : 0;
    if (fill > MAX_FILL_BYTES || (fill === 0 && !WITHIN_SCAN.has(next))) return 'afterScan';
    sawScan ||= next === 0x00;
  }
  return sawScan ? 'scan' : 'unknown';
}

/**
 * Whether the file stops inside its picture data. Padding, a video or a maker's trailer of any
 * length may follow the end marker, so its absence from the last bytes proves nothing. But picture
 * data allows only a few bytes after 0xFF, and any other pair shows that the picture has ended.
 */
export async function endsInsideScan(file: RangeReader, scanOffset: number): Promise<boolean> {
  let end = file.size;
  let kind = 'unknown';
  while (end > scanOffset && file.size - end < LOOK_BACK_BYTES) {
    const start = Math.max(scanOffset, end - (end === file.size ? LAST_BLOCK_BYTES : BLOCK_BYTES));
    // One byte more, for a marker that straddles two blocks.
    kind = classify((await file.read(start, end - start + 1)).raw);
    if (kind === 'afterScan') return false;
    end = start;
  }
  return end <= scanOffset || kind === 'scan';
}

export async function hasEndMarkerBefore(file: RangeReader, offset: number): Promise<boolean> {
  return (await file.read(offset - 2, 2)).startsWith(END_MARKER);
}

/**
 * Whether the file stops inside the JPEG said to be at `place`. Editors leave such pointers stale,
 * so the JPEG must really start there, and really lack its end.
 */
export async function endsInsideJpeg(file: RangeReader, place: ByteRange | null): Promise<boolean> {
  if (!place || place.offset >= file.size || file.holds(place)) return false;
  const start = (await file.read(place.offset, 3)).text(0, 3);
  return JPEG_SIGNATURE.startsWith(start) && !(await hasEndMarkerBefore(file, file.size));
}
