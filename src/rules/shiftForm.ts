import type { TripBody } from '@/types/cameraClock';
import { dateOf, fromWallClock, SECOND, toWallClock } from '@/utils/time';

import { wholeDays } from './cameraClock';
import { readDate, readTime } from './typedTime';

/** As typed: when a camera's first photo was really taken, and the days to shift. */
export type ShiftForm = { date: string; time: string; from: string; to: string };

export function timeFields({ takenAt, utcOffsetMin }: TripBody, shiftMs: number) {
  const wallClock = toWallClock(takenAt + shiftMs, utcOffsetMin);
  return { date: dateOf(wallClock), time: wallClock.slice(11, 19) };
}

export function untouchedForm(body: TripBody): ShiftForm {
  return {
    ...timeFields(body, 0),
    from: dateOf(body.fromCameraTime),
    to: dateOf(body.toCameraTime),
  };
}

/** A field that cannot be read is null in `fields`, and so is what follows from it. */
export function readShiftForm(form: ShiftForm, body: TripBody) {
  const { cameraModel, cameraSerial, takenAt, utcOffsetMin } = body;
  const [date, time] = [readDate(form.date), readTime(form.time)];
  const [from, to] = [readDate(form.from), readDate(form.to)];
  const shownAt = Math.floor(takenAt / SECOND) * SECOND;
  return {
    fields: { date, time, from, to },
    shiftMs: date && time ? fromWallClock(`${date}T${time}`, utcOffsetMin) - shownAt : null,
    range: from && to ? { cameraModel, cameraSerial, ...wholeDays(from, to) } : null,
  };
}
