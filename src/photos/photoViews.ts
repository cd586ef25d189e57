import type { Db } from '@/db/database';
import { listDetections, type NamedDetection } from '@/db/detections';
import { listFiles, type FileRow } from '@/db/photoFiles';
import { findPhotos, type PhotoRow } from '@/db/photos';
import { findTaxa } from '@/db/taxa';
import { neededShutter } from '@/rules/softCause';
import type { Detection, Photo } from '@/types/photo';
import type { TaxonName } from '@/types/taxon';
import { groupBy } from '@/utils/collections';

function detectionView(row: NamedDetection, names: Map<number, TaxonName>): Detection {
  const { taxon, position, merit, trackId, ...fields } = row;
  return {
    ...fields,
    scientificName: taxon.scientificName,
    commonName: taxon.commonName,
    rank: taxon.rank,
    neededShutterS: neededShutter(taxon, row.inFlight),
    candidates: row.candidates.flatMap((candidate) => {
      const name = names.get(candidate.taxonId);
      if (!name) return [];
      return { ...candidate, scientificName: name.scientificName, commonName: name.commonName };
    }),
  };
}

function photoView(row: PhotoRow, files: FileRow[], detections: Detection[]): Photo {
  const {
    stem,
    arrivedAt,
    liveGroup,
    hasOwnPosition,
    cameraSerial,
    attempts,
    previewBytes,
    ...fields
  } = row;
  return {
    ...fields,
    error: row.analysisState === 'failed' ? row.error : null,
    files: files.flatMap(({ name, path }) => (path ? { name, path } : [])),
    detections,
  };
}

/** Photos as screens and exports see them, in the order asked for. Missing ones are left out. */
export async function loadPhotos(db: Db, ids: string[]): Promise<Photo[]> {
  const rows = new Map((await findPhotos(db, ids)).map((row) => [row.id, row]));
  const files = groupBy(await listFiles(db, ids), (file) => file.photoId);
  const birds = await listDetections(db, ids);
  const candidateIds = birds.flatMap((bird) => bird.candidates.map((c) => c.taxonId));
  const names = new Map((await findTaxa(db, candidateIds)).map((taxon) => [taxon.id, taxon]));
  const detections = groupBy(
    birds.map((bird) => detectionView(bird, names)),
    (bird) => bird.photoId,
  );
  return ids.flatMap((id) => {
    const row = rows.get(id);
    return row ? photoView(row, files.get(id) ?? [], detections.get(id) ?? []) : [];
  });
}
