import { discardFiles, discardFilesOfTrip } from '@/db/discards';
import { dismissResultsInTrip, listUnseenJobs } from '@/db/importJobs';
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
  /** An import is still filling the trip, and would be cancelled. */
  stopsImport: boolean;
};

type Parts = { sweeper: Sweeper; cancelImport(jobId: string): Promise<void> };

export function createRemovalService({ db, transact, events }: ServiceContext, parts: Parts) {
  const { sweeper, cancelImport } = parts;
  const importsInto = async (tripId: string) =>
    (await listUnseenJobs(db)).filter((job) => job.tripId === tripId && job.state !== 'complete');

  const api = {
    async preview(tripId: string): Promise<RemovalPreview> {
      const lostSpecies = await listConfirmedOnlyInTrip(db, tripId);
      const stopsImport = (await importsInto(tripId)).length > 0;
      return { ...(await weighTrip(db, tripId)), lostSpecies, stopsImport };
    },

    /** Resolves once the trip is gone from every list. Its files follow in the background. */
    async trip(tripId: string): Promise<void> {
      // The rest of its files would make the trip anew.
      for (const { id } of await importsInto(tripId)) await cancelImport(id);
      await transact(async (tx) => {
        await dismissResultsInTrip(tx, tripId);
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
