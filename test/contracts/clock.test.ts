import { HOUR, MINUTE } from '@/utils/time';

import { RIGS, stopTime } from './rigs';

describe.each(RIGS)('the clock on $name', ({ open }) => {
  beforeEach(stopTime);

  test('an alarm rings once, at its time, unless it is cancelled', async () => {
    const { clock } = (await open()).ports;
    const at = clock.now() + 61 * MINUTE;
    const rangAt: number[] = [];
    clock.alarm(at, () => rangAt.push(clock.now()));
    const cancel = clock.alarm(at, () => rangAt.push(0));
    jest.advanceTimersByTime(HOUR);
    cancel();
    jest.advanceTimersByTime(HOUR);
    expect(rangAt).toEqual([at]);
  });

  test('an alarm in the past rings soon, but not inside the call', async () => {
    const { clock } = (await open()).ports;
    const ring = jest.fn();
    clock.alarm(clock.now() - HOUR, ring);
    expect(ring).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(ring).toHaveBeenCalledTimes(1);
  });

  test('the offset turns UTC into local time', async () => {
    const { clock } = (await open()).ports;
    const localNoon = new Date(2026, 6, 1, 12).getTime();
    expect(localNoon + clock.utcOffsetMin(localNoon) * MINUTE).toBe(Date.UTC(2026, 6, 1, 12));
  });
});
