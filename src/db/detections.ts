import { and, eq, getTableColumns, ne, not, sql } from 'drizzle-orm';

import type { FocusMap } from '@/types/detection';
import type { Taxon } from '@/types/taxon';

import type { Db } from './database';
import { among, amongListed, built, listedRows } from './queryTools';
import { detections, focusMaps } from './schema/detections';
import { photos } from './schema/photos';
import { taxa } from './schema/taxa';
import { taxonColumns } from './taxa';

export type DetectionRow = typeof detections.$inferSelect;
export type NewDetection = DetectionRow & { focusMap: FocusMap | null };
export type NamedDetection = DetectionRow & { taxon: Taxon };

/** The user set or confirmed the name, so no analysis changes it. */
export const isSettled = sql`(${detections.corrected} or ${detections.confirmed})`;

const namedQuery = built((db) =>
  db
    .select({ ...getTableColumns(detections), taxon: taxonColumns })
    .from(detections)
    .innerJoin(taxa, eq(taxa.id, detections.taxonId))
    .where(amongListed(detections.photoId, 'photoIds'))
    .orderBy(detections.photoId, detections.position)
    .prepare(),
);

/** Each photo's birds, main bird first. */
export async function listDetections(db: Db, photoIds: string[]): Promise<NamedDetection[]> {
  return namedQuery(db).all({ photoIds: JSON.stringify(photoIds) });
}

/** The photos' birds with just what their score, cause and order follow from. */
export async function listMeasurements(db: Db, photoIds: string[]) {
  const { id, photoId, bbox, headBox, confidence, inFlight } = detections;
  const { sharpness, headHidden, occluded, catchlight } = detections;
  const { requiredShutterFlightS, requiredShutterPerchedS } = taxa;
  return db
    .select({
      ...{ id, photoId, bbox, headBox, confidence, inFlight },
      ...{ sharpness, headHidden, occluded, catchlight },
      taxon: { requiredShutterFlightS, requiredShutterPerchedS },
      exposure: { shutterS: photos.shutterS, focusPoint: photos.focusPoint },
    })
    .from(detections)
    .innerJoin(taxa, eq(taxa.id, detections.taxonId))
    .innerJoin(photos, eq(photos.id, detections.photoId))
    .where(among(detections.photoId, photoIds))
    .orderBy(detections.photoId, detections.position);
}

const insertQuery = built((db) => db.insert(detections).select(listedRows(detections)).prepare());
const insertMapsQuery = built((db) => db.insert(focusMaps).select(listedRows(focusMaps)).prepare());

export async function insertDetections(db: Db, birds: NewDetection[]): Promise<void> {
  const rows = birds.map(({ focusMap, ...row }) => row);
  const maps = birds.flatMap(({ id, photoId, focusMap }) =>
    focusMap ? { detectionId: id, photoId, map: focusMap } : [],
  );
  if (rows.length > 0) await insertQuery(db).run({ rows: JSON.stringify(rows) });
  if (maps.length > 0) await insertMapsQuery(db).run({ rows: JSON.stringify(maps) });
}

/** Gives each detection its own values for `fields`, in one statement. */
export async function updateDetections<Field extends keyof DetectionRow>(
  db: Db,
  fields: readonly Field[],
  changes: Pick<DetectionRow, 'id' | Field>[],
): Promise<void> {
  const rows = changes.map((change) => [change.id, ...fields.map((field) => change[field])]);
  const values = fields.map((field, index) => `${field} = change.value ->> ${index + 1}`);
  await db.run(sql`
    update detections set ${sql.raw(values.join())}
    from json_each(${JSON.stringify(rows)}) change where detections.id = change.value ->> 0`);
}

const misnamedQuery = built((db) =>
  db
    .select({ id: detections.id, photoId: detections.photoId })
    .from(detections)
    .where(
      and(
        eq(detections.trackId, sql.placeholder('trackId')),
        ne(detections.taxonId, sql.placeholder('taxonId')),
        not(isSettled),
      ),
    )
    .prepare(),
);

/** Birds of a track that go by another name, unless the user settled it. */
export async function listMisnamedInTrack(db: Db, trackId: string, taxonId: number) {
  return misnamedQuery(db).all({ trackId, taxonId });
}
