import type { BirdFrame } from '@/types/frame';
import type { LifeRow, PendingLifer } from '@/types/lifeList';
import { groupBy } from '@/utils/collections';

export const LIFE_ORDERS = ['family', 'newest'] as const;
export type LifeOrder = (typeof LIFE_ORDERS)[number];

export type LifeHeading = { title: string; species: number };
export type LifeLine = LifeHeading | LifeRow;

export const isHeading = (line: LifeLine): line is LifeHeading => 'title' in line;

const OTHER_NAMES = 2;
const LEAST_LIKELY = 0.02;

/** The confirmed ones of rows in taxonomic sequence, under their families or their first years. */
export function lifeLines(rows: LifeRow[], order: LifeOrder): LifeLine[] {
  const confirmed = rows.filter((row) => row.state === 'confirmed');
  if (order === 'newest') confirmed.sort((a, b) => b.firstAt - a.firstAt);
  const groups = groupBy(confirmed, (row) =>
    order === 'newest' ? String(row.firstYear) : row.familyName,
  );
  return [...groups].flatMap(([title, own]) => [{ title, species: own.length }, ...own]);
}

/** The names, other than its own, that are worth offering for a lifer. */
export function otherLikelyNames({ taxonId, candidates }: PendingLifer) {
  return candidates
    .filter((name) => name.taxonId !== taxonId && name.confidence >= LEAST_LIKELY)
    .slice(0, OTHER_NAMES);
}

/** Rejects pass for best shots only where there is nothing else. */
export function worthShowing(frames: BirdFrame[]): BirdFrame[] {
  const kept = frames.filter((frame) => frame.mark !== 'reject');
  return kept.length > 0 ? kept : frames;
}
