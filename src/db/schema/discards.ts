import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Files that no row names any longer and that have yet to be removed. */
export const discards = sqliteTable('discards', {
  id: integer().primaryKey({ autoIncrement: true }),
  path: text().notNull(),
});
