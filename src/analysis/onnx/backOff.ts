import { MIN_CONFIDENCE } from '@/rules/score';
import type { Candidate, Finding } from '@/types/detection';
import { ANY_BIRD_ID, type Lineage } from '@/types/taxon';

import type { Ranking } from './speciesNamer';

const CANDIDATES = 5;
const RANKS = [
  ['species', 'id'],
  ['genus', 'genusId'],
  ['family', 'familyId'],
] as const;

export type Naming = Pick<Finding, 'taxonId' | 'confidence' | 'candidates'>;

/** Gives the narrowest of species, genus, family and "bird sp." that is more likely than not. */
export type BackOff = (ranking: Ranking, birdness: number) => Naming;

export function createBackOff(lineages: Lineage[]): BackOff {
  const byId = new Map<number, Lineage>();
  const speciesIn = new Map<number, number>();
  for (const lineage of lineages) {
    byId.set(lineage.id, lineage);
    speciesIn.set(lineage.genusId, (speciesIn.get(lineage.genusId) ?? 0) + 1);
    speciesIn.set(lineage.familyId, (speciesIn.get(lineage.familyId) ?? 0) + 1);
  }

  return ({ leaders, trust }, birdness) => {
    // A pack may be newer than the taxon list, and know a species that the list lacks.
    const known = leaders.flatMap(({ speciesId, probability }) => {
      const lineage = byId.get(speciesId);
      return lineage ? [{ lineage, probability }] : [];
    });

    const [species = [], ...broader] = RANKS.map(([rank, key]): Candidate[] => {
      const sums = new Map<number, number>();
      for (const { lineage, probability } of known) {
        sums.set(lineage[key], (sums.get(lineage[key]) ?? 0) + probability);
      }
      return [...sums]
        .map(([taxonId, sum]) => ({ taxonId, confidence: Math.min(1, sum) * trust[rank] }))
        .sort((a, b) => b.confidence - a.confidence);
    });

    // A group of one species would only claim that species again under another name.
    const groups = broader.flat().filter(({ taxonId }) => speciesIn.get(taxonId) !== 1);
    const name = [...species, ...groups].find(({ confidence }) => confidence >= MIN_CONFIDENCE);
    return {
      ...(name ?? { taxonId: ANY_BIRD_ID, confidence: birdness }),
      candidates: species.slice(0, CANDIDATES),
    };
  };
}
