import type { FilesPort } from '@/ports/files';
import { sumOf } from '@/utils/numbers';
import { createBreather } from '@/utils/pause';

import { isIntact, sizeOf } from './fileChecks';
import { FetchError, type HostClient } from './hostClient';
import type { InstalledPack, PackBlob, PackFile } from './manifest';
import type { Progress } from './modelStatus';

/** Parts are joined through memory this much at a time. */
const SLICE_BYTES = 4 << 20;

export const totalBytes = (blobs: PackBlob[]) => sumOf(blobs, ({ bytes }) => bytes);

// No name in a manifest starts with a dot, so these folders clash with no file.
const incomingFolder = (pack: InstalledPack) => `${pack.folder}/.incoming`;
const joinedPath = (pack: InstalledPack, file: PackFile) =>
  `${incomingFolder(pack)}/.joined/${file.name}`;

/** The parts that a joined file of `joined` bytes still needs, each with its place in the file. */
function partsLeft({ parts = [] }: PackFile, joined: number) {
  return parts
    .map((part, index) => ({ part, start: totalBytes(parts.slice(0, index)) }))
    .filter(({ part, start }) => start + part.bytes > joined);
}

async function bytesKept(files: FilesPort, pack: InstalledPack, file: PackFile): Promise<number> {
  if ((await sizeOf(files, `${pack.folder}/${file.name}`)) === file.bytes) return file.bytes;
  const [next] = partsLeft(file, await sizeOf(files, joinedPath(pack, file)));
  if (file.parts && !next) return file.bytes;
  const { part, start } = next ?? { part: file, start: 0 };
  return start + Math.min(part.bytes, await sizeOf(files, `${incomingFolder(pack)}/${part.name}`));
}

/** How much of the pack is on the phone, going by the sizes of its files. */
export async function progressOnDisk(files: FilesPort, pack: InstalledPack) {
  let doneBytes = 0;
  for (const file of pack.manifest.files) doneBytes += await bytesKept(files, pack, file);
  return { doneBytes, totalBytes: totalBytes(pack.manifest.files) };
}

type PackFetch = {
  files: FilesPort;
  host: HostClient;
  pack: InstalledPack;
  /** Its files are copied where they have not changed. */
  previous: InstalledPack | null;
  onProgress(progress: Progress): void;
};

/** Appends each part as soon as it has come, so a file needs only one part's worth of extra room. */
async function joinParts(
  { files, host, pack }: PackFetch,
  file: PackFile,
  onProgress: (bytes: number) => void,
) {
  const path = joinedPath(pack, file);
  const joined = await sizeOf(files, path);
  const breathe = createBreather();
  for (const { part, start } of partsLeft(file, joined)) {
    const partPath = await host.fetchBlob(part, incomingFolder(pack), (bytes) =>
      onProgress(start + bytes),
    );
    for (let offset = Math.max(0, joined - start); offset < part.bytes; offset += SLICE_BYTES) {
      await files.append(path, await files.read(partPath, { offset, length: SLICE_BYTES }));
      await breathe();
    }
    await files.remove(partPath);
  }
  if (await isIntact(files, path, file)) return path;
  await files.remove(path);
  onProgress(0);
  throw new FetchError('damaged');
}

async function copyUnchanged({ files, pack, previous }: PackFetch, file: PackFile) {
  const same = previous?.manifest.files.find(({ md5 }) => md5 === file.md5);
  if (!previous || !same) return null;
  const from = `${previous.folder}/${same.name}`;
  if (!(await isIntact(files, from, file))) return null;
  const path = `${incomingFolder(pack)}/${file.name}`;
  await files.remove(path);
  await files.copy(from, path);
  return path;
}

/** Fills the pack's folder, one file at a time. A file gets its name only when it is intact. */
export async function fetchPackFiles(job: PackFetch): Promise<void> {
  const { files, host, pack } = job;
  const partSizes = pack.manifest.files.flatMap(({ parts = [] }) =>
    parts.map(({ bytes }) => bytes),
  );
  let progress = await progressOnDisk(files, pack);
  job.onProgress(progress);

  for (const file of pack.manifest.files) {
    const path = `${pack.folder}/${file.name}`;
    if (await isIntact(files, path, file)) continue;
    await host.needRoom(progress.totalBytes - progress.doneBytes + Math.max(0, ...partSizes));

    const ofOtherFiles = progress.doneBytes - (await bytesKept(files, pack, file));
    const report = (bytes: number) => {
      progress = { ...progress, doneBytes: ofOtherFiles + bytes };
      job.onProgress(progress);
    };
    const intact =
      (await copyUnchanged(job, file)) ??
      (file.parts
        ? await joinParts(job, file, report)
        : await host.fetchBlob(file, incomingFolder(pack), report));
    await files.move(intact, path);
    report(file.bytes);
  }
  await files.remove(incomingFolder(pack));
}
