import { inspectFile } from '@/photos/inspectFile';
import type { Picked } from '@/ports/device';
import type { FileInfo, FilesPort } from '@/ports/files';
import { isClutter } from '@/rules/cardFiles';
import { formatByName } from '@/rules/fileNames';
import { MAX_IMPORT_ENTRIES } from '@/rules/storage';
import type { CardFile, FileFailure } from '@/types/import';

export type Listing = { photos: CardFile[]; skipped: number; failures: FileFailure[] };

/** Ends a loop of folders where the platform cannot say that two paths lead to one place. */
const MAX_DEPTH = 32;

/**
 * The photos among the picked files and folders; null when there are too many entries. Only a file
 * whose name is no photo's is opened, to see whether its bytes are.
 */
export async function listPicked(files: FilesPort, picked: Picked[]): Promise<Listing | null> {
  const listing: Listing = { photos: [], skipped: 0, failures: [] };
  const visited = new Set<string>();
  const isOverLimit = () => visited.size > MAX_IMPORT_ENTRIES;

  async function open(entry: FileInfo, names: string[], temporary: boolean): Promise<void> {
    const { name, path, size } = entry;
    if (entry.isFolder) {
      if (names.length > MAX_DEPTH) throw new Error(`${name} lies too deep.`);
      for (const inner of await files.list(path)) await visit(inner, names, temporary);
      return;
    }
    const format = formatByName(name) ?? (await inspectFile(files, entry))?.format;
    const relativePath = names.join('/');
    if (format) listing.photos.push({ name, relativePath, path, size, format, temporary });
    else listing.skipped += 1;
  }

  async function visit(entry: FileInfo, above: string[], temporary: boolean): Promise<void> {
    const place = entry.realPath ?? entry.path;
    if (visited.has(place) || isOverLimit()) return;
    visited.add(place);
    const isPickedFolder = entry.isFolder && above.length === 0;
    if (!isPickedFolder && isClutter(entry)) {
      listing.skipped += 1;
      return;
    }
    const names = [...above, entry.name];
    await open(entry, names, temporary).catch(() =>
      listing.failures.push({ relativePath: names.join('/'), error: 'cannotOpen' }),
    );
  }

  for (const { path, name, temporary } of picked) {
    const entry = await files.stat(path).catch(() => null);
    if (entry) await visit({ ...entry, name }, [], temporary);
    else listing.failures.push({ relativePath: name, error: 'cannotOpen' });
  }
  return isOverLimit() ? null : listing;
}
