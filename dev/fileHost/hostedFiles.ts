import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { MANIFEST_NAME } from '@/models/manifest';
import { EDITION_NAME, LIST_NAME } from '@/taxa/taxonList';

import { readManifest } from '../node/pack';

/** A stretch of a file on disk. */
export type HostedFile = { path: string; offset: number; bytes: number };

/** All that the host serves, by name: what the manifest lists and the taxon list, nothing else. */
export function hostedFiles(packDir: string, taxaDir: string): Map<string, HostedFile> {
  const hosted = new Map<string, HostedFile>();

  function addWhole(folder: string, name: string): void {
    const path = join(folder, name);
    if (existsSync(path)) hosted.set(name, { path, offset: 0, bytes: statSync(path).size });
  }

  addWhole(taxaDir, EDITION_NAME);
  addWhole(taxaDir, LIST_NAME);
  addWhole(packDir, MANIFEST_NAME);
  for (const { name, parts } of readManifest(packDir).files) {
    if (!parts) addWhole(packDir, name);
    const path = join(packDir, name);
    let offset = 0;
    for (const part of parts ?? []) {
      // A pack that runs on this computer holds the whole file; one made to publish, its parts.
      if (existsSync(path)) hosted.set(part.name, { path, offset, bytes: part.bytes });
      else addWhole(packDir, part.name);
      offset += part.bytes;
    }
  }
  return hosted;
}
