import type { ByteRange } from '@/ports/files';
import { hasTooManyPixels } from '@/rules/storage';

import { findLargestPreview } from './embeddedJpeg';
import { namesEditor, placeFocusPoint } from './focusPoint';
import { readCr3Layout } from './formats/cr3';
import { readHeifLayout } from './formats/heif';
import { readJpegLayout } from './formats/jpeg';
import { endsInsideJpeg } from './formats/jpegEnd';
import { readRafLayout } from './formats/raf';
import { readRw2Layout } from './formats/rw2';
import { readTiffRawLayout } from './formats/tiffRaw';
import { JPEG_SIGNATURE } from './jpegHeader';
import type { Layout } from './layout';
import { readMakerNote } from './makers/readMakerNote';
import { RangeReader } from './rangeReader';
import { readStandardTags } from './standardTags';
import type { ByteSource, PhotoFacts } from './types';

/** Thumbnails are padded with black bars, so they do not tell the picture's shape. */
const MAX_THUMBNAIL_WIDTH = 320;
const STARS = [1, 2, 3, 4, 5];
/** Cameras put the rating first in a packet that is mostly padding. */
const XMP_BYTES = 4096;
const XMP_RATING = /\bx[am]p:Rating\s*(?:=\s*["']|>)\s*(-?\d+)/;

async function readLayout(file: RangeReader): Promise<Layout | null> {
  const head = await file.read(0, 16);
  const startsWith = (...signatures: string[]) => signatures.some((one) => head.startsWith(one));
  if (startsWith(JPEG_SIGNATURE)) return readJpegLayout(file);
  if (head.startsWith('ftypcrx ', 4)) return readCr3Layout(file);
  if (head.startsWith('ftyp', 4)) return readHeifLayout(file);
  if (startsWith('FUJIFILMCCD-RAW')) return readRafLayout(file);
  if (startsWith('IIU\0')) return readRw2Layout(file);
  if (startsWith('IIRO', 'IIRS', 'MMOR')) return readTiffRawLayout(file, 'orf');
  if (!startsWith('II*\0', 'MM\0*')) return null;
  return readTiffRawLayout(file, head.startsWith('CR\x02', 8) ? 'cr2' : undefined);
}

/** Phones have no XML parser, and one number does not earn one. */
async function readXmpRating(file: RangeReader, xmp: ByteRange | null): Promise<number | null> {
  if (!xmp) return null;
  const packet = await file.read(xmp.offset, Math.min(xmp.length, XMP_BYTES));
  const match = XMP_RATING.exec(packet.text(0, packet.length));
  return match && Number(match[1]);
}

/**
 * Reads a camera file, known by its bytes, in a few small ranges. Null when it is no photo format
 * that the app knows. Damaged bytes give null fields; it rejects only when `source.read` does.
 */
export async function readPhoto(source: ByteSource): Promise<PhotoFacts | null> {
  const file = new RangeReader(source);
  const layout = await readLayout(file);
  if (!layout) return null;

  const tags = await readStandardTags(layout.exif);
  const { facts, software, statedSize } = tags;
  const maker = await readMakerNote(layout.exif.makerNote, tags);
  const ratings = [await readXmpRating(file, layout.xmp), facts.stars, maker.stars];
  const makerPreview = maker.preview ?? null;
  const preview = await findLargestPreview(file, [makerPreview, ...layout.previews]);
  const orientation = layout.orientation ?? facts.orientation;

  // A RAW is shown by its preview, which stays as shot whatever software has touched the file.
  const { picture } = layout;
  const focus = picture && namesEditor(software, facts.model) ? null : maker.focus;
  const fullPreview = preview && preview.width > MAX_THUMBNAIL_WIDTH ? preview : null;
  const canvas = picture
    ? { stored: picture, framed: statedSize ?? picture, orientation }
    : { stored: preview, framed: fullPreview, orientation };

  return {
    ...facts,
    fileType: layout.fileType,
    serial: facts.serial ?? maker.serial ?? null,
    makerUtcOffsetMin: maker.utcOffsetMin ?? null,
    stars: ratings.find((rating) => STARS.includes(rating ?? 0)) ?? null,
    orientation,
    focusPoint: focus ? placeFocusPoint(focus, canvas) : null,
    preview,
    oversized: Boolean(picture && hasTooManyPixels(picture)),
    truncated: layout.truncated || (await endsInsideJpeg(file, makerPreview)),
  };
}
