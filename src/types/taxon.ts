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
