import { and, desc, eq, getTableColumns, isNotNull, isNull, or, sql } from 'drizzle-orm';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { among, built } from './queryTools';
import { photoFiles, photos } from './schema/photos';

export type FileRow = typeof photoFiles.$inferSelect;

export type ExposureKey = {
  stem: string;
  size: number;
  cameraTime: string | null;
  cameraModel: string | null;
  cameraSerial: string | null;
};

/** A camera without sub-seconds stamps a whole second of a burst with one time. */
const MOST_LOOKALIKES = 64;

const sameTime = sql`${photoFiles.cameraTime} is ${sql.placeholder('cameraTime')}`;
/** The demo can be removed, so its files never stand for the user's own. */
const notDemo = sql`(select source from photos where photos.id = photoFiles.photoId) <> 'demo'`;
const comparable = or(isNotNull(photoFiles.md5), isNotNull(photoFiles.path));
const newestFirst = desc(sql`${photoFiles}.rowid`);

const sameSizeQuery = built((db) =>
  db
    .select()
    .from(photoFiles)
    .where(and(sameTime, eq(photoFiles.size, sql.placeholder('size')), comparable, notDemo))
    .orderBy(photoFiles.md5)
    .limit(1)
    .prepare(),
);

/** A file of that size and time, an unhashed one if there is any. */
export async function findSameSize(
  db: Db,
  file: Pick<FileRow, 'size' | 'cameraTime'>,
): Promise<FileRow | null> {
  return (await sameSizeQuery(db).get(file)) ?? null;
}

export async function findSameContent(
  db: Db,
  { size, cameraTime, md5 }: Pick<FileRow, 'size' | 'cameraTime'> & { md5: string },
): Promise<FileRow | null> {
  const file = await db
    .select()
    .from(photoFiles)
    .where(and(sameTime, eq(photoFiles.size, size), eq(photoFiles.md5, md5), notDemo))
    .get({ cameraTime });
  return file ?? null;
}

const cutShortQuery = built((db) =>
  db
    .select()
    .from(photoFiles)
    .where(and(eq(photoFiles.truncated, true), or(sameTime, isNull(photoFiles.cameraTime))))
    .orderBy(newestFirst)
    .limit(MOST_LOOKALIKES)
    .prepare(),
);

/** Short files of that time, and those cut before their time could be read. */
export async function listCutShort(db: Db, cameraTime: string | null): Promise<FileRow[]> {
  return cutShortQuery(db).all({ cameraTime });
}

/** Files that a short one could be the beginning of. */
export async function listLookalikes(
  db: Db,
  { stem, cameraTime }: { stem: string; cameraTime: string | null },
): Promise<FileRow[]> {
  const rows = await db
    .select({ file: photoFiles })
    .from(photoFiles)
    .innerJoin(photos, eq(photos.id, photoFiles.photoId))
    .where(and(cameraTime ? eq(photoFiles.cameraTime, cameraTime) : eq(photos.stem, stem), notDemo))
    .orderBy(newestFirst)
    .limit(MOST_LOOKALIKES);
  return rows.map((row) => row.file);
}

const exposureQuery = built((db) =>
  db
    .select(getTableColumns(photoFiles))
    .from(photos)
    .crossJoin(photoFiles)
    .where(
      and(
        eq(photoFiles.photoId, photos.id),
        eq(photos.stem, sql.placeholder('stem')),
        sql`${photos.cameraTime} is ${sql.placeholder('cameraTime')}`,
        or(isNotNull(photos.cameraTime), eq(photoFiles.size, sql.placeholder('size'))),
        sql`${photos.cameraModel} is ${sql.placeholder('cameraModel')}`,
        // Not every format carries the serial number; it parts two bodies only when both give one.
        sql`coalesce(${photos.cameraSerial} = ${sql.placeholder('cameraSerial')}, 1)`,
        sql`${photos.source} <> 'demo'`,
      ),
    )
    .limit(MOST_LOOKALIKES)
    .prepare(),
);

/** The files with that body, base name and time. Without a time, only those of that size. */
export async function listExposureFiles(db: Db, key: ExposureKey): Promise<FileRow[]> {
  return exposureQuery(db).all(key);
}

/** The files on the phone that have one of these base names. */
export function listKeptFiles(db: Db, stems: string[]): Promise<Pick<FileRow, 'name' | 'size'>[]> {
  return readJson(
    db,
    sql`select json_group_array(json_object('name', photoFiles.name, 'size', size))
      from photos cross join photoFiles on photoId = photos.id
      where ${among(photos.stem, stems)} and path not null and source <> 'demo'`,
  );
}

export async function listFiles(db: Db, photoIds: string[]): Promise<FileRow[]> {
  return db
    .select()
    .from(photoFiles)
    .where(among(photoFiles.photoId, photoIds))
    .orderBy(sql`${photoFiles}.rowid`);
}

export async function insertFile(db: Db, file: FileRow): Promise<void> {
  await db.insert(photoFiles).values(file);
}

export async function updateFile(db: Db, id: string, change: Partial<FileRow>): Promise<void> {
  await db.update(photoFiles).set(change).where(eq(photoFiles.id, id));
}

export async function deleteFile(db: Db, id: string): Promise<void> {
  await db.delete(photoFiles).where(eq(photoFiles.id, id));
}

/** Gives the id of the file's photo, or null if no file lies there. */
export async function renameFile(db: Db, path: string, name: string): Promise<string | null> {
  const [file] = await db
    .update(photoFiles)
    .set({ name })
    .where(eq(photoFiles.path, path))
    .returning();
  return file?.photoId ?? null;
}
