import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Candidate, FocusMap, SoftCause } from '@/types/detection';
import type { Box } from '@/types/geometry';

import { flag, json } from './columns';
import { ownedByPhoto } from './photos';
import { taxa } from './taxa';

const birdColumns = () => ({
  id: text().primaryKey(),
  photoId: ownedByPhoto(),
  /** Place among the photo's birds; 0 is the main bird. */
  position: integer().notNull(),
  bbox: json<Box>().notNull(),
  headBox: json<Box>(),
  taxonId: integer()
    .notNull()
    .references(() => taxa.id),
  confidence: real().notNull(),
  candidates: json<Candidate[]>().notNull(),
  inFlight: flag(),
  score: integer(),
  /** The score formula's value, kept for unscored birds too so that a burst can be ranked. */
  merit: integer().notNull(),
  sharpness: real().notNull(),
  headHidden: flag(),
  occluded: flag(),
  catchlight: flag(),
  separation: real(),
  softCause: text().$type<SoftCause>().notNull(),
  trackId: text(),
  /** The user set the name, so no analysis changes it. */
  corrected: flag(),
  /** The user confirmed the lifer on this bird, which keeps its name too. */
  confirmed: flag(),
  /** The user dismissed this sighting of its species. */
  dismissed: flag(),
  cropPath: text(),
});

export const detections = sqliteTable('detections', birdColumns(), (t) => [
  index('detectionsByPhoto').on(t.photoId, t.position),
  index('detectionsByTaxon').on(t.taxonId),
  index('detectionsByTrack').on(t.trackId, t.taxonId),
]);

/** Detections that the user called "not a bird": set aside, so no query has to leave them out. */
export const notBirds = sqliteTable('notBirds', birdColumns(), (t) => [
  index('notBirdsByPhoto').on(t.photoId),
]);

/** Apart from detections because a map is large and only X-Ray reads it. */
export const focusMaps = sqliteTable(
  'focusMaps',
  {
    detectionId: text().primaryKey(),
    photoId: ownedByPhoto(),
    map: json<FocusMap>().notNull(),
  },
  (t) => [index('focusMapsByPhoto').on(t.photoId)],
);
