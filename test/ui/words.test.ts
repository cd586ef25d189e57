import {
  formatBytes,
  formatDuration,
  formatPercent,
  formatShutter,
  formatTime,
} from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { HOUR, MINUTE } from '@/utils/time';

test('a count chooses the plural form and gets separators', () => {
  expect([0, 1, 3000].map((count) => t('field.waiting', { count }))).toEqual([
    '0 scores waiting',
    '1 score waiting',
    '3,000 scores waiting',
  ]);
});

test("a user's text stays text inside a placeholder", () => {
  expect(t('checks.more', { line: "$& {count} $'", count: 2 })).toBe("$& {count} $', +2 more");
});

test('sizes count in thousands and never read 1,000 of a unit', () => {
  expect([0, 999, 999_499, 999_500, 950e6, 1.24e9].map(formatBytes)).toEqual([
    '0 B',
    '999 B',
    '999 KB',
    '1 MB',
    '950 MB',
    '1.2 GB',
  ]);
});

test('durations drop what is zero', () => {
  expect([-5, 59 * MINUTE, HOUR, 125 * MINUTE].map(formatDuration)).toEqual([
    '0 min',
    '59 min',
    '1 h',
    '2 h 5 min',
  ]);
});

test('shutter speeds read as on a camera', () => {
  expect([1 / 3200, 1 / 4, 0.4, 2].map(formatShutter)).toEqual([
    '1/3200 s',
    '1/4 s',
    '0.4 s',
    '2 s',
  ]);
});

test('only a finished job is 100%', () => {
  expect([0.29, 0.999, 1].map(formatPercent)).toEqual(['29%', '99%', '100%']);
});

test("times and trip names follow the trip's own zone", () => {
  const startedAt = Date.parse('2026-05-01T20:30:00Z');
  expect(formatTime(startedAt, 630)).toMatch(/^0?7:00/);
  expect(tripTitle({ title: '', startedAt, utcOffsetMin: 630 })).toBe('Saturday morning');
  expect(tripTitle({ title: '', startedAt, utcOffsetMin: -420 })).toBe('Friday afternoon');
  expect(tripTitle({ title: 'Minsmere', startedAt, utcOffsetMin: 0 })).toBe('Minsmere');
});
