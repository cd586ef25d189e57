export type Worker = {
  /** Says that there may be work. */
  wake(): void;
  /** Resolves when no work is left. */
  idle(): Promise<void>;
  /** Runs `work` once the present step has ended, and takes no other step until it is done. */
  hold<Result>(work: () => Promise<Result>): Promise<Result>;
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
  let holds = 0;

  async function run(): Promise<void> {
    while (woken && !stopped && holds === 0) {
      woken = false;
      const worked = await step().catch(onError);
      if (worked === true) woken = true;
    }
    running = null;
  }

  async function idle(): Promise<void> {
    while (running) await running;
  }

  function wake(): void {
    if (stopped) return;
    woken = true;
    running ??= Promise.resolve().then(run);
  }

  return {
    wake,
    idle,
    async hold(work) {
      holds += 1;
      try {
        await idle();
        return await work();
      } finally {
        holds -= 1;
        wake();
      }
    },
    stop() {
      stopped = true;
      return idle();
    },
  };
}
