import type { CorePorts } from '@/ports/core';
import { openServiceContext } from '@/serviceContext';

import { createNodePorts, type NodePortsOptions } from '../../../dev/node/ports';
import { afterTest, scratchFolder } from '../../support/cleanups';

export type ContextOptions = Partial<NodePortsOptions> & {
  adaptPorts?(ports: CorePorts): CorePorts;
};

/** Real SQLite and files for one service, without the cost of the whole core. */
export async function openContext(options: ContextOptions = {}) {
  const dataDir = options.dataDir ?? scratchFolder();
  const errors: unknown[] = [];
  const { ports, standIns } = createNodePorts({
    clock: { frozenAt: 0 },
    onError: (error) => errors.push(error),
    ...options,
    dataDir,
  });
  const { context, close } = await openServiceContext(options.adaptPorts?.(ports) ?? ports);
  afterTest(async () => {
    await close();
    expect(errors).toEqual([]);
  });
  return { context, close, standIns, dataDir, errors };
}
