import type { BirdFinder } from './birdFinder';
import type { PackModels } from './packModels';
import { heedPicture } from './range/heedPicture';
import { createRangePrior } from './range/rangePrior';
import { rangeTableSchema } from './range/rangeTable';
import { createSpeciesHead } from './speciesHead';
import type { SpeciesNamer, SpeciesPrior } from './speciesNamer';
import { createTokenFinder } from './tokenFinder';
import { createDetector } from './world/detector';
import { createNameMatcher } from './world/nameMatcher';

type PackRoles = { find: BirdFinder; namer: SpeciesNamer; prior: SpeciesPrior | null };

/** The parts in which packs differ, chosen by the roles that this one's manifest lists. */
export async function openPackRoles(models: PackModels): Promise<PackRoles> {
  const find = await (models.has('detector') ? createDetector : createTokenFinder)(models);
  const namer = await (models.has('embedder') ? createNameMatcher : createSpeciesHead)(models);
  if (!models.has('range')) return { find, namer, prior: null };
  const prior = createRangePrior(await models.json('range', rangeTableSchema), namer.labels);
  return { find, namer: heedPicture(namer), prior };
}
