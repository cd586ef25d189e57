import type { Picture } from '@/ports/pixels';
import type { Position } from '@/types/geometry';
import type { Lineage } from '@/types/taxon';

import type { Sighting } from './sighting';

/** Matched to the taxon list by id, which outlasts a change of name. */
export type Label = Pick<Lineage, 'id' | 'scientificName'>;

export type Ranking = {
  /** The likeliest labels, best first, with their chances if the bird is one that the pack knows. */
  leaders: { speciesId: number; probability: number }[];
  /** How far those chances can be trusted at each rank, as the bird may be unknown to the pack. */
  trust: { species: number; genus: number; family: number };
};

export type SpeciesNamer = {
  /** The species that it can name, in the order that a prior follows. */
  labels: Label[];
  /** One frame's evidence on a bird. */
  look(picture: Picture, sighting: Sighting): Promise<Float32Array>;
  /** Whether a bird followed through a burst is worth another look. */
  wantsAnotherLook(looksSoFar: number, speciesConfidence: number): boolean;
  /** Weighs all the looks at one bird together. */
  rank(looks: Float32Array[], prior: Float32Array | null): Promise<Ranking>;
};

/** For each label, what to add to its logit there and then: 0 if it is expected, less if not. */
export type SpeciesPrior = (
  position: Position,
  takenAt: number | null,
) => Promise<Float32Array | null>;
