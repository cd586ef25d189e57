import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const places = sqliteTable('places', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
});
