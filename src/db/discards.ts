import { gt, sql } from 'drizzle-orm';

import type { Db } from './database';
import { among } from './queryTools';
import { discards } from './schema/discards';

/** Call it in the transaction that lets go of the files: after a kill, both happened or neither. */
export async function discardFiles(tx: Db, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await tx.run(
    sql`insert into discards (path) select value from json_each(${JSON.stringify(paths)})`,
  );
}

/** Originals come first, since they free nearly all the space. */
export async function discardFilesOfTrip(tx: Db, tripId: string): Promise<void> {
  await tx.run(sql`
    with gone as (select id, filePath, picturePath, thumbPath from photos where tripId = ${tripId})
    insert into discards (path)
    select distinct path from (
      select path from gone cross join photoFiles on photoId = gone.id
      union all select filePath from gone
      union all select picturePath from gone
      union all select thumbPath from gone
      union all select cropPath from gone cross join detections on photoId = gone.id
      union all select cropPath from gone cross join notBirds on photoId = gone.id)
    where path <> ''`);
}

export async function listDiscards(db: Db, afterId: number, limit: number) {
  return db
    .select()
    .from(discards)
    .where(gt(discards.id, afterId))
    .orderBy(discards.id)
    .limit(limit);
}

export async function forgetDiscards(db: Db, ids: number[]): Promise<void> {
  await db.delete(discards).where(among(discards.id, ids));
}
