import fc from 'fast-check';

import { findClockError, showsClockSet } from '@/rules/cameraClock';
import { readDate, readTime } from '@/rules/typedTime';
import { HOUR, MINUTE, SECOND } from '@/utils/time';

/** Frames that arrive at these seconds, each this long after it was taken. */
const arriving = (seconds: number[], lagMs: number) =>
  seconds.map((second) => ({ arrivedAt: second * SECOND, takenAt: second * SECOND - lagMs }));

test.each([
  ['two minutes ahead', arriving([0], -2 * MINUTE), undefined],
  ['just over that', arriving([0], -2 * MINUTE - 1), -2 * MINUTE],
  ['two minutes behind', arriving([0, 90, 180], 2 * MINUTE), undefined],
  ['just over that', arriving([0, 90, 180], 2 * MINUTE + 1), 2 * MINUTE],
  ['an hour behind, with time to send', arriving([0, 90, 180], HOUR + 4 * SECOND), HOUR],
  ['late twice', arriving([0, 600], HOUR), undefined],
  ['late for under three minutes', arriving([0, 90, 179], HOUR), undefined],
  ['steadily late over a busy link', arriving([0, 30, 60, 90, 120, 150, 180], HOUR), undefined],
  ['resending old shots', [1, 2, 3, 4].flatMap((n) => arriving([n * 100], n * HOUR)), undefined],
  ['right, then reset', [...arriving([0, 99, 199], 0), ...arriving([300, 400, 500], HOUR)], HOUR],
])('a camera that is %s', (_, frames, shiftMs) => {
  expect(findClockError(frames)?.shiftMs).toBe(shiftMs);
});

test('no backlog or outage makes a right clock look wrong', () => {
  const shot = fc.record({
    after: fc.constantFrom(0.1, 0.1, 0.1, 5, 20, 60, 300),
    outage: fc.oneof({ arbitrary: fc.constant(0), weight: 30 }, fc.nat(1800)),
  });
  const shots = fc.array(shot, { minLength: 200, maxLength: 200 });
  fc.assert(
    fc.property(shots, fc.integer({ min: 1, max: 30 }), (all, secondsToSend) => {
      let [takenAt, arrivedAt] = [0, 0];
      const frames = all.map(({ after, outage }) => {
        takenAt += after * SECOND;
        arrivedAt = Math.max(arrivedAt, takenAt) + (outage + secondsToSend) * SECOND;
        return { takenAt, arrivedAt };
      });
      return findClockError(frames) === null;
    }),
    { numRuns: 50 },
  );
});

test('a backlog that cancels out a fast clock does not pass for the clock being set', () => {
  const frame = (lagMs: number) => ({ arrivedAt: lagMs, takenAt: 0 });
  expect(showsClockSet(frame(0), frame(-5 * MINUTE), -5 * MINUTE)).toBe(true);
  expect(showsClockSet(frame(0), frame(-3 * SECOND), -5 * MINUTE)).toBe(false);
});

test('dates and times are read as people type them, unless they are ambiguous or impossible', () => {
  expect([' 2026/5/9 ', '2026.05.09', '09/05/2026', '2026-02-30', ''].map(readDate)).toEqual([
    '2026-05-09',
    '2026-05-09',
    null,
    null,
    null,
  ]);
  expect(['7.05', '7:05:09 PM', '12:30am', '24:00', '7:60'].map(readTime)).toEqual([
    '07:05:00',
    '19:05:09',
    '00:30:00',
    null,
    null,
  ]);
});
