import { sql } from 'drizzle-orm';

import { MIN_CONFIDENCE } from '@/rules/score';
import type { ChecklistDay, DaySighting, SidecarPhoto } from '@/types/exports';
import { ANY_BIRD_ID } from '@/types/taxon';
import type { Span } from '@/utils/time';

import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { isWaiting } from './photos';
import { photos } from './schema/photos';

type PhotoDay = Omit<ChecklistDay, 'placeName' | 'sightings'>;
type DatedSighting = DaySighting & { date: string };

const localDate = sql`date(photos.takenAt / 1000.0 + photos.utcOffsetMin * 60, 'unixepoch')`;

const sidecarPhoto = jsonObject<SidecarPhoto>({
  name: photos.name,
  fileNames: sql`json((
    select json_group_array(photoFiles.name order by photoFiles.format <> 'raw')
    from photoFiles where photoId = photos.id))`,
  cameraModel: photos.cameraModel,
  cameraSerial: photos.cameraSerial,
  mark: photos.mark,
  stars: photos.stars,
  taxonIds: sql`json((
    select json_group_array(
      cast(iif(confidence >= ${MIN_CONFIDENCE}, taxonId, ${ANY_BIRD_ID}) as integer)
      order by position)
    from detections where photoId = photos.id and not dismissed))`,
});

/** In the order of `ids`. A name that is more likely wrong than right becomes "bird sp.". */
export function listSidecarPhotos(db: Db, ids: string[]): Promise<SidecarPhoto[]> {
  return readJson(
    db,
    sql`select json_group_array(${sidecarPhoto})
      from json_each(${JSON.stringify(ids)}) listed cross join photos on photos.id = listed.value`,
  );
}

/** A date's position is that of its first photo that has one. */
export function listPhotoDays(db: Db, tripId: string): Promise<PhotoDay[]> {
  const day = jsonObject<PhotoDay>({
    date: sql`date`,
    firstPhotoAt: sql`firstPhotoAt`,
    utcOffsetMin: sql`utcOffsetMin`,
    position: sql`iif(lat is null, null, json_object('lat', lat, 'lon', lon))`,
  });
  // Beside `min`, SQLite takes the other columns from the row that has the minimum.
  return readJson(
    db,
    sql`select json_group_array(${day} order by date)
      from (
        select ${localDate} as date, min(takenAt) as firstPhotoAt, utcOffsetMin
        from photos where tripId = ${tripId} group by 1)
      left join (
        select ${localDate} as date, min(takenAt), lat, lon
        from photos where tripId = ${tripId} and lat not null group by 1) using (date)`,
  );
}

/** The species of each local date, in taxonomic sequence. */
export function listDaySightings(db: Db, tripId: string): Promise<DatedSighting[]> {
  const sighting = jsonObject<DatedSighting>({
    date: sql`date`,
    taxonId: sql`seen.taxonId`,
    frames: sql`seen.frames`,
    certainty: sql`certainty`,
    thumbPath: sql`(
      select coalesce(cropPath, thumbPath) from sightings
      cross join detections on detections.id = bestDetectionId
      cross join photos on photos.id = bestPhotoId
      where sightings.tripId = ${tripId} and sightings.taxonId = seen.taxonId)`,
  });
  return readJson(
    db,
    sql`select json_group_array(${sighting} order by sequence)
      from (
        select ${localDate} as date, taxonId, count(*) as frames,
          iif(max(confirmed), 'confirmed', iif(max(sure), 'sure', 'unsure')) as certainty
        from appearances cross join photos on photos.id = photoId
        where appearances.tripId = ${tripId} and counted group by 1, 2) seen
      cross join taxa on taxa.id = seen.taxonId`,
  );
}

/** From the trip's first capture to its last. */
export async function findShootingPeriod(db: Db, tripId: string): Promise<Span | null> {
  const [from, to] = await db.get<[number | null, number]>(sql`select
    (select min(takenAt) from photos where tripId = ${tripId}),
    (select max(takenAt) from photos where tripId = ${tripId})`);
  return from === null ? null : { from, to };
}

export async function countUnanalysed(db: Db, tripId: string): Promise<number> {
  return db.$count(photos, sql`tripId = ${tripId} and ${isWaiting}`);
}
