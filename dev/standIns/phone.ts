import type { PhonePort } from '@/ports/phone';

import { createSignal } from './signal';

export type PhoneFacts = {
  /** False is an older phone that cannot run the models. */
  canAnalyze: boolean;
  /** True behaves as an iPhone does. */
  needsTrackingWhenLocked: boolean;
};

export type StandInPhone = PhonePort & {
  set(change: Partial<PhoneFacts>): void;
  /** Whether the app has asked to be kept running while the phone is locked. */
  keptRunning(): boolean;
  /** Brings the app back to the front. */
  wake(wake?: { suspended: boolean }): void;
};

export function createStandInPhone(
  initial: Partial<PhoneFacts> = {},
  changed = () => {},
): StandInPhone {
  let facts: PhoneFacts = { canAnalyze: true, needsTrackingWhenLocked: false, ...initial };
  let keptRunning = false;
  const woken = createSignal<{ suspended: boolean }>();
  return {
    canAnalyze: () => facts.canAnalyze,
    get needsTrackingWhenLocked() {
      return facts.needsTrackingWhenLocked;
    },
    async keepRunning(on) {
      keptRunning = on;
    },
    onWake: woken.subscribe,
    set(change) {
      facts = { ...facts, ...change };
      changed();
    },
    keptRunning: () => keptRunning,
    wake: (wake = { suspended: false }) => woken.emit(wake),
  };
}
