import { correct, writeNames, type NameUndo } from '@/culling/corrections';
import type { Db } from '@/db/database';
import { findLifeEntries } from '@/db/lifeEntries';
import { listBirdsUnderReview } from '@/db/taxaChanges';
import { confirm, setCover } from '@/firsts/decisions';
import type { ServiceContext } from '@/serviceContext';

async function rename(tx: Db, taxonId: number, successorId: number): Promise<NameUndo> {
  const [former] = await findLifeEntries(tx, [taxonId]);
  const detectionIds = await listBirdsUnderReview(tx, taxonId);
  const way = await correct(tx, { detectionIds, taxonId: successorId });
  if (former?.state === 'confirmed') await confirm(tx, [successorId], former.confirmedAt);
  const [successor] = await findLifeEntries(tx, [successorId]);
  if (former?.coverPhotoId && !successor?.coverPhotoId) {
    await setCover(tx, successorId, former.coverPhotoId);
  }
  return way;
}

/**
 * Renames a retired species' birds to its successor. They are still the same birds, so a confirmed
 * lifer stays confirmed and keeps its cover. Hand the result to `names.undo`.
 */
export function createAcceptReview(context: ServiceContext) {
  return (taxonId: number, successorId: number) =>
    writeNames(context, (tx) => rename(tx, taxonId, successorId));
}
