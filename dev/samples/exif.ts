/** Writes just enough of Exif to stage a shot. All numbers are big-endian. */

type Value = { type: number; count: number; data: Buffer };

/** Tags in one directory; a nested object is a directory that the tag points to. */
export type Directory = { [tag: number]: Value | Directory | undefined };

const TIFF_HEADER = Buffer.from('4d4d002a00000008', 'hex');
const EXIF_SIGNATURE = Buffer.from('Exif\0\0');
const START_OF_IMAGE = 0xffd8;
const APP0 = 0xffe0;
const APP1 = 0xffe1;
const ENTRY_BYTES = 12;
const INLINE_BYTES = 4;

function uint(bytes: number, value: number): Buffer {
  const data = Buffer.alloc(bytes);
  data.writeUIntBE(Math.round(value), 0, bytes);
  return data;
}

export function ascii(text: string): Value {
  const data = Buffer.from(`${text}\0`);
  return { type: 2, count: data.length, data };
}

export const short = (value: number): Value => ({ type: 3, count: 1, data: uint(2, value) });

const long = (value: number): Value => ({ type: 4, count: 1, data: uint(4, value) });

export function rational(...fractions: [numerator: number, denominator: number][]): Value {
  const data = Buffer.concat(fractions.flat().map((part) => uint(4, part)));
  return { type: 5, count: fractions.length, data };
}

function encodeDirectory(directory: Directory, offset: number): Buffer {
  const fields = Object.entries(directory).flatMap(([tag, field]) =>
    field ? [{ tag: Number(tag), field }] : [],
  );
  const beyond: Buffer[] = [];
  let free = offset + 2 + fields.length * ENTRY_BYTES + 4;

  function place(data: Buffer): number {
    const at = free;
    const evenLength = data.length + (data.length % 2);
    beyond.push(Buffer.concat([data], evenLength));
    free += evenLength;
    return at;
  }

  const entries = fields.flatMap(({ tag, field }) => {
    const { type, count, data } =
      'data' in field ? field : long(place(encodeDirectory(field, free)));
    const slot = data.length > INLINE_BYTES ? uint(4, place(data)) : data;
    return [uint(2, tag), uint(2, type), uint(4, count), Buffer.concat([slot], INLINE_BYTES)];
  });
  return Buffer.concat([uint(2, fields.length), ...entries, uint(4, 0), ...beyond]);
}

/** The JPEG with these tags in place of its own. The picture's bytes are not touched. */
export function withExif(picture: Uint8Array, tags: Directory): Buffer {
  const jpeg = Buffer.from(picture.buffer, picture.byteOffset, picture.length);
  if (jpeg.readUInt16BE(0) !== START_OF_IMAGE) throw new Error('Only a JPEG can be stamped.');
  let rest = 2;
  while ([APP0, APP1].includes(jpeg.readUInt16BE(rest))) rest += 2 + jpeg.readUInt16BE(rest + 2);

  const exif = Buffer.concat([
    EXIF_SIGNATURE,
    TIFF_HEADER,
    encodeDirectory(tags, TIFF_HEADER.length),
  ]);
  const head = [uint(2, START_OF_IMAGE), uint(2, APP1), uint(2, exif.length + 2)];
  return Buffer.concat([...head, exif, jpeg.subarray(rest)]);
}
