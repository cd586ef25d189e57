import { discardFiles, discardFilesOfTrip } from '@/db/discards';
import { listConfirmedOnlyInTrip } from '@/db/lifeEntries';
import { deleteTripRows, listIdsWithoutThumb, weighTrip } from '@/db/tripRemoval';
import { reviseFirsts } from '@/firsts/reviseFirsts';
import { thumbPath } from '@/photos/paths';
import type { ServiceContext } from '@/serviceContext';
import type { TaxonName } from '@/types/taxon';

import type { Sweeper } from './sweeper';

export type RemovalPreview = {
  photos: number;
  picks: number;
  /** Of the camera files. */
  bytes: number;
  /** Confirmed species that would leave the life list. */
  lostSpecies: TaxonName[];
};

export function createRemovalService({ db, transact, events }: ServiceContext, sweeper: Sweeper) {
  const api = {
    async preview(tripId: string): Promise<RemovalPreview> {
      const lostSpecies = await listConfirmedOnlyInTrip(db, tripId);
      return { ...(await weighTrip(db, tripId)), lostSpecies };
    },

    /** Resolves once the trip is gone from every list. Its files follow in the background. */
    async trip(tripId: string): Promise<void> {
      await transact(async (tx) => {
        await discardFilesOfTrip(tx, tripId);
        // An analysis that failed or was cut off may have left a thumbnail that no row names.
        await discardFiles(tx, (await listIdsWithoutThumb(tx, tripId)).map(thumbPath));
        await reviseFirsts(tx, await deleteTripRows(tx, tripId));
      });
      events.changed('trips', 'photos', 'lifeList', 'track', 'imports', 'taxa', 'storage');
      sweeper.wake();
    },
  };

  return { api };
}
