import type { ByteRange } from '@/ports/files';
import type { Size } from '@/types/geometry';

import type { Directory, Tiff } from './tiff';
import type { FileType } from './types';

/** `tiff` has the byte order and the base that the note was written for. */
export type NotePlace = ByteRange & { tiff: Tiff };

export type ExifPlaces = {
  main: Directory;
  photo: Directory;
  gps: Directory;
  makerNote: NotePlace | null;
};

/** Where things are in a file. Each format finds this, and the rest of the reading is shared. */
export type Layout = {
  fileType: FileType;
  exif: ExifPlaces;
  xmp: ByteRange | null;
  /** Places that may hold a JPEG preview. */
  previews: (ByteRange | null)[];
  /** The stored size of a developed picture. A RAW has none. */
  picture?: Size | null;
  /** A turn that the container orders, which decoders follow instead of the EXIF tag. */
  orientation?: number | null;
  truncated: boolean;
};

export const PHOTO_DIRECTORY = 0x8769;
export const GPS_DIRECTORY = 0x8825;
const MAKER_NOTE = 0x927c;
/** How far Windows moved the maker note when it tagged the file. */
const OFFSET_SCHEMA = 0xea1d;
const JPEG_OFFSET = 0x0201;
const JPEG_LENGTH = 0x0202;

export async function findExifPlaces(main: Directory): Promise<ExifPlaces> {
  const photo = await main.child(PHOTO_DIRECTORY);
  const note = photo.entry(MAKER_NOTE);
  const base = main.tiff.base + ((await photo.number(OFFSET_SCHEMA)) ?? 0);
  return {
    main,
    photo,
    gps: await main.child(GPS_DIRECTORY),
    makerNote: note && { ...note, tiff: { ...main.tiff, base } },
  };
}

export function findJpegIn(directory: Directory): Promise<ByteRange | null> {
  return directory.range(JPEG_OFFSET, JPEG_LENGTH);
}
