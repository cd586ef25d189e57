import type { Position } from './geometry';
import type { Place } from './place';

/** Why the app does not know where the phone is. */
export type NoPosition = 'off' | 'undetermined' | 'denied' | 'blocked' | 'searching' | 'noSignal';

export type Whereabouts = { position: Position } | { position: null; reason: NoPosition };

export type LightPhase = 'night' | 'twilight' | 'golden' | 'day';

export type SunEvent = 'dawn' | 'sunrise' | 'goldenHourEnd' | 'goldenHour' | 'sunset' | 'dusk';

/** Near the poles, any of the times can be missing. */
export type SunDay = {
  sunrise: number | null;
  sunset: number | null;
  /** The morning's golden hour runs from sunrise until this. */
  goldenUntil: number | null;
  /** The evening's runs from this until sunset. */
  goldenFrom: number | null;
  polar: 'day' | 'night' | null;
  /** Today's light is over, so these are the next day's times. */
  tomorrow: boolean;
};

export type Light = {
  at: number;
  utcOffsetMin: number;
  phase: LightPhase;
  next: { event: SunEvent; at: number };
  /** Degrees above the horizon. */
  altitude: number;
  day: SunDay;
  /** Altitudes at even steps from solar midnight to solar midnight. */
  path: number[];
  /** How far along that path the sun is, 0–1. It climbs until 0.5. */
  progress: number;
};

/** `place` is null for wherever the phone is. */
export type LightReport =
  { light: Light; place: Place | null } | { light: null; reason: NoPosition };
