import fc from 'fast-check';

import { offsetInZone } from '@/light/zones';
import { lightAt } from '@/rules/light';
import { DAY, toWallClock } from '@/utils/time';

const LONDON = { lat: 51.5074, lon: -0.1278 };
const TROMSO = { lat: 69.65, lon: 18.96 };
const SVALBARD = { lat: 78.22, lon: 15.63 };

const inLondon = (time: string) => lightAt(Date.parse(`2026-06-21T${time}+01:00`), LONDON, 60);
const clockAt = (at: number | null, offset = 60) => at && toWallClock(at, offset).slice(5, 16);

test.each([
  ['02:00', 'night', 'dawn'],
  ['04:42', 'twilight', 'sunrise'],
  ['04:44', 'golden', 'goldenHourEnd'],
  ['13:00', 'day', 'goldenHour'],
  ['21:21', 'golden', 'sunset'],
  ['21:22', 'twilight', 'dusk'],
  ['23:59', 'night', 'dawn'],
])('midsummer in London at %s is %s, with %s next', (time, phase, event) => {
  expect(inLondon(time)).toMatchObject({ phase, next: { event } });
});

test('the times are the almanac’s, and tomorrow’s once it is dark', () => {
  const { day, altitude } = inLondon('13:02');
  expect([clockAt(day.sunrise), clockAt(day.sunset)]).toEqual(['06-21T04:43', '06-21T21:21']);
  expect(altitude).toBeCloseTo(61.9, 0);

  for (const [time, sunrise, tomorrow] of [
    ['00:10', '06-21T04:43', false],
    ['23:50', '06-22T04:43', true],
  ] as const) {
    const late = inLondon(time).day;
    expect([clockAt(late.sunrise), late.tomorrow]).toEqual([sunrise, tomorrow]);
  }
});

test('a sunset after midnight belongs to the evening before', () => {
  const { day } = lightAt(Date.parse('2026-06-21T12:00Z'), { lat: 64.15, lon: -21.94 }, 0);
  expect(clockAt(day.sunset, 0)).toMatch('06-22T00:0');
});

test('polar day and night have no sunrise, and still say what comes next', () => {
  expect(lightAt(Date.parse('2026-06-21T22:00Z'), TROMSO, 120)).toMatchObject({
    phase: 'golden',
    next: { event: 'goldenHourEnd' },
    day: { polar: 'day', sunrise: null, sunset: null },
  });
  const dark = lightAt(Date.parse('2026-12-21T11:00Z'), SVALBARD, 60);
  expect(dark).toMatchObject({ phase: 'night', day: { polar: 'night', sunrise: null } });
  expect(clockAt(dark.next.at)).toMatch(/01-(29|30)T/);
});

test('anywhere and at any time, the phase agrees with the height of the sun', () => {
  // The altitude includes refraction, about half a degree at the horizon and below.
  const bands = { night: [-90, -5.4], twilight: [-5.6, -0.3], golden: [-0.4, 6.2], day: [6.1, 90] };
  const degrees = (limit: number) =>
    fc.integer({ min: -limit * 10, max: limit * 10 }).map((n) => n / 10);
  const moments = fc.nat(366 * 1440).map((n) => Date.parse('2026-01-01') + (n * DAY) / 1440);
  fc.assert(
    fc.property(degrees(90), degrees(180), moments, (lat, lon, at) => {
      const { phase, altitude, next } = lightAt(at, { lat, lon }, 0);
      const [lowest = 0, highest = 0] = bands[phase];
      return altitude >= lowest && altitude <= highest && next.at > at;
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['America/New_York', '2026-03-08T06:59:59Z', -300],
  ['America/New_York', '2026-03-08T07:00:00Z', -240],
  ['Pacific/Kiritimati', '2026-12-31T10:00:30Z', 840],
  ['Etc/GMT+2', '2027-01-01T01:00:00Z', -120],
  ['Etc/GMT-12', '2027-01-01T01:00:00Z', 720],
  ['Etc/UTC', '2027-01-01T01:00:00Z', 0],
  ['America/Ciudad_Juarez', '2026-07-01T12:00:00Z', -360],
  ['America/Coyhaique', '2026-07-01T12:00:00Z', -180],
  ['America/Nuuk', '2026-07-01T12:00:00Z', -60],
  ['Asia/Kolkata', '2026-07-01T12:00:00Z', 330],
  ['Asia/Qostanay', '2026-07-01T12:00:00Z', 300],
  ['Europe/Kyiv', '2026-07-01T12:00:00Z', 180],
  ['Pacific/Kanton', '2026-07-01T12:00:00Z', 780],
])('%s at %s is %i minutes from UTC', (zone, time, offset) => {
  expect(offsetInZone(zone, Date.parse(time))).toBe(offset);
});
