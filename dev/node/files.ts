import { createHash } from 'node:crypto';
import {
  closeSync,
  constants,
  createReadStream,
  fstatSync,
  fsync,
  mkdirSync,
  openSync,
  read,
  renameSync,
  statfsSync,
} from 'node:fs';
import * as fs from 'node:fs/promises';
import { basename, dirname, isAbsolute, join, posix, resolve } from 'node:path';
import { promisify } from 'node:util';

import type { FileInfo, FilesPort } from '@/ports/files';

import { download } from './download';

const HASH_CHUNK_BYTES = 1 << 20;
const OWNER_READS_AND_WRITES = 0o644;
const NOTHING_THERE = ['ENOENT', 'ENOTDIR', 'ELOOP'];
const onWindows = process.platform === 'win32';
const readAt = promisify(read);

/**
 * Only the wait for the disk goes to the thread pool: while analysis keeps the cores busy, each
 * trip there takes far longer than the call itself.
 */
async function flush(path: string): Promise<void> {
  const file = openSync(path, onWindows ? 'r+' : 'r');
  await promisify(fsync)(file).finally(() => closeSync(file));
}

/** App storage is the folder `root`. */
export function createNodeFiles(root: string): FilesPort {
  const storage = resolve(root);
  mkdirSync(storage, { recursive: true });
  const nativePath = (path: string) => resolve(storage, path);

  function writable(path: string): string {
    mkdirSync(dirname(nativePath(path)), { recursive: true });
    return nativePath(path);
  }

  async function stat(path: string): Promise<FileInfo | null> {
    try {
      const found = await fs.stat(nativePath(path));
      const isFolder = found.isDirectory();
      return {
        name: basename(nativePath(path)),
        path,
        isFolder,
        size: isFolder ? 0 : found.size,
        modifiedAt: Math.round(found.mtimeMs),
        ...(isFolder && { realPath: await fs.realpath(nativePath(path)) }),
      };
    } catch (error) {
      if (NOTHING_THERE.includes((error as NodeJS.ErrnoException).code ?? '')) return null;
      throw error;
    }
  }

  return {
    nativePath,
    stat,
    async list(folder) {
      const inFolder = isAbsolute(folder) ? join : posix.join;
      const names = (await fs.readdir(nativePath(folder))).sort();
      const entries = await Promise.all(names.map((name) => stat(inFolder(folder, name))));
      return entries.filter((entry) => entry !== null);
    },
    // One turn of the event loop, since any turn may have to wait for a model.
    async read(path, { offset, length }) {
      const file = openSync(nativePath(path), 'r');
      try {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, fstatSync(file).size - offset)));
        const { bytesRead } = await readAt(file, bytes, 0, bytes.length, offset);
        return bytesRead === bytes.length ? bytes : bytes.slice(0, bytesRead);
      } finally {
        closeSync(file);
      }
    },
    readText: (path) => fs.readFile(nativePath(path), 'utf8'),
    write: async (path, content) => fs.writeFile(writable(path), content),
    append: async (path, content) => fs.appendFile(writable(path), content),
    async copy(from, to) {
      await fs.copyFile(nativePath(from), writable(to), constants.COPYFILE_FICLONE);
      // A copy keeps the mode of its source, and a locked card's files are read-only.
      await fs.chmod(nativePath(to), OWNER_READS_AND_WRITES);
    },
    async move(from, to) {
      const target = nativePath(to);
      await flush(nativePath(from));
      const firstNewFolder = mkdirSync(dirname(target), { recursive: true });
      renameSync(nativePath(from), target);
      // Windows cannot flush a folder. Elsewhere each new name lives in the folder above it.
      if (onWindows) return;
      const top = firstNewFolder ?? target;
      const folders: string[] = [];
      for (let entry = target; entry.length >= top.length; entry = dirname(entry)) {
        folders.push(dirname(entry));
      }
      await Promise.all(folders.map(flush));
    },
    remove: (path) => fs.rm(nativePath(path), { recursive: true, force: true }),
    async md5(path) {
      const hash = createHash('md5');
      const chunks = createReadStream(nativePath(path), { highWaterMark: HASH_CHUNK_BYTES });
      for await (const chunk of chunks) hash.update(chunk as Buffer);
      return hash.digest('hex');
    },
    async freeBytes() {
      const { bavail, bsize } = statfsSync(storage);
      return bavail * bsize;
    },
    download: async (url, to, options) => download(url, writable(to), options),
  };
}
