import type { Settings } from '@/types/settings';
import type { Trip } from '@/types/trip';
import { MINUTE } from '@/utils/time';

export const IDLE_MS = 60 * MINUTE;

export type StandbyPolicy = Pick<Settings, 'standby' | 'standbyMin'>;

type Times = Pick<Trip, 'startedAt' | 'lastPhotoAt'>;

export type Phase = Pick<Trip, 'state' | 'endedAt' | 'endedBy' | 'lastPhotoAt'>;

export function idleSince({ startedAt, lastPhotoAt }: Times): number {
  return Math.max(startedAt, lastPhotoAt ?? startedAt);
}

/** When an open trip stands by and when it ends, if no photo comes. */
export function deadlinesOf(trip: Times, { standby, standbyMin }: StandbyPolicy) {
  const standbyAt = idleSince(trip) + IDLE_MS;
  return { standbyAt, endsAt: standbyAt + (standby ? standbyMin * MINUTE : 0) };
}

/**
 * Where a trip that was stored as open stands now. `arrivals` are the times, in order, of photos
 * that it does not hold yet: those that came in time have kept it going.
 */
export function phaseOf(
  trip: Times,
  policy: StandbyPolicy,
  now: number,
  arrivals: number[] = [],
): Phase {
  let { lastPhotoAt } = trip;
  const deadlines = () => deadlinesOf({ startedAt: trip.startedAt, lastPhotoAt }, policy);
  for (const at of arrivals) {
    if (at < deadlines().endsAt) lastPhotoAt = Math.max(at, lastPhotoAt ?? at);
  }
  const { standbyAt, endsAt } = deadlines();
  if (now >= endsAt) return { state: 'ended', endedAt: endsAt, endedBy: 'idle', lastPhotoAt };
  const state = now >= standbyAt ? 'standby' : 'active';
  return { state, endedAt: null, endedBy: null, lastPhotoAt };
}

export function wasOpenAt({ startedAt, endedAt, endedBy, isDemo }: Trip, at: number): boolean {
  return !isDemo && endedBy !== 'import' && startedAt <= at && at < (endedAt ?? Infinity);
}
