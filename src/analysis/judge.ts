import type { Db } from '@/db/database';
import { listDetections, updateDetection } from '@/db/detections';
import type { PhotoRow } from '@/db/photos';
import { mainBirdFirst } from '@/rules/mainBird';
import { meritOf, scoreOf } from '@/rules/score';
import { softCauseOf, type Exposure, type ShutterNeeds } from '@/rules/softCause';
import type { Finding } from '@/types/detection';

type Measured = Omit<Finding, 'focusMap'> & { taxon: ShutterNeeds };

/** Adds what follows by rule from the measurements of a photo's birds. */
export function judge<Bird extends Measured>(birds: Bird[], photo: Exposure) {
  const scored = birds.map((bird) => ({
    ...bird,
    score: scoreOf(bird),
    merit: meritOf(bird),
    softCause: softCauseOf(bird, photo, bird.taxon),
  }));
  return mainBirdFirst(scored, photo.focusPoint).map((bird, position) => ({ ...bird, position }));
}

/** Judges a photo's stored birds again, after a name has changed. */
export async function rejudge(tx: Db, photo: PhotoRow): Promise<void> {
  const birds = judge(await listDetections(tx, [photo.id]), photo);
  for (const { id, score, merit, softCause, position } of birds) {
    await updateDetection(tx, id, { score, merit, softCause, position });
  }
}
