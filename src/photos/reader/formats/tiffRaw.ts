import type { ByteRange } from '@/ports/files';

import { findExifPlaces, findJpegIn, type Layout, type NotePlace } from '../layout';
import type { RangeReader } from '../rangeReader';
import { Directory } from '../tiff';
import type { FileType } from '../types';

const SUBFILE_TYPE = 0x00fe;
const COMPRESSION = 0x0103;
const PHOTOMETRIC = 0x0106;
const MAKE = 0x010f;
const STRIP_OFFSETS = 0x0111;
const STRIP_LENGTHS = 0x0117;
const TILE_OFFSETS = 0x0144;
const TILE_LENGTHS = 0x0145;
const SUB_DIRECTORIES = 0x014a;
export const XMP_PACKET = 0x02bc;
const DNG_VERSION = 0xc612;
const DNG_PRIVATE_DATA = 0xc634;

const JPEG_COMPRESSIONS = [6, 7];
/** Grey, RGB and YCbCr. The others are sensor data, masks and depth maps. */
const PICTURE_PHOTOMETRICS = [1, 2, 6];
const MAX_DIRECTORIES = 16;

/** NEF, ARW and DNG have the signature of any TIFF. Null for a scan or an editor's TIFF. */
async function identify(main: Directory): Promise<FileType | null> {
  if (main.has(DNG_VERSION)) return 'dng';
  const opensWithPreview = (await main.number(SUBFILE_TYPE)) === 1 && main.has(SUB_DIRECTORIES);
  const make = (opensWithPreview && (await main.text(MAKE))) || '';
  if (/^nikon/i.test(make)) return 'nef';
  return /^sony/i.test(make) ? 'arw' : null;
}

async function listDirectories(main: Directory): Promise<Directory[]> {
  const found = new Map<number, Directory>();
  async function visit(directory: Directory): Promise<void> {
    if (!directory.offset || found.has(directory.offset) || found.size >= MAX_DIRECTORIES) return;
    found.set(directory.offset, directory);
    for (const pointer of await directory.numbers(SUB_DIRECTORIES)) {
      await visit(await directory.follow(pointer));
    }
    await visit(await directory.next());
  }
  await visit(main);
  return [...found.values()];
}

async function holdsJpegStrip(directory: Directory): Promise<boolean> {
  return (
    directory.entry(STRIP_OFFSETS)?.count === 1 &&
    JPEG_COMPRESSIONS.includes((await directory.number(COMPRESSION)) ?? 1) &&
    PICTURE_PHOTOMETRICS.includes((await directory.number(PHOTOMETRIC)) ?? 6)
  );
}

/** Adobe's converter keeps the maker note behind a big-endian head: size, byte order, offset. */
async function findConvertedNote(main: Directory): Promise<NotePlace | null> {
  const entry = main.entry(DNG_PRIVATE_DATA);
  const head = (await main.bytes(DNG_PRIVATE_DATA, 20)).inOrder(false);
  if (!entry || !head.startsWith('Adobe\0MakN')) return null;
  const offset = entry.offset + 20;
  const tiff = { ...main.tiff, little: head.startsWith('II', 14), base: offset - head.u32(16) };
  return { offset, length: head.u32(10) - 6, tiff };
}

/** CR2, ORF, NEF, ARW and DNG. `signed` is the type where the first bytes already tell it. */
export async function readTiffRawLayout(
  file: RangeReader,
  signed?: FileType,
): Promise<Layout | null> {
  const main = await Directory.first(file, 0);
  const fileType = signed ?? (await identify(main));
  if (!fileType) return null;
  const exif = await findExifPlaces(main);

  const previews: (ByteRange | null)[] = [];
  let truncated = !exif.photo.whole;
  for (const directory of await listDirectories(main)) {
    const jpeg = await findJpegIn(directory);
    const strip = await directory.range(STRIP_OFFSETS, STRIP_LENGTHS);
    const tile = await directory.range(TILE_OFFSETS, TILE_LENGTHS);
    previews.push(jpeg, (await holdsJpegStrip(directory)) ? strip : null);
    truncated ||= !directory.whole || [jpeg, strip, tile].some((part) => part && !file.holds(part));
  }

  return {
    fileType,
    exif: { ...exif, makerNote: exif.makerNote ?? (await findConvertedNote(main)) },
    xmp: main.entry(XMP_PACKET),
    previews,
    truncated,
  };
}
