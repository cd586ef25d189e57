import { findOpenTrip, findTrip, insertTrip, updateTrip } from '@/db/trips';
import { tidyTripName } from '@/rules/tripName';
import type { ServiceContext } from '@/serviceContext';
import type { Trip } from '@/types/trip';

export function createTripService({ ports, db, transact, events }: ServiceContext) {
  const { clock, random } = ports;

  const api = {
    /** The active or stand-by trip. */
    open: () => findOpenTrip(db),
    get: (id: string) => findTrip(db, id),

    /** Starts a trip, or gives the one that is open. */
    async start(): Promise<Trip> {
      const startedAt = clock.now();
      const trip = await transact(
        async (tx) =>
          (await findOpenTrip(tx)) ??
          insertTrip(tx, {
            id: random.uuid(),
            state: 'active',
            startedAt,
            utcOffsetMin: clock.utcOffsetMin(startedAt),
          }),
      );
      events.changed('trips');
      return trip;
    },

    async rename(id: string, name: string): Promise<void> {
      await updateTrip(db, id, { title: tidyTripName(name) });
      events.changed('trips');
    },

    async end(): Promise<void> {
      await transact(async (tx) => {
        const open = await findOpenTrip(tx);
        if (!open) return;
        await updateTrip(tx, open.id, { state: 'ended', endedAt: clock.now(), endedBy: 'user' });
      });
      events.changed('trips');
    },
  };

  return { api };
}
