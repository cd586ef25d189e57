import type { ByteRange } from '@/ports/files';
import { hasTooManyPixels } from '@/rules/storage';
import type { Size } from '@/types/geometry';
import { concatBytes } from '@/utils/bytes';

import { ADOBE, ICC, isKind, readJpegHeader, type Segment } from './jpegHeader';
import { endOf, RangeReader } from './rangeReader';
import type { ByteSource, PhotoFacts } from './types';

/** A 60 MP preview takes about 15 MB. A length far beyond that is damage. */
const MAX_PREVIEW_BYTES = 64 * 1024 * 1024;
const MAX_CANDIDATES = 16;

function pixels({ width, height }: Size): number {
  return width * height;
}

/** By pixels, since a small preview of high quality may take more bytes than a large one. */
export async function findLargestPreview(
  file: RangeReader,
  places: (ByteRange | null)[],
): Promise<PhotoFacts['preview']> {
  let largest: PhotoFacts['preview'] = null;
  for (const place of places.filter((found) => found !== null).slice(0, MAX_CANDIDATES)) {
    if (!file.holds(place) || place.length > MAX_PREVIEW_BYTES) continue;
    const header = await readJpegHeader(file, place);
    if (!header?.hasScan || !header.size || hasTooManyPixels(header.size)) continue;
    if (!largest || pixels(header.size) > pixels(largest)) {
      largest = { offset: place.offset, length: place.length, ...header.size };
    }
  }
  return largest;
}

/** A JPEG's start marker, then an EXIF segment that holds the orientation and nothing else. */
function startWithOrientation(orientation: number): Uint8Array {
  const segment = [0xff, 0xe1, 0, 34, 0x45, 0x78, 0x69, 0x66, 0, 0];
  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const directory = [0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
  return Uint8Array.from([0xff, 0xd8, ...segment, ...tiffHeader, ...directory]);
}

/** Of the application segments, only those that say what the colours mean. */
function isNeededToDecode(segment: Segment): boolean {
  return segment.marker < 0xe0 || isKind(segment, ICC) || isKind(segment, ADOBE);
}

/**
 * The largest embedded JPEG as a file of its own that decoders show upright. The picture data is
 * copied as it is. Null when the file has no preview, or no longer has it where `facts` say.
 */
export async function readUprightPreview(
  source: ByteSource,
  { preview, orientation }: Pick<PhotoFacts, 'preview' | 'orientation'>,
): Promise<Uint8Array | null> {
  if (!preview) return null;
  const stored = await source.read({ offset: preview.offset, length: preview.length });
  const slice = (range: ByteRange) => stored.subarray(range.offset, endOf(range));
  const inMemory = new RangeReader({ size: stored.length, read: async (range) => slice(range) });
  const header = await readJpegHeader(inMemory, { offset: 0, length: stored.length });
  if (!header?.hasScan || stored.length < preview.length) return null;

  return concatBytes([
    startWithOrientation(orientation),
    ...header.segments.filter(isNeededToDecode).map(slice),
    stored.subarray(header.scanOffset),
  ]);
}
