import { sql, type SQL } from 'drizzle-orm';

import type { BirdFrame } from '@/types/frame';
import type { SightingPlace } from '@/types/report';

import { bestFirst } from './appearances';
import type { Db } from './database';
import { frameOfBird } from './frames';
import { jsonObject, readJson } from './jsonRows';
import { photos } from './schema/photos';
import { appearances } from './schema/sightings';

const byMerit = sql.join(bestFirst, sql`, `);

/** For each taxon of the trip, its best appearance that meets the condition, with the photo. */
const bestOfEach = (tripId: string, condition: SQL) => sql`
  sightings
  cross join appearances on appearances.rowid = (
    select appearances.rowid from appearances cross join photos on photos.id = photoId
    where appearances.taxonId = sightings.taxonId and appearances.tripId = ${tripId}
      and ${condition}
    order by ${byMerit} limit 1)
  cross join photos on photos.id = appearances.photoId
  where sightings.tripId = ${tripId}`;

export function listSightingPlaces(db: Db, tripId: string): Promise<SightingPlace[]> {
  const { taxonId, photoId } = appearances;
  const place = jsonObject<SightingPlace>({ taxonId, photoId, lat: photos.lat, lon: photos.lon });
  return readJson(
    db,
    sql`select json_group_array(${place})
      from ${bestOfEach(tripId, sql`photos.lat not null and not appearances.dismissed`)}`,
  );
}

/** The best frame of each species among those whose name is sure or confirmed, best first. */
export function listCertainFrames(db: Db, tripId: string, limit: number): Promise<BirdFrame[]> {
  return readJson(
    db,
    sql`select json_group_array(${frameOfBird(sql`best.detectionId`)}) from (
      select appearances.detectionId
      from ${bestOfEach(tripId, sql`(appearances.sure or appearances.confirmed)`)}
      order by ${byMerit} limit ${limit}) best`,
  );
}
