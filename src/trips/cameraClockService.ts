import { countInRange, listBodies, listFramesInRange, listLatestLive } from '@/db/bodies';
import {
  closeShifts,
  deleteShift,
  insertShift,
  linkShifted,
  listShiftsOfTrip,
} from '@/db/clockShifts';
import type { Db } from '@/db/database';
import { findPhoto } from '@/db/photos';
import { findTrip } from '@/db/trips';
import { findClockError, framesOnTime, wholeDays } from '@/rules/cameraClock';
import type { ServiceContext } from '@/serviceContext';
import type { BodyRange, ClockOffer, ClockShift, TripBody } from '@/types/cameraClock';
import { fromWallClock, HOUR, toWallClock } from '@/utils/time';

import { refile, REFILED } from './refile';

/** An open trip may run on past midnight by the camera's clock. */
const REST_OF_TRIP_MS = 12 * HOUR;

/** The offer is worked out at every arrival, so it looks no further back than this. */
const FRAMES_JUDGED = 600;

export function createCameraClockService({ ports, db, transact, events }: ServiceContext) {
  async function findOffer(tx: Db, tripId: string): Promise<ClockOffer | null> {
    const error = (await listLatestLive(tx, tripId, FRAMES_JUDGED))
      .map(findClockError)
      .find(Boolean);
    const photo = error && (await findPhoto(tx, error.witness.id));
    const trip = photo && (await findTrip(tx, tripId));
    if (!trip || !photo.cameraTime) return null;

    const { shiftMs } = error;
    const { cameraModel, cameraSerial, cameraTime, takenAt } = photo;
    const trueAt = takenAt + shiftMs;
    const cameraAt = (at: number) => toWallClock(fromWallClock(cameraTime, 0) + at - trueAt, 0);
    const from = Math.min(trueAt, trip.startedAt);
    const to = Math.max(trueAt, trip.endedAt ?? ports.clock.now() + REST_OF_TRIP_MS);
    const days = wholeDays(cameraAt(from), cameraAt(to));
    return { cameraModel, cameraSerial, ...days, shiftMs, utcOffsetMin: trip.utcOffsetMin };
  }

  async function apply(tx: Db, request: ClockOffer, frames: { id: string }[]): Promise<ClockShift> {
    const shift = { ...request, id: ports.random.uuid() };
    const photoIds = frames.map((frame) => frame.id);
    await insertShift(tx, shift);
    await linkShifted(
      tx,
      photoIds.map((photoId) => ({ photoId, shiftId: shift.id })),
    );
    await refile(tx, ports, photoIds);
    return { ...shift, photos: photoIds.length };
  }

  async function change<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const result = await transact(work);
    events.changed(...REFILED);
    return result;
  }

  const api = {
    /** The shift that would bring a camera's live photos in this trip into step with the phone. */
    offer: (tripId: string) => findOffer(db, tripId),

    /** Makes that shift. Photos from before the clock went wrong, or after it was set, are spared. */
    accept: (tripId: string) =>
      change(async (tx) => {
        const offer = await findOffer(tx, tripId);
        if (!offer) return null;
        const frames = await listFramesInRange(tx, offer);
        const live = frames.filter((frame) => frame.live);
        const onTime = framesOnTime(live);
        const spared = new Set(onTime);
        const wrong = frames.filter((frame) => !spared.has(frame));
        const shift = await apply(tx, offer, wrong);
        if (onTime.at(-1) === live.at(-1)) await closeShifts(tx, [shift.id]);
        return shift;
      }),

    async bodies(tripId: string): Promise<TripBody[]> {
      return (await listBodies(db, tripId)).map((body) => ({
        ...body,
        ...wholeDays(body.fromCameraTime, body.toCameraTime),
      }));
    },

    count: (range: BodyRange) => countInRange(db, range),

    /** Moves every photo in the range, and those that come in later, on top of earlier shifts. */
    shift: (range: BodyRange, shiftMs: number) =>
      change(async (tx) =>
        apply(tx, { ...range, shiftMs, utcOffsetMin: null }, await listFramesInRange(tx, range)),
      ),

    shifts: (tripId: string) => listShiftsOfTrip(db, tripId),

    undo: (shiftId: string) =>
      change(async (tx) => refile(tx, ports, await deleteShift(tx, shiftId))),
  };

  return { api };
}
