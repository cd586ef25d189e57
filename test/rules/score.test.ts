import fc from 'fast-check';

import { mainBirdFirst } from '@/rules/mainBird';
import { isSure, scoreOf, unscoredReason } from '@/rules/score';

import { fixedFinding } from '../../dev/standIns/fixedAnalyzer';

const box = (w: number, h: number, x = 0) => ({ x, y: 0, w, h });

test.each([
  [{ sharpness: 0.8 }, 80],
  [{ sharpness: 0.285 }, 29],
  [{ sharpness: 0.2849 }, 28],
  [{ sharpness: 0.8, headHidden: true }, 50],
  [{ sharpness: 0.8, occluded: true }, 60],
  [{ sharpness: 0.8, catchlight: true }, 85],
  [{ sharpness: 0.98, catchlight: true }, 100],
  [{ sharpness: 0.2, headHidden: true, catchlight: true }, 0],
  [{ confidence: 0.5 }, 80],
  [{ confidence: 0.499 }, null],
  [{ bbox: box(0.1, 0.2) }, 80],
  [{ bbox: box(0.14, 1 / 7) }, 80],
  [{ bbox: box(0.1, 0.199) }, null],
])('%j scores %p', (bird, score) => {
  expect(scoreOf(fixedFinding(bird))).toBe(score);
});

test('an unscored bird has its reason', () => {
  expect(unscoredReason(fixedFinding({ confidence: 0.3 }))).toBe('unsure');
  expect(unscoredReason(fixedFinding({ bbox: box(0.1, 0.1) }))).toBe('tooSmall');
});

test('sure starts at 0.85', () => {
  expect([isSure(0.849), isSure(0.85)]).toEqual([false, true]);
});

test('a score is a whole number from 0 to 100 that never falls as the head gets sharper', () => {
  const unit = fc.double({ min: 0, max: 1, noNaN: true });
  const traits = fc.record({
    headHidden: fc.boolean(),
    occluded: fc.boolean(),
    catchlight: fc.boolean(),
  });
  fc.assert(
    fc.property(traits, unit, unit, (bird, a, b) => {
      const scoreAt = (sharpness: number) => scoreOf(fixedFinding({ ...bird, sharpness })) ?? NaN;
      const [soft, sharp] = [scoreAt(Math.min(a, b)), scoreAt(Math.max(a, b))];
      expect(Number.isInteger(soft) && soft >= 0 && soft <= sharp && sharp <= 100).toBe(true);
    }),
  );
});

test('the main bird is under the focus point, else the best scored, else the largest', () => {
  const small = { bbox: box(0.05, 0.05), score: null };
  const large = { bbox: box(0.1, 0.1, 0.2), score: null };
  const scored = { bbox: box(0.08, 0.08, 0.6), score: 0 };
  expect(mainBirdFirst([small, large, scored], null)).toEqual([scored, large, small]);
  expect(mainBirdFirst([scored, large, small], { x: 0.02, y: 0.02 })[0]).toBe(small);
});
