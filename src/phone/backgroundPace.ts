import { AppState } from 'react-native';

import { pause } from '@/utils/pause';
import type { Serial } from '@/utils/serial';
import { SECOND } from '@/utils/time';

/** With the credit this is at most 27 s a minute, which leaves time to receive and decode. */
const SHARE_OF_A_CORE = 0.3;
/** Lets the first frames after a lull through at full speed. */
const CREDIT_MS = 30 * SECOND;
/** Work that seems to have taken longer was suspended on the way. */
const LONGEST_WORK_MS = 5 * SECOND;

/**
 * iOS ends an app that uses 48 s of processor time within a minute while in the background, so
 * there heavy work rests between its steps. It takes one step at a time.
 */
export function createBackgroundPace(threads: number): Serial {
  let paidOffAt = 0;
  return async (work) => {
    if (AppState.currentState !== 'background') return work();
    const rest = paidOffAt - CREDIT_MS - performance.now();
    if (rest > 0) await pause(rest);
    const began = performance.now();
    return work().finally(() => {
      const used = Math.min(performance.now() - began, LONGEST_WORK_MS) * threads;
      paidOffAt = Math.max(paidOffAt, began) + used / SHARE_OF_A_CORE;
    });
  };
}
