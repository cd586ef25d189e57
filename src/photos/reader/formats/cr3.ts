import type { ByteRange } from '@/ports/files';

import type { Layout } from '../layout';
import { endOf, type RangeReader } from '../rangeReader';
import { Directory } from '../tiff';
import { findBox, lacksBox, listBoxes, type MediaBox, openBox, readBox } from './boxes';

const CANON_BOX = '85c0b687';
const PREVIEW_BOX = 'eaf42b5e';
const XMP_BOX = 'be7acfcb';
/** In THMB and PRVW boxes, the sizes that come before the picture. */
const PICTURE_HEAD_BYTES = 16;

async function findPicture(
  file: RangeReader,
  box: MediaBox | null,
  lengthAt: number,
): Promise<ByteRange | null> {
  if (!box) return null;
  const head = await file.read(box.offset, PICTURE_HEAD_BYTES);
  return { offset: box.offset + PICTURE_HEAD_BYTES, length: head.u32(lengthAt) };
}

/** The first sample of the first track: a full-size JPEG, or HEVC in an HDR shot. */
async function findFullSize(file: RangeReader, movie: MediaBox[]): Promise<ByteRange> {
  const table = await openBox(file, movie, 'trak', 'mdia', 'minf', 'stbl');
  const sizes = await readBox(file, table, 'stsz');
  const offsets = await readBox(file, table, 'co64');
  // One size for all samples, or zero and then a list.
  return { offset: offsets.sized(8, 8), length: sizes.u32(4) || sizes.u32(12) };
}

export async function readCr3Layout(file: RangeReader): Promise<Layout | null> {
  const top = await listBoxes(file, { offset: 0, length: file.size });
  const movie = await openBox(file, top, 'moov');
  const canon = await openBox(file, movie, CANON_BOX);
  // Canon's RAW video has the same brand.
  if ((await readBox(file, canon, 'CNCV')).startsWith('CanonCRM')) return null;

  async function directoryIn(type: string): Promise<Directory> {
    const box = findBox(canon, type);
    return box ? Directory.first(file, box.offset) : Directory.empty(file);
  }

  const noteBox = findBox(canon, 'CMT3');
  const { tiff, offset } = await directoryIn('CMT3');
  const preview = findBox(await listBoxes(file, findBox(top, PREVIEW_BOX), 8), 'PRVW');
  const fullSize = await findFullSize(file, movie);
  return {
    fileType: 'cr3',
    exif: {
      main: await directoryIn('CMT1'),
      photo: await directoryIn('CMT2'),
      gps: await directoryIn('CMT4'),
      makerNote: noteBox && { tiff, offset, length: endOf(noteBox) - offset },
    },
    xmp: findBox(top, XMP_BOX),
    previews: [
      await findPicture(file, findBox(canon, 'THMB'), 8),
      await findPicture(file, preview, 12),
      fullSize,
    ],
    truncated: lacksBox(file, top, 'moov') || lacksBox(file, top, 'mdat') || !file.holds(fullSize),
  };
}
