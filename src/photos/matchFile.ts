import type { Db } from '@/db/database';
import {
  findSameContent,
  findSameSize,
  listCutShort,
  listExposureFiles,
  listLookalikes,
  updateFile,
  type FileRow,
} from '@/db/photoFiles';
import type { FilesPort } from '@/ports/files';
import { stemOf } from '@/rules/fileNames';

import { bodyOf, type Inspected } from './inspectFile';

export type Match =
  | { kind: 'new'; md5: string | null }
  /** Nothing in the file that is not stored already. */
  | { kind: 'duplicate'; photoId: string }
  /** Another file of a stored exposure. It `replaces` one that was cut short or not kept. */
  | { kind: 'sibling'; photoId: string; md5: string | null; replaces: FileRow | null };

type Readable = Pick<FileRow, 'name' | 'path' | 'size'>;

const SAMPLE_BYTES = 2048;

async function isKept(files: FilesPort, { path }: Readable): Promise<boolean> {
  return path !== null && (await files.stat(path)) !== null;
}

/** Whether two files have the same bytes just before the offset `end`. */
async function agreeAt(files: FilesPort, pair: [Readable, Readable], end: number) {
  const length = Math.min(SAMPLE_BYTES, end);
  const sampleOf = async ({ path }: Readable) =>
    path && (await files.stat(path)) ? files.read(path, { offset: end - length, length }) : null;
  const [a, b] = await Promise.all(pair.map(sampleOf));
  return Boolean(a && b && a.every((byte, index) => byte === b[index]));
}

/**
 * Compressed picture data never repeats by chance, so the last bytes of the short file decide. One
 * that ends inside its header looks like any other from that camera, so its name must agree too.
 */
async function isBeginningOf(
  files: FilesPort,
  short: Readable & Pick<FileRow, 'cameraTime'>,
  long: Readable,
  live: boolean,
): Promise<boolean> {
  if (short.size >= long.size) return false;
  const [shortStem, longStem] = [stemOf(short.name), stemOf(long.name)];
  // A camera may add to a name when it sends a file again. On a card, that is another file.
  const resent = live && (longStem.startsWith(shortStem) || shortStem.startsWith(longStem));
  const namesAgree = resent || shortStem === longStem;
  if (!short.cameraTime && !namesAgree) return false;
  return agreeAt(files, [short, long], short.size);
}

async function findFirst<Item>(items: Item[], test: (item: Item) => Promise<boolean>) {
  for (const item of items) if (await test(item)) return item;
  return null;
}

function filesOfExposure(db: Db, file: Inspected): Promise<FileRow[]> {
  const { name, size, cameraTime } = file;
  return listExposureFiles(db, { ...bodyOf(file), stem: stemOf(name), size, cameraTime });
}

/** Hashing holds up a phone's JavaScript, so it waits until size and time cannot tell files apart. */
async function findTwin(db: Db, files: FilesPort, file: Inspected) {
  const similar = await findSameSize(db, file);
  if (!similar) return { twin: null, md5: null };
  if (!similar.md5 && similar.path && (await isKept(files, similar))) {
    await updateFile(db, similar.id, { md5: await files.md5(similar.path) });
  }
  const md5 = await files.md5(file.path);
  return { twin: await findSameContent(db, { ...file, md5 }), md5 };
}

/** How a file relates to those already stored. */
export async function matchFile(
  db: Db,
  files: FilesPort,
  file: Inspected,
  live: boolean,
): Promise<Match> {
  const { cameraTime } = file;
  const { twin, md5 } = await findTwin(db, files, file);
  if (twin && (await isKept(files, twin))) return { kind: 'duplicate', photoId: twin.photoId };

  if (file.truncated) {
    const lookalikes = await listLookalikes(db, { stem: stemOf(file.name), cameraTime });
    const whole = await findFirst(lookalikes, (other) => isBeginningOf(files, file, other, live));
    if (whole) return { kind: 'duplicate', photoId: whole.photoId };
  }

  const exposure = await filesOfExposure(db, file);
  const wasThisFile = async (other: FileRow) =>
    other.size === file.size && !(await isKept(files, other));
  const beganThisFile = (other: FileRow) => isBeginningOf(files, other, file, live);
  const replaces =
    twin ??
    (await findFirst(exposure, wasThisFile)) ??
    (await findFirst(await listCutShort(db, cameraTime), beganThisFile));
  const relative = replaces ?? (cameraTime ? exposure[0] : null);
  if (!relative) return { kind: 'new', md5 };
  return { kind: 'sibling', photoId: relative.photoId, md5, replaces };
}

/**
 * The photo that a dated file belongs to, and whether the file itself has come in before. It
 * compares the start, middle and end, so that a card of known files is not read in full.
 */
export async function recognize(db: Db, files: FilesPort, file: Inspected) {
  const exposure = file.cameraTime ? await filesOfExposure(db, file) : [];
  const photoId = exposure[0]?.photoId;
  if (!photoId) return null;
  const ends = [Math.min(SAMPLE_BYTES, file.size), Math.ceil(file.size / 2), file.size];
  for (const other of exposure.filter(({ size }) => size === file.size)) {
    if (!(await isKept(files, other))) return { photoId, copy: 'gone' } as const;
    const agree = await Promise.all(ends.map((end) => agreeAt(files, [file, other], end)));
    if (agree.every(Boolean)) return { photoId, copy: 'kept' } as const;
  }
  return { photoId, copy: 'none' } as const;
}
