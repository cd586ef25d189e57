import { MINUTE } from '@/utils/time';

/** A phone's own table may lack a newer zone, so an older one with the same clock is read. */
const OLDER_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** The zones at sea, which iOS does not list. They count hours westwards. */
const AT_SEA = /^Etc\/(?:GMT|UTC)([+-]\d+)?$/;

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
  const atSea = AT_SEA.exec(zone);
  if (atSea) return 0 - 60 * Number(atSea[1] ?? 0);
  const numbers = formatIn(OLDER_ZONES[zone] ?? zone)
    .format(at)
    .split(/\D+/)
    .map(Number);
  const [month = 1, day, year = 0, hour = 0, minute] = numbers;
  // Midnight can be written as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
}
