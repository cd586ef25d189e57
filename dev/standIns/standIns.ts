import type { NetworkState } from '@/ports/phone';

import { type ClockOptions, createStandInClock } from './clock';
import { createFixedAnalyzer } from './fixedAnalyzer';
import { createStandInLocation, type LocationOptions } from './location';
import { createStandInLockCard } from './lockCard';
import { createStandInNetwork } from './network';
import { createStandInPhone, type PhoneFacts } from './phone';
import { createSignal } from './signal';
import { createStandInSpeech } from './speech';
import { createStandInStorage } from './storage';

/** How the pretend phone starts out. */
export type StandInOptions = {
  clock?: ClockOptions;
  location?: LocationOptions;
  network?: Partial<NetworkState>;
  phone?: Partial<PhoneFacts>;
  freeBytes?: number;
  fixedAnalyzer?: boolean;
};

export type StandIns = ReturnType<typeof createStandIns>;

/** The parts of a phone that a computer lacks, each with controls for the dev panel and tests. */
export function createStandIns(options: StandInOptions = {}) {
  const { emit: changed, subscribe } = createSignal();
  const clock = createStandInClock(options.clock, changed);
  return {
    clock,
    location: createStandInLocation(clock, options.location, changed),
    speech: createStandInSpeech(changed),
    lockCard: createStandInLockCard(changed),
    network: createStandInNetwork(options.network, changed),
    phone: createStandInPhone(options.phone, changed),
    storage: createStandInStorage(options.freeBytes, changed),
    analyzer: createFixedAnalyzer(options.fixedAnalyzer, changed),
    /** Tells of any change in any of them. */
    subscribe,
  };
}
