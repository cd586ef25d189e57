import { z } from 'zod';

import type { PackModels } from './packModels';
import type { SpeciesNamer } from './speciesNamer';
import { floats } from './tensors';

const MOST_LOOKS = 12;

const labelsSchema = z.array(z.object({ id: z.int(), scientificName: z.string() }));

/** Names a bird from the crop pass that found its head, so a look costs nothing more. */
export async function createSpeciesHead(models: PackModels): Promise<SpeciesNamer> {
  const labels = await models.json('labels', labelsSchema);
  const session = await models.session('species');
  const neutral = new Float32Array(labels.length);

  return {
    labels,
    look: async (_picture, sighting) => sighting.descriptor,
    wantsAnotherLook: (looksSoFar) => looksSoFar < MOST_LOOKS,
    async rank(looks, prior) {
      const width = looks[0]?.length ?? 0;
      const stacked = new Float32Array(looks.length * width);
      looks.forEach((look, row) => stacked.set(look, row * width));
      const results = await session.run({
        looks: new models.Tensor('float32', stacked, [looks.length, width]),
        prior: new models.Tensor('float32', prior ?? neutral, [labels.length]),
      });
      const probabilities = floats(results, 'probabilities');
      const [species = 0, genus = 0, family = 0] = floats(results, 'trust');
      return {
        leaders: Array.from(floats(results, 'indices'), (label, place) => ({
          speciesId: labels[label]?.id ?? NaN,
          probability: probabilities[place] ?? 0,
        })),
        trust: { species, genus, family },
      };
    },
  };
}
