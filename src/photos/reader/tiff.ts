import type { ByteRange } from '@/ports/files';

import { type Bytes, NO_BYTES } from './bytes';
import type { RangeReader } from './rangeReader';

/** A TIFF structure somewhere in a file. Its offsets count from `base`. */
export type Tiff = { file: RangeReader; base: number; little: boolean };

/** The range is the value's place in the file. */
export type Entry = ByteRange & { type: number; count: number };

export const ENTRY_BYTES = 12;
const MAX_ENTRIES = 512;
const MAX_NUMBERS = 16;
const MAX_TEXT = 128;
const UNDEFINED_TYPE = 7;

/** Bytes for each value, by TIFF type. */
const TYPE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const UTF8_TYPE = 129;

export function typeBytes(type: number): number {
  return type === UTF8_TYPE ? 1 : (TYPE_BYTES[type] ?? 0);
}

function numberAt(bytes: Bytes, type: number, at: number): number {
  if (type === 5) return bytes.u32(at) / bytes.u32(at + 4);
  if (type === 10) return bytes.i32(at) / bytes.i32(at + 4);
  if (type === 8) return bytes.i16(at);
  if (type === 9) return bytes.i32(at);
  if (type === 3) return bytes.u16(at);
  return typeBytes(type) === 1 ? bytes.u8(at) : bytes.u32(at);
}

/** One image file directory (IFD). Values are read on demand; a missing directory is empty. */
export class Directory {
  private readonly places = new Map<number, number>();

  private constructor(
    readonly tiff: Tiff,
    readonly offset: number,
    private readonly table: Bytes,
    /** False when the file ends before the directory does. */
    readonly whole: boolean,
  ) {
    for (let at = 2; table.holds(at, ENTRY_BYTES); at += ENTRY_BYTES) {
      this.places.set(table.u16(at), at);
    }
  }

  static empty(file: RangeReader): Directory {
    return new Directory({ file, base: 0, little: false }, 0, NO_BYTES, true);
  }

  /** `offset` counts from the start of the file. */
  static async at(tiff: Tiff, offset: number): Promise<Directory> {
    const { file, little } = tiff;
    const count = (await file.read(offset, 2)).inOrder(little).u16(0);
    if (count > MAX_ENTRIES) return Directory.empty(file);
    const length = 2 + count * ENTRY_BYTES + 4;
    const table = (await file.read(offset, length)).inOrder(little);
    return new Directory(tiff, offset, table, file.holds({ offset, length }));
  }

  /** The first directory of the TIFF whose header is at `base`. */
  static async first(file: RangeReader, base: number): Promise<Directory> {
    const header = await file.read(base, 8);
    const little = header.startsWith('II');
    if (!little && !header.startsWith('MM')) return Directory.empty(file);
    return Directory.at({ file, base, little }, base + (header.inOrder(little).u32(4) || 8));
  }

  has(tag: number): boolean {
    return this.places.has(tag);
  }

  entry(tag: number): Entry | null {
    const at = this.places.get(tag);
    if (at === undefined) return null;
    const type = this.table.u16(at + 2);
    const count = this.table.u32(at + 4);
    const length = typeBytes(type) * count;
    const offset = length <= 4 ? this.offset + at + 8 : this.tiff.base + this.table.u32(at + 8);
    return length > 0 ? { type, count, offset, length } : null;
  }

  async bytes(tag: number, limit = Infinity): Promise<Bytes> {
    const entry = this.entry(tag);
    return entry ? this.read(entry.offset, Math.min(entry.length, limit)) : NO_BYTES;
  }

  /** The first few values. Rationals are divided out. */
  async numbers(tag: number): Promise<number[]> {
    const type = this.entry(tag)?.type;
    if (type === undefined) return [];
    const size = typeBytes(type);
    const bytes = await this.bytes(tag, size * MAX_NUMBERS);
    const length = Math.floor(bytes.length / size);
    return Array.from({ length }, (_, index) => numberAt(bytes, type, index * size));
  }

  /** A tag's only value, or the last of a list. */
  async number(tag: number): Promise<number | null> {
    const entry = this.entry(tag);
    if (!entry) return null;
    const size = typeBytes(entry.type);
    const bytes = await this.read(entry.offset + entry.length - size, size);
    return bytes.length === size ? numberAt(bytes, entry.type, 0) : null;
  }

  async text(tag: number): Promise<string | null> {
    const text = (await this.bytes(tag, MAX_TEXT)).text(0, MAX_TEXT);
    return text.split('\0', 1)[0]?.trim() || null;
  }

  /** The data that an offset tag and a length tag point to; of several strips, the last. */
  async range(offsetTag: number, lengthTag: number): Promise<ByteRange | null> {
    const offset = await this.number(offsetTag);
    const length = offset && (await this.number(lengthTag));
    if (!offset || !length || !Number.isInteger(length) || length < 0) return null;
    return { offset: this.tiff.base + offset, length };
  }

  async child(tag: number): Promise<Directory> {
    const entry = this.entry(tag);
    // Older Olympus bodies store the directory itself as the value.
    if (entry?.type === UNDEFINED_TYPE) return Directory.at(this.tiff, entry.offset);
    return this.follow(await this.number(tag));
  }

  next(): Promise<Directory> {
    return this.follow(this.whole ? this.table.u32(this.table.length - 4) : null);
  }

  async follow(pointer: number | null): Promise<Directory> {
    const { file, base } = this.tiff;
    return pointer ? Directory.at(this.tiff, base + pointer) : Directory.empty(file);
  }

  private async read(offset: number, length: number): Promise<Bytes> {
    return (await this.tiff.file.read(offset, length)).inOrder(this.tiff.little);
  }
}
