import type { ClockPort } from '@/ports/phone';
import { clamp } from '@/utils/numbers';
import { SECOND } from '@/utils/time';

/** Timers stand still while the phone sleeps, so a long wait keeps looking at the clock. */
const LONGEST_WAIT_MS = 15 * SECOND;

export const phoneClock: ClockPort = {
  now: () => Date.now(),
  utcOffsetMin: (at) => 0 - new Date(at).getTimezoneOffset(),
  alarm(at, callback) {
    const wait = () => setTimeout(look, clamp(at - Date.now(), 0, LONGEST_WAIT_MS));
    let timer = wait();
    function look(): void {
      if (Date.now() >= at) callback();
      else timer = wait();
    }
    return () => clearTimeout(timer);
  },
};
