import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Body, ClockShift } from '@/types/cameraClock';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { among, built, listedRows } from './queryTools';
import { clockShifts, shiftedPhotos } from './schema/filing';

export type ShiftRow = typeof clockShifts.$inferSelect;

const coveringQuery = built((db) =>
  db
    .select()
    .from(clockShifts)
    .where(
      sql`cameraModel is ${sql.placeholder('cameraModel')}
        and cameraSerial is ${sql.placeholder('cameraSerial')}
        and ${sql.placeholder('cameraTime')} between fromCameraTime and toCameraTime`,
    )
    .orderBy(sql`rowid`)
    .prepare(),
);

/** Oldest first. */
export async function listShiftsCovering(db: Db, body: Body, cameraTime: string) {
  return coveringQuery(db).all({ ...body, cameraTime });
}

/** The shifts that moved a photo of this trip, oldest first. */
export async function listShiftsOfTrip(db: Db, tripId: string): Promise<ClockShift[]> {
  const photos = sql<number>`(select count(*) from shiftedPhotos where shiftId = clockShifts.id)`;
  return db
    .select({ ...getTableColumns(clockShifts), photos })
    .from(clockShifts)
    .where(
      sql`id in (
        select shiftId from photos join shiftedPhotos on photoId = photos.id where tripId = ${tripId})`,
    )
    .orderBy(sql`rowid`);
}

export async function insertShift(db: Db, shift: typeof clockShifts.$inferInsert): Promise<void> {
  await db.insert(clockShifts).values(shift);
}

const linkQuery = built((db) =>
  db.insert(shiftedPhotos).select(listedRows(shiftedPhotos)).onConflictDoNothing().prepare(),
);

export async function linkShifted(db: Db, rows: (typeof shiftedPhotos.$inferSelect)[]) {
  if (rows.length > 0) await linkQuery(db).run({ rows: JSON.stringify(rows) });
}

/** The camera's clock has been set, so each range ends with the last photo that it shifted. */
export async function closeShifts(db: Db, ids: string[]): Promise<void> {
  const lastShifted = sql`(
    select max(cameraTime) from shiftedPhotos join photos on photos.id = photoId
    where shiftId = clockShifts.id)`;
  await db
    .update(clockShifts)
    .set({ clockSet: true, toCameraTime: sql`coalesce(${lastShifted}, fromCameraTime)` })
    .where(among(clockShifts.id, ids));
}

/** Gives the photos that it had moved. */
export async function deleteShift(tx: Db, id: string): Promise<string[]> {
  const photoIds = await readJson<string[]>(
    tx,
    sql`select json_group_array(photoId) from shiftedPhotos where shiftId = ${id}`,
  );
  await tx.delete(clockShifts).where(eq(clockShifts.id, id));
  return photoIds;
}
