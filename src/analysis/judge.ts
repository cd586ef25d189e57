import type { Db } from '@/db/database';
import { insertDetections, listMeasurements, updateDetections } from '@/db/detections';
import { findTaxa } from '@/db/taxa';
import { mainBirdFirst } from '@/rules/mainBird';
import { meritOf, scoreOf } from '@/rules/score';
import { softCauseOf, type Exposure, type ShutterNeeds } from '@/rules/softCause';
import type { Finding } from '@/types/detection';
import { groupBy } from '@/utils/collections';

export type FoundBird = Finding & { id: string; cropPath: string | null; dismissed?: boolean };

export type PhotoFindings = { photo: Exposure & { id: string }; birds: FoundBird[] };

type Measured = Omit<Finding, 'taxonId' | 'candidates' | 'separation' | 'focusMap' | 'trackId'>;

/** Adds what follows by rule from the measurements of a photo's birds. */
function judge<Bird extends Measured & { taxon: ShutterNeeds }>(birds: Bird[], photo: Exposure) {
  const scored = birds.map((bird) => ({
    ...bird,
    score: scoreOf(bird),
    merit: meritOf(bird),
    softCause: softCauseOf(bird, photo, bird.taxon),
  }));
  return mainBirdFirst(scored, photo.focusPoint).map((bird, position) => ({ ...bird, position }));
}

/** Judges and stores the birds of any number of stored photos. Call it inside `revise`. */
export async function insertFindings(tx: Db, findings: PhotoFindings[]): Promise<void> {
  const taxonIds = new Set(findings.flatMap(({ birds }) => birds.map((bird) => bird.taxonId)));
  const taxa = new Map((await findTaxa(tx, [...taxonIds])).map((taxon) => [taxon.id, taxon]));
  const rows = findings.flatMap(({ photo, birds }) => {
    const named = birds.map((bird) => {
      const taxon = taxa.get(bird.taxonId);
      if (!taxon) throw new Error(`The analyzer gave an unknown taxon, ${bird.taxonId}.`);
      return { ...bird, taxon };
    });
    return judge(named, photo).map(({ taxon, dismissed = false, ...bird }) => {
      return { ...bird, photoId: photo.id, corrected: false, confirmed: false, dismissed };
    });
  });
  await insertDetections(tx, rows);
}

/** Judges the photos' stored birds again, after names have changed. */
export async function rejudge(tx: Db, photoIds: string[]): Promise<void> {
  const byPhoto = groupBy(await listMeasurements(tx, photoIds), (bird) => bird.photoId);
  const judged = [...byPhoto.values()].flatMap((birds) => judge(birds, birds[0].exposure));
  await updateDetections(tx, ['score', 'merit', 'softCause', 'position'], judged);
}
