import { createHash } from 'node:crypto';
import { existsSync, lstatSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import type { TextFile } from '@/exports/sidecars';

/** In the data folder: for each folder exported to, a line with each file's digest and path. */
const RECEIPTS = 'export-receipts';

const digest = (content: string | Buffer) => createHash('sha256').update(content).digest('hex');

function digestAt(file: string): string | null {
  return lstatSync(file, { throwIfNoEntry: false })?.isFile() ? digest(readFileSync(file)) : null;
}

function readReceipt(file: string): Map<string, string> {
  const lines = existsSync(file) ? readFileSync(file, 'utf8').matchAll(/^(\w+) (.+)$/gm) : [];
  return new Map([...lines].map(([, written = '', path = '']) => [path, written]));
}

/** False if something is there already. */
function create(file: string, text: string): boolean {
  try {
    writeFileSync(file, text, { flag: 'wx' });
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    // The next run would take what a full disk left of it for the user's own file.
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') rmSync(file, { force: true });
    throw error;
  }
}

/**
 * Brings a folder up to date. It replaces only files that are still exactly as an earlier export
 * wrote them, since any other may hold the user's edits, and gives the paths that it left alone.
 */
export function exportFolder(folder: string, files: TextFile[], dataDir: string): string[] {
  const receipt = join(dataDir, RECEIPTS, digest(folder));
  const wanted = new Map(files.map(({ path, text }) => [path, digest(text)]));

  for (const [path, written] of readReceipt(receipt)) {
    const file = join(folder, path);
    if (wanted.get(path) !== written && digestAt(file) === written) rmSync(file);
  }
  // First, so that a run which is cut short leaves no file that the next one does not know.
  mkdirSync(dirname(receipt), { recursive: true });
  writeFileSync(receipt, [...wanted].map(([path, written]) => `${written} ${path}\n`).join(''));

  for (const inside of new Set(['', ...files.map(({ path }) => dirname(path))])) {
    mkdirSync(join(folder, inside), { recursive: true });
  }
  return files.flatMap(({ path, text }) => {
    const file = join(folder, path);
    return create(file, text) || digestAt(file) === wanted.get(path) ? [] : file;
  });
}
