import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { places } from './schema/places';

export type PlaceRow = typeof places.$inferSelect;

/** In the order that they were saved. */
export async function listPlaces(db: Db): Promise<PlaceRow[]> {
  return db
    .select()
    .from(places)
    .orderBy(sql`rowid`);
}

export async function writePlace(db: Db, place: PlaceRow): Promise<void> {
  await db.insert(places).values(place).onConflictDoUpdate({ target: places.id, set: place });
}

export async function deletePlace(db: Db, id: string): Promise<void> {
  await db.delete(places).where(eq(places.id, id));
}
