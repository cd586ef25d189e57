import fc from 'fast-check';

import type { Shot } from '@/trips/filing';
import { DAY, HOUR, MINUTE } from '@/utils/time';

import { at, openTrips, R5, taken } from './support/openTrips';

const GAPS = [0, 200, 25 * MINUTE, 45 * MINUTE, HOUR, HOUR + 1, 3 * HOUR, DAY];

/** Capture times from `start` on, with gaps on both sides of the hour. */
const timesFrom = (start: number) =>
  fc.array(fc.constantFrom(...GAPS), { minLength: 1, maxLength: 14, size: 'max' }).map((gaps) => {
    let time = start;
    return gaps.map((gap) => (time += gap));
  });

const withShuffled = <Item>(items: Item[]) =>
  fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length }));

test('a card splits at gaps over an hour, in whatever order its files come', async () => {
  const { file, journal, wipe } = await openTrips();
  await fc.assert(
    fc.asyncProperty(timesFrom(at('21:00', 1)).chain(withShuffled), async ([times, shuffled]) => {
      await wipe();
      for (const time of shuffled) await file(taken(time, 120));

      const outings: number[][] = [];
      times.forEach((time, index) => {
        if (index === 0 || time - times[index - 1]! > HOUR) outings.push([]);
        outings.at(-1)!.push(time);
      });
      expect(await journal()).toEqual(
        outings.map((own) => ({
          window: [own[0], own.at(-1)],
          times: own,
          utcOffsetMin: 120,
          title: '',
        })),
      );
    }),
    { numRuns: 40 },
  );
});

test('order changes nothing with zoneless files, other trips and a change of the clocks', async () => {
  const { file, journal, wipe, addEnded } = await openTrips({ zone: 'Europe/London' });
  const eve = Date.parse('2026-03-28T22:00Z');
  const cards = fc
    .tuple(timesFrom(eve), fc.constantFrom(-300, 0, 540), fc.infiniteStream(fc.nat(3)))
    .map(([times, zone, dice]) =>
      times.map((time) => ({
        ...taken(time, zone),
        ...(dice.next().value && { utcOffsetMin: null }),
      })),
    );

  async function imported(card: Partial<Shot>[]) {
    await wipe();
    await addEnded('walk', eve + 6 * HOUR, eve + 7 * HOUR, { utcOffsetMin: 60 });
    for (const shot of card) await file(shot);
    return journal();
  }
  await fc.assert(
    fc.asyncProperty(cards.chain(withShuffled), async ([card, shuffled]) => {
      expect(await imported(shuffled)).toEqual(await imported(card));
    }),
    { numRuns: 40 },
  );
});

test('a trip started while an import was paused takes none of its older photos', async () => {
  const { file, journal, trips } = await openTrips();
  await file(taken(at('07:00')));
  await trips.start();
  await file(taken(at('07:30')));
  await file(taken(at('07:30', 10)));
  expect((await journal()).map((trip) => trip.times.length)).toEqual([2, 1, 0]);
});

test('trips that fuse keep a name, and a later import does not move their window', async () => {
  const { file, journal, trips } = await openTrips();
  await file(taken(at('07:00')));
  await trips.rename((await file(taken(at('09:00')))).tripId, 'Reedbed');
  await file(taken(at('08:00')));
  await file({ ...taken(at('09:30')), importId: 'second card' });
  await file({ ...taken(at('10:15')), importId: 'second card' });
  expect(await journal()).toMatchObject([
    { title: 'Reedbed', window: [at('07:00'), at('09:00')], times: { length: 4 } },
    { times: [at('10:15')] },
  ]);
});

test('a shifted card is filed as if its clock had been right, and undo puts all back', async () => {
  const { file, journal, wipe, addEnded, cameraClock } = await openTrips();
  const everything = { ...R5, fromCameraTime: '2026', toCameraTime: '2027' };
  const second = { ...R5, cameraSerial: '2' };
  const shifts = fc.constantFrom(-DAY, -HOUR, 10 * MINUTE, 2 * HOUR);

  async function imported(times: number[], others: number[]) {
    await wipe();
    await addEnded('walk', at('10:00', 2), at('11:00', 2));
    for (const time of times) await file(taken(time));
    for (const time of others) await file({ ...taken(time), body: second });
    return journal();
  }
  const morning = timesFrom(at('06:00', 2)).map((times) => times.slice(0, 7));
  await fc.assert(
    fc.asyncProperty(morning, morning, shifts, async (times, others, shiftMs) => {
      const right = await imported(
        times.map((time) => time + shiftMs),
        others,
      );
      const wrong = await imported(times, others);
      const { id } = await cameraClock.shift(everything, shiftMs);
      expect(await journal()).toEqual(right);
      await cameraClock.undo(id);
      expect(await journal()).toEqual(wrong);
    }),
    { numRuns: 25 },
  );
});

test('a shift keeps the trip that was made for the photos, and its name', async () => {
  const { file, trips, addEnded, cameraClock } = await openTrips();
  await addEnded('walk', at('14:00'), at('15:00'));
  const { tripId } = await file(taken(at('07:00')));
  await trips.rename(tripId, 'Reedbed');
  const [body] = await cameraClock.bodies(tripId);

  await cameraClock.shift(body!, 2 * HOUR);
  expect(await trips.get(tripId)).toMatchObject({ title: 'Reedbed', startedAt: at('09:00') });
  const intoWalk = await cameraClock.shift(body!, 5 * HOUR);
  expect(await cameraClock.shifts('walk')).toMatchObject([{ photos: 1 }, { photos: 1 }]);
  await cameraClock.undo(intoWalk.id);
  expect(await cameraClock.bodies(tripId)).toMatchObject([{ takenAt: at('09:00') }]);
});
