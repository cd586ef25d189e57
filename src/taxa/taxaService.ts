import { findTaxa, listLineages } from '@/db/taxa';
import { dismissReview, listReviews } from '@/db/taxaChanges';
import { countSpecies, readEdition } from '@/db/taxaList';
import { createHostClient, FetchError } from '@/models/hostClient';
import type { FetchFailure } from '@/models/modelStatus';
import type { ServiceContext } from '@/serviceContext';
import type { Taxon, TaxonReview } from '@/types/taxon';

import { fetchNewerList, LIST_FOLDER } from './fetchList';
import { installBundledList, installList } from './installList';
import { searchTaxa } from './searchTaxa';

const MAX_RESULTS = 60;

export type TaxaStatus = {
  revision: number;
  title: string;
  credit: string;
  speciesCount: number;
  reviews: TaxonReview[];
};

export type TaxaRefresh =
  | { outcome: 'upToDate' }
  | { outcome: 'updated'; reviews: TaxonReview[] }
  | { outcome: 'failed'; reason: FetchFailure };

export async function createTaxaService({ ports, db, transact, events, onClose }: ServiceContext) {
  const closing = new AbortController();
  let refreshing: Promise<TaxaRefresh> | null = null;

  async function status(): Promise<TaxaStatus> {
    return {
      ...(await readEdition(db)),
      speciesCount: await countSpecies(db),
      reviews: await listReviews(db),
    };
  }

  async function refresh(): Promise<TaxaRefresh> {
    try {
      const newer = await fetchNewerList(createHostClient(ports, closing.signal), await status());
      if (!newer) return { outcome: 'upToDate' };
      await installList({ db, transact }, newer.edition, newer.list);
      events.changed('taxa', 'photos', 'lifeList');
      return { outcome: 'updated', reviews: await listReviews(db) };
    } catch (error) {
      if (error instanceof FetchError) return { outcome: 'failed', reason: error.reason };
      throw error;
    } finally {
      await ports.files.remove(LIST_FOLDER);
    }
  }

  await installBundledList({ db, transact });
  onClose(() => {
    closing.abort();
    return Promise.allSettled([refreshing]);
  });

  const api = {
    status,
    async search(query: string): Promise<Taxon[]> {
      const ids = await searchTaxa(db, query, { limit: MAX_RESULTS });
      return (await findTaxa(db, ids)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
    },
    get: async (id: number): Promise<Taxon | null> => (await findTaxa(db, [id]))[0] ?? null,
    /** Takes a newer list from the file host. No photo or life entry changes. */
    refresh: () => (refreshing ??= refresh().finally(() => (refreshing = null))),
    /** Keeps the old name on a species' photos and stops offering its successors. */
    async dismissReview(taxonId: number): Promise<void> {
      await dismissReview(db, taxonId);
      events.changed('taxa');
    },
  };

  return { lineages: () => listLineages(db), api };
}
