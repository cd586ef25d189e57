import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Frame, FrameBird } from '@/types/frame';
import type { TopFrames } from '@/types/journal';
import type { PhotoFilter } from '@/types/photoFilter';

import { bestFirst } from './appearances';
import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { birdMatches, birdOfPhoto, firstOfBird, isRealTrip } from './photoFilter';
import { detections } from './schema/detections';
import { photos } from './schema/photos';
import { appearances, sightings } from './schema/sightings';

const birdJson = jsonObject<FrameBird>({
  id: detections.id,
  taxonId: detections.taxonId,
  commonName: sql`(select commonName from taxa where taxa.id = ${detections.taxonId})`,
  score: detections.score,
  bbox: sql`json(${detections.bbox})`,
  cropPath: detections.cropPath,
  first: firstOfBird,
});

const frameJson = jsonObject<Frame>({
  id: photos.id,
  tripId: photos.tripId,
  takenAt: photos.takenAt,
  utcOffsetMin: photos.utcOffsetMin,
  analysisState: photos.analysisState,
  mark: photos.mark,
  thumbPath: photos.thumbPath,
  picturePath: photos.picturePath,
  width: photos.width,
  height: photos.height,
  bird: sql`json(iif(${detections.id} is null, null, ${birdJson}))`,
  boxes: sql`json((select json_group_array(json(bbox)) from ${detections} where ${birdOfPhoto}))`,
});

/** A `BirdFrame`, as a field of a JSON result. */
export function frameOfBird(detectionId: SQLWrapper): SQL {
  return sql`json((
    select ${frameJson} from ${detections} cross join ${photos} on ${birdOfPhoto}
    where ${detections.id} = ${detectionId}))`;
}

/** A `Frame` that shows the first bird to suit the filter, as a field of a JSON result. */
export function frameOfPhoto(photoId: SQLWrapper, filter: PhotoFilter = {}): SQL {
  return sql`json((
    select ${frameJson} from ${photos}
    left join ${detections} on ${detections}.rowid = (
      select rowid from ${detections} where ${and(birdOfPhoto, birdMatches(filter))}
      order by position limit 1)
    where ${photos.id} = ${photoId}))`;
}

/** In the order asked for. Missing photos are left out. */
export async function listFrames(db: Db, ids: string[], filter?: PhotoFilter): Promise<Frame[]> {
  const frames = await readJson<(Frame | null)[]>(
    db,
    sql`select json_group_array(${frameOfPhoto(sql`listed.value`, filter)})
      from json_each(${JSON.stringify(ids)}) listed`,
  );
  return frames.filter((frame) => frame !== null);
}

export type TopFramesQuery = Pick<PhotoFilter, 'tripId' | 'taxonId'> & { limit: number };

/** The best frames of each taxon, best first: in one trip, or else across all real trips. */
export function listTopFrames(db: Db, { tripId, taxonId, limit }: TopFramesQuery) {
  const seen = and(
    tripId === undefined ? not(sightings.isDemo) : eq(sightings.tripId, tripId),
    taxonId === undefined ? undefined : eq(sightings.taxonId, taxonId),
  );
  const top = jsonObject<TopFrames>({
    taxonId: sql`seen.taxonId`,
    frames: sql`json((
      select json_group_array(${frameOfBird(sql`best.detectionId`)}) from (
        select detectionId from ${appearances}
        where ${appearances.taxonId} = seen.taxonId
          and ${tripId === undefined ? isRealTrip(appearances.tripId) : eq(appearances.tripId, tripId)}
        order by ${sql.join(bestFirst, sql`, `)} limit ${limit}) best))`,
  });
  return readJson<TopFrames[]>(
    db,
    sql`select json_group_array(${top})
      from (select distinct taxonId from ${sightings} where ${seen}) seen`,
  );
}
