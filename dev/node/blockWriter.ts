import { closeSync, constants, fstatSync, mkdirSync, openSync, write } from 'node:fs';
import { dirname } from 'node:path';
import { Writable } from 'node:stream';
import { callbackify, promisify } from 'node:util';

import { borrow, free, type Loan } from './memory';

const BLOCK_BYTES = 1 << 20;
/** Enough to keep a fast disk busy, and few enough that a slow one leaves pool threads free. */
const MOST_WRITES = 8;
/** After a silence this long, a block is written though it is not full. */
const LULL_MS = 10;
const writeAt = promisify(write);

/**
 * Appends to a file, and frees the chunks that it is given. Blocks go through to the disk side by
 * side while more arrives, so that the flush before a 226 has little left to wait for.
 */
export function openBlockWriter(path: string): Writable {
  mkdirSync(dirname(path), { recursive: true });
  const file = openSync(path, constants.O_WRONLY | constants.O_CREAT | constants.O_DSYNC);
  const writes: Promise<void>[] = [];
  let position = fstatSync(file).size;
  let block = borrow(BLOCK_BYTES);
  let filled = 0;
  const lull = setTimeout(sendBlock, LULL_MS);

  async function store({ bytes, giveBack }: Loan, length: number, at: number): Promise<void> {
    const { bytesWritten } = await writeAt(file, bytes, 0, length, at).finally(giveBack);
    if (bytesWritten < length) throw new Error('The disk is full.');
  }

  function sendBlock(): void {
    if (filled === 0) return;
    const stored = store(block, filled, position);
    stored.catch((error) => writer.destroy(error));
    writes.push(stored);
    [block, position, filled] = [borrow(BLOCK_BYTES), position + filled, 0];
  }

  const writer = new Writable({
    highWaterMark: 4 * BLOCK_BYTES,
    write: callbackify(async (chunk: Buffer, _encoding: string) => {
      for (let taken = 0; taken < chunk.length && !writer.destroyed;) {
        const copied = chunk.copy(block.bytes, filled, taken);
        [taken, filled] = [taken + copied, filled + copied];
        if (filled === BLOCK_BYTES) sendBlock();
        lull.refresh();
        await writes.at(-MOST_WRITES);
      }
      free(chunk);
    }),
    final: callbackify(async () => {
      sendBlock();
      await Promise.all(writes);
    }),
    destroy: callbackify(async (error: Error | null) => {
      clearTimeout(lull);
      await Promise.allSettled(writes);
      block.giveBack();
      closeSync(file);
      if (error) throw error;
    }),
  });
  return writer;
}
