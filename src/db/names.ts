import type { Db } from './database';
import type { DetectionRow } from './detections';
import { among } from './queryTools';
import { detections, notBirds } from './schema/detections';

/** What a correction replaces. */
export const NAME_FIELDS = [
  'taxonId',
  'confidence',
  'corrected',
  'confirmed',
  'dismissed',
] as const;

export type BirdName = Pick<DetectionRow, 'id' | 'photoId' | (typeof NAME_FIELDS)[number]>;

export async function listNames(db: Db, detectionIds: string[]): Promise<BirdName[]> {
  const { id, photoId, taxonId, confidence, corrected, confirmed, dismissed } = detections;
  return db
    .select({ id, photoId, taxonId, confidence, corrected, confirmed, dismissed })
    .from(detections)
    .where(among(id, detectionIds));
}

type BirdTable = typeof detections | typeof notBirds;

async function move(db: Db, ids: string[], from: BirdTable, to: BirdTable): Promise<void> {
  await db.insert(to).select(db.select().from(from).where(among(from.id, ids)).getSQL());
  await db.delete(from).where(among(from.id, ids));
}

export const setAsideAsNotBirds = (db: Db, ids: string[]) => move(db, ids, detections, notBirds);

export const bringBackNotBirds = (db: Db, ids: string[]) => move(db, ids, notBirds, detections);
