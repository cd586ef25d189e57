import { foreignKey, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FirstKind, LifeState } from '@/types/firsts';

import { ownedByPhoto } from './photos';
import { sightings } from './sightings';
import { taxa } from './taxa';

export const lifeEntries = sqliteTable('lifeEntries', {
  taxonId: integer()
    .primaryKey()
    .references(() => taxa.id),
  state: text().$type<LifeState>().notNull(),
  firstPhotoId: text().notNull(),
  /** The user's choice; null means the best shot. */
  coverPhotoId: text(),
  confirmedAt: integer(),
});

export const tripFirsts = sqliteTable(
  'tripFirsts',
  {
    tripId: text().notNull(),
    taxonId: integer().notNull(),
    kind: text().$type<FirstKind>().notNull(),
    photoId: ownedByPhoto(),
  },
  (t) => [
    primaryKey({ columns: [t.tripId, t.taxonId] }),
    foreignKey({
      columns: [t.tripId, t.taxonId],
      foreignColumns: [sightings.tripId, sightings.taxonId],
    }).onDelete('cascade'),
    index('firstsByTaxon').on(t.taxonId, t.kind),
    index('firstsByPhoto').on(t.photoId),
  ],
);
