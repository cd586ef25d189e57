import type { ByteRange } from '@/ports/files';

import { Bytes, NO_BYTES } from './bytes';
import type { ByteSource } from './types';

/** Holds all the metadata of most files. */
const FIRST_READ_BYTES = 128 * 1024;
const LATER_READ_BYTES = 32 * 1024;
/** Both limits are far above what a camera writes. They bound the work on a damaged file. */
const MAX_READ_BYTES = 256 * 1024;
const MAX_READS = 200;

export function endOf(range: ByteRange): number {
  return range.offset + range.length;
}

/** Reads ahead and remembers, so that many small look-ups cost few reads of the storage. */
export class RangeReader {
  readonly size: number;
  private readonly chunks: (ByteRange & { data: Uint8Array })[] = [];

  constructor(private readonly source: ByteSource) {
    this.size = source.size;
  }

  /** Gives fewer bytes when the file ends inside the range or a limit is reached. */
  async read(offset: number, length: number): Promise<Bytes> {
    const end = Math.min(offset + Math.min(length, MAX_READ_BYTES), this.size);
    if (!Number.isInteger(offset) || offset < 0 || !(end > offset)) return NO_BYTES;

    let chunk = this.chunks.find((known) => known.offset <= offset && end <= endOf(known));
    if (!chunk) {
      if (this.chunks.length >= MAX_READS) return NO_BYTES;
      const ahead = offset + (offset === 0 ? FIRST_READ_BYTES : LATER_READ_BYTES);
      const range = { offset, length: Math.min(Math.max(end, ahead), this.size) - offset };
      chunk = { ...range, data: await this.source.read(range) };
      this.chunks.push(chunk);
    }
    return new Bytes(chunk.data.subarray(offset - chunk.offset, end - chunk.offset));
  }

  holds(range: ByteRange): boolean {
    return endOf(range) <= this.size;
  }
}
