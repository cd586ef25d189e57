import type { FrameTally, SpeedChart, SpeedRange } from '@/types/coach';
import { groupBy } from '@/utils/collections';
import { clamp, sumOf } from '@/utils/numbers';

import { isSlower } from './softCause';

/** As many as a small phone fits side by side at a size that a thumb can hit. */
export const BAR_COUNT = 6;

type Timed = FrameTally & { shutterS: number };

export const countFrames = (tallies: Pick<FrameTally, 'frames'>[]) =>
  sumOf(tallies, (tally) => tally.frames);

const withSpeed = (tallies: FrameTally[]) =>
  tallies.filter((tally): tally is Timed => tally.shutterS !== null && tally.shutterS > 0);

function rangeOf(tallies: Timed[]): SpeedRange {
  const speeds = tallies.map((tally) => tally.shutterS);
  return { from: Math.min(...speeds), to: Math.max(...speeds) };
}

/** Of two middle speeds it takes the faster, so the result is one that was really used. */
export function medianSpeed(tallies: FrameTally[]): number | null {
  const fastestFirst = withSpeed(tallies).sort((a, b) => a.shutterS - b.shutterS);
  let toMiddle = countFrames(fastestFirst) / 2;
  for (const { frames, shutterS } of fastestFirst) {
    toMiddle -= frames;
    if (toMiddle <= 0) return shutterS;
  }
  return null;
}

/** A dial's figures are rounded: 1/60 stands for the 1/62.5 that is two stops under 1/250. */
const DIAL_ROUNDING = 0.1;

/** Stops count from the needed speed, so no bar mixes slower frames with fast enough ones. */
function stopOf(shutterS: number, neededS: number): number {
  const stop = Math.floor(Math.log2(neededS / shutterS) + DIAL_ROUNDING);
  return isSlower(shutterS, neededS) ? Math.min(stop, -1) : stop;
}

/** The needed speed sits in the middle, or one bar aside where that makes room for far speeds. */
function firstStop(stops: number[]): number {
  const half = BAR_COUNT / 2;
  const [slowest, fastest] = [Math.min(...stops), Math.max(...stops)];
  if (slowest < -half && fastest < half - 1) return -half - 1;
  return fastest >= half && slowest > -half ? 1 - half : -half;
}

/** The speeds used on one bird in one pose. The bars at each end take in all that lies beyond. */
export function speedChart(tallies: FrameTally[], neededS: number): SpeedChart | null {
  const timed = withSpeed(tallies);
  const medianS = medianSpeed(timed);
  if (medianS === null) return null;

  const first = firstStop(timed.map((tally) => stopOf(tally.shutterS, neededS)));
  const byBar = groupBy(timed, (tally) =>
    clamp(stopOf(tally.shutterS, neededS) - first, 0, BAR_COUNT - 1),
  );
  const slower = timed.filter((tally) => isSlower(tally.shutterS, neededS));
  return {
    frames: countFrames(timed),
    medianS,
    range: rangeOf(timed),
    bars: Array.from({ length: BAR_COUNT }, (_, bar) => {
      const held = byBar.get(bar);
      return {
        stop: first + bar,
        frames: countFrames(held ?? []),
        shutterS: held ? rangeOf(held) : null,
      };
    }),
    slower: {
      frames: countFrames(slower),
      soft: countFrames(slower.filter((tally) => tally.softCause !== 'none')),
    },
  };
}
