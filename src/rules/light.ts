import { getPosition, getTimes } from 'suncalc';

import type { Position } from '@/types/geometry';
import type { Light, LightPhase, SunDay, SunEvent } from '@/types/light';
import { clamp } from '@/utils/numbers';
import { DAY, MINUTE } from '@/utils/time';

/** The light is golden from sunrise until the sun stands this many degrees high. */
export const GOLDEN_ALTITUDE = 6;

const PHASE_BEFORE: Record<SunEvent, LightPhase> = {
  dawn: 'night',
  sunrise: 'twilight',
  goldenHourEnd: 'golden',
  goldenHour: 'day',
  sunset: 'golden',
  dusk: 'twilight',
};
const EVENTS = Object.keys(PHASE_BEFORE) as SunEvent[];

const PATH_STEPS = 72;

/** At the pole itself the sun has no daily rise and fall to tell morning from evening by. */
const HIGHEST_LATITUDE = 89.5;

const timesOn = (at: number, { lat, lon }: Position) => getTimes(new Date(at), lat, lon);
const timeOf = (date: Date | null) => date?.getTime() ?? null;

/** In polar day or night, that can be months away. */
function nextEvent(now: number, site: Position): Light['next'] {
  for (let day = now - DAY; ; day += DAY) {
    const times = timesOn(day, site);
    for (const event of EVENTS) {
      const at = timeOf(times[event]);
      if (at !== null && at > now) return { event, at };
    }
    day = times.solarNoon.getTime();
  }
}

function dayAhead(now: number, site: Position, utcOffsetMin: number): SunDay {
  const today = timesOn(now, site);
  const over = now >= (timeOf(today.dusk ?? today.sunset) ?? Infinity);
  const times = over ? timesOn(today.solarNoon.getTime() + DAY, site) : today;
  const dateOf = (at: number) => Math.floor((at + utcOffsetMin * MINUTE) / DAY);
  return {
    sunrise: timeOf(times.sunrise),
    sunset: timeOf(times.sunset),
    goldenUntil: timeOf(times.goldenHourEnd),
    goldenFrom: timeOf(times.goldenHour),
    polar: (times.alwaysUp && 'day') || (times.alwaysDown && 'night') || null,
    tomorrow: dateOf(times.solarNoon.getTime()) > dateOf(now),
  };
}

export function lightAt(at: number, { lat, lon }: Position, utcOffsetMin: number): Light {
  const site = { lat: clamp(lat, -HIGHEST_LATITUDE, HIGHEST_LATITUDE), lon };
  const altitudeAt = (time: number) => getPosition(new Date(time), site.lat, lon).altitude;
  const midnight = timesOn(at, site).solarNoon.getTime() - DAY / 2;
  const next = nextEvent(at, site);
  return {
    at,
    utcOffsetMin,
    phase: PHASE_BEFORE[next.event],
    next,
    altitude: altitudeAt(at),
    day: dayAhead(at, site, utcOffsetMin),
    path: Array.from({ length: PATH_STEPS + 1 }, (_, step) =>
      altitudeAt(midnight + (step * DAY) / PATH_STEPS),
    ),
    progress: ((at - midnight) / DAY + 1) % 1,
  };
}
