import type { ByteRange } from '@/ports/files';

import type { Bytes } from '../bytes';
import type { RangeReader } from '../rangeReader';
import { findBox, listBoxes, type MediaBox, openBox, readBox } from './boxes';

/** `type` is four letters, or the content type of a `mime` item. */
export type HeifItem = { type: string; parts: ByteRange[] };

/** A 200 MP picture has about 800 tiles, each an item of one part. */
const MAX_PARTS = 4096;

/** The `iloc` box: where each item's bytes are. */
function locateItems(iloc: Bytes, inlineData: MediaBox | null): Map<number, ByteRange[]> {
  const version = iloc.u8(0);
  const [offsetBytes, lengthBytes] = [iloc.u8(4) >> 4, iloc.u8(4) & 15];
  const [baseBytes, indexBytes] = [iloc.u8(5) >> 4, version > 0 ? iloc.u8(5) & 15 : 0];
  const idBytes = version < 2 ? 2 : 4;
  let at = 6;
  function take(size: number): number {
    at += size;
    return iloc.sized(at - size, size);
  }

  const places = new Map<number, ByteRange[]>();
  let partsLeft = MAX_PARTS;
  for (let items = take(idBytes); items > 0 && at < iloc.length; items--) {
    const id = take(idBytes);
    const isInline = version > 0 && (take(2) & 15) === 1;
    at += 2;
    const base = take(baseBytes) + (isInline ? (inlineData?.offset ?? 0) : 0);
    const count = take(2);
    partsLeft -= Math.max(count, 1);
    if (partsLeft < 0) break;
    const parts = Array.from({ length: count }, () => {
      at += indexBytes;
      return { offset: base + take(offsetBytes), length: take(lengthBytes) };
    });
    places.set(id, parts);
  }
  return places;
}

export async function listItems(file: RangeReader, meta: MediaBox[]): Promise<HeifItem[]> {
  const places = locateItems(await readBox(file, meta, 'iloc'), findBox(meta, 'idat'));
  const countBytes = (await readBox(file, meta, 'iinf')).u8(0) === 0 ? 2 : 4;
  const items: HeifItem[] = [];
  for (const box of await listBoxes(file, findBox(meta, 'iinf'), 4 + countBytes)) {
    const info = await file.read(box.offset, Math.min(box.length, 128));
    const idBytes = info.u8(0) < 3 ? 2 : 4;
    const type = info.text(6 + idBytes, 4);
    const [, contentType] = type === 'mime' ? info.text(10 + idBytes, 128).split('\0') : [];
    items.push({ type: contentType ?? type, parts: places.get(info.sized(4, idBytes)) ?? [] });
  }
  return items;
}

/** The property boxes of the main picture. Thumbnails and tiles have their own size and turn. */
export async function listMainProperties(file: RangeReader, meta: MediaBox[]): Promise<MediaBox[]> {
  const primary = await readBox(file, meta, 'pitm');
  const mainId = primary.sized(4, primary.u8(0) === 0 ? 2 : 4);
  const container = await openBox(file, meta, 'iprp');
  const properties = await openBox(file, container, 'ipco');

  const links = await readBox(file, container, 'ipma');
  const idBytes = links.u8(0) === 0 ? 2 : 4;
  const linkBytes = links.u8(3) & 1 ? 2 : 1;
  for (let at = 8; at < links.length;) {
    const length = links.u8(at + idBytes);
    const first = at + idBytes + 1;
    if (links.sized(at, idBytes) === mainId) {
      // The top bit of a link says "essential", and the rest counts from 1.
      return Array.from({ length }, (_, index) =>
        linkBytes === 2 ? links.u16(first + index * 2) & 0x7fff : links.u8(first + index) & 0x7f,
      ).flatMap((link) => properties[link - 1] ?? []);
    }
    at = first + length * linkBytes;
  }
  return [];
}
