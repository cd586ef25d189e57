import type { Db } from '@/db/database';
import { findOpenTrip, findTripAround, insertTrip, updateTrip } from '@/db/trips';
import type { ServiceContext } from '@/serviceContext';
import type { Trip } from '@/types/trip';
import { fromWallClock, HOUR } from '@/utils/time';

export type Shot = {
  /** Sent by the camera just now, not imported. */
  live: boolean;
  cameraTime: string | null;
  /** The zone that the file gives, if any. */
  utcOffsetMin: number | null;
  /** Stands in for the capture time of an undated file. */
  fallbackAt: number;
  arrivedAt: number;
};

export type Placement = { tripId: string; takenAt: number; utcOffsetMin: number };

export type Filing = ReturnType<typeof createFiling>;

const JOIN_AFTER_END_MS = HOUR;

/** Decides when a shot was taken and which trip holds it, making a trip where none does. */
export function createFiling({ ports: { clock, random } }: ServiceContext) {
  function timeOf(shot: Shot, trip: Trip | null) {
    const roughly = shot.cameraTime ? fromWallClock(shot.cameraTime, 0) : shot.fallbackAt;
    const utcOffsetMin = shot.utcOffsetMin ?? trip?.utcOffsetMin ?? clock.utcOffsetMin(roughly);
    const takenAt = shot.cameraTime
      ? fromWallClock(shot.cameraTime, utcOffsetMin)
      : Math.round(shot.fallbackAt);
    return { takenAt, utcOffsetMin };
  }

  async function tripFor(tx: Db, shot: Shot): Promise<Trip> {
    const open = await findOpenTrip(tx);
    if (open && shot.live) return open;
    const { takenAt, utcOffsetMin } = timeOf(shot, null);
    const found =
      (await findTripAround(tx, takenAt)) ??
      (shot.live ? null : ((await findTripAround(tx, takenAt, JOIN_AFTER_END_MS)) ?? open));
    if (found) return found;
    const base = { id: random.uuid(), utcOffsetMin };
    return insertTrip(
      tx,
      shot.live
        ? { ...base, state: 'active', startedAt: shot.arrivedAt, startedByPhoto: true }
        : { ...base, state: 'ended', startedAt: takenAt, endedAt: takenAt, endedBy: 'import' },
    );
  }

  return {
    async place(tx: Db, shot: Shot): Promise<Placement> {
      const trip = await tripFor(tx, shot);
      await updateTrip(tx, trip.id, { lastPhotoAt: shot.arrivedAt });
      return { tripId: trip.id, ...timeOf(shot, trip) };
    },
  };
}
