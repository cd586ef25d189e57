export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

const SLICE_MS = 20;

/**
 * The core shares its thread with the screens, and a port that answers at once lets no touch
 * through. Long work awaits the returned function between its steps.
 */
export function createBreather(): () => Promise<void> | undefined {
  let due = performance.now() + SLICE_MS;
  async function rest(): Promise<void> {
    await pause(0);
    due = performance.now() + SLICE_MS;
  }
  return () => (performance.now() < due ? undefined : rest());
}
