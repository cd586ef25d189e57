import { findTaxa, listLineages } from '@/db/taxa';
import { dismissReview, listRetiredSpecies, listReviews, writeChanges } from '@/db/taxaChanges';
import { countSpecies, readEdition, writeList } from '@/db/taxaList';
import { createHostClient, FetchError } from '@/models/hostClient';
import type { FetchFailure } from '@/models/modelStatus';
import type { ServiceContext } from '@/serviceContext';
import type { Taxon, TaxonReview } from '@/types/taxon';

import bundledEdition from '../../assets/taxa/taxa-edition.json';
import { fetchNewerList, INCOMING_FOLDER } from './fetchList';
import { searchTaxa } from './searchTaxa';
import { traceChanges } from './successors';
import type { Edition, TaxonList } from './taxonList';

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

/** Required only when it is to be written, so that other launches never evaluate its 2 MB. */
const loadBundledList = (): TaxonList => require('../../assets/taxa/taxa.json');

export async function createTaxaService({ ports, db, transact, events, onClose }: ServiceContext) {
  const closing = new AbortController();
  let refreshing: Promise<TaxaRefresh> | null = null;

  const install = (edition: Edition, list: TaxonList) =>
    transact(async (tx) => {
      await writeList(tx, edition, list);
      await writeChanges(tx, traceChanges(await listRetiredSpecies(tx), list));
    });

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
      await install(newer.edition, newer.list);
      events.changed('taxa', 'photos', 'lifeList');
      return { outcome: 'updated', reviews: await listReviews(db) };
    } catch (error) {
      if (error instanceof FetchError) return { outcome: 'failed', reason: error.reason };
      throw error;
    } finally {
      await ports.files.remove(INCOMING_FOLDER);
    }
  }

  if ((await readEdition(db)).revision < bundledEdition.revision) {
    await install(bundledEdition, loadBundledList());
  }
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
