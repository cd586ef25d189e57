import fc from 'fast-check';

import { distanceM, nextPoint, routeOf } from '@/rules/track';
import type { TrackPoint } from '@/types/track';
import { MINUTE, SECOND } from '@/utils/time';

const point = (t: number, northM = 0, accuracyM = 5) => ({
  t,
  lat: northM / 111_320,
  lon: 0,
  accuracyM,
});

test.each([
  [point(10 * SECOND - 1, 50), false],
  [point(10 * SECOND, 10.1), true],
  [point(10 * SECOND, 9.9), false],
  [point(2 * MINUTE - 1), false],
  [point(2 * MINUTE), true],
  [point(MINUTE, 500, 100), true],
  [point(MINUTE, 500, 101), false],
])('the fix %j is kept: %s', (fix, kept) => {
  expect(nextPoint(point(0), fix)).toEqual(kept ? fix : null);
});

test('poor fixes hold the last position while they agree with it, and never draw a route', () => {
  expect(nextPoint(point(0), point(2 * MINUTE, 200, 300))).toEqual(point(2 * MINUTE));
  const far = point(2 * MINUTE, 900, 300);
  expect(nextPoint(point(0), far)).toEqual(far);
  expect(routeOf([point(0), far])).toEqual([[point(0)]]);
});

test('a segment ends at a gap over ten minutes', () => {
  const segments = routeOf([point(0), point(10 * MINUTE), point(20 * MINUTE + 1)]);
  expect(segments.map((segment) => segment.length)).toEqual([2, 1]);
});

test('whatever the fixes, points are between ten seconds and five minutes apart', () => {
  const step = fc.tuple(fc.nat(2 * MINUTE), fc.nat(400), fc.nat(300));
  fc.assert(
    fc.property(fc.array(step, { minLength: 40, maxLength: 40 }), (steps) => {
      let last: TrackPoint = point(0);
      let t = 0;
      for (const [wait, northM, accuracyM] of steps) {
        const next = nextPoint(last, point((t += wait), northM, accuracyM));
        expect(t - last.t).toBeLessThanOrEqual(5 * MINUTE);
        if (next) expect(t - last.t).toBeGreaterThanOrEqual(10 * SECOND);
        last = next ?? last;
      }
    }),
    { numRuns: 30 },
  );
});

test('a step over the date line is short', () => {
  expect(distanceM({ lat: 0, lon: 179.9999 }, { lat: 0, lon: -179.9999 })).toBeCloseTo(22.3, 1);
});
