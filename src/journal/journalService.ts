import { tallyTrip } from '@/db/coach';
import { listTripFirsts } from '@/db/firsts';
import { listFrames, listTopFrames, type TopFramesQuery } from '@/db/frames';
import { listFilteredIds } from '@/db/photoFilter';
import { findTaxa } from '@/db/taxa';
import { findGroupBirds, listBirdlessGroups, listTaxonGroups } from '@/db/tripGroups';
import { findTripSummary, listTripSummaries } from '@/db/tripSummaries';
import { coach } from '@/rules/coach';
import { lifersFirst } from '@/rules/speciesOrder';
import type { ServiceContext } from '@/serviceContext';
import type { Coaching } from '@/types/coach';
import type { SightingKey } from '@/types/firsts';
import type { BirdlessGroup, TripSpecies } from '@/types/journal';
import type { Paging } from '@/types/paging';
import { BIRDLESS_KINDS, type PhotoFilter } from '@/types/photoFilter';

/** What the Journal and a trip's tabs read. It writes nothing. */
export function createJournalService({ db }: ServiceContext) {
  const api = {
    trips: (page: Paging) => listTripSummaries(db, page),
    summary: (tripId: string) => findTripSummary(db, tripId),

    async species(tripId: string): Promise<TripSpecies[]> {
      const groups = await listTaxonGroups(db, tripId);
      const firsts = new Map((await listTripFirsts(db, tripId)).map((one) => [one.taxonId, one]));
      return lifersFirst(
        groups.map((group) => ({ ...group, first: firsts.get(group.taxon.id) ?? null })),
      );
    },

    async birdless(tripId: string): Promise<BirdlessGroup[]> {
      const groups = await listBirdlessGroups(db, tripId);
      return BIRDLESS_KINDS.flatMap((kind) => groups.filter((group) => group.kind === kind));
    },

    groupBirds: (group: SightingKey) => findGroupBirds(db, group),

    /** In capture order. */
    photoIds: (filter: PhotoFilter) => listFilteredIds(db, filter),
    tiles: (ids: string[], filter?: PhotoFilter) => listFrames(db, ids, filter),
    topFrames: (query: TopFramesQuery) => listTopFrames(db, query),

    async coach(tripId: string): Promise<Coaching> {
      const trip = await tallyTrip(db, tripId);
      const taxonIds = new Set(trip.tallies.map((tally) => tally.taxonId));
      return coach(trip, await findTaxa(db, [...taxonIds]));
    },
  };

  return { api };
}
