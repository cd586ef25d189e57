import type { FilesPort } from '@/ports/files';
import { concatBytes } from '@/utils/bytes';

import { BLOCK_BYTES, FIRST_LINE, MOST_PIECES, writeHead, type BlockIndex } from './format';
import { requireRoom } from './setback';

/** Holds one block in memory. Each is hashed as the file `scratch`, since only files hash natively. */
export async function startArchive(files: FilesPort, path: string, scratch: string) {
  const data = new Uint8Array(BLOCK_BYTES);
  const pieces: BlockIndex['pieces'] = [];
  let filled = 0;
  let number = 0;

  async function flush(last: boolean): Promise<void> {
    const index: BlockIndex = { number, last, pieces: pieces.splice(0) };
    const text = new TextEncoder().encode(JSON.stringify(index));
    const body = concatBytes([text, data.subarray(0, filled)]);
    // The size of the whole was only estimated, and photos may be arriving.
    await requireRoom(files, body.length);
    await files.write(scratch, body);
    const md5 = await files.md5(scratch);
    await files.append(path, writeHead({ indexBytes: text.length, dataBytes: filled, md5 }));
    await files.append(path, body);
    filled = 0;
    number += 1;
  }

  await files.write(path, FIRST_LINE);

  return {
    /** A file that is not there is left out. `onPiece` is awaited with the bytes taken so far. */
    async add(name: string, from: string, onPiece: (bytes: number) => unknown): Promise<void> {
      const size = (await files.stat(from))?.size ?? 0;
      for (let offset = 0; offset < size;) {
        const length = Math.min(size - offset, BLOCK_BYTES - filled);
        const piece = await files.read(from, { offset, length });
        if (piece.length < length) throw new Error(`${from} changed while it was read.`);
        data.set(piece, filled);
        pieces.push([name, offset, length]);
        filled += length;
        offset += length;
        if (filled === BLOCK_BYTES || pieces.length === MOST_PIECES) await flush(false);
        await onPiece(offset);
      }
    },
    end: () => flush(true),
  };
}
