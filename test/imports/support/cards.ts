import { existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { CorePorts } from '@/ports/core';
import type { Picked } from '@/ports/device';
import type { ImportOptions } from '@/types/import';
import { SECOND, toWallClock } from '@/utils/time';

import { noiseJpeg } from '../../reader/pictures';
import { cameraJpeg } from '../../support/cameraFiles/jpeg';
import { cameraRaw } from '../../support/cameraFiles/raw';
import { afterTest, scratchFolder } from '../../support/cleanups';
import { MORNING, type TestCore } from '../../support/testCore';

export type CardContent = Record<string, Uint8Array | string>;

export const JPEG_WIDTH = 96;
export const PREVIEW_WIDTH = 48;

const pictures = Promise.all([noiseJpeg(JPEG_WIDTH, 64), noiseJpeg(PREVIEW_WIDTH, 32)]);

/** The two files that a camera writes of one shot. */
export async function exposure(takenAt = MORNING) {
  const [full, preview] = await pictures;
  const shot = { maker: 'nikon', time: toWallClock(takenAt, 0), zone: '+00:00' } as const;
  return { jpeg: cameraJpeg(full, shot), raw: cameraRaw('nef', preview, shot) };
}

/** JPEGs named DSC_1000 and on, ten seconds apart. */
export async function series(count: number, folder = 'DCIM/100NIKON/'): Promise<CardContent> {
  const content: CardContent = {};
  for (let index = 0; index < count; index += 1) {
    const { jpeg } = await exposure(MORNING + index * 10 * SECOND);
    content[`${folder}DSC_${1000 + index}.JPG`] = jpeg;
  }
  return content;
}

export function writeCard(content: CardContent, card = join(scratchFolder(), 'NIKON Z 8')): string {
  for (const [path, bytes] of Object.entries(content)) {
    mkdirSync(dirname(join(card, path)), { recursive: true });
    writeFileSync(join(card, path), bytes);
  }
  return card;
}

export const picked = (path: string, temporary = false): Picked[] => [
  { path, name: basename(path), temporary },
];

export function filesUnder(folder: string): string[] {
  if (!existsSync(folder)) return [];
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  return paths.filter((path) => statSync(join(folder, path)).isFile()).sort();
}

export const storedFiles = ({ dataDir }: TestCore) =>
  ['photos', 'incoming'].flatMap((folder) => filesUnder(join(dataDir, folder)));

export async function scanCard({ core }: TestCore, card: string, temporary = false) {
  return (await core.imports.scan('cardReader', { picked: picked(card, temporary) }))!;
}

export async function startImport(
  app: TestCore,
  card: string,
  options: Partial<ImportOptions> = {},
) {
  const { id } = await scanCard(app, card);
  await app.core.imports.start(id, { pairs: 'both', previewsOnly: false, ...options });
  return id;
}

/** The job, what became of its files and why any failed, once the core has come to rest. */
export async function outcomeOf({ core, idle }: TestCore, id: string) {
  await idle();
  const job = (await core.imports.get(id))!;
  const failures = await core.imports.failures(id, { offset: 0, limit: job.total });
  return { ...job, ...(await core.imports.result(id))!, failures };
}

export async function importCard(app: TestCore, card: string, options?: Partial<ImportOptions>) {
  return outcomeOf(app, await startImport(app, card, options));
}

/** Lets a test act just before a file of that name is copied from the card. */
export function beforeCopying(name: string, act: (to: string) => unknown) {
  return (ports: CorePorts): CorePorts => ({
    ...ports,
    files: {
      ...ports.files,
      async copy(from, to) {
        if (from.endsWith(name)) await act(ports.files.nativePath(to));
        await ports.files.copy(from, to);
      },
    },
  });
}

/** A slow card: the copy of that file waits until it is released. */
export function stallAt(name: string) {
  let [arrive, release] = [() => {}, () => {}];
  const reached = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  const adaptPorts = beforeCopying(name, () => {
    afterTest(release);
    arrive();
    return released;
  });
  return { adaptPorts, reached, release };
}
