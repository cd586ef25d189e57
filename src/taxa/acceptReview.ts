import type { createNameService, NameUndo } from '@/culling/nameService';
import { listBirdsUnderReview } from '@/db/taxaChanges';
import type { createFirstsService } from '@/firsts/firstsService';
import type { ServiceContext } from '@/serviceContext';

type Services = {
  names: ReturnType<typeof createNameService>['api'];
  firsts: ReturnType<typeof createFirstsService>['api'];
};

/**
 * Renames a retired species' birds to its successor. They are still the same birds, so a confirmed
 * lifer stays confirmed and keeps its cover. Hand the result to `names.undo`.
 */
export function createAcceptReview({ db }: ServiceContext, { names, firsts }: Services) {
  return async (taxonId: number, successorId: number): Promise<NameUndo> => {
    const former = await firsts.entry(taxonId);
    const detectionIds = await listBirdsUnderReview(db, taxonId);
    const way = await names.correct({ detectionIds, taxonId: successorId });
    if (former?.state === 'confirmed') await firsts.confirm(successorId);
    if (former?.coverPhotoId && !(await firsts.entry(successorId))?.coverPhotoId) {
      await firsts.setCover(successorId, former.coverPhotoId);
    }
    return way;
  };
}
