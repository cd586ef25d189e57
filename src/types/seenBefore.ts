import type { TaxonName } from './taxon';

export type SkipReason = 'hybrid' | 'unresolved' | 'domestic' | 'notCountable' | 'notSeen';

/** A bird as a file spells it. Either name may be empty. */
export type ListedName = Pick<TaxonName, 'commonName' | 'scientificName'>;

export type ListedBird = ListedName & { skipped: SkipReason | null };

/** A listed name that covers several of today's species. The one that kept the name is first. */
export type Split = { listed: ListedName; species: TaxonName[] };

export type ListReport = {
  added: TaxonName[];
  /** How many of the file's species were seen before already. */
  known: number;
  splits: Split[];
  unmatched: ListedBird[];
  skipped: ListedBird[];
};

export type ListRefusal =
  | { reason: 'notAList' | 'empty' | 'tooManyNames' | 'damagedZip' | 'unreadable' }
  | { reason: 'tooBig'; limit: number }
  | { reason: 'brokenRow'; row: number };

export type ListImport = { report: ListReport } | { refusal: ListRefusal };
