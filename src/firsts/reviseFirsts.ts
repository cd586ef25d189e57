import type { Db } from '@/db/database';
import { deleteFirsts, listContenders, listYearOpeners, writeFirsts } from '@/db/firsts';
import { checkLifeEntries, deleteLifeEntries, writeLifeEntries } from '@/db/lifeEntries';
import { highFirstsOf, lifeEntryOf, type YearOpener } from '@/rules/firsts';
import type { LifeEntry, SightingKey, TripFirst } from '@/types/firsts';
import { groupBy } from '@/utils/collections';

export const keyText = ({ tripId, taxonId }: SightingKey) => `${tripId} ${taxonId}`;

async function reviseEntries(tx: Db, taxonIds: number[], openers: Map<number, YearOpener[]>) {
  const stored = groupBy(await checkLifeEntries(tx, taxonIds), ({ entry }) => entry.taxonId);
  const entries = new Map<number, LifeEntry>();
  const changed: LifeEntry[] = [];
  for (const [taxonId, own] of openers) {
    const was = stored.get(taxonId)?.[0];
    const entry = lifeEntryOf(own, was?.entry);
    if (!entry) continue;
    entries.set(taxonId, entry);
    if (was?.coverIsLost) changed.push({ ...entry, coverPhotoId: null });
    else if (entry.state !== was?.entry.state || entry.firstPhotoId !== was.entry.firstPhotoId) {
      changed.push(entry);
    }
  }
  const gone = [...stored.keys()].filter((taxonId) => !entries.has(taxonId));
  await writeLifeEntries(tx, changed);
  await deleteLifeEntries(tx, gone);
  return entries;
}

/** Sets life entries and firsts right after these sightings changed, writing only what differs. */
export async function reviseFirsts(tx: Db, keys: SightingKey[]): Promise<void> {
  if (keys.length === 0) return;
  const taxonIds = [...new Set(keys.map((key) => key.taxonId))];
  const openers = groupBy(await listYearOpeners(tx, taxonIds), (opener) => opener.taxonId);
  const entries = await reviseEntries(tx, taxonIds, openers);

  const due = new Map<string, TripFirst>();
  for (const [taxonId, own] of openers) {
    const state = entries.get(taxonId)?.state ?? null;
    for (const first of highFirstsOf(own, state)) due.set(keyText(first), first);
  }

  const lost: SightingKey[] = [];
  for (const sighting of await listContenders(tx, keys)) {
    const { tripId, taxonId, firstPhotoId: photoId, heldKind, heldPhotoId } = sighting;
    const key = keyText(sighting);
    const first = due.get(key) ?? { tripId, taxonId, photoId, kind: 'tripFirst' };
    if (!sighting.counted) {
      if (heldKind) lost.push({ tripId, taxonId });
    } else if (first.kind === heldKind && first.photoId === heldPhotoId) due.delete(key);
    else due.set(key, first);
  }
  await deleteFirsts(tx, lost);
  await writeFirsts(tx, [...due.values()]);
}
