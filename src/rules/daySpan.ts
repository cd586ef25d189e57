import { dateOf, DAY, fromWallClock, toWallClock, type Span } from '@/utils/time';

import { offsetOfWallClock, type PhoneZone } from './captureTime';

export type Day = { daysAgo: number } | { date: string };

/** The first and last millisecond of a day in the phone's zone. */
export function daySpan(day: Day, now: number, zone: PhoneZone): Span {
  const date = 'date' in day ? day.date : dateOf(toWallClock(now - day.daysAgo * DAY, zone(now)));
  function midnight(daysOn: number): number {
    const wallClock = toWallClock(fromWallClock(`${date}T00:00`, 0) + daysOn * DAY, 0);
    return fromWallClock(wallClock, offsetOfWallClock(wallClock, zone));
  }
  return { from: midnight(0), to: midnight(1) - 1 };
}
