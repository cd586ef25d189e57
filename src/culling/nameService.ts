import { listConfirmedOnlyAs } from '@/db/lifeEntries';
import type { ServiceContext } from '@/serviceContext';
import type { TaxonName } from '@/types/taxon';

import { correct, undo, type Correction, type NameUndo } from './corrections';

export function createNameService({ db, transact, events }: ServiceContext) {
  const api = {
    /** The confirmed species that the correction would take off the life list. */
    async preview({ detectionIds, taxonId }: Correction): Promise<TaxonName[]> {
      return (await listConfirmedOnlyAs(db, detectionIds)).filter(({ id }) => id !== taxonId);
    },

    /** Scores, causes, bursts, firsts and the life list follow. Hand the result to `undo`. */
    async correct(correction: Correction): Promise<NameUndo> {
      const way = await transact((tx) => correct(tx, correction));
      events.changed('photos', 'lifeList', 'taxa');
      return way;
    },

    async undo(way: NameUndo): Promise<void> {
      await transact((tx) => undo(tx, way));
      events.changed('photos', 'lifeList', 'taxa');
    },
  };

  return { api };
}
