import { and, between, desc, eq, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { TRACK_REACH_MS } from '@/rules/track';
import type { Position } from '@/types/geometry';
import type { TrackPoint } from '@/types/track';
import type { Span } from '@/utils/time';

import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { among, built, listedRows } from './queryTools';
import { photos } from './schema/photos';
import { trackPoints } from './schema/trips';

const { t, lat, lon, accuracyM } = trackPoints;

const nearestPoint = (tripId: SQLWrapper, at: SQLWrapper) => sql`(
  select lat, lon from (
    select lat, lon, abs(t - ${at}) as away from trackPoints
    where tripId = ${tripId} and t between ${at} - ${TRACK_REACH_MS} and ${at} + ${TRACK_REACH_MS})
  order by away limit 1)`;

const nearestQuery = built((db) =>
  db
    .select({ lat: sql<number>`lat`, lon: sql<number>`lon` })
    .from(nearestPoint(sql.placeholder('tripId'), sql.placeholder('at')))
    .prepare(),
);

export async function findTrackPosition(
  db: Db,
  tripId: string,
  at: number,
): Promise<Position | null> {
  return (await nearestQuery(db).get({ tripId, at })) ?? null;
}

async function locate(db: Db, which: SQL | undefined): Promise<string[]> {
  const nearest = nearestPoint(photos.tripId, photos.takenAt);
  const update = sql`update photos set (lat, lon) = ${nearest} where ${which} returning id`;
  return (await db.values<[string]>(update)).flat();
}

/** For photos with a new time or trip. Those that carry their own position keep it. */
export async function relocatePhotos(db: Db, ids: string[]): Promise<void> {
  await locate(db, and(among(photos.id, ids), eq(photos.hasOwnPosition, false)));
}

/** For photos that came in before the track reached them. Gives their ids. */
export function locateUnplaced(db: Db, tripId: string, { from, to }: Span): Promise<string[]> {
  return locate(
    db,
    and(eq(photos.tripId, tripId), between(photos.takenAt, from, to), isNull(photos.lat)),
  );
}

const insertQuery = built((db) => db.insert(trackPoints).select(listedRows(trackPoints)).prepare());

export async function insertTrackPoints(db: Db, tripId: string, points: TrackPoint[]) {
  await insertQuery(db).run({
    rows: JSON.stringify(points.map((point) => ({ ...point, tripId }))),
  });
}

export async function findLastTrackPoint(db: Db, tripId: string): Promise<TrackPoint | null> {
  const [point] = await db
    .select({ t, lat, lon, accuracyM })
    .from(trackPoints)
    .where(eq(trackPoints.tripId, tripId))
    .orderBy(desc(t))
    .limit(1);
  return point ?? null;
}

export async function listTrackPoints(db: Db, tripId: string): Promise<TrackPoint[]> {
  const point = jsonObject<TrackPoint>({ t, lat, lon, accuracyM });
  return readJson(
    db,
    sql`select json_group_array(${point} order by t) from trackPoints where tripId = ${tripId}`,
  );
}

export async function deleteTrackAfter(db: Db, tripId: string, at: number): Promise<void> {
  await db.delete(trackPoints).where(and(eq(trackPoints.tripId, tripId), sql`${t} > ${at}`));
}
