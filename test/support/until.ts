import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 45_000;

/** Waits for something that sends no event of its own. */
export async function until(condition: () => unknown): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await pause(5);
  }
}
