import { createCore, type RunningCore } from '@/core';

import { claimDataFolder } from '../node/dataFolder';
import { createNodePorts, type NodePortsOptions } from '../node/ports';

/** Runs the core for as long as `work` takes. The phone stands at the assumed position, if any. */
export async function withCore<Result>(
  options: NodePortsOptions,
  work: (running: RunningCore) => Promise<Result>,
): Promise<Result> {
  const { ports } = createNodePorts({
    ...options,
    location: { permission: 'granted', position: options.assumedPosition ?? null },
  });
  claimDataFolder(options.dataDir);
  const running = await createCore(ports);
  try {
    return await work(running);
  } finally {
    await running.close();
  }
}
