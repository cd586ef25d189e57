import { paceFiling, watchForRush } from '@/photos/rush';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** How long analysis waits after a frame that took 300 ms, with uploads at these times. */
async function waitMs(uploadTimes: number[]): Promise<number> {
  const rush = watchForRush(() => uploadTimes.filter((at) => at <= Date.now()).length);
  jest.advanceTimersByTime(300);
  await Promise.all([rush.giveWay(), jest.runAllTimersAsync()]);
  return Date.now() - 300;
}

const every = (gapMs: number, count: number) =>
  Array.from({ length: count }, (_, index) => (index + 1) * gapMs);

test('analysis never waits for a camera that it keeps up with', async () => {
  expect(await waitMs(every(250, 100))).toBe(0);
});

test('it waits for a short rush to end', async () => {
  expect(await waitMs(every(40, 10))).toBe(300);
});

test('it still names a frame every second or so in an endless one', async () => {
  expect(await waitMs(every(40, 1000))).toBe(1050);
});

/** How many uploads had come each time that filing ran. */
async function filedAt(gapMs: number, count: number): Promise<number[]> {
  const counts: number[] = [];
  let uploads = 0;
  const onUpload = paceFiling(
    () => uploads,
    () => counts.push(uploads),
  );
  while (uploads < count) {
    uploads += 1;
    onUpload();
    await jest.advanceTimersByTimeAsync(gapMs);
  }
  await jest.runAllTimersAsync();
  return counts;
}

test('uploads are filed one by one, except in a rush', async () => {
  expect(await filedAt(400, 3)).toEqual([1, 2, 3]);
  expect(await filedAt(10, 40)).toEqual([1, 31, 40]);
});
