import type { FirstKind, SightingKey } from '@/types/firsts';

/** What one photo did for one species of a trip. */
export type BirdNews = SightingKey & {
  first: FirstKind | null;
  /** Of the species' best bird in this photo. */
  score: number | null;
  sure: boolean;
  /** The trip's best of the species before the photo, and with it. */
  formerBest: number | null;
  best: number | null;
};

export type LineReason = FirstKind | 'firstScore' | 'best';

/** A line that waits to be spoken. */
export type Line = SightingKey & Pick<BirdNews, 'score' | 'sure'> & { reason: LineReason };

/** Lines of equal urgency keep the order in which they came. */
const URGENCY: Record<LineReason, number> = {
  lifer: 2,
  yearFirst: 1,
  tripFirst: 1,
  firstScore: 0,
  best: 0,
};

function scoreReason({ formerBest, best }: BirdNews, margin: number): LineReason | null {
  if (best === null) return null;
  if (formerBest === null) return 'firstScore';
  return best - formerBest >= margin ? 'best' : null;
}

/**
 * The waiting lines after a piece of news, next to speak first. A species has at most one, which
 * takes its highest score, so a burst builds no backlog.
 */
export function withNews(waiting: Line[], news: BirdNews, margin: number): Line[] {
  const { tripId, taxonId, sure, best, formerBest } = news;
  const queued = waiting.find((line) => line.tripId === tripId && line.taxonId === taxonId);
  const reason = news.first ?? queued?.reason ?? scoreReason(news, margin);
  if (!reason) return waiting;

  const isNewBest = (best ?? -1) > (formerBest ?? -1);
  const fresh = { tripId, taxonId, sure, score: isNewBest ? best : news.score };
  const line = { ...(queued && !isNewBest ? queued : fresh), reason };
  const lines = queued ? waiting.map((old) => (old === queued ? line : old)) : [...waiting, line];
  return lines.sort((a, b) => URGENCY[b.reason] - URGENCY[a.reason]);
}
