import type { Db } from '@/db/database';
import { listMisnamedInTrack, updateDetections } from '@/db/detections';
import { discardFiles } from '@/db/discards';
import { findPhoto, updatePhoto, type PhotoRow } from '@/db/photos';
import { listStandings } from '@/db/standings';
import type { Arrival } from '@/firsts/news';
import { revise } from '@/firsts/revise';
import type { Sweeper } from '@/removal/sweeper';
import type { ServiceContext } from '@/serviceContext';

import { insertFindings, rejudge, type FoundBird } from './judge';
import { makeRoomFor } from './reanalysis';

export type AnalysisResult = {
  photoId: string;
  picture: Pick<PhotoRow, 'thumbPath' | 'width' | 'height'>;
  birds: FoundBird[];
};

/** Saves nothing when the photo was deleted or given a new picture meanwhile. */
export type SaveFindings = (result: AnalysisResult) => Promise<void>;

const cropsOf = (birds: Pick<FoundBird, 'cropPath'>[]) => birds.flatMap((b) => b.cropPath ?? []);

/** A later, better look at a bird renames its earlier frames, so a burst has one name. */
async function listRenamings(tx: Db, birds: Required<FoundBird>[]) {
  const renamings = [];
  for (const { trackId, taxonId, confidence, candidates, dismissed } of birds) {
    for (const earlier of trackId ? await listMisnamedInTrack(tx, trackId, taxonId) : []) {
      renamings.push({ ...earlier, taxonId, confidence, candidates, dismissed });
    }
  }
  return renamings;
}

async function storeBirds(tx: Db, photo: PhotoRow, birds: Required<FoundBird>[]) {
  const renamings = await listRenamings(tx, birds);
  const photoIds = [photo.id, ...renamings.map((bird) => bird.photoId)];
  return revise(tx, photoIds, async () => {
    const { fresh, unused, isRepeat } = await makeRoomFor(tx, photo.id, birds);
    await insertFindings(tx, [{ photo, birds: fresh }]);
    const changedOthers = isRepeat || renamings.length > 0;
    if (changedOthers) {
      await updateDetections(tx, ['taxonId', 'confidence', 'candidates', 'dismissed'], renamings);
      await rejudge(tx, photoIds);
    }
    return { litter: cropsOf(unused), changedOthers, isRepeat };
  });
}

async function store(tx: Db, { photoId, picture, birds: found }: AnalysisResult) {
  const photo = await findPhoto(tx, photoId);
  if (photo?.analysisState !== 'analyzing') {
    const thumb = !photo && picture.thumbPath ? [picture.thumbPath] : [];
    return { litter: [...thumb, ...cropsOf(found)], saved: null };
  }
  const taxonIds = found.map((bird) => bird.taxonId);
  const before = await listStandings(tx, photo, taxonIds);
  // The rest of a dismissed sighting, such as the tail of its burst, is dismissed with it.
  const birds = found.map((bird) => ({
    ...bird,
    dismissed: before.some(({ taxonId, dismissed }) => dismissed && taxonId === bird.taxonId),
  }));
  const { litter, ...stored } = await storeBirds(tx, photo, birds);
  await updatePhoto(tx, photoId, { ...picture, analysisState: 'done', error: null, attempts: 0 });
  const after = await listStandings(tx, photo, taxonIds);
  return { litter, saved: { ...stored, tripId: photo.tripId, birds, before, after } };
}

export function createSaveFindings(
  { transact, events }: ServiceContext,
  { sweeper, report }: { sweeper: Sweeper; report(arrival: Arrival): void },
): SaveFindings {
  return async (result) => {
    const { litter, saved } = await transact(
      async (tx) => {
        const stored = await store(tx, result);
        await discardFiles(tx, stored.litter);
        return stored;
      },
      { redoable: true },
    );
    if (litter.length > 0) sweeper.wake();
    if (!saved) return;
    events.emit({ type: 'analyzed', photoId: result.photoId });
    if (saved.changedOthers) events.changed('lifeList');
    if (!saved.isRepeat) report(saved);
  };
}
