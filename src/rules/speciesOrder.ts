import type { TripSpecies } from '@/types/journal';

type Standing = Pick<TripSpecies, 'first' | 'counted' | 'dismissed'>;

function placeOf({ first, counted, dismissed }: Standing): number {
  if (first?.kind === 'lifer') return 0;
  if (counted) return 1;
  return dismissed ? 3 : 2;
}

/** Lifers, then other species, then broader names, then dismissed birds. Otherwise as given. */
export function lifersFirst<Group extends Standing>(groups: Group[]): Group[] {
  return [...groups].sort((a, b) => placeOf(a) - placeOf(b));
}
