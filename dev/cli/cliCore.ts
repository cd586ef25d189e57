import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { RunningCore } from '@/core';
import { openDatabase, type Db } from '@/db/database';
import { findOldestUpload } from '@/db/uploads';

import { claimDataFolder, DATABASE_NAME, tryClaimDataFolder } from '../node/dataFolder';
import type { NodePortsOptions } from '../node/ports';
import { createNodeSql } from '../node/sql';

/** Runs the core for as long as `work` takes. The phone stands at the assumed position, if any. */
export async function withCore<Result>(
  options: NodePortsOptions,
  work: (running: RunningCore) => Promise<Result>,
): Promise<Result> {
  // Loaded only now, because the verbs that just read would spend half their time on it.
  const { createCore }: typeof import('@/core') = module.require('@/core');
  const { createNodePorts }: typeof import('../node/ports') = module.require('../node/ports');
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

/** Reads the database itself, if there is one, and so can run beside a `serve` on the same folder. */
export async function withLibrary(dataDir: string, read: (db: Db) => Promise<void>): Promise<void> {
  const path = join(dataDir, DATABASE_NAME);
  if (!existsSync(dataDir)) throw new Error(`There is no folder at ${dataDir}.`);
  if (!existsSync(path)) return;

  const { db, close } = await openDatabase(createNodeSql(path));
  // A kill can leave uploads that were acknowledged and are not yet photos. The core files them.
  if ((await findOldestUpload(db)) && tryClaimDataFolder(dataDir)) {
    await withCore({ dataDir }, ({ idle }) => idle());
  }
  await read(db).finally(close);
}
