import type { Mark } from '@/types/photo';

/** Frames closer than this, with a taxon in common, are one burst. */
export const BURST_GAP_MS = 1500;

export type BurstFrame = { id: string; takenAt: number; taxonIds: number[] };

/**
 * Gives each frame its burst's id, which is the id of the burst's first frame, or null when it
 * stands alone. `frames` come in capture order. Chains run per taxon, so an empty or differently
 * named frame in between breaks none, and a frame with two species joins their chains.
 */
export function assignBursts(frames: BurstFrame[]): Map<string, string | null> {
  type Link = { frame: BurstFrame; order: number; leader?: Link; linked: boolean };
  const links = frames.map((frame, order): Link => ({ frame, order, linked: false }));
  const leaderOf = (link: Link): Link => (link.leader ? leaderOf(link.leader) : link);
  const latestOfTaxon = new Map<number, Link>();

  for (const link of links) {
    for (const taxonId of new Set(link.frame.taxonIds)) {
      const previous = latestOfTaxon.get(taxonId);
      latestOfTaxon.set(taxonId, link);
      if (!previous || link.frame.takenAt - previous.frame.takenAt >= BURST_GAP_MS) continue;
      link.linked = previous.linked = true;
      const [a, b] = [leaderOf(previous), leaderOf(link)];
      if (a.order < b.order) b.leader = a;
      else if (b.order < a.order) a.leader = b;
    }
  }
  return new Map(links.map((l) => [l.frame.id, l.linked ? leaderOf(l).frame.id : null]));
}

export type RankedFrame = { mark: Mark; merit: number; sharpness: number; takenAt: number };

/** Sorts the frames of one burst, best first. Birds too small to score are ranked all the same. */
export function compareInBurst(a: RankedFrame, b: RankedFrame): number {
  return (
    Number(a.mark === 'reject') - Number(b.mark === 'reject') ||
    b.merit - a.merit ||
    b.sharpness - a.sharpness ||
    a.takenAt - b.takenAt
  );
}
