import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImportSource } from '@/types/photo';

import { trips } from './trips';

export const importJobs = sqliteTable('importJobs', {
  id: text().primaryKey(),
  tripId: text().references(() => trips.id, { onDelete: 'set null' }),
  source: text().$type<ImportSource>().notNull(),
  total: integer().notNull(),
  done: integer().notNull().default(0),
  state: text().$type<'running' | 'paused' | 'complete' | 'failed'>().notNull(),
  cursor: text().notNull().default(''),
});
