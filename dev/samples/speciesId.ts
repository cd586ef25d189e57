import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import type { TaxonList } from '@/taxa/taxonList';

const BUNDLED_LIST = resolve(__dirname, '../../assets/taxa/taxa.json');

let taxa: TaxonList['taxa'] | undefined;

/** The id of a taxon in the bundled list, by its scientific or English name. */
export function speciesId(name: string): number {
  taxa ??= (JSON.parse(readFileSync(BUNDLED_LIST, 'utf8')) as TaxonList).taxa;
  const found = taxa.find(([, , , scientific, english]) => scientific === name || english === name);
  if (!found) throw new Error(`The taxon list has no ${name}.`);
  return found[0];
}
