import { createTaxaService } from '@/taxa/taxaService';
import type { TaxonList, TaxonRow } from '@/taxa/taxonList';

import { openContext, type ContextOptions } from '../../models/support/openContext';

export const BUNDLED: TaxonList = require('../../../assets/taxa/taxa.json');

export function rowOf(scientificName: string): TaxonRow {
  const row = BUNDLED.taxa.find((taxon) => taxon[3] === scientificName);
  if (!row) throw new Error(`The list has no ${scientificName}.`);
  return row;
}

export const idOf = (scientificName: string) => rowOf(scientificName)[0];

export async function openTaxa(options?: ContextOptions) {
  const opened = await openContext(options);
  const { api, lineages } = await createTaxaService(opened.context);
  const names = async (query: string) => (await api.search(query)).map((taxon) => taxon.commonName);
  return { ...opened, ...api, db: opened.context.db, lineages, names };
}
