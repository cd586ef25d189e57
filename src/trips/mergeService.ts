import { listIdsInTrips } from '@/db/filings';
import { locateUnplaced } from '@/db/trackPoints';
import { absorbTrip, fixWindow, havePhotosWithin } from '@/db/tripMerge';
import { findTrip, listTripsTouching, updateTrip } from '@/db/trips';
import { revise } from '@/firsts/revise';
import { SAME_OUTING_MS } from '@/rules/filing';
import { TRACK_REACH_MS } from '@/rules/track';
import { MERGE_REACH_MS, mergedTrip } from '@/rules/tripMerge';
import type { ServiceContext } from '@/serviceContext';
import type { Neighbour, Trip } from '@/types/trip';
import { widened } from '@/utils/time';

import { REFILED } from './refile';

export function createMergeService({ ports, db, transact, events }: ServiceContext) {
  const windowOf = (trip: Trip) => ({
    from: trip.startedAt,
    to: trip.endedAt ?? ports.clock.now(),
  });

  const api = {
    /** The trips just before and just after this one, if they are within a day of it. */
    async neighbours(tripId: string): Promise<Neighbour[]> {
      const trip = await findTrip(db, tripId);
      if (!trip || trip.isDemo) return [];
      const near = await listTripsTouching(db, widened(windowOf(trip), MERGE_REACH_MS));
      near.sort((a, b) => a.startedAt - b.startedAt);
      const index = near.findIndex(({ id }) => id === tripId);
      const [before, after] = [near[index - 1], near[index + 1]];
      const areClose = (a: Trip, b: Trip) => havePhotosWithin(db, a.id, b.id, SAME_OUTING_MS);

      const found: Neighbour[] = [];
      if (before) found.push({ trip: before, side: 'before', close: await areClose(before, trip) });
      if (after) found.push({ trip: after, side: 'after', close: await areClose(trip, after) });
      return found;
    },

    /** Gives the one trip that the two became; null if either is gone or is the demo. */
    async merge(tripId: string, otherId: string): Promise<Trip | null> {
      const result = await transact(async (tx) => {
        const [chosen, other] = [await findTrip(tx, tripId), await findTrip(tx, otherId)];
        if (!chosen || !other || chosen.isDemo || other.isDemo || tripId === otherId) return null;
        const merged = mergedTrip(chosen, other);
        const { id, ...facts } = merged;
        const goneId = id === tripId ? otherId : tripId;
        await revise(tx, await listIdsInTrips(tx, [goneId]), () => absorbTrip(tx, goneId, id));
        await updateTrip(tx, id, facts);
        await fixWindow(tx, id);
        await locateUnplaced(tx, id, widened(windowOf(merged), TRACK_REACH_MS));
        return merged;
      });
      events.changed(...REFILED);
      return result;
    },
  };

  return { api };
}
