import type { Db } from '@/db/database';
import { deleteTrackAfter } from '@/db/trackPoints';
import { findOpenTrip, insertTrip, updateTrip } from '@/db/trips';
import { listUploadTimes } from '@/db/uploads';
import { deadlinesOf, phaseOf, type Phase, type StandbyPolicy } from '@/rules/tripState';
import type { ServiceContext } from '@/serviceContext';
import type { Trip } from '@/types/trip';
import { createWorker } from '@/utils/worker';

export type LifeCycle = Awaited<ReturnType<typeof createLifeCycle>>;

/**
 * Keeps the open trip's state in step with the clock. Each look works it out from stored times, so
 * an alarm that rings late, or never, changes nothing but when the screens hear of it.
 */
export async function createLifeCycle(context: ServiceContext) {
  const { ports, db, transact, events, settings, onClose } = context;
  const { clock } = ports;
  let policy: StandbyPolicy = settings.current();
  let cancelAlarm = () => {};

  async function enter(tx: Db, trip: Trip, phase: Phase): Promise<Trip> {
    await updateTrip(tx, trip.id, phase);
    if (phase.endedAt !== null) await deleteTrackAfter(tx, trip.id, phase.endedAt);
    return { ...trip, ...phase };
  }

  /** The open trip, once it has caught up with the clock. The caller announces the change. */
  async function openIn(tx: Db, under = policy, now = clock.now()): Promise<Trip | null> {
    const trip = await findOpenTrip(tx);
    if (!trip || phaseOf(trip, under, now).state === trip.state) return trip;
    // Uploads count from when they arrived, however much later they are filed.
    const settled = await enter(tx, trip, phaseOf(trip, under, now, await listUploadTimes(tx)));
    return settled.endedAt === null ? settled : null;
  }

  async function open(): Promise<Trip | null> {
    const stored = await findOpenTrip(db);
    if (!stored || phaseOf(stored, policy, clock.now()).state === stored.state) return stored;
    const trip = await transact((tx) => openIn(tx));
    events.changed('trips', 'track');
    return trip;
  }

  const watch = createWorker(async () => {
    const trip = await open();
    cancelAlarm();
    if (!trip) return false;
    const { standbyAt, endsAt } = deadlinesOf(trip, policy);
    cancelAlarm = clock.alarm(trip.state === 'active' ? standbyAt : endsAt, watch.wake);
    return false;
  }, ports.onError);

  /** A trip that had run out under the old settings stays ended, even if nobody had noticed. */
  function followSettings(): void {
    const [old, now] = [policy, clock.now()];
    policy = settings.current();
    if (old.standby === policy.standby && old.standbyMin === policy.standbyMin) return;
    transact((tx) => openIn(tx, old, now)).then(() => events.changed('trips'), ports.onError);
  }

  onClose(async () => {
    await watch.stop();
    cancelAlarm();
  });
  onClose(events.onChanged(['trips', 'settings'], watch.wake));
  onClose(events.onChanged(['settings'], followSettings));
  onClose(ports.phone.onWake(() => events.changed('trips')));
  watch.wake();
  await watch.idle();

  return {
    open,
    openIn: (tx: Db) => openIn(tx),
    idle: watch.idle,

    /** Only for when no trip is open. */
    begin: (tx: Db, startedAt: number, { startedByPhoto = false } = {}) =>
      insertTrip(tx, {
        id: ports.random.uuid(),
        state: 'active',
        startedAt,
        utcOffsetMin: clock.utcOffsetMin(startedAt),
        startedByPhoto,
      }),

    /** A photo has reached the open trip. */
    resume: (tx: Db, trip: Trip, arrivedAt: number) =>
      enter(tx, trip, phaseOf(trip, policy, arrivedAt, [arrivedAt])),
  };
}
