import { rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { shareInside } from '@/rules/boxes';
import { isSure } from '@/rules/score';

import { startFileHost } from '../../dev/fileHost/fileHost';
import { readPack } from '../../dev/node/pack';
import type { SampleName } from '../../dev/samples/catalog';
import { samplePath } from '../../dev/samples/shots';
import { speciesId } from '../../dev/samples/speciesId';
import { sceneOf } from '../analysis/scenes';
import { afterTest, scratchFolder } from '../support/cleanups';
import { createCountingInference } from '../support/countingInference';
import { bundledList, type Circumstances, openRealAnalyzer } from '../support/realAnalyzer';
import { startTestCore } from '../support/testCore';
import { until } from '../support/until';
import { writeToyPack } from './support/toyPack';
import { BERLIN, JANUARY, JUNE, SAN_FRANCISCO } from './support/whereAndWhen';

const names = new Map(bundledList().taxa.map(([id, , , scientificName]) => [id, scientificName]));

async function openToyAnalyzer() {
  const { inference, timesRun } = createCountingInference();
  const real = await openRealAnalyzer(readPack(writeToyPack(), scratchFolder()).folder, inference);
  afterTest(real.release);

  async function nameOf(sample: SampleName, circumstances?: Circumstances) {
    const [bird] = await real.analyze(samplePath(sample), circumstances);
    return bird && names.get(bird.taxonId);
  }

  return { analyze: real.analyze, nameOf, timesRun };
}

describe('the analyzer with a world pack', () => {
  it('finds a bird with the detector, on a closer scan too, and none where none is', async () => {
    const { analyze, nameOf, timesRun } = await openToyAnalyzer();
    const middle = { x: 0.3, y: 0.3, w: 0.4, h: 0.4 };
    const birds = await analyze(await sceneOf(['scarlet-macaw', middle]));
    expect(birds.map(({ bbox }) => shareInside(bbox, middle) > 0.9)).toEqual([true]);
    expect(timesRun('detector')).toBe(2);
    expect(await nameOf('no-bird-squirrel')).toBeUndefined();
  });

  it('backs off to the genus or family of names that match equally', async () => {
    const { nameOf } = await openToyAnalyzer();
    expect(await nameOf('northern-harrier')).toBe('Circus');
    expect(await nameOf('common-kingfisher')).toBe('Alcedinidae');
  });

  it('lets the place and the season decide between them', async () => {
    const { nameOf } = await openToyAnalyzer();
    expect(await nameOf('northern-harrier', { position: SAN_FRANCISCO })).toBe('Circus hudsonius');
    expect(await nameOf('northern-harrier', { position: BERLIN })).toBe('Circus cyaneus');
    const heronIn = (takenAt: number) => nameOf('purple-heron', { position: BERLIN, takenAt });
    expect([await heronIn(JANUARY), await heronIn(JUNE)]).toEqual(['Ardea cinerea', 'Ardea']);
  });

  it.each([
    ['scarlet-macaw', 'Ara macao', 1],
    ['northern-harrier', 'Circus', 3],
  ] as const)('names a burst of %s %s from %i of its frames', async (sample, name, looks) => {
    const { nameOf, timesRun } = await openToyAnalyzer();
    for (let frame = 0; frame < 5; frame++) {
      expect(await nameOf(sample, { takenAt: JUNE + 100 * frame })).toBe(name);
    }
    expect(['detector', 'embedder', 'species'].map(timesRun)).toEqual([1, looks, looks]);
  });
});

describe('a pack that holds parts', () => {
  it('is downloaded by the app, which then names a photo with it', async () => {
    const host = await startFileHost({ packDir: writeToyPack() });
    afterTest(host.close);
    const app = await startTestCore({
      packDir: undefined,
      fileHostUrl: host.url,
      fixedAnalyzer: false,
    });
    await app.core.models.download();
    await until(async () => (await app.core.models.status()).state === 'ready');
    await app.shoot({ sample: 'scarlet-macaw' });
    const bird = (await app.photos())[0]?.detections[0];
    expect(bird?.taxonId).toBe(speciesId('Ara macao'));
    expect(isSure(bird?.confidence ?? 0)).toBe(true);
  });

  it('is joined only once for the command line', () => {
    const [hosted, cache] = [writeToyPack(), scratchFolder()];
    const joinedFile = () => statSync(join(readPack(hosted, cache).folder, 'embedder.onnx')).ino;
    expect(joinedFile()).toBe(joinedFile());
  });

  it('is refused there with a part damaged or missing', () => {
    const hosted = writeToyPack();
    writeFileSync(join(hosted, 'embedder-1.bin'), 'cut short');
    expect(() => readPack(hosted, scratchFolder())).toThrow(/embedder\.onnx in .+ is damaged/);
    rmSync(join(hosted, 'embedder-1.bin'));
    expect(() => readPack(hosted, scratchFolder())).toThrow('lacks embedder-1.bin');
  });
});
