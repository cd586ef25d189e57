import { and, countDistinct, eq, isNotNull, sql } from 'drizzle-orm';

import type { Db } from './database';
import { latestFirst } from './feed';
import { mainBirdOfPhoto } from './photoFilter';
import { among, built } from './queryTools';
import { detections } from './schema/detections';
import { lifeEntries } from './schema/firsts';
import { photos } from './schema/photos';
import { appearances } from './schema/sightings';
import { taxa } from './schema/taxa';
import { trips } from './schema/trips';

export type ImportTally = { photos: number; species: number; toConfirm: number };

/** Of the photos that went to ended trips. */
export async function tallyImport(db: Db, photoIds: string[]): Promise<ImportTally> {
  const tally = await db
    .select({
      photos: countDistinct(photos.id),
      species: countDistinct(appearances.taxonId),
      toConfirm: countDistinct(lifeEntries.taxonId),
    })
    .from(photos)
    .leftJoin(appearances, and(eq(appearances.photoId, photos.id), appearances.counted))
    .leftJoin(
      lifeEntries,
      and(eq(lifeEntries.taxonId, appearances.taxonId), eq(lifeEntries.state, 'pending')),
    )
    .where(
      and(
        among(photos.id, photoIds),
        isNotNull(sql`(select endedAt from ${trips} where ${trips.id} = ${photos.tripId})`),
      ),
    )
    .get();
  return tally ?? { photos: 0, species: 0, toConfirm: 0 };
}

const inTrip = eq(photos.tripId, sql.placeholder('tripId'));

const lastBirdQuery = built((db) =>
  db
    .select({ arrivedAt: photos.arrivedAt, commonName: taxa.commonName, score: detections.score })
    .from(photos)
    .innerJoin(detections, mainBirdOfPhoto)
    .innerJoin(taxa, eq(taxa.id, detections.taxonId))
    .where(inTrip)
    .orderBy(...latestFirst)
    .limit(1)
    .prepare(),
);

export type LastBird = { arrivedAt: number; commonName: string; score: number | null };

/** The main bird of the latest arrival that has one. */
export async function findLastBird(db: Db, tripId: string): Promise<LastBird | null> {
  return (await lastBirdQuery(db).get({ tripId })) ?? null;
}
