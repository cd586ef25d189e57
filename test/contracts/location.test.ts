import type { Fix } from '@/ports/phone';
import { MINUTE } from '@/utils/time';

import { RIGS, stopTime } from './rigs';

const HIDE = { lat: 52.96, lon: 1.05 };
const BEACH = { lat: 52.97, lon: 1.06 };

describe.each(RIGS)('location on $name', ({ open }) => {
  test('there is no position until the user has been asked and agrees', async () => {
    const { ports, moveTo } = await open();
    const { location } = ports;
    await moveTo(HIDE);
    expect(await location.fix()).toBeNull();
    expect(await location.permission()).toBe('undetermined');
    expect(await location.requestPermission()).toBe('granted');
    const fix = await location.fix();
    expect(fix).toMatchObject({ ...HIDE, accuracyM: 8 });
    expect(Number.isInteger(fix?.t)).toBe(true);
  });

  test('a refusal gives no fix and no track', async () => {
    const { ports, answerLocationPrompt } = await open();
    answerLocationPrompt('denied');
    expect(await ports.location.requestPermission()).toMatch(/^(denied|blocked)$/);
    expect(await ports.location.fix()).toBeNull();
    await expect(ports.location.startTracking(() => {})).rejects.toThrow();
    await ports.location.stopTracking();
  });

  test('with no signal, a fix gives up', async () => {
    stopTime();
    const { ports, moveTo } = await open();
    await ports.location.requestPermission();
    await moveTo(null);
    const fix = ports.location.fix();
    await jest.advanceTimersByTimeAsync(MINUTE);
    expect(await fix).toBeNull();
  });

  test('tracking reports standing still too, outlasts a lost signal, and stops', async () => {
    const { ports, moveTo } = await open();
    const track: Fix[] = [];
    await ports.location.requestPermission();
    await moveTo(null);
    await ports.location.startTracking((fix) => track.push(fix));
    for (const position of [HIDE, HIDE, null, BEACH]) await moveTo(position);
    await Promise.all([ports.location.stopTracking(), moveTo(HIDE)]);
    expect(track).toMatchObject([HIDE, HIDE, BEACH]);
  });
});
