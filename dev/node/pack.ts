import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { type InstalledPack, MANIFEST_NAME, manifestSchema } from '@/models/manifest';

export const STARTER_PACK_DIR = resolve(__dirname, '../starter-pack');

export function readManifest(folder: string) {
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(join(folder, MANIFEST_NAME), 'utf8')));
  } catch (cause) {
    throw new Error(`${folder} is not a model pack: it has no valid ${MANIFEST_NAME}.`, { cause });
  }
}

export function readPack(packDir: string): InstalledPack {
  const folder = resolve(packDir);
  const manifest = readManifest(folder);
  const missing = manifest.files.find(({ name }) => !existsSync(join(folder, name)));
  if (missing) throw new Error(`The model pack in ${folder} lacks ${missing.name}.`);
  return { folder, manifest };
}
