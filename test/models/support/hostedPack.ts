import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MANIFEST_NAME, type Manifest } from '@/models/manifest';

import { startFileHost } from '../../../dev/fileHost/fileHost';
import { afterTest, scratchFolder } from '../../support/cleanups';

const PART_BYTES = 20_000;

export const noise = (seed: string, outputLength: number) =>
  createHash('shake256', { outputLength }).update(seed).digest();

export const md5 = (content: Buffer | string) => createHash('md5').update(content).digest('hex');

/** The backbone is hosted in three parts. */
export const FILES = {
  'heads.onnx': noise('heads', 16_000),
  'backbone.onnx': noise('backbone', 50_000),
  'labels.json': noise('labels', 4_000),
};
export const PACK_BYTES = 70_000;

const describe = (name: string, content: Buffer) => ({
  name,
  bytes: content.length,
  md5: md5(content),
});

function partsOf(name: string, content: Buffer) {
  if (content.length <= PART_BYTES) return undefined;
  return Array.from({ length: Math.ceil(content.length / PART_BYTES) }, (_, n) =>
    describe(`${name}.${n}`, content.subarray(n * PART_BYTES, (n + 1) * PART_BYTES)),
  );
}

export function writePack(folder: string, version = 'v1', files = FILES): Manifest {
  const manifest = {
    version,
    speciesCount: 12,
    files: Object.entries(files).map(([name, content]) => {
      writeFileSync(join(folder, name), content);
      const parts = partsOf(name, content);
      return { ...describe(name, content), parts, role: name, licence: 'CC0', source: 'Noise' };
    }),
  };
  writeFileSync(join(folder, MANIFEST_NAME), JSON.stringify(manifest));
  return manifest;
}

/** A small pack on a file host that stops after the test. */
export async function hostPack(taxaDir?: string) {
  const packDir = scratchFolder();
  const manifest = writePack(packDir);
  const host = await startFileHost({ packDir, taxaDir });
  afterTest(host.close);

  /** What was asked for since the last call, other than the manifest. */
  const takeRequests = () =>
    host.requests
      .splice(0)
      .filter(({ name }) => name !== MANIFEST_NAME)
      .map(({ name, range }) => (range ? `${name} ${range}` : name));

  return { ...host, packDir, manifest, takeRequests };
}
