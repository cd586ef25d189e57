export const TAXON_RANKS = ['species', 'genus', 'family', 'bird'] as const;
export type TaxonRank = (typeof TAXON_RANKS)[number];

/** The taxon "bird sp.", for a bird that cannot be named more closely. */
export const ANY_BIRD_ID = 0;

export type TaxonName = {
  id: number;
  rank: TaxonRank;
  scientificName: string;
  commonName: string;
};

export type Taxon = TaxonName & {
  family: string;
  order: string;
  requiredShutterFlightS: number;
  requiredShutterPerchedS: number;
};

/** A living species with the broader taxa that an unsure name backs off to. */
export type Lineage = { id: number; scientificName: string; genusId: number; familyId: number };

/** A coarse range in degrees. It never crosses the date line. */
export type Region = [south: number, west: number, north: number, east: number];

/** A species as eBird lists it. */
export type EbirdForm = {
  /** Null for a species that is newer than the eBird list. */
  code: string | null;
  scientificName: string;
  commonName: string;
  /** Where this form of a lumped species is the likely one; empty means everywhere else. */
  regions: Region[];
};

export type EbirdNames = {
  /**
   * `lump`: eBird keeps several forms apart, and the user picks one. `split`: eBird's English name
   * may cover more than this species, so only the scientific name is safe to export.
   */
  relation: 'same' | 'lump' | 'split';
  forms: EbirdForm[];
};

export type NameMatch = {
  species: TaxonName;
  /** Other species that the name may have meant, such as those split from it since. */
  alternatives: TaxonName[];
};

/** A photographed species that the current list no longer has. Its photos keep the old name. */
export type TaxonReview = {
  kind: 'split' | 'lump' | 'removed';
  taxon: TaxonName;
  /** Likeliest first. */
  successors: TaxonName[];
};
