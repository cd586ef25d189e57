import type { Trip } from '@/types/trip';
import { leastBy } from '@/utils/collections';
import { HOUR, MINUTE, type Span } from '@/utils/time';

import { timeInTrip, type Moment } from './captureTime';

/** Photos this close to each other, or to the end of a trip, belong to the same outing. */
export const SAME_OUTING_MS = 60 * MINUTE;

/** No trip further than this from a moment can take it, whatever the zones of the two. */
export const FILING_REACH_MS = 26 * HOUR + SAME_OUTING_MS;

/** Of the trips whose window holds the moment, the one that started last. */
export function tripHolding(trips: Trip[], moment: Moment, now: number, graceMs = 0): Trip | null {
  const [first, ...others] = trips.filter((trip) => {
    const { takenAt } = timeInTrip(moment, trip);
    return !trip.isDemo && trip.startedAt <= takenAt && takenAt <= (trip.endedAt ?? now) + graceMs;
  });
  return first ? leastBy([first, ...others], (trip) => -trip.startedAt) : null;
}

/** The trip that an imported photo belongs to by its date. */
export function tripByDate(trips: Trip[], moment: Moment, now: number): Trip | null {
  const ended = trips.filter((trip) => trip.endedAt !== null);
  return (
    tripHolding(trips, moment, now) ??
    tripHolding(ended, moment, now, SAME_OUTING_MS) ??
    // The open trip, for a camera whose clock is a little ahead of the phone's.
    tripHolding(trips, moment, now, SAME_OUTING_MS)
  );
}

/** Imported photos with no long gap between them. Until a file gives a zone, it is the phone's. */
export type Stretch = Span & { utcOffsetMin: number; zoneKnown: boolean };

export function stretchOf(first: Moment, last: Moment = first): Stretch {
  const { takenAt, utcOffsetMin, lacks } = first;
  return { from: takenAt, to: last.takenAt, utcOffsetMin, zoneKnown: lacks !== 'zone' };
}

function readIn(utcOffsetMin: number, { from, to, ...own }: Stretch) {
  const skew = own.zoneKnown ? 0 : (own.utcOffsetMin - utcOffsetMin) * MINUTE;
  return { from: from + skew, to: to + skew };
}

/** The earliest part that knows its zone speaks for all, so the order of the parts is irrelevant. */
function zoneOf(parts: [Stretch, ...Stretch[]]): Pick<Stretch, 'utcOffsetMin' | 'zoneKnown'> {
  const [known, ...others] = parts.filter((part) => part.zoneKnown);
  const { utcOffsetMin, zoneKnown } = known
    ? leastBy([known, ...others], (part) => part.from)
    : leastBy(parts, (part) => part.from + part.utcOffsetMin * MINUTE);
  return { utcOffsetMin, zoneKnown };
}

export function areOneOuting(a: Stretch, b: Stretch): boolean {
  const { utcOffsetMin } = zoneOf([a, b]);
  const [one, other] = [readIn(utcOffsetMin, a), readIn(utcOffsetMin, b)];
  return Math.max(one.from - other.to, other.from - one.to) <= SAME_OUTING_MS;
}

export function fuse(parts: [Stretch, ...Stretch[]]): Stretch {
  const zone = zoneOf(parts);
  const spans = parts.map((part) => readIn(zone.utcOffsetMin, part));
  return {
    ...zone,
    from: Math.min(...spans.map((span) => span.from)),
    to: Math.max(...spans.map((span) => span.to)),
  };
}
