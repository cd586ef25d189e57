import { dateOf, fromWallClock, toWallClock } from '@/utils/time';

const pad = (digits: string | number) => String(digits).padStart(2, '0');

/** `2026-05-09`, from a date with its year first: any other order reads two ways. */
export function readDate(typed: string): string | null {
  const [, year, month = '', day = ''] =
    /^(19[7-9]\d|20\d\d)\D+(\d\d?)\D+(\d\d?)$/.exec(typed.trim()) ?? [];
  const date = `${year}-${pad(month)}-${pad(day)}`;
  const at = fromWallClock(`${date}T00:00`, 0);
  return year && !Number.isNaN(at) && dateOf(toWallClock(at, 0)) === date ? date : null;
}

/** `19:05:00`, from `19:05`, `19.05.00` or `7:05 pm`. */
export function readTime(typed: string): string | null {
  const [, hours, minutes, seconds = '00', half] =
    /^(\d\d?)\D([0-5]\d)(?:\D([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/.exec(typed.trim().toLowerCase()) ??
    [];
  if (!hours || Number(hours) > (half ? 12 : 23)) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : hours;
  return `${pad(hour)}:${minutes}:${seconds}`;
}
