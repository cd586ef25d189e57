import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { built } from './queryTools';
import { uploads } from './schema/photos';

export type UploadRow = typeof uploads.$inferSelect;

const oldestQuery = built((db) =>
  db
    .select()
    .from(uploads)
    .orderBy(sql`rowid`)
    .limit(1)
    .prepare(),
);

export async function findOldestUpload(db: Db): Promise<UploadRow | null> {
  return (await oldestQuery(db).get()) ?? null;
}

export async function insertUpload(db: Db, upload: UploadRow): Promise<void> {
  await db.insert(uploads).values(upload);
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
