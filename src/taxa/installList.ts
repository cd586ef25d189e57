import type { Database } from '@/db/database';
import { listRetiredSpecies, writeChanges } from '@/db/taxaChanges';
import { readEdition, writeList } from '@/db/taxaList';

import bundledEdition from '../../assets/taxa/taxa-edition.json';
import { traceChanges } from './successors';
import type { Edition, TaxonList } from './taxonList';

type Store = Pick<Database, 'db' | 'transact'>;

/** Required only when it is to be written, so that other launches never evaluate its 2 MB. */
const loadBundledList = (): TaxonList => require('../../assets/taxa/taxa.json');

export function installList({ transact }: Store, edition: Edition, list: TaxonList): Promise<void> {
  return transact(async (tx) => {
    await writeList(tx, edition, list);
    await writeChanges(tx, traceChanges(await listRetiredSpecies(tx), list));
  });
}

/** Does nothing where the stored list is as new as the app's own. */
export async function installBundledList(store: Store): Promise<void> {
  if ((await readEdition(store.db)).revision < bundledEdition.revision) {
    await installList(store, bundledEdition, loadBundledList());
  }
}
