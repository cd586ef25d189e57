import { strToU8, Zip, ZipDeflate, type ZipInputFile } from 'fflate';

import type { FilesPort } from '@/ports/files';
import { concatBytes } from '@/utils/bytes';
import { createBreather } from '@/utils/pause';

const WRITE_BYTES = 256 * 1024;

/** Compressed content, which any number of entries can share. */
export type Packed = Pick<ZipInputFile, 'size' | 'crc' | 'compression'> & {
  bytes: Uint8Array<ArrayBuffer>;
};

/** Await each call before the next. A name has `/` between its folders. */
export type AddEntry = (name: string, content: Packed) => Promise<void>;

export function packText(text: string): Packed {
  const chunks: Uint8Array[] = [];
  // By default each stream would take a table of 2 MB.
  const stream = new ZipDeflate('', { level: 1, mem: 0 });
  stream.ondata = (error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  };
  stream.push(strToU8(text), true);
  const { size, crc, compression } = stream;
  return { size, crc, compression, bytes: concatBytes(chunks) };
}

/**
 * Writes the archive as `fill` adds to it, and keeps only its list of entries in memory. Past
 * 65,535 entries or 4 GB it becomes Zip64. After a failure no file is left.
 */
export async function writeZip(
  files: FilesPort,
  path: string,
  fill: (add: AddEntry) => Promise<void>,
): Promise<void> {
  const breathe = createBreather();
  const unwritten: Uint8Array[] = [];
  let unwrittenBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    unwritten.push(chunk);
    unwrittenBytes += chunk.length;
  });

  async function flush(): Promise<void> {
    unwrittenBytes = 0;
    await files.append(path, concatBytes(unwritten.splice(0)));
  }

  const add: AddEntry = async (filename, { size, crc, compression, bytes }) => {
    const entry: ZipInputFile = { filename, size, crc, compression };
    zip.add(entry);
    entry.ondata?.(null, bytes, true);
    if (unwrittenBytes >= WRITE_BYTES) await flush();
    await breathe();
  };

  await files.remove(path);
  try {
    await fill(add);
    zip.end();
    await flush();
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}
