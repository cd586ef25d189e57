import { MINUTE } from '@/utils/time';

import { STARTER_PACK_DIR } from '../../dev/node/pack';
import { SAMPLES } from '../../dev/samples/catalog';
import { offeredSamples } from '../../dev/samples/offered';
import { startTestCore } from '../support/testCore';

test('the starter pack is right about every sample that the dev panel offers', async () => {
  const app = await startTestCore({ fixedAnalyzer: false });
  const offered = offeredSamples(STARTER_PACK_DIR);
  const names = [];
  for (const sample of offered) {
    app.standIns.clock.advance(MINUTE);
    const { detections } = await app.shoot({ sample, width: undefined });
    names.push(detections[0]?.scientificName ?? null);
  }
  expect(offered.length).toBeGreaterThan(2);
  expect(names).toEqual(offered.map((sample) => SAMPLES[sample].scientificName));
});
