import { and, between, eq, gte, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { LOW_SCORE_BELOW } from '@/rules/coach';
import type { Birdless, PhotoFilter } from '@/types/photoFilter';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { captureOrder, isWaiting } from './photos';
import { detections } from './schema/detections';
import { tripFirsts } from './schema/firsts';
import { photos } from './schema/photos';
import { trips } from './schema/trips';

export const birdOfPhoto = eq(detections.photoId, photos.id);
const isMainBird = eq(detections.position, 0);
export const mainBirdOfPhoto = and(birdOfPhoto, isMainBird);

export const isRealTrip = (tripId: SQLWrapper) =>
  sql`${tripId} not in (select ${trips.id} from ${trips} where ${trips.isDemo})`;

/** For a photo joined with its main bird. */
export const isLostKeeper = sql`(${photos.mark} = 'reject' or ${detections.score} < ${LOW_SCORE_BELOW})`;

/** The kind of first that a bird holds in its photo, or null. */
export const firstOfBird = sql`(
  select ${tripFirsts.kind} from ${tripFirsts}
  where ${tripFirsts.tripId} = ${photos.tripId} and ${tripFirsts.taxonId} = ${detections.taxonId}
    and ${tripFirsts.photoId} = ${photos.id})`;

/** Null for a photo with a bird. */
export const birdlessKind = sql<Birdless | null>`case
  when exists (select 1 from ${detections} where ${birdOfPhoto}) then null
  when ${photos.analysisState} = 'done' then 'noBird'
  when ${isWaiting} then 'waiting'
  else ${photos.analysisState} end`;

/** What a filter asks of a bird, or undefined when any photo will do. */
export function birdMatches(filter: PhotoFilter): SQL | undefined {
  const { taxonId, minScore, firstsOnly, lostTo, inFlight, mainBird } = filter;
  return and(
    // The plus keeps SQLite from reading every bird of the species to find those of one photo.
    taxonId === undefined ? undefined : sql`+${detections.taxonId} = ${taxonId}`,
    minScore === undefined ? undefined : gte(detections.score, minScore),
    inFlight === undefined ? undefined : eq(detections.inFlight, inFlight),
    firstsOnly ? sql`${firstOfBird} is not null` : undefined,
    mainBird || lostTo ? isMainBird : undefined,
    lostTo && and(eq(detections.softCause, lostTo), isLostKeeper),
  );
}

function inScope({ tripId, taxonId }: PhotoFilter): SQL | undefined {
  if (tripId !== undefined) return eq(photos.tripId, tripId);
  return and(
    isRealTrip(photos.tripId),
    taxonId === undefined
      ? undefined
      : sql`${photos.id} in (
          select ${detections.photoId} from ${detections} where ${detections.taxonId} = ${taxonId})`,
  );
}

/** The whole filter, as a condition on `photos`. */
export function photoMatches(filter: PhotoFilter): SQL {
  const { marks, shutterS, birdless } = filter;
  const bird = birdMatches(filter);
  return sql`${and(
    inScope(filter),
    marks?.length ? inArray(photos.mark, marks) : undefined,
    shutterS && between(photos.shutterS, shutterS.from, shutterS.to),
    birdless && eq(birdlessKind, birdless),
    bird && sql`exists (select 1 from ${detections} where ${birdOfPhoto} and ${bird})`,
  )}`;
}

export const inCaptureOrder = sql.join([...captureOrder], sql`, `);

export function listFilteredIds(db: Db, filter: PhotoFilter): Promise<string[]> {
  return readJson(
    db,
    sql`select json_group_array(${photos.id} order by ${inCaptureOrder})
      from ${photos} where ${photoMatches(filter)}`,
  );
}
