import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The user's settings, one JSON value a row. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
});

/** Facts that belong to this install and stay out of backups, such as the FTP password. */
export const installFacts = sqliteTable('installFacts', {
  key: text().primaryKey(),
  value: text().notNull(),
});
