import fc from 'fast-check';

import { openDrift, sketchAround, type FindAgain } from '@/analysis/onnx/drift';
import { createPackModels, type PackModels } from '@/analysis/onnx/packModels';
import type { Picture } from '@/ports/pixels';
import { intersect, overlap, shareInside, WHOLE_PICTURE } from '@/rules/boxes';
import type { Box, Point } from '@/types/geometry';

import { createNodeFiles } from '../../dev/node/files';
import { createNodeInference } from '../../dev/node/inference';
import { readPack, STARTER_PACK_DIR } from '../../dev/node/pack';
import { createNodePixels } from '../../dev/node/pixels';
import { sceneOf } from './scenes';

const BIRD = { x: 0.44, y: 0.42, w: 0.12, h: 0.16 };
const between = (min: number, max: number) =>
  fc.nat(1000).map((n) => min + (n / 1000) * (max - min));

const files = createNodeFiles(STARTER_PACK_DIR);
let models: PackModels;
let findAgain: FindAgain;

beforeAll(async () => {
  models = createPackModels(readPack(STARTER_PACK_DIR), files, await createNodeInference().load());
  findAgain = await openDrift(models);
});
afterAll(() => models.release());

const openScene = async () => createNodePixels(files).open(await sceneOf(['scarlet-macaw', BIRD]));

/** A frame of half the scene's width and height, from this corner, and the bird's place in it. */
function aimAt(scene: Picture, corner: Point): { picture: Picture; bird: Box } {
  const [left, top] = [Math.round(corner.x * scene.width), Math.round(corner.y * scene.height)];
  return {
    picture: {
      ...scene,
      width: scene.width / 2,
      height: scene.height / 2,
      rgb: (region, size) => scene.rgb({ ...region, x: region.x + left, y: region.y + top }, size),
    },
    bird: { x: 2 * (BIRD.x - corner.x), y: 2 * (BIRD.y - corner.y), w: 2 * BIRD.w, h: 2 * BIRD.h },
  };
}

async function follow(bird: Box, before: Picture, now: Picture): Promise<Box> {
  const sketch = await sketchAround(before, bird);
  return findAgain(bird, sketch, await sketchAround(now, bird, sketch.scale));
}

test('a bird is found again after any swing of up to its own size', async () => {
  const scene = await openScene();
  const corner = fc.record({ x: between(0.19, 0.31), y: between(0.17, 0.33) });
  await fc.assert(
    fc.asyncProperty(corner, corner, async (from, to) => {
      const [before, now] = [aimAt(scene, from), aimAt(scene, to)];
      const found = await follow(before.bird, before.picture, now.picture);
      expect(overlap(found, now.bird)).toBeGreaterThan(0.75);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a box of any shape stays in the picture, and stays put if it holds a bird that has not moved', async () => {
  const scene = await openScene();
  const [start, length] = [between(0, 0.99), between(0.001, 1)];
  const box = fc.record({ x: start, y: start, w: length, h: length });
  await fc.assert(
    fc.asyncProperty(box, async (loose) => {
      const bird = intersect(loose, WHOLE_PICTURE);
      const found = await follow(bird, scene, scene);
      const within = shareInside(BIRD, bird) > 0.9 ? bird : WHOLE_PICTURE;
      expect(shareInside(found, within)).toBeGreaterThan(0.75);
    }),
    { seed: 1, numRuns: 40, examples: [[WHOLE_PICTURE]] },
  );
});
