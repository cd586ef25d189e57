import type { Position } from '@/types/geometry';

export type Unsubscribe = () => void;

export type ClockPort = {
  /** UTC milliseconds. */
  now(): number;
  /** The phone's offset from UTC at that moment, in minutes east. */
  utcOffsetMin(at: number): number;
  /** Calls back once `now()` has reached `at`. A sleeping phone may call late. */
  alarm(at: number, callback: () => void): Unsubscribe;
};

export type Fix = Position & { t: number; accuracyM: number };

/** `blocked` means that only the system's settings can grant it. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type LocationPort = {
  permission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Null when no position comes in reasonable time. */
  fix(): Promise<Fix | null>;
  /** Reports fixes, with the phone locked too, until `stopTracking`. */
  startTracking(onFix: (fix: Fix) => void): Promise<void>;
  stopTracking(): Promise<void>;
};

export type AudioRoute = 'earbuds' | 'speaker' | 'unknown';

export type SpeechPort = {
  /** Resolves when the line has ended, however it ended. */
  speak(text: string): Promise<void>;
  route(): Promise<AudioRoute>;
};

export type LockCard = { title: string; body: string };

export type LockCardPort = {
  /** Shows the card, or replaces the one shown. */
  show(card: LockCard): Promise<void>;
  hide(): Promise<void>;
};

export type NetworkType = 'wifi' | 'cellular' | 'none';

export type NetworkState = {
  type: NetworkType;
  hotspot: 'on' | 'off' | 'unknown';
  /** Where a camera reaches the phone: the hotspot's address, else the Wi-Fi address. */
  address: string | null;
};

export type NetworkPort = {
  state(): Promise<NetworkState>;
  onChange(listener: () => void): Unsubscribe;
};

export type PhonePort = {
  /** Whether this phone has the memory and processor that the models need. */
  canAnalyze(): boolean;
  /** True where only location tracking keeps a locked phone receiving (iOS). */
  needsTrackingWhenLocked: boolean;
  /** Asks the system to keep the app running while the phone is locked, or lets it sleep. */
  keepRunning(on: boolean): Promise<void>;
  /** Called when the app returns to the front; `suspended` says that its sockets may be dead. */
  onWake(listener: (wake: { suspended: boolean }) => void): Unsubscribe;
};

export type RandomPort = {
  uuid(): string;
  /** From a cryptographically secure source. */
  bytes(count: number): Uint8Array;
};
