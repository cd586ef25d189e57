import { sql, type SQL } from 'drizzle-orm';

import type { RestoreOffer } from '@/types/backup';
import type { AnalysisState } from '@/types/photo';

import type { Db } from '../database';
import { jsonObject, readJson } from '../jsonRows';
import { claimedPaths, storedPaths } from './paths';

// All of this runs on a backup's unpacked database and only reads `other`, the phone's own.

type Overlap = Pick<RestoreOffer, 'lostPhotos' | 'keptPhotos'>;

/**
 * Fills the table `twins` with the photos that both have: under one id, or as the same exposure,
 * since a card may have been imported again before the restore.
 */
export async function pairPhotos(records: Db): Promise<Overlap> {
  const hasFile = sql`(theirs.picturePath not null or exists (
    select 1 from other.photoFiles where photoId = theirs.id and +path not null))`;
  await records.run(sql`drop table if exists main.twins`);
  await records.run(sql`create table twins (id text primary key, phoneId text unique, hasFile)`);
  await records.run(sql`
    insert into twins select id, id, ${hasFile} from other.photos theirs
    where id in (select id from main.photos)`);
  await records.run(sql`
    insert or ignore into twins select ours.id, theirs.id, ${hasFile}
    from other.photos theirs cross join main.photos ours using (stem, cameraTime)
    where theirs.id not in (select id from main.photos) and theirs.source <> 'demo'
      and ours.cameraModel is theirs.cameraModel
      and coalesce(ours.cameraSerial = theirs.cameraSerial, 1)`);
  const overlap = jsonObject<Overlap>({
    lostPhotos: sql`(
      select count(*) from other.photos where id not in (select phoneId from twins) and source <> 'demo')`,
    keptPhotos: sql`(select count(*) from twins where hasFile)`,
  });
  return readJson(records, sql`select ${overlap}`);
}

/** The phone knows better where a photo's files are: some may have come or gone since. */
async function adoptFiles(records: Db): Promise<void> {
  await records.run(
    sql`delete from photoFiles where photoId in (select id from twins where hasFile)`,
  );
  await records.run(sql`
    insert or replace into photoFiles (id, photoId, name, path, format, size, cameraTime, md5, truncated)
    select theirs.id, twins.id, name, path, format, size, cameraTime, md5, truncated
    from other.photoFiles theirs cross join twins on phoneId = photoId
    where hasFile order by theirs.rowid`);
  const isMended = sql`ours.analysisState = 'failed' and theirs.analysisState <> 'failed'`;
  await records.run(sql`
    update main.photos as ours set
      name = theirs.name, format = theirs.format, filePath = theirs.filePath,
      picturePath = theirs.picturePath, previewBytes = theirs.previewBytes,
      analysisState = iif(${isMended}, 'pending', ours.analysisState),
      error = iif(${isMended}, null, ours.error)
    from twins cross join other.photos theirs on theirs.id = phoneId
    where twins.id = ours.id and hasFile`);
}

/** Afterwards every path is that of a file in the backup or on the phone. */
async function forgetAbsentFiles(records: Db): Promise<void> {
  await records.run(sql`create temp table present (path text primary key) without rowid`);
  await records.run(
    sql`insert into present ${storedPaths('other')} union select path from carried`,
  );
  for (const statement of [
    sql`update photoFiles set path = null where path not in present`,
    sql`update photos set picturePath = null, previewBytes = null where picturePath not in present`,
    sql`update photos set filePath = coalesce(picturePath, '') where filePath not in present`,
    sql`update photos set thumbPath = null where thumbPath not in present`,
    sql`update detections set cropPath = null where cropPath not in present`,
    sql`update notBirds set cropPath = null where cropPath not in present`,
  ]) {
    await records.run(statement);
  }
}

/** A photo that has no picture cannot wait for analysis, until an import brings its file back. */
async function settleUnanalysed(records: Db, waiting: AnalysisState): Promise<void> {
  await records.run(sql`
    update photos set analysisState = ${waiting}, attempts = 0, liveGroup = 0
    where analysisState in ('pending', 'analyzing', 'unsupported')`);
  await records.run(sql`
    update photos set analysisState = 'done'
    where analysisState = ${waiting} and (picturePath is null or analysisState = 'unsupported')
      and exists (select 1 from detections where photoId = photos.id)`);
  await records.run(sql`
    update photos set analysisState = 'failed', error = 'notOnPhone'
    where analysisState = 'pending' and picturePath is null`);
}

/** Makes the backup's rows what the phone's are to become. It follows `pairPhotos`. */
export async function fitToPhone(records: Db, madeAt: number, waiting: AnalysisState) {
  await adoptFiles(records);
  await forgetAbsentFiles(records);
  await settleUnanalysed(records, waiting);
  // An open trip would start recording the route, and announce its waiting photos.
  await records.run(sql`
    update trips set state = 'ended', endedBy = 'user',
      endedAt = max(${madeAt}, startedAt, coalesce(lastPhotoAt, 0))
    where endedAt is null`);
}

/** The pictures to unpack, and those of them that nothing would name if the restore stopped. */
export async function listMissingPictures(records: Db) {
  const wanted = sql`select path from (${storedPaths('main')}) where path in (select path from carried)`;
  const without = (paths: SQL) =>
    readJson<string[]>(
      records,
      sql`select json_group_array(path) from (${wanted} except select path from (${paths}))`,
    );
  const [bytes] = await records.get<[number]>(
    sql`select total(size) from carried where path not in (${storedPaths('other')})`,
  );
  const paths = await without(storedPaths('other'));
  return { bytes, paths, unclaimed: await without(claimedPaths('other')) };
}
