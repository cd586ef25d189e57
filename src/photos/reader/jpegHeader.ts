import type { ByteRange } from '@/ports/files';
import type { Size } from '@/types/geometry';

import type { Bytes } from './bytes';
import { endOf, type RangeReader } from './rangeReader';

/** The range includes the marker. `start` has the segment's first bytes, for its signature. */
export type Segment = ByteRange & { marker: number; start: Bytes };

export type JpegHeader = {
  /** Everything before the first scan. */
  segments: Segment[];
  /** Null unless it is an 8-bit picture. Lossless and 12-bit JPEG hold sensor data. */
  size: Size | null;
  /** Where the segments end. In a file that is cut among them, this may be past its end. */
  scanOffset: number;
  hasScan: boolean;
};

export type SegmentKind = { marker: number; signature: string };

export const EXIF: SegmentKind = { marker: 0xe1, signature: 'Exif\0' };
export const XMP: SegmentKind = { marker: 0xe1, signature: 'http://ns.adobe.com/xap/1.0/\0' };
export const MPF: SegmentKind = { marker: 0xe2, signature: 'MPF\0' };
export const ICC: SegmentKind = { marker: 0xe2, signature: 'ICC_PROFILE\0' };
export const ADOBE: SegmentKind = { marker: 0xee, signature: 'Adobe' };

export const JPEG_SIGNATURE = '\xff\xd8\xff';
export const END_MARKER = '\xff\xd9';
/** A segment's marker and length. */
export const SEGMENT_HEAD_BYTES = 4;
const PEEK_BYTES = 40;
const MAX_STEPS = 1024;
const START_OF_SCAN = 0xda;
/** Baseline, extended and progressive. */
const PICTURE_FRAMES = [0xc0, 0xc1, 0xc2];

export function isKind(segment: Segment, { marker, signature }: SegmentKind): boolean {
  return segment.marker === marker && segment.start.startsWith(signature, SEGMENT_HEAD_BYTES);
}

function opensSegment(start: Bytes): boolean {
  const marker = start.u8(1);
  const standsAlone = marker >= 0xd0 && marker <= 0xd9;
  return start.u8(0) === 0xff && marker >= 0xc0 && marker < 0xff && !standsAlone;
}

function pictureSize(segments: Segment[]): Size | null {
  const frame = segments.find(({ marker }) => PICTURE_FRAMES.includes(marker))?.start;
  if (frame?.u8(4) !== 8) return null;
  const size = { width: frame.u16(7), height: frame.u16(5) };
  return size.width > 0 && size.height > 0 ? size : null;
}

/** Null when the range does not start as a JPEG does. */
export async function readJpegHeader(
  file: RangeReader,
  range: ByteRange,
): Promise<JpegHeader | null> {
  if (!(await file.read(range.offset, 3)).startsWith(JPEG_SIGNATURE)) return null;
  const end = Math.min(endOf(range), file.size);
  const segments: Segment[] = [];
  let offset = range.offset + 2;
  let hasScan = false;

  for (let step = 0; step < MAX_STEPS && !hasScan && offset < end; step++) {
    const start = await file.read(offset, PEEK_BYTES);
    if (start.startsWith(END_MARKER)) break;
    if (!opensSegment(start)) {
      // Decoders skip fill and stray bytes between segments.
      const next = start.raw.indexOf(0xff, 1);
      offset += next > 0 ? next : PEEK_BYTES;
    } else if (start.u8(1) === START_OF_SCAN) {
      hasScan = true;
    } else {
      const length = Math.max(2 + start.u16(2), SEGMENT_HEAD_BYTES);
      segments.push({ marker: start.u8(1), offset, length, start });
      offset += length;
    }
  }
  return { segments, size: pictureSize(segments), scanOffset: offset, hasScan };
}
