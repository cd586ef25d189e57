import { statSync } from 'node:fs';

import type { Position } from '@/types/geometry';

import { STARTER_PACK_DIR } from '../node/pack';
import { UsageError, userPath } from './command';

export type Verb = {
  name: string;
  /** Its own arguments. */
  usage: string;
  does: string;
  /** May give an exit code. */
  run(args: string[]): Promise<number | void>;
};

/** Every verb takes these. */
export const FOLDER_OPTIONS = { data: { type: 'string' }, pack: { type: 'string' } } as const;

/** The folder need not exist yet. */
export function parseFolder(option: string, typed: string): string {
  const path = userPath(typed);
  if (statSync(path, { throwIfNoEntry: false })?.isDirectory() === false) {
    throw new UsageError(`${option} needs a folder, and ${path} is a file.`);
  }
  return path;
}

export function parseFolders({ data, pack }: { data?: string; pack?: string }) {
  if (!data) throw new UsageError('Say where the photos are kept, with --data DIR.');
  const dataDir = parseFolder('--data', data);
  return { dataDir, packDir: pack === undefined ? STARTER_PACK_DIR : userPath(pack) };
}

export function parsePosition(text: string | undefined): Position | undefined {
  if (text === undefined) return undefined;
  const [, ...parts] = /^\s*([-+]?[\d.]+)\s*,\s*([-+]?[\d.]+)\s*$/.exec(text) ?? [];
  const [lat = NaN, lon = NaN] = parts.map(Number);
  if (Math.abs(lat) <= 90 && Math.abs(lon) <= 180) return { lat, lon };
  throw new UsageError(`--at needs a latitude and longitude such as 52.24,1.62, not "${text}".`);
}
