import { linkShifted } from '@/db/clockShifts';
import type { Db } from '@/db/database';
import { writeFiling } from '@/db/filings';
import { deleteEmptyImportTrips, hasMadeTrips } from '@/db/importTrips';
import { findTrackPosition } from '@/db/trackPoints';
import { listTripsTouching, updateTrip } from '@/db/trips';
import { corrected } from '@/rules/cameraClock';
import {
  momentOf,
  timeInTrip,
  type CaptureTime,
  type Moment,
  type Stamp,
} from '@/rules/captureTime';
import { FILING_REACH_MS, stretchOf, tripByDate, tripHolding } from '@/rules/filing';
import { wasOpenAt } from '@/rules/tripState';
import type { ServiceContext } from '@/serviceContext';
import type { Body } from '@/types/cameraClock';
import type { Position } from '@/types/geometry';
import type { Trip } from '@/types/trip';
import { widened } from '@/utils/time';

import { gather } from './gather';
import type { LifeCycle } from './lifeCycle';
import { shiftsFor } from './standingShifts';

export type Shot = Stamp & {
  photoId: string;
  body: Body;
  /** Sent by the camera just now, not imported. */
  live: boolean;
  /** The same for every file of one import, after Resume too. */
  importId?: string;
  arrivedAt: number;
  /** Where the photo lay while a damaged file gave it no date. */
  formerTripId?: string;
};

export type Placement = CaptureTime & { tripId: string; position: Position | null };

export type Filing = ReturnType<typeof createFiling>;

const around = (moment: Moment) => widened(stretchOf(moment), FILING_REACH_MS);

/** Decides when a shot was taken and which trip holds it, making a trip where none does. */
export function createFiling({ ports, db, settings }: ServiceContext, lifeCycle: LifeCycle) {
  const { clock, random } = ports;

  async function tripForLive(tx: Db, at: number, moment: Moment, open: Trip | null): Promise<Trip> {
    if (open && wasOpenAt(open, at)) return open;
    // An upload can wait to be filed while its trip ends.
    const atArrival = await listTripsTouching(tx, { from: at, to: at });
    return (
      atArrival.find((trip) => wasOpenAt(trip, at)) ??
      open ??
      tripHolding(await listTripsTouching(tx, around(moment)), moment, clock.now()) ??
      lifeCycle.begin(tx, at, { startedByPhoto: true })
    );
  }

  async function tripForImport(tx: Db, moment: Moment, open: Trip | null, importId?: string) {
    const near = await listTripsTouching(tx, around(moment), importId);
    const byDate = tripByDate(near, moment, clock.now());
    if (byDate || !open) return byDate;
    // An import that has begun to file by date goes on so, though a trip has opened since.
    return importId && (await hasMadeTrips(tx, importId)) ? null : open;
  }

  async function join(tx: Db, trip: Trip, moment: Moment, arrivedAt: number): Promise<Placement> {
    const { id: tripId, endedAt, lastPhotoAt } = trip;
    const time = timeInTrip(moment, trip);
    if (endedAt === null) await lifeCycle.resume(tx, trip, arrivedAt);
    else {
      const at = wasOpenAt(trip, arrivedAt) ? arrivedAt : Math.min(time.takenAt, endedAt);
      if (at > (lastPhotoAt ?? -Infinity)) await updateTrip(tx, tripId, { lastPhotoAt: at });
    }
    const located = endedAt !== null || settings.current().locationOn;
    const position = located ? await findTrackPosition(tx, tripId, time.takenAt) : null;
    return { ...time, tripId, position };
  }

  async function placeLeftover(tx: Db, moment: Moment, importId: string): Promise<Placement> {
    const trip = await gather(tx, { importId, stretch: stretchOf(moment), newId: random.uuid() });
    return { ...timeInTrip(moment, trip), tripId: trip.id, position: null };
  }

  return {
    /** `save` writes the photo's row. */
    async place(tx: Db, shot: Shot, save: (placement: Placement) => Promise<void>) {
      const { photoId, live, arrivedAt, formerTripId, importId = photoId } = shot;
      const open = await lifeCycle.openIn(tx);
      const shifts = await shiftsFor(tx, shot, momentOf(shot, clock.utcOffsetMin), open);
      const moment = momentOf(corrected(shot, shifts), clock.utcOffsetMin);
      const trip = live
        ? await tripForLive(tx, arrivedAt, moment, open)
        : await tripForImport(tx, moment, open, importId);
      const placement = trip
        ? await join(tx, trip, moment, arrivedAt)
        : await placeLeftover(tx, moment, importId);

      await save(placement);
      const fileOffsetMin = shot.utcOffsetMin;
      await writeFiling(tx, { photoId, fileOffsetMin, importId: live ? null : importId });
      await linkShifted(
        tx,
        shifts.map(({ id }) => ({ shiftId: id, photoId })),
      );
      if (formerTripId) await deleteEmptyImportTrips(tx, [formerTripId]);
      return placement;
    },

    /** The trip that a file would join if it were imported now; null if it would start one. */
    async preview(stamp: Stamp): Promise<Trip | null> {
      return tripForImport(db, momentOf(stamp, clock.utcOffsetMin), await lifeCycle.open());
    },
  };
}
