import { eq, not, sql } from 'drizzle-orm';

import type { Db } from './database';
import { amongListed, built, listedRows } from './queryTools';
import { uploads } from './schema/photos';

export type UploadRow = typeof uploads.$inferSelect;

const oldestQuery = built((db) =>
  db
    .select()
    .from(uploads)
    .where(not(amongListed(uploads.id, 'except')))
    .orderBy(sql`rowid`)
    .limit(1)
    .prepare(),
);

export async function findOldestUpload(
  db: Db,
  exceptIds: string[] = [],
): Promise<UploadRow | null> {
  return (await oldestQuery(db).get({ except: JSON.stringify(exceptIds) })) ?? null;
}

const insertQuery = built((db) => db.insert(uploads).select(listedRows(uploads)).prepare());

export async function insertUpload(db: Db, upload: UploadRow): Promise<void> {
  await insertQuery(db).run({ rows: JSON.stringify([upload]) });
}

export async function renameUpload(db: Db, path: string, name: string): Promise<void> {
  await db.update(uploads).set({ name }).where(eq(uploads.path, path));
}

export async function deleteUpload(db: Db, id: string): Promise<void> {
  await db.delete(uploads).where(eq(uploads.id, id));
}

export async function listUploadTimes(db: Db): Promise<number[]> {
  const { arrivedAt } = uploads;
  const rows = await db.select({ arrivedAt }).from(uploads).orderBy(arrivedAt);
  return rows.map((row) => row.arrivedAt);
}
