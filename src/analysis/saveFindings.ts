import type { Db } from '@/db/database';
import { listMisnamedInTrack, updateDetections } from '@/db/detections';
import { findPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import { listStandings } from '@/db/standings';
import { revise } from '@/firsts/revise';
import type { ServiceContext } from '@/serviceContext';

import { insertFindings, rejudge, type FoundBird } from './judge';

export type AnalysisResult = {
  photoId: string;
  picture: Pick<PhotoRow, 'thumbPath' | 'width' | 'height'>;
  birds: FoundBird[];
};

/** False when the photo was deleted or given a new picture meanwhile: nothing is saved then. */
export type SaveFindings = (result: AnalysisResult) => Promise<boolean>;

/** A later, better look at a bird renames its earlier frames, so a burst has one name. */
async function listRenamings(tx: Db, birds: (FoundBird & { dismissed: boolean })[]) {
  const renamings = [];
  for (const { trackId, taxonId, confidence, candidates, dismissed } of birds) {
    for (const earlier of trackId ? await listMisnamedInTrack(tx, trackId, taxonId) : []) {
      renamings.push({ ...earlier, taxonId, confidence, candidates, dismissed });
    }
  }
  return renamings;
}

export function createSaveFindings({ transact }: ServiceContext): SaveFindings {
  return ({ photoId, picture, birds: found }) =>
    transact(async (tx) => {
      const photo = await findPhoto(tx, photoId);
      if (photo?.analysisState !== 'analyzing') return false;
      const taxonIds = found.map((bird) => bird.taxonId);
      const before = await listStandings(tx, photo, taxonIds);
      const birds = found.map((bird) => ({
        ...bird,
        dismissed: before.some(({ taxonId, dismissed }) => dismissed && taxonId === bird.taxonId),
      }));
      const renamings = await listRenamings(tx, birds);
      const renamedIds = renamings.map((bird) => bird.photoId);
      await revise(tx, [photoId, ...renamedIds], async () => {
        await insertFindings(tx, [{ photo, birds }]);
        if (renamings.length === 0) return;
        await updateDetections(tx, ['taxonId', 'confidence', 'candidates', 'dismissed'], renamings);
        await rejudge(tx, renamedIds);
      });
      await updatePhoto(tx, photoId, {
        ...picture,
        analysisState: 'done',
        error: null,
        attempts: 0,
      });
      return true;
    });
}
