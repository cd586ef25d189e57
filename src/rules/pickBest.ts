import type { Burst, BurstMember, BurstPhoto } from '@/types/culling';
import type { MarkChange } from '@/types/photo';
import { groupBy } from '@/utils/collections';

import { compareInBurst } from './bursts';

function membersOf(frames: BurstPhoto[], taxonId: number): BurstMember[] {
  return frames.flatMap((frame) => {
    const bird = frame.birds.find((one) => one.taxonId === taxonId);
    return bird ? { ...frame, bird } : [];
  });
}

const standing = ({ mark, takenAt, bird: { merit, sharpness } }: BurstMember) => ({
  mark,
  takenAt,
  merit,
  sharpness,
});

export function bestFirst(members: BurstMember[]): BurstMember[] {
  return [...members].sort((a, b) => compareInBurst(standing(a), standing(b)));
}

/** Null when every frame is rejected. */
export function bestOf(members: BurstMember[]): BurstMember | null {
  const [best] = bestFirst(members);
  return best && best.mark !== 'reject' ? best : null;
}

/**
 * A burst as seen for the first of `taxonIds` that is in two of its frames. `span` is every frame
 * from the burst's first to its last, in capture order.
 */
export function burstIn(span: BurstPhoto[], burstId: string, taxonIds: number[]): Burst | null {
  const own = span.filter((frame) => frame.burstId === burstId);
  const present = own.flatMap((frame) => frame.birds.map((bird) => bird.taxonId));
  for (const taxonId of new Set([...taxonIds, ...present])) {
    const members = membersOf(own, taxonId);
    if (!members[1]) continue;
    const ids = new Set(members.map((member) => member.id));
    const isMember = span.map((frame) => ids.has(frame.id));
    const strays = span
      .slice(isMember.indexOf(true), isMember.lastIndexOf(true))
      .filter((frame) => !ids.has(frame.id));
    return { taxonId, commonName: members[1].bird.commonName, members, strays };
  }
  return null;
}

function cullBurst(frames: BurstPhoto[], onlyTaxonId?: number): MarkChange[] {
  const [picked, spared, judged] = [new Set(), new Set(), new Set()];
  const birds = frames.flatMap((frame) => frame.birds);
  const subjects = new Set(frames.map((frame) => onlyTaxonId ?? frame.birds[0]?.taxonId));

  for (const [taxonId, [{ rank }]] of groupBy(birds, (bird) => bird.taxonId)) {
    const members = membersOf(frames, taxonId);
    if (subjects.has(taxonId) && members.length > 1) {
      picked.add(bestOf(members)?.id);
      for (const member of members) judged.add(member.id);
    } else if (rank === 'species') {
      spared.add(bestOf(members)?.id);
    }
  }

  return frames.flatMap(({ id, mark }): MarkChange[] => {
    if (mark !== 'none' || !judged.has(id)) return [];
    if (picked.has(id)) return [{ photoId: id, mark: 'pick' }];
    return spared.has(id) ? [] : [{ photoId: id, mark: 'reject' }];
  });
}

/**
 * Picks the best frame of each burst, for one taxon or else for each main bird, and rejects the
 * rest. Only unmarked frames change, and the best frame of another species is never rejected.
 */
export function pickBestRejectRest(frames: BurstPhoto[], taxonId?: number): MarkChange[] {
  const bursts = groupBy(frames, (frame) => frame.burstId);
  bursts.delete(null);
  return [...bursts.values()].flatMap((burst) => cullBurst(burst, taxonId));
}
