import type { Db } from '@/db/database';
import { listImportedOutside } from '@/db/filings';
import { listTrackPoints } from '@/db/trackPoints';
import { findTrip, updateTrip } from '@/db/trips';
import { SAME_OUTING_MS } from '@/rules/filing';
import { routeOf } from '@/rules/track';
import { tidyTripName } from '@/rules/tripName';
import { idleSince } from '@/rules/tripState';
import type { ServiceContext } from '@/serviceContext';
import type { Trip } from '@/types/trip';

import type { LifeCycle } from './lifeCycle';
import { createMergeService } from './mergeService';
import { refile, REFILED } from './refile';

export function createTripService(context: ServiceContext, lifeCycle: LifeCycle) {
  const { ports, db, transact, events } = context;
  const { clock } = ports;

  async function listStrays(tx: Db, tripId: string): Promise<string[]> {
    const trip = await findTrip(tx, tripId);
    if (!trip) return [];
    const to = (trip.endedAt ?? clock.now()) + SAME_OUTING_MS;
    return listImportedOutside(tx, tripId, { from: trip.startedAt, to });
  }

  const api = {
    ...createMergeService(context).api,

    /** The active or stand-by trip. */
    open: lifeCycle.open,

    async get(id: string): Promise<Trip | null> {
      const open = await lifeCycle.open();
      return open?.id === id ? open : findTrip(db, id);
    },

    /** Starts a trip, or gives the one that is open. */
    async start(): Promise<Trip> {
      const startedAt = clock.now();
      const trip = await transact(
        async (tx) => (await lifeCycle.openIn(tx)) ?? lifeCycle.begin(tx, startedAt),
      );
      events.changed('trips');
      return trip;
    },

    async rename(id: string, name: string): Promise<void> {
      await updateTrip(db, id, { title: tidyTripName(name) });
      events.changed('trips');
    },

    async end(): Promise<void> {
      const tappedAt = clock.now();
      await transact(async (tx) => {
        const open = await lifeCycle.openIn(tx);
        if (!open) return;
        // The phone's clock may have been set back since the last photo.
        const endedAt = Math.max(tappedAt, idleSince(open));
        await updateTrip(tx, open.id, { state: 'ended', endedAt, endedBy: 'user' });
      });
      events.changed('trips');
    },

    /** The route, as segments in time order. */
    track: async (id: string) => routeOf(await listTrackPoints(db, id)),

    /** How many imported photos are in this trip only because it was open at the time. */
    strays: async (id: string) => (await listStrays(db, id)).length,

    /** Sends those photos to the trips of their own dates, and gives how many they were. */
    async fileByDate(id: string): Promise<number> {
      const count = await transact(async (tx) => {
        const photoIds = await listStrays(tx, id);
        await refile(tx, ports, photoIds, { strictlyByDate: true });
        return photoIds.length;
      });
      events.changed(...REFILED);
      return count;
    },
  };

  return { api };
}
