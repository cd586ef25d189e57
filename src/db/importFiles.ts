import { and, eq, isNull, max, sql } from 'drizzle-orm';

import type { FileError, FileOutcome } from '@/types/import';
import { chunksOf } from '@/utils/collections';
import { spreadIndexes } from '@/utils/spread';

import type { Db } from './database';
import { jsonObject, readJson } from './jsonRows';
import { among, built, listedRows } from './queryTools';
import { importFiles, importJobs } from './schema/imports';

export type ImportFile = typeof importFiles.$inferSelect;

export type Verdict = {
  outcome: FileOutcome;
  error?: FileError;
  photoId?: string;
  tripId?: string | null;
};

type Whereabouts = Pick<ImportFile, 'position' | 'path' | 'temporary'>;
type Listed = Pick<ImportFile, 'position' | 'name' | 'relativePath' | 'size' | 'outcome'>;

const ROWS_AT_A_TIME = 2000;

const given = (name: string) => sql`${sql.placeholder(name)}`;
const ofJob = eq(importFiles.jobId, given('jobId'));
const thatFile = and(ofJob, eq(importFiles.position, given('position')));

const insertQuery = built((db) => db.insert(importFiles).select(listedRows(importFiles)).prepare());

export async function insertImportFiles(tx: Db, files: ImportFile[]): Promise<void> {
  for (const batch of chunksOf(files, ROWS_AT_A_TIME)) {
    await insertQuery(tx).run({ rows: JSON.stringify(batch) });
  }
}

const nextQuery = built((db) =>
  db
    .select()
    .from(importFiles)
    .where(and(ofJob, isNull(importFiles.outcome)))
    .orderBy(importFiles.position)
    .limit(1)
    .prepare(),
);

export async function findNextFile(db: Db, jobId: string): Promise<ImportFile | null> {
  return (await nextQuery(db).get({ jobId })) ?? null;
}

export async function updateImportFile(db: Db, file: ImportFile, change: Partial<ImportFile>) {
  await db.update(importFiles).set(change).where(thatFile).run(file);
}

const verdictQuery = built((db) =>
  db
    .update(importFiles)
    .set({ outcome: given('outcome'), error: given('error'), photoId: given('photoId') })
    .where(thatFile)
    .prepare(),
);

const progressQuery = built((db) =>
  db
    .update(importJobs)
    .set({
      done: sql`done + 1`,
      total: sql`total + ${given('unplanned')}`,
      cursor: given('relativePath'),
      tripId: sql`coalesce((select id from trips where id = ${given('tripId')}), tripId)`,
    })
    .where(eq(importJobs.id, given('jobId')))
    .prepare(),
);

/** Notes what became of a file, and moves its job on. */
export async function recordVerdict(tx: Db, file: ImportFile, verdict: Verdict): Promise<void> {
  const { outcome, error = null, photoId = null, tripId = null } = verdict;
  await verdictQuery(tx).run({ ...file, outcome, error, photoId });
  if (outcome === 'leftOut') return;
  await progressQuery(tx).run({ ...file, tripId, unplanned: Number(file.spare) });
}

/** Files from all over the job's list, done or not. */
export async function sampleImportFiles(db: Db, jobId: string, count: number) {
  const end = await db
    .select({ position: max(importFiles.position) })
    .from(importFiles)
    .where(ofJob)
    .get({ jobId });
  const positions = spreadIndexes((end?.position ?? -1) + 1, count);
  return db
    .select()
    .from(importFiles)
    .where(and(ofJob, among(importFiles.position, positions)))
    .all({ jobId });
}

export async function listImportFiles(db: Db, jobId: string): Promise<Listed[]> {
  const { position, name, relativePath, size, outcome } = importFiles;
  const file = jsonObject<Listed>({ position, name, relativePath, size, outcome });
  return readJson(
    db,
    sql`select json_group_array(${file}) from importFiles where jobId = ${jobId}`,
  );
}

export async function relocateImportFiles(db: Db, jobId: string, files: Whereabouts[]) {
  await db.run(sql`
    with found as materialized (
      select value ->> 'position' as place, value from json_each(${JSON.stringify(files)}))
    update importFiles set path = value ->> 'path', "temporary" = value ->> 'temporary'
    from found where jobId = ${jobId} and position = place`);
}
