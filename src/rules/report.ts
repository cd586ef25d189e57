import type { TripSpecies } from '@/types/journal';
import type { Whereabouts } from '@/types/light';
import type { SightingPlace } from '@/types/report';
import type { Trip } from '@/types/trip';

/** Location is off or not allowed, as against a signal that has not come. */
export function lacksAccess(here: Whereabouts): boolean {
  return !here.position && here.reason !== 'searching' && here.reason !== 'noSignal';
}

export function whyNoRoute(trip: Trip, here: Whereabouts | undefined) {
  if (trip.state === 'ended') return trip.endedBy === 'import' ? 'imported' : 'unrecorded';
  if (!here || here.position || !lacksAccess(here)) return 'waiting';
  return here.reason === 'off' ? 'off' : 'denied';
}

type Section = 'lifers' | 'species' | 'moreSpecies' | 'unnamed';

/** The groups that a report lists, which come with lifers first. A section's first has its heading. */
export function reportRows(groups: TripSpecies[]) {
  const listed = groups.filter(({ dismissed }) => !dismissed);
  const isLifer = (group: TripSpecies) => group.first?.kind === 'lifer';
  const species = listed.some(isLifer) ? 'moreSpecies' : 'species';
  const sections = listed.map((group): Section => {
    if (isLifer(group)) return 'lifers';
    return group.counted ? species : 'unnamed';
  });
  return listed.map((group, index) => ({
    group,
    heading: sections[index] === sections[index - 1] ? undefined : sections[index],
  }));
}

export type SpeciesPin = SightingPlace & { group: TripSpecies };

/** In the groups' order, so that a lifer leads any pins that are gathered with it. */
export function speciesPins(groups: TripSpecies[], places: SightingPlace[]): SpeciesPin[] {
  const byTaxon = new Map(places.map((place) => [place.taxonId, place]));
  return groups.flatMap((group) => {
    const place = byTaxon.get(group.taxon.id);
    return place ? { ...place, group } : [];
  });
}
