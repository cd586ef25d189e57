const DATE_TIME = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d):(\d\d):(\d\d)/;
const OFFSET = /^([+-])(\d\d?):?([0-5]\d)$/;
const MAX_OFFSET_MIN = 14 * 60;

/** The wall clock stays text, so the phone's own zone cannot move it. */
export function parseCameraTime(dateTime: string | null, subSeconds: string | null): string | null {
  const match = DATE_TIME.exec(dateTime ?? '');
  if (!match) return null;
  const [, year, month, day, hour, minute, second] = match;
  // The digits are a decimal fraction: "07" is 70 ms.
  const millis = (/^\d{1,3}/.exec(subSeconds ?? '')?.[0] ?? '').padEnd(3, '0');
  const time = `${year}-${month}-${day}T${hour}:${minute}:${second}.${millis}`;
  const exists = new Date(`${time}Z`).toJSON() === `${time}Z`;
  return exists && Number(year) >= 1900 ? time : null;
}

/** Minutes east of UTC, or null where no zone has that offset. */
export function zoneOrNull(minutes: number): number | null {
  return Math.abs(minutes) <= MAX_OFFSET_MIN && minutes % 15 === 0 ? minutes : null;
}

export function parseUtcOffset(text: string | null): number | null {
  const match = OFFSET.exec(text ?? '');
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3]);
  return zoneOrNull(match[1] === '-' && minutes > 0 ? -minutes : minutes);
}
