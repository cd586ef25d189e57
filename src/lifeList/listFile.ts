import { strFromU8, Unzip, UnzipInflate } from 'fflate';

import { INCOMING_FOLDER } from '@/photos/paths';
import type { FileInfo, FilesPort } from '@/ports/files';
import { createBreather } from '@/utils/pause';

import { ListRefused } from './refusal';

/** Some 300,000 observations. */
export const MAX_LIST_BYTES = 64_000_000;

export const UNZIPPED_PATH = `${INCOMING_FOLDER}/list.csv`;

const ZIP_SIGNATURE = 'PK\x03\x04';
/** Without a JIT, unpacking this much takes about one frame. */
const ZIP_PIECE_BYTES = 8 * 1024;
/** Folders, and what a computer adds when it zips a file again. */
const ZIP_CLUTTER = /\/$|(^|\/)(\.|__MACOSX\/)/;

function checkSize(bytes: number): void {
  if (bytes > MAX_LIST_BYTES) throw new ListRefused({ reason: 'tooBig', limit: MAX_LIST_BYTES });
}

/** eBird's zip holds one file, so any other archive is refused at its first entry. */
async function unzipList(files: FilesPort, { path, size }: FileInfo): Promise<void> {
  const unpacked: Uint8Array[] = [];
  let [bytes, started, done] = [0, false, false];

  const zip = new Unzip((entry) => {
    if (started || ZIP_CLUTTER.test(entry.name)) return;
    if (!/\.csv$/i.test(entry.name)) throw new ListRefused({ reason: 'notAList' });
    checkSize(entry.originalSize ?? 0);
    started = true;
    entry.ondata = (error, piece, final) => {
      if (error) throw error;
      checkSize((bytes += piece.length));
      unpacked.push(piece);
      done = final;
    };
    entry.start();
  });
  zip.register(UnzipInflate);

  const breathe = createBreather();
  await files.write(UNZIPPED_PATH, '');
  for (let offset = 0; !done; offset += ZIP_PIECE_BYTES) {
    if (offset >= size) throw new ListRefused({ reason: 'damagedZip' });
    const packed = await files.read(path, { offset, length: ZIP_PIECE_BYTES });
    try {
      zip.push(packed);
    } catch (error) {
      throw error instanceof ListRefused ? error : new ListRefused({ reason: 'damagedZip' });
    }
    for (const piece of unpacked.splice(0)) await files.append(UNZIPPED_PATH, piece);
    await breathe();
  }
}

function unreadable(): never {
  throw new ListRefused({ reason: 'unreadable' });
}

/** The text of a CSV, or of the one in a zip. That goes by a file, which a phone decodes natively. */
export async function readListFile(files: FilesPort, path: string): Promise<string> {
  const file = (await files.stat(path)) ?? unreadable();
  const start = await files.read(path, { offset: 0, length: 4 }).catch(unreadable);
  checkSize(file.size);
  if (strFromU8(start, true) !== ZIP_SIGNATURE) return files.readText(path).catch(unreadable);
  try {
    await unzipList(files, file);
    return await files.readText(UNZIPPED_PATH).catch(unreadable);
  } finally {
    await files.remove(UNZIPPED_PATH);
  }
}
