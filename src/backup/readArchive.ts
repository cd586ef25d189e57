import type { FilesPort } from '@/ports/files';
import { sumOf } from '@/utils/numbers';

import { FIRST_LINE, FORMAT, HEAD_BYTES, indexSchema, readHead, SIGNATURE } from './format';
import { refuse } from './setback';

export type Piece = {
  /** As the backup gives it, so not to be trusted as a path. */
  name: string;
  offset: number;
  bytes: Uint8Array;
  /** How much of the backup has been read, from 0 to 1. */
  share: number;
};

const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

function checkFirstLine(line: string): void {
  if (line === FIRST_LINE) return;
  if (FIRST_LINE.startsWith(line)) refuse('cut');
  if (!line.startsWith(SIGNATURE)) refuse('foreign');
  refuse(Number(line.slice(SIGNATURE.length)) > FORMAT ? 'newer' : 'damaged');
}

function parseIndex(bytes: Uint8Array) {
  try {
    return indexSchema.parse(JSON.parse(textOf(bytes)));
  } catch {
    return refuse('damaged');
  }
}

/** Hands over the pieces in order, each once its block has passed its checksum. */
export async function readArchive(
  files: FilesPort,
  path: string,
  scratch: string,
  onPiece: (piece: Piece) => unknown,
): Promise<void> {
  const found = await files.stat(path).catch(() => null);
  if (!found) refuse('unreadable');
  const read = (offset: number, length: number) =>
    files.read(path, { offset, length }).catch(() => refuse('unreadable'));
  let position = FIRST_LINE.length;

  async function take(length: number): Promise<Uint8Array> {
    const bytes = await read(position, length);
    position += length;
    return bytes.length === length ? bytes : refuse('cut');
  }

  checkFirstLine(textOf(await read(0, FIRST_LINE.length)));
  for (let number = 0, last = false; !last; number += 1) {
    const head = readHead(textOf(await take(HEAD_BYTES))) ?? refuse('damaged');
    const body = await take(head.indexBytes + head.dataBytes);
    await files.write(scratch, body);
    if ((await files.md5(scratch)) !== head.md5) refuse('damaged');
    const index = parseIndex(body.subarray(0, head.indexBytes));
    const listed = sumOf(index.pieces, ([, , length]) => length);
    if (index.number !== number || listed !== head.dataBytes) refuse('damaged');

    let start = head.indexBytes;
    for (const [name, offset, length] of index.pieces) {
      const bytes = body.subarray(start, (start += length));
      await onPiece({ name, offset, bytes, share: position / found.size });
    }
    last = index.last;
  }
}

export function savePiece(files: FilesPort, path: string, { offset, bytes }: Piece): Promise<void> {
  // Native code may take a view for its whole buffer, so it gets a copy.
  return offset === 0 ? files.write(path, bytes.slice()) : files.append(path, bytes.slice());
}
