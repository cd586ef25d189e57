import type { FoundBird } from '@/analysis/judge';
import type { SaveFindings } from '@/analysis/saveFindings';
import { listFollowedChanges, type FollowedChange } from '@/db/taxaChanges';
import { JUST_UNSURE } from '@/rules/score';
import type { ServiceContext } from '@/serviceContext';

/** The models cannot tell a split's halves apart, so the name is not sure and each half is offered. */
function underNewName(bird: FoundBird, { chosenId, successorIds }: FollowedChange): FoundBird {
  const otherHalves = successorIds.filter((id) => id !== chosenId);
  const confidence = Math.min(bird.confidence, otherHalves.length > 0 ? JUST_UNSURE : 1);
  const doubt = (1 - JUST_UNSURE) / otherHalves.length;
  const candidates = [
    { taxonId: chosenId, confidence },
    ...otherHalves.map((taxonId) => ({ taxonId, confidence: doubt })),
    ...bird.candidates.filter(({ taxonId }) => ![bird.taxonId, ...successorIds].includes(taxonId)),
  ];
  return { ...bird, taxonId: chosenId, confidence, candidates };
}

/**
 * Models that are older than the list go on giving a lumped or split species' old name. Once the
 * life list has it under a new one, each such bird would be a lifer again.
 */
export function followChanges({ db, events }: ServiceContext, save: SaveFindings): SaveFindings {
  let known: Map<number, FollowedChange> | null = null;
  events.onChanged(['taxa', 'lifeList'], () => (known = null));

  return async (result) => {
    const changes = (known ??= await listFollowedChanges(db));
    const birds = result.birds.map((bird) => {
      const change = changes.get(bird.taxonId);
      return change ? underNewName(bird, change) : bird;
    });
    await save({ ...result, birds });
  };
}
