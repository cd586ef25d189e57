import type { ClockPort, Fix, LocationPermission, LocationPort, Unsubscribe } from '@/ports/phone';
import type { Position } from '@/types/geometry';
import { SECOND } from '@/utils/time';

import { alongRoute, MARSH_LOOP, type Route } from './route';

const FIX_EVERY_MS = 30 * SECOND;
const ACCURACY_M = 8;
const STROLL_M_PER_S = 0.8;

export type LocationOptions = {
  permission?: LocationPermission;
  /** Null is a phone that gets no signal. */
  position?: Position | null;
};

export type StandInLocation = LocationPort & {
  /** As in the system's settings. Only `undetermined` and `denied` let the app ask. */
  setPermission(permission: LocationPermission): void;
  /** What the user will answer when the app asks. Refusing in `setPermission` sets it too. */
  answerWith(answer: LocationPermission): void;
  /** Stands still there; null is no signal. */
  setPosition(position: Position | null): void;
  /** Sets off now, and gets further as the clock moves. */
  walk(route?: Route, metresPerSecond?: number): void;
  /** Hands the tracker one fix, with any field replaced. */
  report(fix?: Partial<Fix>): void;
  status(): {
    permission: LocationPermission;
    position: Position | null;
    walking: boolean;
    tracking: boolean;
    /** How often the app has asked for a single fix. */
    fixesAsked: number;
  };
};

export function createStandInLocation(
  clock: ClockPort,
  options: LocationOptions = {},
  changed = () => {},
): StandInLocation {
  const { position: start = MARSH_LOOP[0] } = options;
  const answerAfter = (state: LocationPermission) => (state === 'undetermined' ? 'granted' : state);
  let permission = options.permission ?? 'undetermined';
  let answer: LocationPermission = answerAfter(permission);
  let walk: { route: Route; since: number; speed: number } | null = null;
  let tracker: ((fix: Fix) => void) | null = null;
  let cancelNextFix: Unsubscribe = () => {};
  let fixesAsked = 0;

  const progress = () =>
    walk && alongRoute(walk.route, ((clock.now() - walk.since) / SECOND) * walk.speed);

  function currentFix(): Fix | null {
    const position = progress()?.position;
    if (!position || permission !== 'granted') return null;
    return { ...position, t: clock.now(), accuracyM: ACCURACY_M };
  }

  function report(change: Partial<Fix> = {}): void {
    const fix = currentFix();
    if (fix) tracker?.({ ...fix, ...change });
    changed();
  }

  function keepReporting(): void {
    cancelNextFix();
    cancelNextFix = clock.alarm(clock.now() + FIX_EVERY_MS, keepReporting);
    report();
  }

  function setOff(route: Route | null, speed: number): void {
    walk = route && { route, speed, since: clock.now() };
    report();
  }

  setOff(start && [start], 0);

  return {
    permission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined' || permission === 'denied') permission = answer;
      changed();
      return permission;
    },
    async fix() {
      fixesAsked += 1;
      return currentFix();
    },
    async startTracking(onFix) {
      if (permission !== 'granted') throw new Error('Location permission has not been granted.');
      tracker = onFix;
      keepReporting();
    },
    async stopTracking() {
      tracker = null;
      cancelNextFix();
      changed();
    },
    setPermission(next) {
      permission = next;
      answer = answerAfter(next);
      changed();
    },
    answerWith(next) {
      answer = next;
    },
    setPosition: (position) => setOff(position && [position], 0),
    walk: (route = MARSH_LOOP, speed = STROLL_M_PER_S) => setOff(route, speed),
    report,
    status: () => ({
      permission,
      position: progress()?.position ?? null,
      walking: progress()?.arrived === false,
      tracking: tracker !== null,
      fixesAsked,
    }),
  };
}
