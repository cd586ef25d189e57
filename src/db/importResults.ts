import { and, count, countDistinct, eq, sql } from 'drizzle-orm';

import type { FileError, FileFailure, FileOutcome, ImportJob, ImportResult } from '@/types/import';
import type { Paging } from '@/types/paging';

import type { Db } from './database';
import { readJson } from './jsonRows';
import { isWaiting } from './photos';
import { findsAny } from './queryTools';
import { importFiles } from './schema/imports';
import { photos } from './schema/photos';
import { trips } from './schema/trips';

const itsPhoto = eq(photos.id, importFiles.photoId);

/** Some damage shows only when the picture is decoded, after the file has come in. */
const finalOutcome = sql<FileOutcome>`iif(outcome = 'added' and analysisState = 'failed', 'failed', outcome)`;

export async function findImportResult(db: Db, job: ImportJob): Promise<ImportResult> {
  const ofJob = eq(importFiles.jobId, job.id);
  const tallies = await db
    .select({
      outcome: finalOutcome,
      files: count(),
      waiting: sql<number>`count(*) filter (where ${isWaiting})`,
    })
    .from(importFiles)
    .leftJoin(photos, itsPhoto)
    .where(ofJob)
    .groupBy(finalOutcome);
  const tally = (outcome: FileOutcome) => tallies.find((row) => row.outcome === outcome);
  const files = (outcome: FileOutcome) => tally(outcome)?.files ?? 0;

  return {
    files: {
      added: files('added'),
      joined: files('joined'),
      duplicate: files('duplicate'),
      leftOut: files('leftOut'),
      skipped: files('skipped') + job.skipped,
      failed: files('failed'),
    },
    waiting: tally('added')?.waiting ?? 0,
    trips: await db
      .select({ trip: trips, photos: countDistinct(photos.id) })
      .from(importFiles)
      .innerJoin(photos, itsPhoto)
      .innerJoin(trips, eq(trips.id, photos.tripId))
      .where(ofJob)
      .groupBy(trips.id)
      .orderBy(trips.startedAt),
  };
}

export async function listFailures(db: Db, jobId: string, page: Paging): Promise<FileFailure[]> {
  return db
    .select({
      relativePath: importFiles.relativePath,
      error: sql<FileError>`coalesce(${importFiles.error}, ${photos.error})`,
    })
    .from(importFiles)
    .leftJoin(photos, itsPhoto)
    .where(and(eq(importFiles.jobId, jobId), eq(finalOutcome, 'failed')))
    .orderBy(importFiles.position)
    .limit(page.limit)
    .offset(page.offset);
}

/** Starts from the analysis queue, so asking after every photo stays cheap. */
export async function hasWaitingPhotos(db: Db, importId: string): Promise<boolean> {
  return findsAny(
    db,
    sql`select 1 from photos cross join filings on photoId = photos.id
    where ${isWaiting} and importId = ${importId}`,
  );
}

export async function listAnalysedIds(db: Db, jobId: string): Promise<string[]> {
  return readJson(
    db,
    sql`select json_group_array(photoId) from importFiles cross join photos on ${itsPhoto}
      where jobId = ${jobId} and outcome = 'added' and analysisState = 'done'`,
  );
}
