import { eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { seenBefore } from './schema/seenBefore';

/** The species that this one has been lumped into, or else itself. Name its table in `taxonId`. */
export const afterLump = (taxonId: SQL) => sql`coalesce((
  select successorIds ->> 0 from taxonChanges
  where taxonChanges.taxonId = ${taxonId} and taxonChanges.kind = 'lump'), ${taxonId})`;

/** A lump counts both ways, since the user's list and the models may each be the older one. */
export const isSeenBefore = (taxonId: SQL) => sql`(${afterLump(taxonId)} in seenBefore or exists (
  select 1 from taxonChanges lump where lump.kind = 'lump' and lump.taxonId in seenBefore
    and lump.successorIds ->> 0 = ${afterLump(taxonId)}))`;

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
