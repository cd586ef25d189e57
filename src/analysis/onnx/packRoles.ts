import type { Lineage } from '@/types/taxon';

import type { BirdFinder } from './birdFinder';
import type { PackModels } from './packModels';
import { createSpeciesHead } from './speciesHead';
import type { SpeciesNamer, SpeciesPrior } from './speciesNamer';
import { createTokenFinder } from './tokenFinder';

type PackRoles = { find: BirdFinder; namer: SpeciesNamer; prior: SpeciesPrior | null };

/** The parts in which packs differ, chosen by the roles that this one's manifest lists. */
export async function openPackRoles(models: PackModels, _lineages: Lineage[]): Promise<PackRoles> {
  const find = await createTokenFinder(models);
  const namer = await createSpeciesHead(models);
  return { find, namer, prior: null };
}
