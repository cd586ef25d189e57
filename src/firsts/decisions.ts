import type { Db } from '@/db/database';
import { findLifeEntries, writeLifeEntries } from '@/db/lifeEntries';
import {
  canBeCover,
  listBirdsOfSpecies,
  listConfirmedBirds,
  listLiferBirds,
  writeVerdict,
  type BirdRef,
  type Verdict,
} from '@/db/verdicts';
import type { LifeEntry, LifeState } from '@/types/firsts';

import { revise } from './revise';

// Each runs inside the caller's transaction, and gives false when it no longer applies.

/** The entry as it was, and those of its birds that had a verdict already. */
export type DismissUndo = { entry: LifeEntry; judged: BirdRef[] };

type Decision = Verdict & { state: LifeState; confirmedAt?: number | null; birds: BirdRef[] };

export const taxonIdsOf = (entries: LifeEntry[]) => entries.map((entry) => entry.taxonId);
const idsOf = (birds: BirdRef[]) => birds.map((bird) => bird.id);
const photoIdsOf = (birds: BirdRef[]) => birds.map((bird) => bird.photoId);

async function entriesIn(tx: Db, states: LifeState[], taxonIds: number[]) {
  return (await findLifeEntries(tx, taxonIds)).filter(({ state }) => states.includes(state));
}

async function decide(tx: Db, entries: LifeEntry[], decision: Decision): Promise<boolean> {
  const { state, confirmedAt = null, birds, ...verdict } = decision;
  if (entries.length === 0 || birds.length === 0) return false;
  const decided = entries.map((entry) => ({ ...entry, state, confirmedAt }));
  await writeLifeEntries(tx, decided);
  await revise(tx, photoIdsOf(birds), () => writeVerdict(tx, idsOf(birds), verdict));
  return true;
}

export async function confirm(tx: Db, taxonIds: number[], confirmedAt: number | null) {
  const entries = await entriesIn(tx, ['pending'], taxonIds);
  const birds = await listLiferBirds(tx, taxonIdsOf(entries));
  return decide(tx, entries, { state: 'confirmed', confirmedAt, birds, confirmed: true });
}

export async function unconfirm(tx: Db, taxonIds: number[]): Promise<boolean> {
  const entries = await entriesIn(tx, ['confirmed'], taxonIds);
  const birds = await listConfirmedBirds(tx, taxonIdsOf(entries));
  return decide(tx, entries, { state: 'pending', birds, confirmed: false });
}

export async function dismiss(tx: Db, taxonId: number): Promise<DismissUndo | false> {
  const [entry] = await entriesIn(tx, ['pending', 'confirmed'], [taxonId]);
  if (!entry) return false;
  const birds = await listBirdsOfSpecies(tx, taxonId);
  await decide(tx, [entry], { state: 'dismissed', birds, dismissed: true, confirmed: false });
  return { entry, judged: birds.filter((bird) => bird.confirmed || bird.dismissed) };
}

export async function undoDismiss(tx: Db, { entry, judged }: DismissUndo): Promise<boolean> {
  if ((await entriesIn(tx, ['dismissed'], [entry.taxonId])).length === 0) return false;
  const birds = await listBirdsOfSpecies(tx, entry.taxonId);
  await writeLifeEntries(tx, [entry]);
  await revise(tx, photoIdsOf(birds), async () => {
    await writeVerdict(tx, idsOf(birds), { dismissed: false });
    for (const flag of ['confirmed', 'dismissed'] as const) {
      await writeVerdict(tx, idsOf(judged.filter((bird) => bird[flag])), { [flag]: true });
    }
  });
  return true;
}

export async function reopen(tx: Db, taxonId: number, fromTripId?: string): Promise<boolean> {
  return decide(tx, await entriesIn(tx, ['dismissed'], [taxonId]), {
    state: 'pending',
    birds: await listBirdsOfSpecies(tx, taxonId, fromTripId),
    dismissed: false,
  });
}

export async function setCover(tx: Db, taxonId: number, coverPhotoId: string | null) {
  const [entry] = await entriesIn(tx, ['pending', 'confirmed'], [taxonId]);
  if (!entry || (coverPhotoId && !(await canBeCover(tx, taxonId, coverPhotoId)))) return false;
  await writeLifeEntries(tx, [{ ...entry, coverPhotoId }]);
  return true;
}
