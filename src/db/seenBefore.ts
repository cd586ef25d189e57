import { eq, sql } from 'drizzle-orm';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { seenBefore } from './schema/seenBefore';

export function listSeenBefore(db: Db): Promise<number[]> {
  return readJson(db, sql`select json_group_array(taxonId) from ${seenBefore}`);
}

export async function addSeenBefore(db: Db, taxonIds: number[]): Promise<void> {
  await db.run(sql`
    insert or ignore into ${seenBefore} (taxonId)
    select value from json_each(${JSON.stringify(taxonIds)})`);
}

export async function removeSeenBefore(db: Db, taxonId: number): Promise<void> {
  await db.delete(seenBefore).where(eq(seenBefore.taxonId, taxonId));
}

export async function clearSeenBefore(db: Db): Promise<void> {
  await db.delete(seenBefore);
}
