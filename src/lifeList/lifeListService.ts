import {
  countLifeList,
  findGlance,
  findSpeciesRecord,
  listLifeRows,
  listLifeTaxonIds,
  listPending,
  listShotIds,
  type PendingQuery,
} from '@/db/lifeList';
import { findGroupBirds } from '@/db/tripGroups';
import { worthShowing } from '@/rules/lifeList';
import type { ServiceContext } from '@/serviceContext';
import { searchTaxa } from '@/taxa/searchTaxa';
import type { PendingLifer, SpeciesRecord } from '@/types/lifeList';

const BEST_SHOTS = 9;

/** What Life List and a species' page read. Decisions are written by the firsts service. */
export function createLifeListService({ db }: ServiceContext) {
  const api = {
    counts: () => countLifeList(db),
    rows: () => listLifeRows(db),
    glance: (taxonId: number) => findGlance(db, taxonId),

    /** The taxon ids of entries in any state, best match first. */
    search: async (query: string) => searchTaxa(db, query, { ids: await listLifeTaxonIds(db) }),

    async pending(query: PendingQuery): Promise<PendingLifer[]> {
      return Promise.all(
        (await listPending(db, query)).map(async (lifer) => ({
          ...lifer,
          ...(await findGroupBirds(db, { tripId: lifer.best.tripId, taxonId: lifer.taxonId })),
        })),
      );
    },

    async species(taxonId: number): Promise<SpeciesRecord | null> {
      const record = await findSpeciesRecord(db, taxonId, BEST_SHOTS);
      return record && { ...record, bestShots: worthShowing(record.bestShots) };
    },

    shotIds: (taxonId: number) => listShotIds(db, taxonId),
  };

  return { api };
}
