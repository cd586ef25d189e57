export type Worker = {
  /** Says that there may be work. */
  wake(): void;
  /** Resolves when no work is left. */
  idle(): Promise<void>;
  /** Lets the present step end and takes no other. */
  stop(): Promise<void>;
};

/** Repeats `step` until it finds nothing to do. After a failure it rests until the next wake. */
export function createWorker(
  step: () => Promise<boolean>,
  onError: (error: unknown) => void,
): Worker {
  let running: Promise<void> | null = null;
  let woken = false;
  let stopped = false;

  async function run(): Promise<void> {
    while (woken && !stopped) {
      woken = false;
      const worked = await step().catch(onError);
      if (worked === true) woken = true;
    }
    running = null;
  }

  async function idle(): Promise<void> {
    while (running) await running;
  }

  return {
    wake() {
      if (stopped) return;
      woken = true;
      running ??= Promise.resolve().then(run);
    },
    idle,
    stop() {
      stopped = true;
      return idle();
    },
  };
}
