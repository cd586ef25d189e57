import { recomputeBursts } from '@/db/bursts';
import type { Db } from '@/db/database';
import { insertDetection, listMisnamedInTrack, updateDetection } from '@/db/detections';
import { findPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import { findTaxa } from '@/db/taxa';
import type { ServiceContext } from '@/serviceContext';
import type { Finding } from '@/types/detection';

import { judge, rejudge } from './judge';

export type FoundBird = Finding & { id: string; cropPath: string | null };

export type AnalysisResult = {
  photoId: string;
  picture: Pick<PhotoRow, 'thumbPath' | 'width' | 'height'>;
  birds: FoundBird[];
};

/** False when the photo was deleted or given a new picture meanwhile: nothing is saved then. */
export type SaveFindings = (result: AnalysisResult) => Promise<boolean>;

const momentOf = ({ tripId, takenAt }: PhotoRow) => ({ tripId, from: takenAt, to: takenAt });

/** A later, better look at a bird renames its earlier frames, so a burst has one name. */
async function renameTrack(tx: Db, { trackId, taxonId, confidence, candidates }: FoundBird) {
  if (!trackId) return;
  for (const earlier of await listMisnamedInTrack(tx, trackId, taxonId)) {
    await updateDetection(tx, earlier.id, { taxonId, confidence, candidates });
    const photo = await findPhoto(tx, earlier.photoId);
    if (!photo) continue;
    await rejudge(tx, photo);
    await recomputeBursts(tx, momentOf(photo));
  }
}

async function insertBirds(tx: Db, photo: PhotoRow, birds: FoundBird[]): Promise<void> {
  const taxa = await findTaxa(
    tx,
    birds.map((bird) => bird.taxonId),
  );
  const named = birds.map((bird) => {
    const taxon = taxa.find(({ id }) => id === bird.taxonId);
    if (!taxon) throw new Error(`The analyzer gave an unknown taxon, ${bird.taxonId}.`);
    return { ...bird, taxon };
  });
  for (const { taxon, ...bird } of judge(named, photo)) {
    await renameTrack(tx, bird);
    await insertDetection(tx, { ...bird, photoId: photo.id });
  }
}

export function createSaveFindings({ transact }: ServiceContext): SaveFindings {
  return ({ photoId, picture, birds }) =>
    transact(async (tx) => {
      const photo = await findPhoto(tx, photoId);
      if (photo?.analysisState !== 'analyzing') return false;
      await insertBirds(tx, photo, birds);
      await updatePhoto(tx, photoId, {
        ...picture,
        analysisState: 'done',
        error: null,
        attempts: 0,
      });
      await recomputeBursts(tx, momentOf(photo));
      return true;
    });
}
