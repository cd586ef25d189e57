/** A failure that no screen waits on goes to the phone's own log, and nowhere else. */
export function logError(error: unknown): void {
  console.error(error);
}
