import type { BodyRange, Correction } from '@/types/cameraClock';
import { leastBy, splitAtGaps } from '@/utils/collections';
import { dateOf, fromWallClock, MINUTE, SECOND, toWallClock } from '@/utils/time';

import type { Stamp } from './captureTime';

/** A camera within this of the phone is right: sending a shot takes time too. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE;

/** After a longer pause between arrivals, the camera has nothing left to send. */
const LINK_QUIET_MS = 30 * SECOND;

/** What it takes to believe that late photos come from a slow clock. */
const STEADY = { batches: 3, spanMs: 3 * MINUTE, spreadMs: 20 * SECOND };

export type LiveFrame = { arrivedAt: number; takenAt: number };

const lagOf = (frame: LiveFrame) => frame.arrivedAt - frame.takenAt;
const isSlight = (ms: number) => Math.abs(ms) <= CLOCK_TOLERANCE_MS;

/** Frames that came back to back, and of them the one that had waited least. */
function batchesOf<Frame extends LiveFrame>(frames: Frame[]) {
  return splitAtGaps(frames, (frame) => frame.arrivedAt, LINK_QUIET_MS).map((batch) => ({
    batch,
    promptest: leastBy(batch, lagOf),
  }));
}

function steadilyLate<Frame extends LiveFrame>(frames: Frame[]): Frame | null {
  let streak: [Frame, ...Frame[]] | null = null;
  for (const frame of frames) {
    if (streak && Math.abs(lagOf(frame) - lagOf(streak[0])) <= STEADY.spreadMs) streak.push(frame);
    else streak = [frame];
    const lasted = frame.arrivedAt - streak[0].arrivedAt;
    if (streak.length < STEADY.batches || lasted < STEADY.spanMs) continue;
    const promptest = leastBy(streak, lagOf);
    if (!isSlight(lagOf(promptest))) return promptest;
  }
  return null;
}

/**
 * Looks through one camera's live frames, in order of arrival, for a wrong clock. One photo from the
 * future proves it. A late one proves nothing, since a backlog or a resent shot is late too, but
 * only a slow clock makes shot after shot late by the same amount.
 */
export function findClockError<Frame extends LiveFrame>(frames: Frame[]) {
  const prompt = batchesOf(frames).map(({ promptest }) => promptest);
  const witness =
    prompt.find((frame) => lagOf(frame) < -CLOCK_TOLERANCE_MS) ?? steadilyLate(prompt);
  return witness && { witness, shiftMs: Math.round(lagOf(witness) / MINUTE) * MINUTE };
}

/** Of one camera's live frames, in order of arrival, those whose time the phone bears out. */
export function framesOnTime<Frame extends LiveFrame>(frames: Frame[]): Frame[] {
  return batchesOf(frames).flatMap(({ batch, promptest }) =>
    isSlight(lagOf(promptest)) ? batch : [],
  );
}

/**
 * Whether a live frame shows that the user has set the camera's clock, so that a shift would now
 * spoil it. Both frames are by the camera's own clock. A backlog's lag creeps; this one jumps.
 */
export function showsClockSet(frame: LiveFrame, previous: LiveFrame | null, shiftMs: number) {
  const lag = lagOf(frame);
  const jumped = !previous || !isSlight(lag - lagOf(previous));
  return isSlight(lag) && !isSlight(lag - shiftMs) && jumped;
}

/** Shifts add up. They come oldest first. */
export function combined(corrections: Correction[]): Correction {
  return corrections.reduce(
    (sum, { shiftMs, utcOffsetMin }) => ({
      shiftMs: sum.shiftMs + shiftMs,
      utcOffsetMin: utcOffsetMin ?? sum.utcOffsetMin,
    }),
    { shiftMs: 0, utcOffsetMin: null },
  );
}

/** The stamp that a camera with the right time would have written. */
export function corrected(stamp: Stamp, corrections: Correction[]): Stamp {
  if (!stamp.cameraTime || corrections.length === 0) return stamp;
  const { shiftMs, utcOffsetMin: zone } = combined(corrections);
  const utcOffsetMin = stamp.utcOffsetMin === null ? null : (zone ?? stamp.utcOffsetMin);
  const at = fromWallClock(stamp.cameraTime, stamp.utcOffsetMin ?? 0) + shiftMs;
  return { ...stamp, utcOffsetMin, cameraTime: toWallClock(at, utcOffsetMin ?? 0) };
}

/** From the start of one reading's day to the end of another's. */
export function wholeDays(
  from: string,
  to: string,
): Pick<BodyRange, 'fromCameraTime' | 'toCameraTime'> {
  return {
    fromCameraTime: `${dateOf(from)}T00:00:00.000`,
    toCameraTime: `${dateOf(to)}T23:59:59.999`,
  };
}
