import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FileError, FileOutcome, ImportState, Obstacle } from '@/types/import';
import type { ImportSource } from '@/types/photo';

import { flag } from './columns';
import { trips } from './trips';

export const importJobs = sqliteTable('importJobs', {
  id: text().primaryKey(),
  tripId: text().references(() => trips.id, { onDelete: 'set null' }),
  source: text().$type<ImportSource>().notNull(),
  total: integer().notNull(),
  done: integer().notNull().default(0),
  state: text().$type<ImportState>().notNull(),
  cursor: text().notNull().default(''),
  obstacle: text().$type<Obstacle>(),
  previewsOnly: flag(),
  skipped: integer().notNull().default(0),
  seen: flag(),
});

/** The files of an import, in the order that it takes them. */
export const importFiles = sqliteTable(
  'importFiles',
  {
    jobId: text()
      .notNull()
      .references(() => importJobs.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    /** Names the stored copy. */
    fileId: text().notNull(),
    name: text().notNull(),
    relativePath: text().notNull(),
    /** Null when there is nothing to read; `error` then says why. */
    path: text(),
    size: integer().notNull(),
    temporary: flag(),
    /** The unchosen half of a pair. It is taken only if no photo of its shot came in. */
    spare: flag(),
    /** How often the app has ended while this file was next. */
    interruptions: integer().notNull().default(0),
    /** Null while it waits. */
    outcome: text().$type<FileOutcome>(),
    error: text().$type<FileError>(),
    photoId: text(),
  },
  (t) => [
    primaryKey({ columns: [t.jobId, t.position] }),
    index('importFilesWaiting')
      .on(t.jobId, t.outcome, t.position)
      .where(sql`outcome is null`),
  ],
);

/** Copies that a picker made for a scan or its import, noted so that a kill leaves none behind. */
export const pickedCopies = sqliteTable('pickedCopies', {
  importId: text().notNull(),
  path: text().notNull(),
});
