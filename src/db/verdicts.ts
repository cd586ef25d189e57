import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Db } from './database';
import type { DetectionRow } from './detections';
import { liferDetectionId } from './lifeEntries';
import { among } from './queryTools';
import { detections } from './schema/detections';
import { lifeEntries } from './schema/firsts';
import { photos } from './schema/photos';
import { appearances } from './schema/sightings';
import { trips } from './schema/trips';

export type BirdRef = Pick<DetectionRow, 'id' | 'photoId' | 'confirmed' | 'dismissed'>;

/** What Confirm, Dismiss and Reopen leave on the birds, so that it moves with their photos. */
export type Verdict = Partial<Pick<DetectionRow, 'confirmed' | 'dismissed'>>;

async function listRealBirds(db: Db, ...conditions: (SQL | undefined)[]): Promise<BirdRef[]> {
  const { id, photoId, confirmed, dismissed } = detections;
  return db
    .select({ id, photoId, confirmed, dismissed })
    .from(detections)
    .innerJoin(photos, eq(photos.id, detections.photoId))
    .innerJoin(trips, eq(trips.id, photos.tripId))
    .where(and(sql`not ${trips.isDemo}`, ...conditions));
}

/** In one trip, or in all but the demo. */
export function listBirdsOfSpecies(db: Db, taxonId: number, tripId?: string) {
  const inTrip = tripId ? eq(photos.tripId, tripId) : undefined;
  return listRealBirds(db, eq(detections.taxonId, taxonId), inTrip);
}

export function listConfirmedBirds(db: Db, taxonIds: number[]) {
  return listRealBirds(db, among(detections.taxonId, taxonIds), eq(detections.confirmed, true));
}

export function listLiferBirds(db: Db, taxonIds: number[]) {
  const lifers = db
    .select({ id: liferDetectionId })
    .from(lifeEntries)
    .where(among(lifeEntries.taxonId, taxonIds));
  return listRealBirds(db, inArray(detections.id, lifers));
}

export async function writeVerdict(db: Db, ids: string[], verdict: Verdict): Promise<void> {
  await db.update(detections).set(verdict).where(among(detections.id, ids));
}

export async function canBeCover(db: Db, taxonId: number, photoId: string): Promise<boolean> {
  const appearance = await db
    .select({ ledger: appearances.ledger })
    .from(appearances)
    .where(and(eq(appearances.photoId, photoId), eq(appearances.taxonId, taxonId)))
    .get();
  return appearance?.ledger === 'real';
}
