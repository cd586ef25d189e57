import { BURST_GAP_MS } from '@/rules/bursts';

/** A long run is split, so that what is shot at its end does not wait behind all of it. */
const MOST_FRAMES = 30;

/**
 * Numbers runs of live frames by capture time alone. Later runs get higher numbers, across
 * launches too, because a run is numbered by its arrival.
 */
export function createLiveGroups() {
  let last = { group: 0, frames: 0, takenAt: null as number | null };

  return ({ arrivedAt, takenAt }: { arrivedAt: number; takenAt: number | null }): number => {
    const continues =
      takenAt !== null &&
      last.takenAt !== null &&
      Math.abs(takenAt - last.takenAt) < BURST_GAP_MS &&
      last.frames < MOST_FRAMES;
    last = continues
      ? { group: last.group, frames: last.frames + 1, takenAt }
      : { group: Math.max(last.group + 1, arrivedAt), frames: 1, takenAt };
    return last.group;
  };
}
