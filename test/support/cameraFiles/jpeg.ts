import type { Size } from '@/types/geometry';

import { type Shot, shotFields } from './shot';
import { buildTiff, headThenData, integers, joined, long, opaque } from './tiff';

const START = '\xff\xd8';

export function segment(marker: number, ...content: (string | Uint8Array)[]): Buffer {
  const body = joined(...content);
  return joined(integers(1, [0xff, marker]), integers(2, [body.length + 2]), body);
}

/** The segments after the start marker; the last runs from the first scan to the end. */
function split(jpeg: Uint8Array): Buffer[] {
  const parts: Buffer[] = [];
  let rest = joined(jpeg).subarray(2);
  while (rest[1] !== 0xda) {
    const length = 2 + rest.readUInt16BE(2);
    parts.push(rest.subarray(0, length));
    rest = rest.subarray(length);
  }
  return [...parts, rest];
}

export function sizeOfJpeg(jpeg: Uint8Array): Size {
  const frame = split(jpeg).find((part) => [0xc0, 0xc1, 0xc2].includes(part.readUInt8(1)));
  if (!frame) throw new Error('This JPEG has no frame header.');
  return { width: frame.readUInt16BE(7), height: frame.readUInt16BE(5) };
}

export function withSegment(jpeg: Uint8Array, added: Uint8Array): Buffer {
  return joined(START, added, jpeg.subarray(2));
}

/** The same pixels with a camera's metadata in place of the JPEG's own. */
export function cameraJpeg(jpeg: Uint8Array, shot: Shot = {}, thumbnail?: Uint8Array): Buffer {
  const fields = shotFields(shot, sizeOfJpeg(jpeg));
  const exif = headThenData((offset) => {
    const next = thumbnail && { 0x0201: long(offset), 0x0202: long(thumbnail.length) };
    return buildTiff({ ...fields, next }, shot);
  }, thumbnail ?? joined());
  const picture = split(jpeg).filter((part) => part[1] !== 0xe0 && part[1] !== 0xe1);
  return joined(START, segment(0xe1, 'Exif\0\0', exif), ...picture);
}

/** Appends a preview after `gap` zeros, and lists it in a Multi-Picture Format segment. */
export function withListedPreview(jpeg: Uint8Array, preview: Uint8Array, gap = 16): Buffer {
  const listBase = 10;
  return headThenData(
    (photoLength) => {
      const photo = [0xa0030000, photoLength, 0, 0];
      const second = [0x40010002, preview.length, photoLength + gap - listBase, 0];
      const list = buildTiff({ 0xb002: opaque(integers(4, [...photo, ...second], true)) });
      return withSegment(jpeg, segment(0xe2, 'MPF\0', list));
    },
    Buffer.alloc(gap),
    preview,
  );
}
