import type { SaveFindings } from '@/analysis/saveFindings';
import { listFollowedLumps } from '@/db/taxaChanges';
import type { ServiceContext } from '@/serviceContext';

/**
 * Models that are older than the list go on giving a lumped species' old name. Once the life list
 * has it under the new one, each such bird would be a lifer again.
 */
export function followLumps({ db, events }: ServiceContext, save: SaveFindings): SaveFindings {
  let known: Map<number, number> | null = null;
  events.onChanged(['taxa', 'lifeList'], () => (known = null));

  return async (result) => {
    const successors = (known ??= await listFollowedLumps(db));
    const birds = result.birds.map((bird) => ({
      ...bird,
      taxonId: successors.get(bird.taxonId) ?? bird.taxonId,
    }));
    await save({ ...result, birds });
  };
}
