import type { Trip } from '@/types/trip';
import { DAY } from '@/utils/time';

import { idleSince } from './tripState';

/** Trips further apart than this are not listed for merging. */
export const MERGE_REACH_MS = DAY;

/** The one trip that two become. It has the id of the open one, or else of `chosen`. */
export function mergedTrip(chosen: Trip, other: Trip): Trip {
  const { startedAt, utcOffsetMin, startedByPhoto } =
    other.startedAt < chosen.startedAt ? other : chosen;
  const shared = { startedAt, utcOffsetMin, startedByPhoto, title: chosen.title || other.title };

  const open = [chosen, other].find((trip) => trip.endedAt === null);
  // The earlier start must not count as time without a photo.
  if (open) return { ...open, ...shared, lastPhotoAt: idleSince(open) };

  const [early, late] =
    Number(other.endedAt) < Number(chosen.endedAt) ? [other, chosen] : [chosen, other];
  const photoTimes = [chosen, other].flatMap((trip) => trip.lastPhotoAt ?? []);
  return {
    ...chosen,
    ...shared,
    endedAt: late.endedAt,
    endedBy: late.endedBy === 'import' ? early.endedBy : late.endedBy,
    lastPhotoAt: photoTimes.length > 0 ? Math.max(...photoTimes) : null,
  };
}
