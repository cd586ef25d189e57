import type { ByteRange } from '@/ports/files';

import {
  EXIF,
  isKind,
  type JpegHeader,
  MPF,
  readJpegHeader,
  SEGMENT_HEAD_BYTES,
  type SegmentKind,
  XMP,
} from '../jpegHeader';
import { findExifPlaces, findJpegIn, type Layout } from '../layout';
import { endOf, type RangeReader } from '../rangeReader';
import { Directory } from '../tiff';
import { endsInsideJpeg, endsInsideScan, hasEndMarkerBefore } from './jpegEnd';

type ListedPicture = ByteRange & { isPreview: boolean };

const EXIF_HEAD_BYTES = SEGMENT_HEAD_BYTES + 6;
const PICTURE_LIST = 0xb002;
const LISTED_BYTES = 16;
const MAX_LISTED = 8;

function findSegment(header: JpegHeader | null, kind: SegmentKind): ByteRange | null {
  return header?.segments.find((segment) => isKind(segment, kind)) ?? null;
}

/** A JPEG's metadata. RAF and RW2 files keep theirs in an embedded JPEG. */
export async function findJpegMetadata(
  file: RangeReader,
  header: JpegHeader | null,
): Promise<Pick<Layout, 'exif' | 'xmp' | 'previews'>> {
  const segment = findSegment(header, EXIF);
  const main = segment
    ? await Directory.first(file, segment.offset + EXIF_HEAD_BYTES)
    : Directory.empty(file);
  return {
    exif: await findExifPlaces(main),
    xmp: findSegment(header, XMP),
    previews: [await findJpegIn(await main.next())],
  };
}

/** The Multi-Picture Format list: the photo itself, then previews, gain maps and the like. */
async function listPictures(file: RangeReader, header: JpegHeader): Promise<ListedPicture[]> {
  const segment = findSegment(header, MPF);
  if (!segment) return [];
  const base = segment.offset + SEGMENT_HEAD_BYTES + MPF.signature.length;
  const index = await Directory.first(file, base);
  const list = await index.bytes(PICTURE_LIST, MAX_LISTED * LISTED_BYTES);
  return Array.from({ length: Math.floor(list.length / LISTED_BYTES) }, (_, position) => {
    const at = position * LISTED_BYTES;
    return {
      isPreview: (list.u32(at) & 0xff0000) === 0x010000,
      length: list.u32(at + 4),
      offset: position === 0 ? 0 : base + list.u32(at + 8),
    };
  });
}

/**
 * Editors often keep the list and drop the later pictures. So a missing picture counts only when
 * the file stops inside it, or in the gap between it and a photo that ends where the list says.
 */
async function lacksListedPicture(file: RangeReader, listed: ListedPicture[]): Promise<boolean> {
  const position = listed.findIndex((picture) => !file.holds(picture));
  const [previous, missing] = [listed[position - 1], listed[position]];
  if (!previous || !missing || endOf(previous) === file.size) return false;
  return missing.offset < file.size
    ? endsInsideJpeg(file, missing)
    : hasEndMarkerBefore(file, endOf(previous));
}

export async function readJpegLayout(file: RangeReader): Promise<Layout | null> {
  const header = await readJpegHeader(file, { offset: 0, length: file.size });
  if (!header) return null;
  const metadata = await findJpegMetadata(file, header);
  const listed = await listPictures(file, header);
  return {
    ...metadata,
    fileType: 'jpeg',
    previews: [...metadata.previews, ...listed.slice(1).filter(({ isPreview }) => isPreview)],
    picture: header.size,
    truncated:
      (await lacksListedPicture(file, listed)) || (await endsInsideScan(file, header.scanOffset)),
  };
}
