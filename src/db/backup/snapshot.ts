import { eq, sql } from 'drizzle-orm';

import type { JournalCounts } from '@/types/backup';

import { coverPhotoIds } from '../covers';
import type { Db } from '../database';
import { jsonObject, readJson } from '../jsonRows';
import { trips } from '../schema/trips';
import { BACKED_UP, copyOf, type Side } from './tables';

/** Fills an empty database with `other` as it stands at one moment, without the demo. */
export async function takeSnapshot(copy: Db): Promise<void> {
  // An immediate transaction would lock `other` against the photos that go on arriving.
  await copy.run(sql`begin deferred`);
  try {
    for (const table of BACKED_UP) await copy.run(copyOf(table));
    await copy.delete(trips).where(eq(trips.isDemo, true));
  } finally {
    // After a failure the copy is thrown away, so it needs no rollback.
    await copy.run(sql`commit`);
  }
}

const coverPictures = sql`photos where id in (${coverPhotoIds}) and picturePath not null`;

/** The files that go into a backup. */
export function listPictures(db: Db, withCovers: boolean): Promise<string[]> {
  return readJson(
    db,
    sql`select json_group_array(path) from (
        select thumbPath as path from photos
        union select cropPath from detections
        union select cropPath from notBirds
        ${withCovers ? sql`union select picturePath from ${coverPictures}` : sql``})
      where path not null`,
  );
}

export type JournalWeight = { recordBytes: number; coverBytes: number };

export function weighJournal(db: Db): Promise<JournalWeight> {
  const weight = jsonObject<JournalWeight>({
    recordBytes: sql`(
      select (page_count - freelist_count) * page_size
      from pragma_page_count, pragma_freelist_count, pragma_page_size)`,
    coverBytes: sql`(
      select total(coalesce((select size from photoFiles where path = picturePath), previewBytes))
      from ${coverPictures})`,
  });
  return readJson(db, sql`select ${weight}`);
}

/** Leaves out the demo. */
export function countJournal(db: Db, side: Side = 'main'): Promise<JournalCounts> {
  const own = sql.raw(side);
  const counts = jsonObject<JournalCounts>({
    trips: sql`(select count(*) from ${own}.trips where not isDemo)`,
    photos: sql`(
      select count(*) from ${own}.photos where tripId in (select id from ${own}.trips where not isDemo))`,
    species: sql`(select count(*) from ${own}.lifeEntries where state = 'confirmed')`,
  });
  return readJson(db, sql`select ${counts}`);
}
