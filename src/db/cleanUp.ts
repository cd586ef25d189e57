import { sql } from 'drizzle-orm';

import type { CleanUpPlan, CleanUpScope } from '@/types/cleanUp';
import { DAY } from '@/utils/time';

import { coverPhotoIds } from './covers';
import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { among } from './queryTools';
import { photoFiles, photos } from './schema/photos';

type Removable = Omit<CleanUpPlan, 'scope'>;

/** A phone that cannot analyse would have nothing to free, so there a Reject is verdict enough. */
const isJudged = sql`(+analysisState = 'done' or (analysisState = 'unsupported' and mark = 'reject'))`;

const isDispensable = sql`
  mark in ('none', 'reject') and ${isJudged} and thumbPath not null and source <> 'demo'
  and photos.id not in (${coverPhotoIds})
  and photos.id not in (select photoId from tripFirsts union select firstPhotoId from lifeEntries)`;

const bytesOfPhoto = sql`
  (select total(size) from photoFiles where photoId = photos.id and +path not null)
  + iif(picturePath is null, 0, coalesce(previewBytes, 0))`;

function inScope(scope: CleanUpScope, now: number) {
  if (scope.kind === 'rejects') return sql`mark = 'reject'`;
  return sql`+tripId in (select id from trips where endedAt <= ${now - scope.days * DAY})`;
}

/** The photos whose files may go, out of all or out of `candidates`. */
export function findRemovable(db: Db, scope: CleanUpScope, now: number, candidates?: string[]) {
  const removable = jsonObject<Removable>({
    photoIds: sql`json_group_array(id)`,
    photos: sql`count(*)`,
    bytes: sql`total(bytes)`,
    unculledTrips: sql`(
      select count(*) from trips where id in (select tripId from found where bytes > 0)
        and not exists (select 1 from photos where tripId = trips.id and mark in ('pick', 'flag')))`,
  });
  return readJson<Removable>(
    db,
    sql`with found as materialized (
        select id, tripId, ${bytesOfPhoto} as bytes from photos
        where ${candidates ? among(photos.id, candidates) : sql`true`}
          and ${inScope(scope, now)} and ${isDispensable})
      select ${removable} from found where bytes > 0`,
  );
}

/** A file's row stays, so that importing it again brings it back to the same photo. */
export async function letFilesGo(tx: Db, photoIds: string[]): Promise<void> {
  const [isListed, ofListed] = [among(photos.id, photoIds), among(photoFiles.photoId, photoIds)];
  await tx.run(sql`
    insert into discards (path)
    select path from photoFiles where ${ofListed} and +path not null
    union select picturePath from photos where ${isListed} and picturePath not null`);
  await tx.update(photoFiles).set({ path: null }).where(ofListed);
  await tx
    .update(photos)
    .set({ filePath: '', picturePath: null, previewBytes: null })
    .where(isListed);
}
