import { and, eq, getTableColumns, ne } from 'drizzle-orm';

import type { FocusMap } from '@/types/detection';
import type { Taxon } from '@/types/taxon';

import type { Db } from './database';
import { among } from './queryTools';
import { detections, focusMaps } from './schema/detections';
import { taxa } from './schema/taxa';
import { taxonColumns } from './taxa';

export type DetectionRow = typeof detections.$inferSelect;
export type NewDetection = typeof detections.$inferInsert & { focusMap: FocusMap | null };
export type NamedDetection = DetectionRow & { taxon: Taxon };

/** Each photo's birds, main bird first. */
export async function listDetections(db: Db, photoIds: string[]): Promise<NamedDetection[]> {
  return db
    .select({ ...getTableColumns(detections), taxon: taxonColumns })
    .from(detections)
    .innerJoin(taxa, eq(taxa.id, detections.taxonId))
    .where(among(detections.photoId, photoIds))
    .orderBy(detections.photoId, detections.position);
}

export async function insertDetection(db: Db, { focusMap, ...row }: NewDetection): Promise<void> {
  await db.insert(detections).values(row);
  if (focusMap) await db.insert(focusMaps).values({ detectionId: row.id, map: focusMap });
}

export async function updateDetection(
  db: Db,
  id: string,
  change: Partial<DetectionRow>,
): Promise<void> {
  await db.update(detections).set(change).where(eq(detections.id, id));
}

/** Birds of a track that go by another name, unless the user gave it. */
export async function listMisnamedInTrack(
  db: Db,
  trackId: string,
  taxonId: number,
): Promise<DetectionRow[]> {
  return db
    .select()
    .from(detections)
    .where(
      and(
        eq(detections.trackId, trackId),
        ne(detections.taxonId, taxonId),
        eq(detections.corrected, false),
      ),
    );
}
