import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Ledger } from '@/types/firsts';

import { flag } from './columns';
import { ownedByPhoto } from './photos';
import { ownedByTrip } from './trips';

// Both tables follow from photos and detections. They are written only by src/firsts/revise.ts.

const standingColumns = () => ({
  /** A species, named surely enough and not dismissed: it makes firsts and species counts. */
  counted: flag(),
  /** Counted, and the name is sure. */
  sure: flag(),
  /** Counted, and the user confirmed or set the name. */
  confirmed: flag(),
  /** Every one of its birds is dismissed. */
  dismissed: flag(),
});

/** A taxon in a photo. It copies what orders photos, so that a first or a best is one index seek. */
export const appearances = sqliteTable(
  'appearances',
  {
    photoId: ownedByPhoto(),
    taxonId: integer().notNull(),
    /** The best bird of this taxon in the photo. */
    detectionId: text().notNull(),
    tripId: text().notNull(),
    takenAt: integer().notNull(),
    stem: text().notNull(),
    /** Local to the shot. */
    year: integer().notNull(),
    rejected: flag(),
    score: integer(),
    merit: integer().notNull(),
    /** Null for a name too broad or too unsure to make a first. */
    ledger: text().$type<Ledger>(),
    ...standingColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.photoId, t.taxonId] }),
    index('appearancesByTime').on(
      t.tripId,
      t.taxonId,
      sql`counted desc`,
      t.takenAt,
      t.stem,
      t.sure,
    ),
    index('appearancesByScore').on(
      t.taxonId,
      t.tripId,
      t.dismissed,
      t.rejected,
      sql`score desc`,
      sql`merit desc`,
      t.takenAt,
      t.stem,
    ),
    index('appearancesByYear').on(t.taxonId, t.ledger, t.year, t.takenAt, t.stem),
    index('appearancesConfirmed')
      .on(t.tripId, t.taxonId, t.confirmed)
      .where(sql`confirmed = 1`),
  ],
);

/** A taxon in a trip. */
export const sightings = sqliteTable(
  'sightings',
  {
    tripId: ownedByTrip(),
    taxonId: integer().notNull(),
    isDemo: flag(),
    frames: integer().notNull(),
    firstAt: integer().notNull(),
    firstPhotoId: text().notNull(),
    /** The frame to show. It is the trip's best only if `bestScore` is set. */
    bestPhotoId: text().notNull(),
    bestDetectionId: text().notNull(),
    /** The highest score of a frame that is not rejected. */
    bestScore: integer(),
    allRejected: flag(),
    ...standingColumns(),
  },
  (t) => [
    primaryKey({ columns: [t.tripId, t.taxonId] }),
    index('sightingsByTaxon').on(
      t.taxonId,
      t.isDemo,
      sql`counted desc`,
      t.allRejected,
      sql`bestScore desc`,
      t.firstAt,
    ),
  ],
);
