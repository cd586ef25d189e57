import { eq, ne, sql } from 'drizzle-orm';

import type { Db } from '../database';
import { importJobs } from '../schema/imports';
import { taxa } from '../schema/taxa';
import { claimedPaths } from './paths';
import { BACKED_UP, copyOf } from './tables';

export async function hasUnfinishedImport(db: Db): Promise<boolean> {
  return (await db.$count(importJobs, ne(importJobs.state, 'complete'))) > 0;
}

/** Puts the rows of `other` in place of the phone's, and discards the files that they do not name. */
export async function replaceJournal(tx: Db): Promise<void> {
  const kept = claimedPaths('other');
  await tx.run(sql`delete from main.discards where path in (${kept})`);
  await tx.run(sql`
    insert into main.discards (path) ${claimedPaths('main')} except select path from (${kept})`);
  await tx.delete(importJobs).where(eq(importJobs.state, 'complete'));

  // The models may name a taxon that the backup's list lacks, so none is ever deleted.
  await tx.update(taxa).set({ retired: true });
  for (const table of [...BACKED_UP].reverse()) if (table !== taxa) await tx.delete(table);
  for (const table of BACKED_UP) await tx.run(copyOf(table));
}
