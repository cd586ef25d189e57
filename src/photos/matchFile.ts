import type { Db } from '@/db/database';
import {
  findExposure,
  findSameContent,
  findSameSize,
  listCutShort,
  listLookalikes,
  updateFile,
  type FileRow,
} from '@/db/photoFiles';
import type { FilesPort } from '@/ports/files';
import { stemOf } from '@/rules/fileNames';

import type { Inspected } from './inspectFile';

export type Match =
  | { kind: 'new'; md5: string | null }
  /** Nothing in the file that is not stored already. */
  | { kind: 'duplicate'; photoId: string }
  /** Another file of a stored exposure, or the rest of one that was cut short. */
  | { kind: 'sibling'; photoId: string; md5: string | null; replaces: FileRow | null };

type Readable = Pick<FileRow, 'name' | 'path' | 'size'>;

const SAMPLE_BYTES = 2048;

/**
 * Compressed picture data never repeats by chance, so the last bytes of the short file decide. One
 * that ends inside its header looks like any other from that camera, so its name must agree too.
 */
async function isBeginningOf(
  files: FilesPort,
  short: Readable & Pick<FileRow, 'cameraTime'>,
  long: Readable,
): Promise<boolean> {
  if (!short.path || !long.path || short.size >= long.size) return false;
  const [shortStem, longStem] = [stemOf(short.name), stemOf(long.name)];
  const namesAgree = longStem.startsWith(shortStem) || shortStem.startsWith(longStem);
  if (!short.cameraTime && !namesAgree) return false;
  const length = Math.min(SAMPLE_BYTES, short.size);
  const range = { offset: short.size - length, length };
  const [a, b] = await Promise.all([files.read(short.path, range), files.read(long.path, range)]);
  return a.every((byte, index) => byte === b[index]);
}

async function findFirst<Item>(items: Item[], test: (item: Item) => Promise<boolean>) {
  for (const item of items) if (await test(item)) return item;
  return null;
}

/** Hashing holds up a phone's JavaScript, so it waits until size and time cannot tell files apart. */
async function findTwin(db: Db, files: FilesPort, file: Inspected) {
  const similar = await findSameSize(db, file);
  if (!similar) return { twin: null, md5: null };
  if (!similar.md5) {
    const stored = similar.path && (await files.stat(similar.path));
    if (stored) await updateFile(db, similar.id, { md5: await files.md5(stored.path) });
    else if (stemOf(similar.name) === stemOf(file.name)) return { twin: similar, md5: null };
  }
  const md5 = await files.md5(file.path);
  return { twin: await findSameContent(db, { ...file, md5 }), md5 };
}

/** How a file relates to those already stored. */
export async function matchFile(db: Db, files: FilesPort, file: Inspected): Promise<Match> {
  const { cameraTime, facts } = file;
  const stem = stemOf(file.name);

  const { twin, md5 } = await findTwin(db, files, file);
  if (twin) return { kind: 'duplicate', photoId: twin.photoId };

  if (file.truncated) {
    const lookalikes = await listLookalikes(db, { stem, cameraTime });
    const whole = await findFirst(lookalikes, (other) => isBeginningOf(files, file, other));
    if (whole) return { kind: 'duplicate', photoId: whole.photoId };
  }

  const cutShort = await listCutShort(db, cameraTime);
  const replaces = await findFirst(cutShort, (other) => isBeginningOf(files, other, file));
  if (replaces) return { kind: 'sibling', photoId: replaces.photoId, md5, replaces };

  const photoId =
    facts &&
    cameraTime &&
    (await findExposure(db, {
      stem,
      cameraTime,
      cameraModel: facts.model,
      cameraSerial: facts.serial,
    }));
  return photoId ? { kind: 'sibling', photoId, md5, replaces: null } : { kind: 'new', md5 };
}
