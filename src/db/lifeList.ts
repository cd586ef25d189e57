import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { LifeState } from '@/types/firsts';
import type { GroupBirds } from '@/types/journal';
import type {
  LifeCounts,
  LifeGlance,
  LifeRow,
  PendingLifer,
  SpeciesRecord,
} from '@/types/lifeList';
import type { Paging } from '@/types/paging';

import { bestFirst } from './appearances';
import type { Db } from './database';
import { frameOfBird } from './frames';
import { jsonFlag, jsonObject, readJson } from './jsonRows';
import { coverDetectionId, isSureLifer, liferDetectionId } from './lifeEntries';
import { built } from './queryTools';
import { lifeEntries } from './schema/firsts';
import { taxa } from './schema/taxa';
import { afterLump, isSeenBefore } from './seenBefore';

const named = sql`lifeEntries cross join taxa on taxa.id = lifeEntries.taxonId`;
const entries = sql`${named} cross join photos lifer on lifer.id = lifeEntries.firstPhotoId`;

/** Sightings that stayed dismissed when a species was reopened are no part of its record. */
const ownShots = sql`appearances where appearances.taxonId = lifeEntries.taxonId
  and ledger in ('real', iif(lifeEntries.state = 'dismissed', 'dismissed', null))`;

const speciesFields = {
  taxonId: lifeEntries.taxonId,
  state: lifeEntries.state,
  commonName: taxa.commonName,
  scientificName: taxa.scientificName,
  familyName: sql`(
    select above.commonName from taxa genus cross join taxa above on above.id = genus.parentId
    where genus.id = taxa.parentId)`,
};

const glanceFields = {
  firstAt: sql<number>`lifer.takenAt`,
  utcOffsetMin: sql<number>`lifer.utcOffsetMin`,
  coverPath: sql<string | null>`(
    select coalesce(cropPath, (select thumbPath from photos where photos.id = photoId))
    from detections where detections.id = ${coverDetectionId})`,
};

const seenBefore = jsonFlag(isSeenBefore(sql`lifeEntries.taxonId`));

/** Entries of every state, in taxonomic sequence. It reads no photos, which lie all over the file. */
export function listLifeRows(db: Db): Promise<LifeRow[]> {
  const ofFirst = (column: SQL) => sql`(
    select ${column} from appearances where appearances.taxonId = lifeEntries.taxonId
      and ledger = iif(lifeEntries.state = 'dismissed', 'dismissed', 'real')
    order by year, takenAt limit 1)`;
  const row = jsonObject<LifeRow>({
    ...speciesFields,
    firstAt: ofFirst(sql`takenAt`),
    firstYear: ofFirst(sql`year`),
  });
  return readJson(
    db,
    sql`select json_group_array(json(${row}) order by taxa.sequence) from ${named}`,
  );
}

const glanceQuery = built((db) =>
  db
    .select(glanceFields)
    .from(entries)
    .where(sql`lifeEntries.taxonId = ${sql.placeholder('taxonId')}`)
    .prepare(),
);

export async function findGlance(db: Db, taxonId: number): Promise<LifeGlance | null> {
  return (await glanceQuery(db).get({ taxonId })) ?? null;
}

export function listLifeTaxonIds(db: Db): Promise<number[]> {
  return readJson(db, sql`select json_group_array(taxonId) from lifeEntries`);
}

export function countLifeList(db: Db): Promise<LifeCounts> {
  const inState = (state: LifeState) => sql`count(*) filter (where state = ${state})`;
  const listed = afterLump(sql`seenBefore.taxonId`);
  const counts = jsonObject<LifeCounts>({
    confirmed: inState('confirmed'),
    pending: inState('pending'),
    dismissed: inState('dismissed'),
    sure: sql`count(*) filter (where state = 'pending' and ${isSureLifer})`,
    families: sql`count(distinct family) filter (where state = 'confirmed')`,
    seenBefore: sql`(select count(distinct ${listed}) from seenBefore)`,
    toPhotograph: sql`(
      select count(distinct ${listed}) from seenBefore where ${listed} not in (
        select ${afterLump(sql`lifeEntries.taxonId`)} from lifeEntries where state = 'confirmed'))`,
  });
  return readJson(db, sql`select ${counts} from lifeEntries cross join taxa on id = taxonId`);
}

export type PendingQuery = Paging & { taxonId?: number };

type PendingRow = Omit<PendingLifer, keyof GroupBirds>;

/** Newest first. */
export function listPending(db: Db, { taxonId, offset, limit }: PendingQuery) {
  const ofLiferTrip = sql`tripId = lifer.tripId and taxonId = lifeEntries.taxonId`;
  const ofBirds = (figure: SQL) => sql`(
    select ${figure} from appearances cross join detections using (photoId, taxonId)
    where ${ofLiferTrip} and counted)`;
  const lifer = jsonObject<PendingRow>({
    ...speciesFields,
    ...glanceFields,
    best: frameOfBird(sql`(select bestDetectionId from sightings where ${ofLiferTrip})`),
    confidence: ofBirds(sql`max(confidence)`),
    namedByUser: jsonFlag(ofBirds(sql`max(corrected)`)),
    sure: jsonFlag(isSureLifer),
    seenBefore,
  });
  const wanted = and(
    eq(lifeEntries.state, 'pending'),
    taxonId === undefined ? undefined : eq(lifeEntries.taxonId, taxonId),
  );
  const newestFirst = sql`order by lifer.takenAt desc, taxa.sequence`;
  return readJson<PendingRow[]>(
    db,
    sql`select json_group_array(json(${lifer}) ${newestFirst}) from ${entries}
      where lifeEntries.taxonId in (
        select taxonId from ${entries} where ${wanted} ${newestFirst}
        limit ${limit} offset ${offset})`,
  );
}

const inOrderOfMerit = sql`order by ${sql.join(bestFirst, sql`, `)}`;

export async function findSpeciesRecord(db: Db, taxonId: number, bestShots: number) {
  const record = jsonObject<SpeciesRecord>({
    ...speciesFields,
    family: taxa.family,
    order: taxa.order,
    seenBefore,
    cover: frameOfBird(coverDetectionId),
    coverIsChosen: jsonFlag(sql`coverPhotoId not null`),
    first: frameOfBird(liferDetectionId),
    latest: frameOfBird(
      sql`(select detectionId from ${ownShots} order by takenAt desc, stem desc limit 1)`,
    ),
    bestShots: sql`json((
      select json_group_array(${frameOfBird(sql`best.detectionId`)})
      from (select detectionId from ${ownShots} ${inOrderOfMerit} limit ${bestShots}) best))`,
    photos: sql`(select count(*) from ${ownShots})`,
    trips: sql`(select count(distinct tripId) from ${ownShots})`,
    bestScore: sql`(select max(score) from ${ownShots} and not rejected)`,
  });
  const [found] = await readJson<SpeciesRecord[]>(
    db,
    sql`select json_group_array(${record}) from ${named} where lifeEntries.taxonId = ${taxonId}`,
  );
  return found ?? null;
}

/** The species' photos, best first. */
export function listShotIds(db: Db, taxonId: number): Promise<string[]> {
  return readJson(
    db,
    sql`select json_group_array(photoId ${inOrderOfMerit})
      from lifeEntries cross join ${ownShots} and lifeEntries.taxonId = ${taxonId}`,
  );
}
