import { listConfirmedOnlyAs } from '@/db/lifeEntries';
import type { ServiceContext } from '@/serviceContext';
import type { TaxonName } from '@/types/taxon';

import { correct, undo, writeNames, type Correction, type NameUndo } from './corrections';

export function createNameService(context: ServiceContext) {
  const api = {
    /** The confirmed species that the correction would take off the life list. */
    async preview({ detectionIds, taxonId }: Correction): Promise<TaxonName[]> {
      return (await listConfirmedOnlyAs(context.db, detectionIds)).filter(
        ({ id }) => id !== taxonId,
      );
    },

    /** Scores, causes, bursts, firsts and the life list follow. Hand the result to `undo`. */
    correct: (correction: Correction) => writeNames(context, (tx) => correct(tx, correction)),

    undo: (way: NameUndo) => writeNames(context, (tx) => undo(tx, way)),
  };

  return { api };
}
