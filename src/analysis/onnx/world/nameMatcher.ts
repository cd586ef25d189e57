import { isSure } from '@/rules/score';

import type { PackModels } from '../packModels';
import { cropRegion } from '../regions';
import { createSpeciesHead } from '../speciesHead';
import type { SpeciesNamer } from '../speciesNamer';
import { floats, pixelTensor } from '../tensors';
import { readInputSizes } from './inputSizes';

/** A look costs as much as ten frames' other work, so a burst gets more only while in doubt. */
const MOST_LOOKS = 3;

/** Names a bird by comparing its image embedding with those of every species' names. */
export async function createNameMatcher(models: PackModels): Promise<SpeciesNamer> {
  const { embedder: size } = await readInputSizes(models);
  const session = await models.session('embedder');

  return {
    ...(await createSpeciesHead(models)),
    async look(picture, { box }) {
      const pixels = await pixelTensor(models.Tensor, picture, cropRegion(box, picture), size);
      return floats(await session.run({ pixels }), 'embedding');
    },
    wantsAnotherLook: (looksSoFar, confidence) => looksSoFar < MOST_LOOKS && !isSure(confidence),
  };
}
