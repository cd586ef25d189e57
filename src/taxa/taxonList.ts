import { z } from 'zod';

import { ANY_BIRD_ID, TAXON_RANKS, type TaxonRank } from '@/types/taxon';

import { regionSchema } from './regions';

/** The two files have these names both among the assets and on the file host. */
export const EDITION_NAME = 'taxa-edition.json';
export const LIST_NAME = 'taxa.json';

export const MAX_LIST_BYTES = 10_000_000;

/** Describes a list, so that a launch or a refresh can tell it is current without loading it. */
export const editionSchema = z.object({
  /** Rises with every list that is published. */
  revision: z.int().positive(),
  title: z.string().min(1).max(100),
  bytes: z.int().positive(),
  md5: z.string(),
});

const id = z.int().nonnegative();
const name = z.string().min(1).max(200);
const speed = z.int().positive();

/** Rows are arrays, to keep the list small. `folded` text has been through `foldName`. */
export type TaxonRow = [
  id: number,
  rank: TaxonRank,
  parentId: number | null,
  scientificName: string,
  commonName: string,
  foldedName: string,
  familyIndex: number | null,
  flightSpeed: number,
  perchedSpeed: number,
  extinct: 0 | 1,
  ebirdCode: string | null,
  subspeciesEpithets: string,
];

const taxonRow = z.tuple([
  id,
  z.enum(TAXON_RANKS),
  id.nullable(),
  name,
  name,
  name,
  id.nullable(),
  speed,
  speed,
  z.literal([0, 1]),
  name.nullable(),
  z.string(),
]);

const listShape = z.object({
  credit: z.string(),
  /** Name, order, and the folded words that find the family in a search. */
  families: z.array(z.tuple([name, name, z.string()])),
  /** In taxonomic sequence. */
  taxa: z.array(taxonRow),
  /** Species id, kind and another name for it, folded. */
  aliases: z.array(z.tuple([id, z.enum(['scientific', 'english']), name])),
  /** Species id, then eBird's code, scientific name, English name and regions, where they differ. */
  ebirdForms: z.array(z.tuple([id, name, name, name, z.array(regionSchema)])),
  /** The id of a species that eBird's list lacks, and of the species it was split from. */
  splits: z.array(z.tuple([id, id])),
  /** Every folded word of the names above, commonest first, for mending typos. */
  words: z.array(name),
});

const PARENT_RANK = { species: 'genus', genus: 'family', family: 'bird', bird: undefined } as const;

function hangsTogether({ families, taxa, aliases, ebirdForms, splits }: TaxonList): boolean {
  const ranks = new Map<number | null, TaxonRank>(taxa.map((row) => [row[0], row[1]]));
  const speciesIds = [...aliases, ...ebirdForms].map((row) => row[0]).concat(splits.flat());
  return (
    ranks.size === taxa.length &&
    ranks.get(ANY_BIRD_ID) === 'bird' &&
    new Set(families.map((row) => row[0])).size === families.length &&
    speciesIds.every((speciesId) => ranks.get(speciesId) === 'species') &&
    taxa.every(
      ([, rank, parentId, , , , familyIndex]) =>
        ranks.get(parentId) === PARENT_RANK[rank] &&
        (familyIndex === null ? rank === 'bird' : familyIndex < families.length),
    )
  );
}

export const taxonListSchema = listShape.refine(hangsTogether);

export type Edition = z.infer<typeof editionSchema>;
export type TaxonList = z.infer<typeof listShape>;
