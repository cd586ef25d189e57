export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A wall-clock reading (`2026-05-01T07:12:03.450`) in a zone, as UTC milliseconds. */
export function fromWallClock(wallClock: string, utcOffsetMin: number): number {
  return Date.parse(`${wallClock}Z`) - utcOffsetMin * MINUTE;
}

/** What a clock in that zone shows at that moment: `2026-05-01T07:12:03.450`. */
export function toWallClock(at: number, utcOffsetMin: number): string {
  return new Date(at + utcOffsetMin * MINUTE).toISOString().slice(0, -1);
}

export const dateOf = (wallClock: string) => wallClock.slice(0, 10);

/** UTC milliseconds, both ends included. */
export type Span = { from: number; to: number };

export function widened({ from, to }: Span, byMs: number): Span {
  return { from: from - byMs, to: to + byMs };
}
