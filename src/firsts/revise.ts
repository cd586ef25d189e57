import { copyMarksToAppearances, deriveAppearances, listFootprint } from '@/db/appearances';
import { joinBursts, recomputeBursts, type TripSpan } from '@/db/bursts';
import type { Db } from '@/db/database';
import { deleteEmptySightings, deriveSightings } from '@/db/sightings';
import { groupBy } from '@/utils/collections';

import { keyText, reviseFirsts } from './reviseFirsts';

async function reviseBursts(tx: Db, spans: TripSpan[]): Promise<void> {
  for (const [tripId, own] of groupBy(spans, (span) => span.tripId)) {
    const from = Math.min(...own.map((span) => span.from));
    const to = Math.max(...own.map((span) => span.to));
    await recomputeBursts(tx, { tripId, from, to });
  }
}

/**
 * The one recompute. `change` may add, delete, move, retime or rename these photos and their birds;
 * the bursts, sightings, firsts and life entries that they were or now are part of then follow.
 * It sends no event.
 */
export async function revise<Result>(
  tx: Db,
  photoIds: string[],
  change: () => Promise<Result>,
): Promise<Result> {
  const before = await listFootprint(tx, photoIds);
  const result = await change();
  await deriveAppearances(tx, photoIds);
  const touched = [...before, ...(await listFootprint(tx, photoIds))];
  const [photoId] = photoIds;
  if (!photoId || touched.length === 0) return result;

  const isOneNewFrame = photoIds.length === 1 && before.length === 0;
  await (isOneNewFrame ? joinBursts(tx, photoId) : reviseBursts(tx, touched));

  const keys = [...groupBy(touched, keyText).values()].map(([key]) => key);
  await deleteEmptySightings(tx, before);
  await deriveSightings(tx, keys);
  await reviseFirsts(tx, keys);
  return result;
}

/** The part of `revise` that new marks need: they move bests, but no burst or first. */
export async function reviseBests(tx: Db, photoIds: string[]): Promise<void> {
  await copyMarksToAppearances(tx, photoIds);
  await deriveSightings(tx, await listFootprint(tx, photoIds));
}
