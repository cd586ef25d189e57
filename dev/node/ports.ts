import { randomBytes, randomUUID } from 'node:crypto';

import type { CorePorts } from '@/ports/core';
import type { Endpoint } from '@/ports/sockets';
import type { Position } from '@/types/geometry';

import { createStandIns, type StandInOptions, type StandIns } from '../standIns/standIns';
import { createNodeAssets } from './assets';
import { DATABASE_NAME } from './dataFolder';
import { createNodeFiles } from './files';
import { createNodeInference } from './inference';
import { LOOPBACK } from './loopback';
import { readPack } from './pack';
import { createNodePixels } from './pixels';
import { createNodeSockets } from './sockets';
import { createNodeSql } from './sql';

export type NodePortsOptions = StandInOptions & {
  /** App storage. It is made if it is missing. */
  dataDir: string;
  /** A model pack to use where it lies, with no download. */
  packDir?: string;
  fileHostUrl?: string | null;
  /** A free port on loopback, unless given. */
  ftp?: Partial<Endpoint>;
  /** For ONNX Runtime. */
  threads?: number;
  assumedPosition?: Position;
  onError?(error: unknown): void;
  /** Those of an earlier run, to start the app again on the same pretend phone. */
  standIns?: StandIns;
};

export function createNodePorts(options: NodePortsOptions): {
  ports: CorePorts;
  standIns: StandIns;
} {
  const pack = options.packDir === undefined ? undefined : readPack(options.packDir);
  const standIns = options.standIns ?? createStandIns(options);
  const { clock, location, speech, lockCard, network, phone } = standIns;
  const files = standIns.storage.wrap(createNodeFiles(options.dataDir));
  const ports: CorePorts = {
    sql: createNodeSql(files.nativePath(DATABASE_NAME)),
    openSql: async (path) => createNodeSql(path),
    files,
    assets: createNodeAssets(files),
    sockets: createNodeSockets(files),
    pixels: createNodePixels(files),
    inference: createNodeInference({ threads: options.threads }),
    clock,
    location,
    speech,
    lockCard,
    network,
    phone,
    random: { uuid: () => randomUUID(), bytes: (count) => new Uint8Array(randomBytes(count)) },
    ftp: { host: options.ftp?.host ?? LOOPBACK, port: options.ftp?.port ?? 0 },
    fileHostUrl: options.fileHostUrl ?? null,
    onError: options.onError ?? ((error) => console.error(error)),
    pack,
    assumedPosition: options.assumedPosition,
    wrapAnalyzer: standIns.analyzer.wrap,
  };
  return { ports, standIns };
}
