import { and, eq, notInArray, sql, type SQL } from 'drizzle-orm';

import type { ImportJob, ImportState } from '@/types/import';

import type { Db } from './database';
import { discardFiles } from './discards';
import { among, built } from './queryTools';
import { importJobs, pickedCopies } from './schema/imports';

export async function insertJob(db: Db, job: typeof importJobs.$inferInsert): Promise<void> {
  await db.insert(importJobs).values(job);
}

export async function findJob(db: Db, id: string): Promise<ImportJob | null> {
  return (await db.select().from(importJobs).where(eq(importJobs.id, id)).get()) ?? null;
}

const runningQuery = built((db) =>
  db
    .select()
    .from(importJobs)
    .where(eq(importJobs.state, 'running'))
    .orderBy(sql`rowid`)
    .limit(1)
    .prepare(),
);

/** Of several, the one that started first. */
export async function findRunningJob(db: Db): Promise<ImportJob | null> {
  return (await runningQuery(db).get()) ?? null;
}

/** Newest first. */
export async function listUnseenJobs(db: Db): Promise<ImportJob[]> {
  return db
    .select()
    .from(importJobs)
    .where(eq(importJobs.seen, false))
    .orderBy(sql`rowid desc`);
}

/** Changes a job only if it is in one of the states, and then gives it. */
export async function changeJob(
  db: Db,
  id: string,
  states: ImportState[],
  change: Partial<ImportJob>,
): Promise<ImportJob | null> {
  const [job] = await db
    .update(importJobs)
    .set(change)
    .where(and(eq(importJobs.id, id), among(importJobs.state, states)))
    .returning();
  return job ?? null;
}

export async function dismissResultsInTrip(db: Db, tripId: string): Promise<void> {
  await db
    .update(importJobs)
    .set({ seen: true })
    .where(and(eq(importJobs.tripId, tripId), eq(importJobs.state, 'complete')));
}

export async function noteCopies(db: Db, importId: string, paths: string[]): Promise<void> {
  await db
    .insert(pickedCopies)
    .select(sql`select ${importId}, value from json_each(${JSON.stringify(paths)})`);
}

async function discardCopiesWhere(tx: Db, condition: SQL): Promise<void> {
  const copies = await tx.delete(pickedCopies).where(condition).returning();
  await discardFiles(
    tx,
    copies.map((copy) => copy.path),
  );
}

export function discardCopies(tx: Db, importId: string): Promise<void> {
  return discardCopiesWhere(tx, eq(pickedCopies.importId, importId));
}

export async function deleteJob(tx: Db, id: string): Promise<void> {
  await tx.delete(importJobs).where(eq(importJobs.id, id));
  await discardCopies(tx, id);
}

/** Forgets imports whose result was seen, and the copies of scans that never became one. */
export async function deleteOldImports(tx: Db): Promise<void> {
  await tx.delete(importJobs).where(eq(importJobs.seen, true));
  const jobIds = tx.select({ id: importJobs.id }).from(importJobs);
  await discardCopiesWhere(tx, notInArray(pickedCopies.importId, jobIds));
}
