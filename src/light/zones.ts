import { MINUTE } from '@/utils/time';

const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

/** Minutes east of UTC. Hermes cannot name a zone's offset, so it is read off the zone's clock. */
export function offsetInZone(zone: string, at: number): number {
  const numbers = formatIn(zone).format(at).split(/\D+/).map(Number);
  const [month = 1, day, year = 0, hour = 0, minute] = numbers;
  // Midnight can be written as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
}
