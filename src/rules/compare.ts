import type { BurstMember } from '@/types/culling';

import { bestFirst } from './pickBest';

const FEWEST = 2;
const MOST = 4;

/** The wanted frames that are in the burst, made up to two with its best. */
export function framesToCompare(members: BurstMember[], wanted: string[]): string[] {
  const ranked = bestFirst(members).map((member) => member.id);
  const kept = wanted.filter((id) => ranked.includes(id));
  return [...new Set([...kept, ...ranked])].slice(0, Math.max(FEWEST, kept.length));
}

/** A fifth frame takes the place of the one chosen longest ago. Null when too few would be left. */
export function toggleCompared(chosen: string[], id: string): string[] | null {
  if (!chosen.includes(id)) return [...chosen, id].slice(-MOST);
  return chosen.length > FEWEST ? chosen.filter((other) => other !== id) : null;
}
