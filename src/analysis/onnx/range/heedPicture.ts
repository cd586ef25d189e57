import { isSure, JUST_UNSURE } from '@/rules/score';

import type { Ranking, SpeciesNamer } from '../speciesNamer';

function leaderOf({ leaders: [first], trust }: Ranking) {
  return { speciesId: first?.speciesId, confidence: (first?.probability ?? 0) * trust.species };
}

/** A place never makes a name sure against a picture that is sure of a vagrant or a zoo bird. */
export function heedPicture(namer: SpeciesNamer): SpeciesNamer {
  return {
    ...namer,
    async rank(looks, prior) {
      const ranking = await namer.rank(looks, prior);
      const placed = leaderOf(ranking);
      if (!prior || !isSure(placed.confidence)) return ranking;
      const seen = leaderOf(await namer.rank(looks, null));
      if (seen.speciesId === placed.speciesId || !isSure(seen.confidence)) return ranking;
      const species = (ranking.trust.species * JUST_UNSURE) / placed.confidence;
      return { ...ranking, trust: { ...ranking.trust, species } };
    },
  };
}
