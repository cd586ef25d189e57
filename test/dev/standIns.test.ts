import type { Fix } from '@/ports/phone';
import { HOUR, MINUTE } from '@/utils/time';

import { createStandIns } from '../../dev/standIns/standIns';

const frozen = () =>
  createStandIns({ clock: { frozenAt: 0 }, location: { permission: 'granted' } });

test('alarms ring at their own moments as time passes, and late after a jump', () => {
  const { clock } = frozen();
  const rang: number[] = [];
  const cancels = [30, 10, 20, 50].map((at) => clock.alarm(at, () => rang.push(clock.now())));
  cancels[2]?.();
  clock.advance(30);
  expect(rang).toEqual([10, 30]);
  clock.set(90);
  expect(rang).toEqual([10, 30, 90]);
});

test('a named zone follows summer time', () => {
  const { clock } = frozen();
  clock.setZone('America/St_Johns');
  const offsets = ['2026-01-15', '2026-07-15'].map((day) => clock.utcOffsetMin(Date.parse(day)));
  expect(offsets).toEqual([-210, -150]);
});

test('a walk reports fixes all along the route, for as long as it is tracked', async () => {
  const { clock, location } = frozen();
  const end = { lat: 50.01, lon: 0 };
  const fixes: Fix[] = [];
  location.walk([{ lat: 50, lon: 0 }, end], 1);
  await location.startTracking((fix) => fixes.push(fix));
  clock.advance(HOUR);
  await location.stopTracking();
  clock.advance(HOUR);

  expect(fixes).toHaveLength(121);
  expect(fixes.find(({ t }) => t === 10 * MINUTE)?.lat).toBeCloseTo(50.0054, 4);
  expect(fixes.at(-1)).toMatchObject({ ...end, t: HOUR });
});
