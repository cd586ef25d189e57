import { and, eq, gt, isNotNull, lt, notInArray, sql } from 'drizzle-orm';

import type { CaptureTime, Stamp } from '@/rules/captureTime';
import type { Correction } from '@/types/cameraClock';
import type { Span } from '@/utils/time';

import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { among, built } from './queryTools';
import { filings, importTrips } from './schema/filing';
import { photos } from './schema/photos';
import { trips } from './schema/trips';

export type FiledPhoto = Stamp & {
  id: string;
  tripId: string;
  arrivedAt: number;
  /** Null for a live photo. */
  importId: string | null;
  corrections: Correction[];
};

export type Move = CaptureTime & { id: string; tripId: string };

const writeQuery = built((db) =>
  db
    .insert(filings)
    .values({
      photoId: sql.placeholder('photoId'),
      importId: sql.placeholder('importId'),
      fileOffsetMin: sql.placeholder('fileOffsetMin'),
    })
    .onConflictDoUpdate({
      target: filings.photoId,
      set: { importId: sql`excluded.importId`, fileOffsetMin: sql`excluded.fileOffsetMin` },
    })
    .prepare(),
);

export async function writeFiling(db: Db, filing: typeof filings.$inferSelect): Promise<void> {
  await writeQuery(db).run(filing);
}

const correction = jsonObject<Correction>({
  shiftMs: sql`shiftMs`,
  utcOffsetMin: sql`clockShifts.utcOffsetMin`,
});

const filedPhoto = jsonObject<FiledPhoto>({
  id: photos.id,
  tripId: photos.tripId,
  arrivedAt: photos.arrivedAt,
  cameraTime: photos.cameraTime,
  utcOffsetMin: filings.fileOffsetMin,
  fallbackAt: photos.takenAt,
  importId: filings.importId,
  corrections: sql`json((
    select json_group_array(${correction} order by clockShifts.rowid)
    from shiftedPhotos join clockShifts on clockShifts.id = shiftId where photoId = photos.id))`,
});

/** In the order that they came in. */
export async function listFiled(db: Db, ids: string[]): Promise<FiledPhoto[]> {
  return readJson(
    db,
    sql`select json_group_array(${filedPhoto} order by photos.rowid)
      from photos left join filings on filings.photoId = photos.id where ${among(photos.id, ids)}`,
  );
}

/** The trips that were made for these photos, and not merely joined by them. */
export async function listTripsMadeFor(db: Db, ids: string[]): Promise<string[]> {
  const rows = await db
    .selectDistinct({ tripId: photos.tripId })
    .from(photos)
    .innerJoin(filings, eq(filings.photoId, photos.id))
    .innerJoin(importTrips, eq(importTrips.tripId, photos.tripId))
    .where(and(among(photos.id, ids), eq(importTrips.importId, filings.importId)));
  return rows.map((row) => row.tripId);
}

export async function listIdsInTrips(db: Db, tripIds: string[]): Promise<string[]> {
  return readJson(
    db,
    sql`select json_group_array(id) from photos where ${among(photos.tripId, tripIds)}`,
  );
}

/** The imported photos of a trip that were taken outside the span, less damaged files with no date. */
export async function listImportedOutside(db: Db, tripId: string, span: Span): Promise<string[]> {
  const imported = and(
    eq(photos.tripId, tripId),
    notInArray(photos.source, ['ftp', 'demo']),
    sql`(cameraTime not null or analysisState <> 'failed')`,
  );
  return readJson(
    db,
    sql`select json_group_array(id) from (
      select id from photos where ${imported} and ${lt(photos.takenAt, span.from)}
      union all select id from photos where ${imported} and ${gt(photos.takenAt, span.to)})`,
  );
}

export async function movePhotos(db: Db, moves: Move[]): Promise<void> {
  await db.run(sql`
    update photos set tripId = move.value ->> 'tripId', takenAt = move.value ->> 'takenAt',
      utcOffsetMin = move.value ->> 'utcOffsetMin'
    from json_each(${JSON.stringify(moves)}) move where photos.id = move.value ->> 'id'`);
}

/** In an ended trip, a photo that came in after the end counts from when it was taken. */
export async function deriveLastPhotoAt(db: Db, tripIds: string[]): Promise<void> {
  const cameInTime = sql`trips.endedBy <> 'import' and arrivedAt between startedAt and endedAt`;
  await db
    .update(trips)
    .set({
      lastPhotoAt: sql`(
        select max(iif(${cameInTime}, arrivedAt, min(takenAt, endedAt)))
        from photos where tripId = trips.id)`,
    })
    .where(and(among(trips.id, tripIds), isNotNull(trips.endedAt)));
}
