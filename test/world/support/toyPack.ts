import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Manifest, MANIFEST_NAME, type PackFile } from '@/models/manifest';

import { readManifest, STARTER_PACK_DIR } from '../../../dev/node/pack';
import { md5 } from '../../models/support/hostedPack';
import { scratchFolder } from '../../support/cleanups';

const TOY_DIR = join(__dirname, '../toy-pack');
const REPLACED_ROLES = ['finder', 'labels', 'species'];

/** A world pack laid out for a file host, with toy graphs that know four of the sample photos. */
export function writeToyPack(): string {
  const folder = scratchFolder();

  function write(name: string, content: Buffer) {
    writeFileSync(join(folder, name), content);
    return { name, bytes: content.length, md5: md5(content) };
  }

  function copy(from: string, file: PackFile): PackFile {
    const content = readFileSync(join(from, file.name));
    if (file.role !== 'embedder') return { ...file, ...write(file.name, content) };
    const halves = [content.subarray(0, file.bytes >> 1), content.subarray(file.bytes >> 1)];
    return { ...file, parts: halves.map((half, index) => write(`embedder-${index}.bin`, half)) };
  }

  const toy = readManifest(TOY_DIR);
  const shared = readManifest(STARTER_PACK_DIR)
    .files.filter(({ role }) => !REPLACED_ROLES.includes(role))
    .map((file) => copy(STARTER_PACK_DIR, file));
  const manifest: Manifest = {
    ...toy,
    files: [...shared, ...toy.files.map((file) => copy(TOY_DIR, file))],
  };
  writeFileSync(join(folder, MANIFEST_NAME), JSON.stringify(manifest));
  return folder;
}
