import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from './columns';
import { ownedByPhoto } from './photos';
import { ownedByTrip } from './trips';

/** What is needed to file a photo again, after a clock shift. */
export const filings = sqliteTable('filings', {
  photoId: ownedByPhoto().primaryKey(),
  importId: text(),
  /** The zone that the file gives, if any. */
  fileOffsetMin: integer(),
});

/** Trips that an import made. They grow with its photos, and with no others. */
export const importTrips = sqliteTable(
  'importTrips',
  {
    tripId: ownedByTrip().primaryKey(),
    importId: text().notNull(),
    /** A file gave the trip its zone. Otherwise it is the phone's, until one does. */
    zoneKnown: flag(),
  },
  (t) => [index('tripsByImport').on(t.importId)],
);

export const clockShifts = sqliteTable('clockShifts', {
  id: text().primaryKey(),
  cameraModel: text(),
  cameraSerial: text(),
  fromCameraTime: text().notNull(),
  toCameraTime: text().notNull(),
  shiftMs: integer().notNull(),
  utcOffsetMin: integer(),
  /** The camera's clock has been set since, so live photos are left alone. */
  clockSet: flag(),
});

export const shiftedPhotos = sqliteTable(
  'shiftedPhotos',
  {
    shiftId: text()
      .notNull()
      .references(() => clockShifts.id, { onDelete: 'cascade' }),
    photoId: ownedByPhoto(),
  },
  (t) => [primaryKey({ columns: [t.shiftId, t.photoId] }), index('shiftsByPhoto').on(t.photoId)],
);
