import { rejudge } from '@/analysis/judge';
import type { Db } from '@/db/database';
import { updateDetections } from '@/db/detections';
import { findLifeEntries, writeLifeEntries } from '@/db/lifeEntries';
import {
  bringBackNotBirds,
  listNames,
  NAME_FIELDS,
  setAsideAsNotBirds,
  type BirdName,
} from '@/db/names';
import { revise } from '@/firsts/revise';
import type { ServiceContext } from '@/serviceContext';
import type { LifeEntry } from '@/types/firsts';

/** A null taxon means "not a bird". */
export type Correction = { detectionIds: string[]; taxonId: number | null };

/** The birds as they were, and the life entries whose state or cover the correction took away. */
export type NameUndo = { birds: BirdName[]; entries: LifeEntry[] };

const BY_THE_USER = { confidence: 1, corrected: true, confirmed: false, dismissed: false };

const idsOf = (birds: BirdName[]) => birds.map((bird) => bird.id);

async function rename(tx: Db, birds: BirdName[], change: () => Promise<void>): Promise<void> {
  const photoIds = birds.map((bird) => bird.photoId);
  await revise(tx, photoIds, async () => {
    await change();
    await rejudge(tx, photoIds);
  });
}

export async function correct(tx: Db, { detectionIds, taxonId }: Correction): Promise<NameUndo> {
  const birds = await listNames(tx, detectionIds);
  const formerTaxa = [...new Set(birds.map((bird) => bird.taxonId))];
  const before = await findLifeEntries(tx, formerTaxa);
  await rename(tx, birds, () => {
    if (taxonId === null) return setAsideAsNotBirds(tx, detectionIds);
    const renamed = birds.map(({ id }) => ({ id, taxonId, ...BY_THE_USER }));
    return updateDetections(tx, NAME_FIELDS, renamed);
  });
  const after = await findLifeEntries(tx, formerTaxa);
  const entries = before.filter((was) => {
    const now = after.find((entry) => entry.taxonId === was.taxonId);
    return now?.state !== was.state || now.coverPhotoId !== was.coverPhotoId;
  });
  return { birds, entries };
}

export function undo(tx: Db, { birds, entries }: NameUndo): Promise<void> {
  return rename(tx, birds, async () => {
    await bringBackNotBirds(tx, idsOf(birds));
    await updateDetections(tx, NAME_FIELDS, birds);
    // Their trip may have been deleted since, and an entry must not come back without a photo.
    const restored = new Set((await listNames(tx, idsOf(birds))).map((bird) => bird.taxonId));
    const borneOut = entries.filter((entry) => restored.has(entry.taxonId));
    await writeLifeEntries(tx, borneOut);
  });
}

/** Commits a change of names, and tells whatever shows them. */
export async function writeNames<Result>(
  { transact, events }: ServiceContext,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await transact(work);
  events.changed('photos', 'lifeList', 'taxa');
  return result;
}
