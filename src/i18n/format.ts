import { MINUTE } from '@/utils/time';

// The copy is English, so the phone's own conventions apply only where they are English too.
const phoneLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
const LOCALE = phoneLocale.startsWith('en') ? phoneLocale : 'en-GB';

const number = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });

function atOffset(options: Intl.DateTimeFormatOptions) {
  const formatter = new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' });
  return (at: number, utcOffsetMin: number) => formatter.format(at + utcOffsetMin * MINUTE);
}

/** 7:12 AM */
export const formatTime = atOffset({ hour: 'numeric', minute: '2-digit' });
/** 7:12:03 AM */
export const formatExactTime = atOffset({ hour: 'numeric', minute: '2-digit', second: '2-digit' });
/** May 1, 2026 */
export const formatDate = atOffset({ day: 'numeric', month: 'short', year: 'numeric' });
/** Friday */
export const formatWeekday = atOffset({ weekday: 'long' });

export function formatDateTime(at: number, utcOffsetMin: number): string {
  return `${formatDate(at, utcOffsetMin)}, ${formatTime(at, utcOffsetMin)}`;
}

export function formatCount(count: number): string {
  return number.format(count);
}

/** Rounds down, so that 100% means finished. */
export function formatPercent(fraction: number): string {
  return `${Math.floor(fraction * 100 + 1e-9)}%`;
}

/** 2 h 5 min */
export function formatDuration(ms: number): string {
  const total = Math.max(0, Math.floor(ms / MINUTE));
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatCount(hours)} h` : `${formatCount(hours)} h ${minutes} min`;
}

/** In thousands, as phones count storage: 950 MB, 1.2 GB. */
export function formatBytes(bytes: number): string {
  let size = bytes;
  let unit = 'B';
  for (const larger of ['KB', 'MB', 'GB', 'TB']) {
    if (Math.round(size) < 1000) break;
    size /= 1000;
    unit = larger;
  }
  return `${number.format(size < 10 ? size : Math.round(size))} ${unit}`;
}

/** As a camera shows it: 1/2000, 0.5. */
export function formatShutterValue(seconds: number): string {
  return seconds < 0.3 ? `1/${Math.round(1 / seconds)}` : number.format(seconds);
}

/** 1/2000 s */
export function formatShutter(seconds: number): string {
  return `${formatShutterValue(seconds)} s`;
}

/** Words that stay on one line, except after a comma. */
export function unbroken(words: string): string {
  return words.replace(/([^,]) /g, '$1\u00a0');
}

export const FACT_GAP = ' · ';

/** One line of the facts that are known: "7:12 AM · 1/2000 s". */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(FACT_GAP);
}
