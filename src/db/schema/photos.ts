import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Point } from '@/types/geometry';
import type { AnalysisState, Mark, PhotoError, PhotoFormat, PhotoSource } from '@/types/photo';

import { flag, json } from './columns';
import { ownedByTrip } from './trips';

export const photos = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    tripId: ownedByTrip(),
    source: text().$type<PhotoSource>().notNull(),
    name: text().notNull(),
    /** The name without its extension, in capitals: what a RAW and its JPEG share. */
    stem: text().notNull(),
    filePath: text().notNull(),
    format: text().$type<PhotoFormat>().notNull(),
    takenAt: integer().notNull(),
    utcOffsetMin: integer().notNull(),
    /** The camera's own wall clock, never corrected; null for an undated file. */
    cameraTime: text(),
    arrivedAt: integer().notNull(),
    /** Shared by live frames shot in a row, and higher for later ones; 0 for imports. */
    liveGroup: integer().notNull().default(0),
    lat: real(),
    lon: real(),
    /** The position is the file's own, so no track or clock change replaces it. */
    hasOwnPosition: flag(),
    cameraModel: text(),
    cameraSerial: text(),
    shutterS: real(),
    focalMm: real(),
    iso: integer(),
    stars: integer(),
    focusPoint: json<Point>(),
    analysisState: text().$type<AnalysisState>().notNull(),
    error: text().$type<PhotoError>(),
    /** Analyses that began and never ended. */
    attempts: integer().notNull().default(0),
    mark: text().$type<Mark>().notNull().default('none'),
    burstId: text(),
    picturePath: text(),
    /** The picture's size, where it is a RAW's preview and so a file of its own. */
    previewBytes: integer(),
    thumbPath: text(),
    width: integer(),
    height: integer(),
  },
  (t) => [
    index('photosByTrip').on(t.tripId, t.takenAt, t.stem),
    index('photosByArrival').on(t.tripId, t.arrivedAt),
    index('photosByExposure').on(t.stem, t.cameraTime),
    index('photosByBurst').on(t.burstId),
    index('photosInQueue').on(t.analysisState, sql`liveGroup desc`, t.takenAt, t.stem),
    index('photosPicked')
      .on(t.tripId, t.mark)
      .where(sql`mark = 'pick'`),
    index('photosWithoutThumb')
      .on(t.arrivedAt)
      .where(sql`thumbPath is null`),
  ],
);

/** A row that goes when its photo does. */
export const ownedByPhoto = () =>
  text()
    .notNull()
    .references(() => photos.id, { onDelete: 'cascade' });

/** The camera files of a photo: one, or a RAW and its JPEG. */
export const photoFiles = sqliteTable(
  'photoFiles',
  {
    id: text().primaryKey(),
    photoId: ownedByPhoto(),
    name: text().notNull(),
    /** Null when the file is not kept on the phone. */
    path: text(),
    format: text().$type<PhotoFormat>().notNull(),
    size: integer().notNull(),
    cameraTime: text(),
    /** Computed only once another file has the same size and time. */
    md5: text(),
    truncated: flag(),
  },
  (t) => [
    index('filesByPhoto').on(t.photoId),
    index('filesByPath').on(t.path),
    index('filesByContent').on(t.cameraTime, t.size, t.md5),
    index('filesCutShort').on(t.truncated, t.cameraTime),
  ],
);

/** Uploads that the camera has been told are safe, and that are not photos yet. */
export const uploads = sqliteTable('uploads', {
  id: text().primaryKey(),
  name: text().notNull(),
  path: text().notNull(),
  arrivedAt: integer().notNull(),
});
