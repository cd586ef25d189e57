import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';

import { createEvents } from '@/events';
import { createQueryClient, refreshOnChanges } from '@/store/queryClient';

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** A screen that counts photos, through a query that reads at once and answers late. */
function countingScreen(loadMs: number) {
  const events = createEvents();
  const client = createQueryClient();
  let photos = 0;
  const queryFn = jest.fn(
    () => new Promise<number>((answer) => setTimeout(answer, loadMs, photos)),
  );
  const options = { queryKey: ['count'], queryFn, meta: { topics: ['photos'] as const } };
  const observer = new QueryObserver(client, options);
  observer.subscribe(() => {});
  refreshOnChanges(client, events);
  return {
    events,
    loads: () => queryFn.mock.calls.length,
    shown: () => observer.getCurrentResult().data,
    setVisible: (enabled: boolean) => observer.setOptions({ ...options, enabled }),
    arrive() {
      photos += 1;
      events.changed('photos');
    },
  };
}

test('a lone change shows as soon as it loads, and other topics load nothing', async () => {
  const screen = countingScreen(10);
  await pass(100);
  screen.events.changed('camera');
  await pass(100);
  expect(screen.loads()).toBe(1);
  screen.arrive();
  await pass(10);
  expect(screen.shown()).toBe(1);
});

test.each([2, 400])('a stream neither floods nor starves a query of %i ms', async (loadMs) => {
  const screen = countingScreen(loadMs);
  for (let shot = 0; shot < 500; shot += 1) {
    screen.arrive();
    await pass(10);
  }
  expect(screen.loads()).toBeLessThan(40);
  expect(screen.shown()).toBeGreaterThan(370);
});

test('a hidden screen loads once, when it returns', async () => {
  const screen = countingScreen(10);
  await pass(100);
  screen.setVisible(false);
  screen.arrive();
  await pass(1000);
  screen.arrive();
  await pass(1000);
  expect(screen.loads()).toBe(1);
  screen.setVisible(true);
  await pass(1000);
  expect([screen.loads(), screen.shown()]).toEqual([2, 2]);
});

test('the last change is never missed, whenever it comes', async () => {
  const step = fc.tuple(fc.constantFrom('arrive', 'hide', 'show'), fc.nat(300));
  await fc.assert(
    fc.asyncProperty(fc.nat(300), fc.array(step, { maxLength: 12 }), async (loadMs, steps) => {
      const screen = countingScreen(loadMs);
      for (const [what, wait] of steps) {
        if (what === 'arrive') screen.arrive();
        else screen.setVisible(what === 'show');
        await pass(wait);
      }
      screen.setVisible(true);
      await pass(3000);
      expect(screen.shown()).toBe(steps.filter(([what]) => what === 'arrive').length);
    }),
    { seed: 7, numRuns: 150 },
  );
});
