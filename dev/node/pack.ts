import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import {
  type InstalledPack,
  MANIFEST_NAME,
  manifestSchema,
  type PackBlob,
} from '@/models/manifest';

import { joinPack } from './joinPack';

export const STARTER_PACK_DIR = resolve(__dirname, '../starter-pack');
const JOINED_PACKS_DIR = resolve(__dirname, '../../node_modules/.cache/pinfeather-packs');

export function readManifest(folder: string) {
  try {
    return manifestSchema.parse(JSON.parse(readFileSync(join(folder, MANIFEST_NAME), 'utf8')));
  } catch (cause) {
    throw new Error(`${folder} is not a model pack: it has no valid ${MANIFEST_NAME}.`, { cause });
  }
}

/** A pack made for a file host holds its large files only as parts, so it runs from a joined copy. */
export function readPack(packDir: string, joinedPacksDir = JOINED_PACKS_DIR): InstalledPack {
  const folder = resolve(packDir);
  const manifest = readManifest(folder);
  const isThere = ({ name }: PackBlob) => existsSync(join(folder, name));
  if (manifest.files.every(isThere)) return { folder, manifest };

  const hosted = manifest.files.flatMap((file) => file.parts ?? file);
  const missing = hosted.find((blob) => !isThere(blob));
  if (missing) throw new Error(`The model pack in ${folder} lacks ${missing.name}.`);
  return joinPack({ folder, manifest }, joinedPacksDir);
}
