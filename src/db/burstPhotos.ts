import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';

import { BURST_GAP_MS } from '@/rules/bursts';
import type { BurstBird, BurstPhoto, UsualSize } from '@/types/culling';

import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { birdOfPhoto, inCaptureOrder, photoMatches } from './photoFilter';
import { among } from './queryTools';
import { detections } from './schema/detections';
import { photos } from './schema/photos';
import { taxa } from './schema/taxa';

const birdJson = jsonObject<BurstBird>({
  id: detections.id,
  taxonId: detections.taxonId,
  commonName: taxa.commonName,
  rank: taxa.rank,
  score: detections.score,
  merit: detections.merit,
  sharpness: detections.sharpness,
  separation: detections.separation,
  cropPath: detections.cropPath,
});

const photoJson = jsonObject<BurstPhoto>({
  id: photos.id,
  burstId: photos.burstId,
  takenAt: photos.takenAt,
  mark: photos.mark,
  thumbPath: photos.thumbPath,
  birds: sql`json((
    select json_group_array(${birdJson} order by ${detections.position})
    from ${detections} cross join ${taxa} on ${taxa.id} = ${detections.taxonId}
    where ${birdOfPhoto}))`,
});

function list(db: Db, condition: SQL | undefined): Promise<BurstPhoto[]> {
  return readJson(
    db,
    sql`select json_group_array(${photoJson} order by ${inCaptureOrder})
      from ${photos} where ${condition}`,
  );
}

/** The whole of every burst in a trip, or of those that show a taxon. */
export function listTripBursts(db: Db, tripId: string, taxonId?: number) {
  return list(
    db,
    sql`${photos.burstId} in (
      select ${photos.burstId} from ${photos} where ${photoMatches({ tripId, taxonId })})`,
  );
}

/** A burst's frames with every other analysed frame that was shot during it. */
export function listBurstSpan(db: Db, burstId: string) {
  const ofBurst = (value: SQL) => sql`(select ${value} from photos where burstId = ${burstId})`;
  return list(
    db,
    and(
      eq(photos.tripId, ofBurst(sql`tripId`)),
      sql`${photos.takenAt} between ${ofBurst(sql`min(takenAt)`)} and ${ofBurst(sql`max(takenAt)`)}`,
      isNotNull(photos.cameraTime),
      sql`(+${photos.burstId} = ${burstId} or +${photos.analysisState} = 'done')`,
    ),
  );
}

/** The photo's own burst, or else the one that it interrupts. */
export function findBurstId(db: Db, photoId: string): Promise<string | null> {
  const near = (side: SQL) => sql`
    select burstId from photos near
    where near.tripId = frame.tripId and near.burstId not null and near.takenAt between ${side}`;
  return readJson(
    db,
    sql`select json_quote((
      select coalesce(frame.burstId, (
        ${near(sql`frame.takenAt - ${BURST_GAP_MS} and frame.takenAt`)} intersect
        ${near(sql`frame.takenAt and frame.takenAt + ${BURST_GAP_MS}`)}))
      from photos frame where frame.id = ${photoId}))`,
  );
}

type BurstSize = UsualSize & { burstId: string; taxonId: number };

export function listUsualSizes(db: Db, burstIds: string[]): Promise<BurstSize[]> {
  const mean = (box: string) =>
    sql.raw(`json_object('w', avg(${box} ->> 'w'), 'h', avg(${box} ->> 'h'))`);
  const size = jsonObject<BurstSize>({
    burstId: photos.burstId,
    taxonId: detections.taxonId,
    bird: mean('bbox'),
    head: sql`json(iif(count(headBox) > 0, ${mean('headBox')}, null))`,
  });
  return readJson(
    db,
    sql`select json_group_array(json(size)) from (
      select ${size} as size from ${photos} cross join ${detections} on ${birdOfPhoto}
      where ${among(photos.burstId, burstIds)}
      group by ${photos.burstId}, ${detections.taxonId})`,
  );
}
