import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Trip, TripState } from '@/types/trip';

import { flag } from './columns';

export const trips = sqliteTable(
  'trips',
  {
    id: text().primaryKey(),
    startedAt: integer().notNull(),
    endedAt: integer(),
    state: text().$type<TripState>().notNull(),
    title: text().notNull().default(''),
    isDemo: flag(),
    lastPhotoAt: integer(),
    utcOffsetMin: integer().notNull(),
    endedBy: text().$type<NonNullable<Trip['endedBy']>>(),
    startedByPhoto: flag(),
  },
  (t) => [index('tripsByStart').on(t.startedAt), index('tripsByEnd').on(t.endedAt)],
);

/** A row that goes when its trip does. */
export const ownedByTrip = () =>
  text()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' });

export const trackPoints = sqliteTable(
  'trackPoints',
  {
    id: integer().primaryKey(),
    tripId: ownedByTrip(),
    t: integer().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    accuracyM: real().notNull(),
  },
  (t) => [index('trackByTrip').on(t.tripId, t.t)],
);
