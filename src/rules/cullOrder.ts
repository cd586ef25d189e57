import type { TripSpecies } from '@/types/journal';

type Group = Pick<TripSpecies, 'firstUnmarkedId'> & { taxon: { id: number } };

/** The next species with frames to mark: after the given one, and then from the top again. */
export function nextToCull<One extends Group>(
  groups: One[],
  afterTaxonId?: number,
): One | undefined {
  const at = groups.findIndex(({ taxon }) => taxon.id === afterTaxonId);
  const others = at < 0 ? groups : [...groups.slice(at + 1), ...groups.slice(0, at)];
  return others.find((group) => group.firstUnmarkedId !== null);
}
