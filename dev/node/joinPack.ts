import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type InstalledPack, MANIFEST_NAME, type PackFile } from '@/models/manifest';

const md5Of = (content: Buffer | string) => createHash('md5').update(content).digest('hex');

/** A file gets its name only when it is whole, so a run that is killed leaves nothing wrong. */
function writeOnce(path: string, content: () => Buffer | string): void {
  if (existsSync(path)) return;
  const unfinished = `${path}.${process.pid}`;
  writeFileSync(unfinished, content());
  renameSync(unfinished, path);
}

function readWhole(folder: string, file: PackFile): Buffer {
  const pieces = (file.parts ?? [file]).map(({ name }) => readFileSync(join(folder, name)));
  const content = Buffer.concat(pieces);
  if (md5Of(content) !== file.md5) throw new Error(`${file.name} in ${folder} is damaged.`);
  return content;
}

/** Makes a copy of the pack with every file whole, unless an earlier run has. */
export function joinPack({ folder, manifest }: InstalledPack, into: string): InstalledPack {
  const manifestText = JSON.stringify(manifest);
  const copy = join(into, md5Of(manifestText));
  mkdirSync(copy, { recursive: true });
  for (const file of manifest.files) {
    writeOnce(join(copy, file.name), () => readWhole(folder, file));
  }
  writeOnce(join(copy, MANIFEST_NAME), () => manifestText);
  return { folder: copy, manifest };
}
