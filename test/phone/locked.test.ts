import { setImmediate as nextTurn } from 'node:timers/promises';

import { pause } from '@/utils/pause';
import { HOUR, MINUTE, SECOND } from '@/utils/time';

import { stopTime } from '../contracts/rigs';
import { openPhone, PLATFORMS } from './openPhone';

const CARD = { title: 'Camera connected', body: 'Bittern, 82' };

/** The clock goes on and timers do not. */
const sleepFor = (ms: number) => jest.setSystemTime(Date.now() + ms);

describe.each(PLATFORMS)('%s', (platform) => {
  test('a trip begun in a pocket gets its track, service and card once the app is opened', async () => {
    const { phone, ports } = await openPhone(platform);
    const running = () => ({
      track: phone.location.state.updates !== null,
      service: phone.service.running,
      card: phone.notifications.shown.size > 0,
    });
    await ports.location.requestPermission();
    phone.enter('background');
    await ports.location.startTracking(() => {});
    await ports.phone.keepRunning(true);
    await ports.lockCard.show(CARD);

    phone.enter('active');
    await nextTurn();
    expect(running()).toEqual({ track: true, service: platform === 'android', card: true });
    expect(ports.phone.needsTrackingWhenLocked).toBe(platform === 'ios');

    phone.enter('background');
    await ports.location.stopTracking();
    await ports.phone.keepRunning(false);
    await ports.lockCard.hide();
    expect(running()).toEqual({ track: false, service: false, card: false });
  });

  test('a launch asks for nothing, and clears the track and card of a killed app', async () => {
    const { phone } = await openPhone(platform, {
      before({ location, notifications }) {
        location.state.updates = {};
        notifications.shown.set('trip-status', CARD);
      },
    });
    await nextTurn();
    const { location, notifications, pickers } = phone;
    expect([location, notifications, pickers].map((part) => part.permission.asked)).toEqual([
      0, 0, 0,
    ]);
    expect([location.state.updates, notifications.shown.size]).toEqual([null, 0]);
  });

  test('an open notification prompt holds nothing up, and is not repeated for each bird', async () => {
    const { phone, ports } = await openPhone(platform);
    phone.notifications.permission.answer = new Promise(() => {});
    for (let bird = 0; bird < 3; bird += 1) await ports.lockCard.show(CARD);
    await nextTurn();
    expect(phone.notifications.permission.asked).toBe(1);
  });

  test('only the settings help after a last refusal, or with location services off', async () => {
    const { phone, ports } = await openPhone(platform);
    phone.location.permission.answer = 'denied';
    expect(await ports.location.requestPermission()).toBe(phone.android ? 'denied' : 'blocked');
    expect(await ports.location.requestPermission()).toBe('blocked');
    phone.location.permission.status = 'granted';
    phone.location.state.servicesOn = false;
    expect(await ports.location.permission()).toBe('blocked');
  });

  test.each(['onDone', 'onStopped', 'onError', 'silence'] as const)(
    'a line is heard while locked, and music comes back after %s',
    async (ending) => {
      stopTime();
      const { phone, ports } = await openPhone(platform);
      phone.enter('background');
      const line = ports.speech.speak('Bittern');
      await nextTurn();
      if (ending === 'silence') await jest.advanceTimersByTimeAsync(MINUTE);
      else phone.speech.end(ending);
      await line;
      expect(phone.speech.heard).toEqual(['Bittern']);
      expect([phone.speech.queued(), phone.speech.audio.sessionActive]).toEqual([0, false]);
    },
  );

  test('a suspension is told from a long time locked', async () => {
    stopTime();
    const { phone, ports } = await openPhone(platform);
    const wakes: boolean[] = [];
    ports.phone.onWake(({ suspended }) => wakes.push(suspended));
    for (const passTime of [sleepFor, jest.advanceTimersByTime]) {
      phone.enter('background');
      passTime(MINUTE);
      // Overdue timers run before the app hears that it is in front.
      jest.advanceTimersByTime(SECOND);
      phone.enter('active');
    }
    expect(wakes).toEqual([platform === 'ios', false]);
  });
});

test('an alarm that fell due while the phone slept rings soon after', async () => {
  stopTime();
  const { clock } = (await openPhone('ios')).ports;
  const ring = jest.fn();
  clock.alarm(clock.now() + HOUR, ring);
  sleepFor(2 * HOUR);
  jest.advanceTimersByTime(15 * SECOND);
  expect(ring).toHaveBeenCalledTimes(1);
});

test('a locked iPhone starts on a backlog at once, yet stays far below the limit that ends an app', async () => {
  stopTime();
  const { phone } = await openPhone('ios');
  const paced = (await import('@/phone/backgroundPace')).createBackgroundPace(2);
  async function startsOfSteps(count: number) {
    const began = Date.now();
    const starts: number[] = [];
    const step = () => (starts.push(Date.now() - began), pause(SECOND));
    const work = async () => {
      while (starts.length < count) await paced(step);
    };
    await Promise.all([work(), jest.runAllTimersAsync()]);
    return starts;
  }

  phone.enter('background');
  const locked = await startsOfSteps(50);
  const inMinuteFrom = (from: number) => locked.filter((at) => at >= from && at < from + MINUTE);
  expect(locked[4]).toBe(4 * SECOND);
  expect(Math.max(...locked.map((from) => inMinuteFrom(from).length * 2))).toBeLessThan(30);

  phone.enter('active');
  expect((await startsOfSteps(50)).at(-1)).toBe(49 * SECOND);
});
