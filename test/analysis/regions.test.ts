import fc from 'fast-check';

import { cropRegion, growWhereCut } from '@/analysis/onnx/regions';
import { overlap, shareInside, toPixels } from '@/rules/boxes';

const part = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const anyBox = fc.record({ x: part(-1, 2), y: part(-1, 2), w: part(0, 3), h: part(0, 3) });
const birdBox = fc
  .record({ x: part(0, 1), y: part(0, 1), w: part(0.02, 1), h: part(0.02, 1) })
  .map(({ x, y, w, h }) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
const picture = (min: number) =>
  fc.record({ width: fc.integer({ min, max: 9000 }), height: fc.integer({ min, max: 9000 }) });

test('any box becomes whole pixels inside any picture', () => {
  fc.assert(
    fc.property(anyBox, picture(1), (box, size) => {
      const { x, y, w, h } = toPixels(box, size);
      expect([x, y, w, h].every(Number.isInteger)).toBe(true);
      expect(Math.min(x, y, w - 1, h - 1)).toBeGreaterThanOrEqual(0);
      expect(x + w).toBeLessThanOrEqual(size.width);
      expect(y + h).toBeLessThanOrEqual(size.height);
    }),
  );
});

test('a crop holds the whole bird, and is exactly the pixels that get cut', () => {
  fc.assert(
    fc.property(birdBox, picture(1000), (bird, size) => {
      const region = cropRegion(bird, size);
      expect(shareInside(bird, region)).toBeCloseTo(1);
      expect(toPixels(region, size).x).toBeCloseTo(region.x * size.width);
      expect(toPixels(region, size).h).toBeCloseTo(region.h * size.height);
    }),
  );
});

test('a box grows only where its crop cut it off, and never out of the picture', () => {
  const region = { x: 0, y: 0.4, w: 0.5, h: 0.5 };
  const grown = growWhereCut({ x: 0, y: 0.4, w: 0.4, h: 0.4 }, region);
  expect(overlap(grown, { x: 0, y: 0.28, w: 0.4, h: 0.52 })).toBeCloseTo(1);
});

test('overlap is 0 for boxes that are apart or empty', () => {
  const box = { x: 0, y: 0, w: 0.4, h: 0.4 };
  expect(overlap(box, { ...box, x: 0.2 })).toBeCloseTo(1 / 3);
  expect(overlap(box, { ...box, x: 0.5, y: 0.5 })).toBe(0);
  expect(overlap({ ...box, w: 0 }, { ...box, w: 0 })).toBe(0);
});
