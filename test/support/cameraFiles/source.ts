import { readPhoto } from '@/photos/reader/readPhoto';
import type { ByteSource, PhotoFacts } from '@/photos/reader/types';
import type { ByteRange } from '@/ports/files';

/** Bytes in memory, with a record of the ranges asked for. */
export function sourceOf(bytes: Uint8Array): ByteSource & { reads: ByteRange[] } {
  const reads: ByteRange[] = [];
  return {
    size: bytes.length,
    reads,
    async read(range) {
      reads.push(range);
      return bytes.subarray(range.offset, range.offset + range.length);
    },
  };
}

export async function factsOf(bytes: Uint8Array): Promise<PhotoFacts> {
  const facts = await readPhoto(sourceOf(bytes));
  if (!facts) throw new Error('These bytes were not recognised as a photo.');
  return facts;
}
