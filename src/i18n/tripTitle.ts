import type { Trip } from '@/types/trip';
import { MINUTE } from '@/utils/time';

import { formatWeekday } from './format';
import { t } from './t';

function partOfDay(hour: number) {
  if (hour < 4) return 'early';
  if (hour < 12) return 'morning';
  if (hour < 17) return 'afternoon';
  return hour < 22 ? 'evening' : 'night';
}

/** The user's name for a trip, or one made from its start: "Saturday morning". */
export function tripTitle(trip: Pick<Trip, 'title' | 'startedAt' | 'utcOffsetMin'>): string {
  const { title, startedAt, utcOffsetMin } = trip;
  if (title) return title;
  const hour = new Date(startedAt + utcOffsetMin * MINUTE).getUTCHours();
  return t(`common.trip.${partOfDay(hour)}`, { weekday: formatWeekday(startedAt, utcOffsetMin) });
}
