import { DAY, fromWallClock, MINUTE } from '@/utils/time';

/** What a file says about when it was taken. */
export type Stamp = {
  cameraTime: string | null;
  /** The zone that the file gives, if any. */
  utcOffsetMin: number | null;
  /** Stands in for the capture time of an undated file. */
  fallbackAt: number;
};

export type CaptureTime = { takenAt: number; utcOffsetMin: number };

/** A stamp read with no trip in mind: the phone's zone fills in for what it `lacks`. */
export type Moment = CaptureTime & { lacks: 'nothing' | 'zone' | 'date' };

/** The phone's offset from UTC at a moment, in minutes east. */
export type PhoneZone = (at: number) => number;

/** A reading that the clocks skip or repeat takes the offset from before they change. */
export function offsetOfWallClock(wallClock: string, phoneZone: PhoneZone): number {
  const roughly = fromWallClock(wallClock, 0);
  const [before, after] = [phoneZone(roughly - DAY), phoneZone(roughly + DAY)];
  const fits = (offset: number) => phoneZone(roughly - offset * MINUTE) === offset;
  return before !== after && !fits(before) && fits(after) ? after : before;
}

export function momentOf(stamp: Stamp, phoneZone: PhoneZone): Moment {
  const { cameraTime, fallbackAt } = stamp;
  if (!cameraTime) {
    return { takenAt: Math.round(fallbackAt), utcOffsetMin: phoneZone(fallbackAt), lacks: 'date' };
  }
  const utcOffsetMin = stamp.utcOffsetMin ?? offsetOfWallClock(cameraTime, phoneZone);
  const lacks = stamp.utcOffsetMin === null ? 'zone' : 'nothing';
  return { takenAt: fromWallClock(cameraTime, utcOffsetMin), utcOffsetMin, lacks };
}

/** A file with no zone of its own takes the zone of the trip that holds it. */
export function timeInTrip(
  moment: Moment,
  { utcOffsetMin }: { utcOffsetMin: number },
): CaptureTime {
  const { takenAt, lacks } = moment;
  if (lacks === 'nothing') return { takenAt, utcOffsetMin: moment.utcOffsetMin };
  if (lacks === 'date') return { takenAt, utcOffsetMin };
  return { takenAt: takenAt + (moment.utcOffsetMin - utcOffsetMin) * MINUTE, utcOffsetMin };
}
