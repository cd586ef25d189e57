import type { Trip } from '@/types/trip';

/** Null while it is open. A trip that ended itself stops at its last photo, not after the wait. */
export function tripDuration({ startedAt, endedAt, endedBy, lastPhotoAt }: Trip): number | null {
  if (endedAt === null) return null;
  const until = endedBy === 'idle' ? Math.min(endedAt, lastPhotoAt ?? startedAt) : endedAt;
  return Math.max(0, until - startedAt);
}
