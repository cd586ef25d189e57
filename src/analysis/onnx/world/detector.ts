import { type BirdFinder, readPeaks } from '../birdFinder';
import type { PackModels } from '../packModels';
import { floats, pixelTensor } from '../tensors';
import { readInputSizes } from './inputSizes';

/** Finds birds with a general object detector, whose graph keeps only the likeliest birds. */
export async function createDetector(models: PackModels): Promise<BirdFinder> {
  const { detector: size } = await readInputSizes(models);
  const session = await models.session('detector');

  return async (picture, region) => {
    const pixels = await pixelTensor(models.Tensor, picture, region, size);
    return readPeaks(floats(await session.run({ pixels }), 'peaks'), region);
  };
}
