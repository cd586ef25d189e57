import { and, eq, isNotNull, sql } from 'drizzle-orm';

import type { Db } from './database';
import { among, built } from './queryTools';
import { photos } from './schema/photos';

export type PhotoRow = typeof photos.$inferSelect;
export type NewPhoto = typeof photos.$inferInsert;

/** Equal times sort by file number. */
export const captureOrder = [photos.takenAt, photos.stem, photos.id] as const;

export const isWaiting = sql`${photos.analysisState} in ('pending', 'analyzing')`;

const photoQuery = built((db) =>
  db
    .select()
    .from(photos)
    .where(eq(photos.id, sql.placeholder('id')))
    .prepare(),
);

export async function findPhoto(db: Db, id: string): Promise<PhotoRow | null> {
  return (await photoQuery(db).get({ id })) ?? null;
}

export async function findPhotos(db: Db, ids: string[]): Promise<PhotoRow[]> {
  return db.select().from(photos).where(among(photos.id, ids));
}

export async function listPhotoIds(db: Db): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .orderBy(...captureOrder);
  return rows.map((row) => row.id);
}

/** Those of the photos that still exist and have their picture. */
export async function listWithPicture(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(among(photos.id, ids), isNotNull(photos.picturePath)));
  return rows.map((row) => row.id);
}

export async function insertPhoto(db: Db, photo: NewPhoto): Promise<void> {
  await db.insert(photos).values(photo);
}

export async function updatePhoto(db: Db, id: string, change: Partial<PhotoRow>): Promise<void> {
  await db.update(photos).set(change).where(eq(photos.id, id));
}
