import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FirstKind, LifeState } from '@/types/firsts';

import { ownedByPhoto } from './photos';
import { taxa } from './taxa';
import { ownedByTrip } from './trips';

export const lifeEntries = sqliteTable('lifeEntries', {
  taxonId: integer()
    .primaryKey()
    .references(() => taxa.id),
  state: text().$type<LifeState>().notNull(),
  firstPhotoId: text().notNull(),
  coverPhotoId: text(),
  confirmedAt: integer(),
});

export const tripFirsts = sqliteTable(
  'tripFirsts',
  {
    tripId: ownedByTrip(),
    taxonId: integer()
      .notNull()
      .references(() => taxa.id),
    kind: text().$type<FirstKind>().notNull(),
    photoId: ownedByPhoto(),
  },
  (t) => [
    primaryKey({ columns: [t.tripId, t.taxonId] }),
    index('firstsByTaxon').on(t.taxonId),
    index('firstsByPhoto').on(t.photoId),
  ],
);
