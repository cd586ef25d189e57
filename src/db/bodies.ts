import { and, between, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';

import type { LiveFrame } from '@/rules/cameraClock';
import type { Body, BodyRange, TripBody } from '@/types/cameraClock';

import type { Db } from './database';
import { latestFirst } from './feed';
import { jsonFlag, jsonObject, readJson } from './jsonRows';
import { photos } from './schema/photos';

export type BodyFrame = LiveFrame & { id: string; live: boolean };

const isDated = and(isNotNull(photos.cameraTime), ne(photos.source, 'demo'));
const isLive = eq(photos.source, 'ftp');

const ofBody = ({ cameraModel, cameraSerial }: Body) =>
  sql`${photos.cameraModel} is ${cameraModel} and ${photos.cameraSerial} is ${cameraSerial}`;

const inRange = (range: BodyRange) =>
  and(isDated, ofBody(range), between(photos.cameraTime, range.fromCameraTime, range.toCameraTime));

const framesByArrival: SQL = sql`json_group_array(${jsonObject<BodyFrame>({
  id: photos.id,
  live: jsonFlag(isLive),
  arrivedAt: photos.arrivedAt,
  takenAt: photos.takenAt,
})} order by arrivedAt, rowid)`;

export async function countInRange(db: Db, range: BodyRange): Promise<number> {
  return db.$count(photos, inRange(range));
}

export async function listFramesInRange(db: Db, range: BodyRange): Promise<BodyFrame[]> {
  return readJson(db, sql`select ${framesByArrival} from photos where ${inRange(range)}`);
}

/** The live frames among a trip's latest arrivals, a list for each camera. */
export async function listLatestLive(
  db: Db,
  tripId: string,
  limit: number,
): Promise<BodyFrame[][]> {
  return readJson(
    db,
    sql`select json_group_array(json(frames)) from (
      select ${framesByArrival} as frames from photos
      where ${and(isLive, isDated)} and rowid in (
        select rowid from photos where tripId = ${tripId} order by arrivedAt desc limit ${limit})
      group by cameraModel, cameraSerial)`,
  );
}

export async function findLastLive(db: Db, tripId: string, body: Body) {
  const [frame] = await db
    .select({ arrivedAt: photos.arrivedAt, cameraTime: sql<string>`${photos.cameraTime}` })
    .from(photos)
    .where(and(eq(photos.tripId, tripId), isLive, isDated, ofBody(body)))
    .orderBy(...latestFirst)
    .limit(1);
  return frame ?? null;
}

/** Each with its first photo, and from its earliest to its latest reading. The busiest leads. */
export async function listBodies(db: Db, tripId: string): Promise<TripBody[]> {
  const body = jsonObject<TripBody>({
    cameraModel: sql`cameraModel`,
    cameraSerial: sql`cameraSerial`,
    name: sql`name`,
    takenAt: sql`takenAt`,
    utcOffsetMin: sql`utcOffsetMin`,
    fromCameraTime: sql`earliest`,
    toCameraTime: sql`latest`,
  });
  return readJson(
    db,
    sql`select json_group_array(${body} order by frames desc) from (
      select cameraModel, cameraSerial, name, takenAt, utcOffsetMin, count(*) over body as frames,
        min(cameraTime) over body as earliest, max(cameraTime) over body as latest,
        row_number() over (body order by takenAt, stem) as place
      from photos where tripId = ${tripId} and ${isDated}
      window body as (partition by cameraModel, cameraSerial))
    where place = 1`,
  );
}
