import type { Analyzer } from '@/analysis/analyzer';
import type { InstalledPack } from '@/models/manifest';
import type { FilesPort } from '@/ports/files';
import type { InferencePort } from '@/ports/inference';
import type { Finding } from '@/types/detection';
import type { Lineage } from '@/types/taxon';
import { allEnded } from '@/utils/allEnded';

import { createBackOff } from './backOff';
import { openDrift } from './drift';
import { createInspector } from './inspector';
import { createPackModels, type PackModels } from './packModels';
import { openPackRoles } from './packRoles';
import { createQualityMeter } from './quality/qualityMeter';
import { createSearch } from './search';
import { createTracker } from './tracker';
import { createTrackNames } from './trackNames';

type Options = {
  pack: InstalledPack;
  files: FilesPort;
  inference: InferencePort;
  lineages: Lineage[];
  newId: () => string;
};

async function assemble(models: PackModels, { lineages, newId }: Options): Promise<Analyzer> {
  const { find, namer, prior } = await openPackRoles(models);
  const inspect = await createInspector(models);
  const meter = await createQualityMeter(models);
  const search = createSearch(find, inspect);
  const findAgain = models.has('drift') ? await openDrift(models) : null;
  const track = createTracker({ search, inspect, findAgain, newId });
  const name = createTrackNames(namer, createBackOff(lineages), prior);

  return {
    async analyze(photo) {
      const birds = await name(photo, await track(photo));
      // Side by side, so that one bird's views are cut while the models work on another's.
      return allEnded(
        birds.map(async ({ sighting, naming, trackId }): Promise<Finding> => {
          const { box: bbox, headBox, headHidden, inFlight, occluded } = sighting;
          const quality = await meter.measure(photo.picture, sighting);
          const pose = { bbox, headBox, headHidden, inFlight, occluded };
          return { ...pose, ...naming, ...quality, trackId };
        }),
      );
    },
    release: models.release,
  };
}

export async function createOnnxAnalyzer(options: Options): Promise<Analyzer> {
  const models = createPackModels(options.pack, options.files, await options.inference.load());
  try {
    return await assemble(models, options);
  } catch (error) {
    await models.release();
    throw error;
  }
}
