import type { AnalysisState } from '@/types/photo';

import { compareInBurst, type RankedFrame } from './bursts';

export type FeedFrame = RankedFrame & {
  id: string;
  burstId: string | null;
  liveGroup: number;
  analysisState: AnalysisState;
};

export type FeedGroup = { key: string; frameIds: string[]; bestId: string };

export function isWaiting(state: AnalysisState): boolean {
  return state === 'pending' || state === 'analyzing';
}

function groupKey(frame: FeedFrame): string {
  // A frame that waits has no name yet, so time alone groups it.
  if (isWaiting(frame.analysisState) && frame.liveGroup > 0) return `waiting-${frame.liveGroup}`;
  return frame.burstId ?? frame.id;
}

/** Folds each burst into one row, which stands where its first listed frame does. */
export function foldFeed(frames: FeedFrame[]): FeedGroup[] {
  const groups = new Map<string, { frameIds: string[]; best: FeedFrame }>();
  for (const frame of frames) {
    const key = groupKey(frame);
    const group = groups.get(key) ?? { frameIds: [], best: frame };
    group.frameIds.push(frame.id);
    if (compareInBurst(frame, group.best) < 0) group.best = frame;
    groups.set(key, group);
  }
  return [...groups].map(([key, { frameIds, best }]) => ({ key, frameIds, bestId: best.id }));
}
