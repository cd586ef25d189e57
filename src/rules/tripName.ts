export const TRIP_NAME_LENGTH = 80;

/** One line of limited length. Empty means that the trip goes by the time it started. */
export function tidyTripName(typed: string): string {
  return [...typed.replace(/\s+/g, ' ').trim()].slice(0, TRIP_NAME_LENGTH).join('');
}
