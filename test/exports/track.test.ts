import fc from 'fast-check';

import { gpxTrack } from '@/exports/gpx';
import { geotagTrack } from '@/rules/geotagTrack';
import { routeOf } from '@/rules/track';
import { MINUTE, SECOND } from '@/utils/time';

import { readTrackTimes } from './support/readers';

const at = (time: string) => Date.parse(`2026-05-09T${time}Z`);
const pointAt = (t: number) => ({ t, lat: 52.24, lon: 1.62, accuracyM: 8 });

function exported(fixes: string[], photos?: [string, string], stopAtLastPhoto = false) {
  const shooting = photos ? { from: at(photos[0]), to: at(photos[1]) } : null;
  const segments = geotagTrack(routeOf(fixes.map(at).map(pointAt)), shooting, stopAtLastPhoto);
  return readTrackTimes(gpxTrack('Walk', segments));
}

test('a pause of ten minutes is bridged, and a longer one starts a segment', () => {
  expect(exported(['06:00:00', '06:05:00', '06:15:00', '06:25:01'])).toEqual([
    ['06:00:00', '06:05:00', '06:10:00', '06:15:00'],
    ['06:25:01'],
  ]);
});

test('the track takes in photos just outside it, but not those of another hour', () => {
  const fixes = ['06:00:00', '06:02:00'];
  expect(exported(fixes, ['05:59:58.700', '06:03:10.200'])).toEqual([
    ['05:59:58', ...fixes, '06:03:11'],
  ]);
  expect(exported(fixes, ['05:00:00', '07:00:00'])).toEqual([fixes]);
});

test('stopping at the last photo leaves out all that came after it', () => {
  const fixes = ['06:00:00', '06:02:00', '06:04:00', '07:30:00'];
  expect(exported(fixes, ['06:01:00', '06:03:00'], true)).toEqual([
    ['06:00:00', '06:02:00', '06:03:00'],
  ]);
  // The only photo started the trip, so it was taken before the first fix.
  expect(exported(fixes, ['05:59:50', '05:59:50'], true)).toEqual([['05:59:50', '06:00:00']]);
});

test('times always rise, by at most five minutes inside a segment', () => {
  const moment = fc.integer({ min: at('06:00:00'), max: at('07:00:00') });
  const moments = (minLength: number) =>
    fc.array(moment, { minLength }).map((times) => times.sort((a, b) => a - b));
  const steps = (points: { t: number }[]) => points.slice(1).map(({ t }, i) => t - points[i]!.t);
  fc.assert(
    fc.property(moments(1), moments(1), fc.boolean(), (fixes, shots, stop) => {
      const shooting = { from: shots[0]!, to: shots.at(-1)! };
      const segments = geotagTrack(routeOf(fixes.map(pointAt)), shooting, stop);
      expect(segments).not.toEqual([]);
      expect(Math.min(...steps(segments.flat()))).toBeGreaterThanOrEqual(SECOND);
      expect(Math.max(...segments.flatMap(steps))).toBeLessThanOrEqual(5 * MINUTE);
    }),
  );
});

test('coordinates are written as the schema wants them', () => {
  const point = { ...pointAt(at('06:00:00')), lat: 1e-7, lon: 179.9999999 };
  expect(gpxTrack('Taveuni', [[point]])).toContain(
    '<trkpt lat="0.000000" lon="-180.000000"><time>2026-05-09T06:00:00Z</time></trkpt>',
  );
});
