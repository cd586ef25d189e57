import fc from 'fast-check';

import { contains } from '@/rules/boxes';
import { reachesPast, squareOnBird, windowOnBird } from '@/rules/framing';
import type { Box } from '@/types/geometry';

const WIDE = { width: 1920, height: 1080 };
const UPRIGHT = { width: 4000, height: 6000 };

const holds = (window: Box, { x, y, w, h }: Box) =>
  contains(window, { x, y }) && contains(window, { x: x + w, y: y + h });

it('never cuts the bird or stretches the picture', () => {
  const span = fc
    .tuple(fc.nat(100), fc.nat(100))
    .map(([a, b]) => [Math.min(a, b) / 100, Math.abs(a - b) / 100] as const);
  const side = fc.integer({ min: 200, max: 9000 });
  fc.assert(
    fc.property(
      span,
      span,
      side,
      side,
      fc.constantFrom(3 / 2, 1, 4 / 5),
      ([x, w], [y, h], width, height, aspect) => {
        const window = windowOnBird({ x, y, w, h }, { width, height }, aspect);
        expect(holds(window, { x, y, w, h })).toBe(true);
        expect((window.w * width) / (window.h * height)).toBeCloseTo(aspect);
      },
    ),
  );
});

it('fills the frame unless the bird is too tall for it', () => {
  expect(reachesPast(windowOnBird({ x: 0.4, y: 0, w: 0.2, h: 0.3 }, UPRIGHT, 3 / 2))).toBe(false);
  expect(reachesPast(windowOnBird({ x: 0.4, y: 0, w: 0.2, h: 0.8 }, UPRIGHT, 3 / 2))).toBe(true);
  expect(reachesPast(windowOnBird(null, UPRIGHT, 3 / 2))).toBe(false);
});

it('keeps a second bird whole when it fits, and lets it go when it does not', () => {
  const bird = { x: 0.1, y: 0.2, w: 0.2, h: 0.5 };
  const [near, far] = [
    { ...bird, x: 0.4 },
    { ...bird, x: 0.8 },
  ];
  expect(holds(windowOnBird(bird, WIDE, 1, [near]), near)).toBe(true);
  expect(windowOnBird(bird, WIDE, 1, [far])).toEqual(windowOnBird(bird, WIDE, 1));
});

it('gives up the tail, not the head, of a bird too long for a square', () => {
  const bird = { x: 0.2, y: 0.05, w: 0.6, h: 0.9 };
  const head = { x: 0.4, w: 0.15, h: 0.1 };
  expect(squareOnBird(bird, { ...head, y: 0.05 }, UPRIGHT)).toEqual({
    x: 0,
    y: 264,
    w: 4000,
    h: 4000,
  });
  expect(squareOnBird(bird, { ...head, y: 0.85 }, UPRIGHT).y).toBe(1736);
  expect(squareOnBird(bird, null, UPRIGHT).y).toBe(1000);
});
