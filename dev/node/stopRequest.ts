const PARENT_CHECK_MS = 500;

/**
 * Resolves with the signal when the user or the system asks this process to stop, and keeps the
 * process alive until then. npm's shell does not always pass signals on, so losing the parent
 * counts as a hang-up.
 */
export function stopRequest(): Promise<NodeJS.Signals> {
  const parent = process.ppid;
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, resolve);
    setInterval(() => process.ppid !== parent && resolve('SIGHUP'), PARENT_CHECK_MS);
  });
}
