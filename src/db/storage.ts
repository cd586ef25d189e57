import { sql } from 'drizzle-orm';

import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';

type LibraryWeight = { photos: number; originalBytes: number; previewBytes: number };

export function weighLibrary(db: Db): Promise<LibraryWeight> {
  const weight = jsonObject<LibraryWeight>({
    photos: sql`(select count(*) from photos)`,
    originalBytes: sql`(select total(size) from photoFiles not indexed where path not null)`,
    previewBytes: sql`(
      select total(previewBytes) from photos where previewBytes not null and picturePath not null)`,
  });
  return readJson(db, sql`select ${weight}`);
}
