import fc from 'fast-check';

import type { BirdAnatomy } from '@/analysis/onnx/birdAnatomy';
import { createPackModels } from '@/analysis/onnx/packModels';
import { gridOver } from '@/analysis/onnx/quality/grids';
import { createQualityMeter } from '@/analysis/onnx/quality/qualityMeter';
import { contains, expand } from '@/rules/boxes';
import type { FocusMap } from '@/types/detection';
import type { Box } from '@/types/geometry';

import { createNodeFiles } from '../../dev/node/files';
import { createNodeInference } from '../../dev/node/inference';
import { readPack, STARTER_PACK_DIR } from '../../dev/node/pack';
import { createNodePixels } from '../../dev/node/pixels';
import { afterTest, scratchFolder } from '../support/cleanups';
import {
  addNoise,
  defocus,
  editFrame,
  flatten,
  type Frame,
  inlay,
  shake,
  soften,
  toFrame,
} from '../support/faults';
import { heron, kingfisher, whiteDuck } from './birds';

async function openMeter(marked: BirdAnatomy) {
  const files = createNodeFiles(scratchFolder());
  const runtime = await createNodeInference({ threads: 1 }).load();
  const models = createPackModels(readPack(STARTER_PACK_DIR), files, runtime);
  afterTest(models.release);
  const meter = await createQualityMeter(models);
  async function measure(frame: Frame, bird = marked) {
    await editFrame(frame).jpeg({ quality: 92 }).toFile(files.nativePath('frame.jpg'));
    return meter.measure(await createNodePixels(files).open('frame.jpg'), bird);
  }
  return { measure, sharpness: async (frame: Frame) => (await measure(frame)).sharpness };
}

const resize = (frame: Frame, width: number) => toFrame(editFrame(frame).resize(width));

function medianFocus(map: FocusMap | null, box: Box): number | undefined {
  if (!map) return undefined;
  const inside = gridOver(map.box, map.columns, map.rows, (point) => Number(contains(box, point)));
  const judged = map.focus.filter((focus, cell) => focus >= 0 && inside.values[cell]);
  return judged.sort((a, b) => a - b)[Math.floor(judged.length / 2)];
}

describe('sharpness', () => {
  test.each([kingfisher, heron])(
    '$name is crisp, as it is and at 24 MP',
    async ({ bird, load }) => {
      const { sharpness } = await openMeter(bird);
      const frame = await load();
      expect(await sharpness(frame)).toBeGreaterThanOrEqual(0.85);
      expect(await sharpness(await resize(frame, 6500))).toBeGreaterThanOrEqual(0.85);
    },
  );

  test.each([kingfisher, whiteDuck])(
    'falls with each step of blur on $name',
    async ({ bird, load }) => {
      const { sharpness } = await openMeter(bird);
      const frame = await load();
      let previous = await sharpness(frame);
      for (const width of [0.6, 1, 2, 4, 8, 16]) {
        const next = await sharpness(await soften(frame, width));
        expect(next).toBeLessThan(previous);
        previous = next;
      }
      expect(previous).toBeLessThan(0.05);
    },
  );

  test('missed focus and shake in any direction are soft, and noise does not make them crisp', async () => {
    const { sharpness } = await openMeter(kingfisher.bird);
    const frame = await resize(await kingfisher.load(), 800);
    const defocused = await defocus(frame, 3);
    expect(await sharpness(defocused)).toBeLessThan(0.5);
    expect(await sharpness(addNoise(defocused, 10))).toBeLessThan(0.5);
    for (const angle of [0, 0.8, Math.PI / 2]) {
      const shaken = await shake(frame, 3, angle);
      expect(await sharpness(shaken)).toBeLessThan(0.5);
      // Edges along the shake stay crisp, so under heavy noise it reads less soft than it is.
      expect(await sharpness(addNoise(shaken, 10))).toBeLessThan(0.8);
    }
  });

  test('noise, mist and white or black plumage hardly move it', async () => {
    const { sharpness } = await openMeter(kingfisher.bird);
    const frame = await resize(await kingfisher.load(), 1200);
    const plain = await sharpness(frame);
    const toned = await Promise.all([0, 140, 255].map((grey) => flatten(frame, 0.25, grey)));
    for (const changed of [addNoise(frame, 10), ...toned]) {
      expect(await sharpness(changed)).toBeCloseTo(plain, 1);
    }
  });

  test('a head of 25 pixels is still told sharp from soft', async () => {
    const { sharpness } = await openMeter(heron.bird);
    const small = await resize(await heron.load(), 280);
    expect(await sharpness(small)).toBeGreaterThan(0.8);
    expect(await sharpness(await defocus(small, 1.5))).toBeLessThan(0.5);
  });

  test('the head decides, and the focus map shows where the focus lies', async () => {
    const { bird, headBox, body, load } = kingfisher;
    const { measure } = await openMeter(bird);
    const frame = await resize(await load(), 1000);
    const soft = await soften(frame, 4);
    const face = expand(headBox, -0.25);

    const onHead = await measure(inlay(frame, soft, headBox));
    expect(onHead.sharpness).toBeGreaterThanOrEqual(0.85);
    expect(medianFocus(onHead.focusMap, face)).toBeGreaterThan(75);
    expect(medianFocus(onHead.focusMap, body)).toBeLessThan(40);

    const onBody = await measure(inlay(soft, frame, headBox));
    expect(onBody.sharpness).toBeLessThan(0.4);
    expect(medianFocus(onBody.focusMap, face)).toBeLessThan(40);
    expect(medianFocus(onBody.focusMap, body)).toBeGreaterThan(70);
  });

  test('a bird with no head in sight is judged by its body', async () => {
    const { measure } = await openMeter({
      ...heron.bird,
      headBox: null,
      eye: null,
      headHidden: true,
    });
    const frame = await resize(await heron.load(), 1000);
    const crisp = await measure(frame);
    expect(crisp.sharpness).toBeGreaterThan(0.8);
    expect(crisp.catchlight).toBe(false);
    expect((await measure(await soften(frame, 4))).sharpness).toBeLessThan(0.5);
  });
});

test('a glint in the eye is a catchlight, and the eye without it has none', async () => {
  const { measure } = await openMeter(kingfisher.bird);
  const frame = await kingfisher.load();
  const { x, y } = kingfisher.eye;
  const pupil = { x: x - 0.009, y: y - 0.016, w: 0.018, h: 0.032 };
  expect((await measure(frame)).catchlight).toBe(true);
  expect((await measure(inlay(await flatten(frame, 0, 15), frame, pupil))).catchlight).toBe(false);
});

test('a bird stands out less on a ground of its own colour, or a busy one', async () => {
  const { bird, body, load } = whiteDuck;
  const { measure } = await openMeter(bird);
  const frame = await resize(await load(), 400);
  const on = async (ground: Frame) => {
    const withBody = inlay(frame, ground, expand(body, 0.1));
    return (await measure(inlay(frame, withBody, whiteDuck.headBox))).separation ?? NaN;
  };
  const dark = await flatten(frame, 0, 70);
  const clear = await on(dark);
  expect(clear).toBeGreaterThan(0.6);
  expect(await on(await flatten(frame, 0, 175))).toBeLessThan(clear - 0.1);
  expect(await on(addNoise(dark, 70))).toBeLessThan(clear - 0.1);
});

test('any bird in any picture, however small or near the edge, gets values in range', async () => {
  const { measure } = await openMeter(heron.bird);
  const frame = await resize(await heron.load(), 600);
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const boxes = fc
    .record({ x: share, y: share, w: share, h: share })
    .map(({ x, y, w, h }) => ({ x, y, w: (1 - w) * (1 - x), h: (1 - h) * (1 - y) }));
  const side = fc.integer({ min: 1, max: 700 });
  await fc.assert(
    fc.asyncProperty(
      side,
      side,
      boxes,
      fc.option(boxes),
      fc.boolean(),
      async (width, height, box, headBox, blank) => {
        const sized = await toFrame(editFrame(frame).resize(width, height));
        const bird = { ...heron.bird, box, headBox, eye: headBox };
        const { sharpness, separation, focusMap } = await measure(
          blank ? await flatten(sized, 0) : sized,
          bird,
        );
        const { columns = 0, rows = 0, focus = [], mask = [] } = focusMap ?? {};
        expect([sharpness, separation ?? NaN].every((value) => value >= 0 && value <= 1)).toBe(
          true,
        );
        expect([focus.length, mask.length]).toEqual([columns * rows, columns * rows]);
        expect([...focus, ...mask].every((n) => Number.isInteger(n) && n >= -1 && n <= 100)).toBe(
          true,
        );
        expect(JSON.stringify(focusMap).length).toBeLessThan(4500);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});
