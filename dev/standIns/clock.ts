import { offsetInZone } from '@/light/zones';
import type { ClockPort } from '@/ports/phone';
import { HOUR } from '@/utils/time';

/** An IANA name such as `Europe/London`, or a fixed offset in minutes east of UTC. */
export type Zone = string | number;

export type ClockOptions = {
  /** Starts the clock stopped at this moment. Otherwise it runs with the computer's. */
  frozenAt?: number;
  /** The computer's own, unless given. */
  zone?: Zone;
};

export type StandInClock = ClockPort & {
  /** Lets time pass at once: each alarm on the way rings in turn, at its own moment. */
  advance(ms: number): void;
  /** Jumps to a moment, as a sleeping phone does: alarms on the way ring late. */
  set(at: number): void;
  freeze(): void;
  unfreeze(): void;
  setZone(zone: Zone): void;
};

type Alarm = { at: number; callback(): void };

function offsetIn(zone: Zone | undefined, at: number): number {
  if (typeof zone === 'number') return zone;
  if (zone === undefined) return 0 - new Date(at).getTimezoneOffset();
  return offsetInZone(zone, at);
}

export function createStandInClock(options: ClockOptions = {}, changed = () => {}): StandInClock {
  let { frozenAt, zone } = options;
  let aheadMs = 0;
  let timer: NodeJS.Timeout | undefined;
  const alarms = new Set<Alarm>();

  const now = () => frozenAt ?? Date.now() + aheadMs;
  const nextAlarm = () => [...alarms].sort((a, b) => a.at - b.at)[0];

  function moveTo(at: number): void {
    if (frozenAt === undefined) aheadMs = at - Date.now();
    else frozenAt = at;
  }

  function ringUntil(end: number): void {
    for (let alarm = nextAlarm(); alarm && alarm.at <= end; alarm = nextAlarm()) {
      alarms.delete(alarm);
      if (alarm.at > now()) moveTo(alarm.at);
      alarm.callback();
    }
    if (end > now()) moveTo(end);
    wind();
  }

  function wind(): void {
    clearTimeout(timer);
    const alarm = nextAlarm();
    if (!alarm) return;
    const wait = Math.max(0, alarm.at - now());
    if (wait > 0 && frozenAt !== undefined) return;
    // The browser's types, which the screens need, hide that Node's timer is an object.
    timer = setTimeout(() => ringUntil(now()), Math.min(wait, HOUR)) as unknown as NodeJS.Timeout;
    timer.unref();
  }

  return {
    now,
    utcOffsetMin: (at) => offsetIn(zone, at),
    alarm(at, callback) {
      const alarm = { at, callback };
      alarms.add(alarm);
      wind();
      return () => {
        alarms.delete(alarm);
        wind();
      };
    },
    advance(ms) {
      ringUntil(now() + ms);
      changed();
    },
    set(at) {
      moveTo(at);
      ringUntil(at);
      changed();
    },
    freeze() {
      frozenAt = now();
      wind();
      changed();
    },
    unfreeze() {
      const at = now();
      frozenAt = undefined;
      moveTo(at);
      wind();
      changed();
    },
    setZone(next) {
      zone = next;
      changed();
    },
  };
}
