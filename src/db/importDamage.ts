import { sql } from 'drizzle-orm';

import type { Db } from './database';
import type { Move } from './filings';
import { jsonFlag, jsonObject, readJson } from './jsonRows';
import { photos } from './schema/photos';

export type CardPhoto = Move & {
  /** The import made its trip, which holds nothing but damaged files that give no date. */
  stranded: boolean;
};

/** The photos of a job's files in the card's order, or none at all if none is stranded. */
export function listAroundStranded(db: Db, jobId: string): Promise<CardPhoto[]> {
  const { id, tripId, takenAt, utcOffsetMin } = photos;
  const stranded = jsonFlag(sql`${tripId} in barren`);
  const photo = jsonObject<CardPhoto>({ id, tripId, takenAt, utcOffsetMin, stranded });
  return readJson(
    db,
    sql`
      with damaged as materialized (
        select photoId from importFiles
        where jobId = ${jobId} and outcome = 'failed' and photoId not null
      ), barren as materialized (
        select tripId from importTrips where importId = ${jobId} and not exists (
          select 1 from photos
          where tripId = importTrips.tripId and (cameraTime not null or id not in damaged)))
      select json_group_array(${photo} order by position)
      from importFiles cross join photos on photos.id = photoId
      where jobId = ${jobId} and exists (select 1 from barren)`,
  );
}
