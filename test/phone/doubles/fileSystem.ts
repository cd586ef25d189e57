import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';

import { createDownloadTask } from './downloadTask';
import type { System } from './system';

const md5Of = (path: string) => createHash('md5').update(fs.readFileSync(path)).digest('hex');

/** After FileSystemLegacyModule.swift and .kt. */
export function createLegacyFileSystem({ pathOf, documents }: System) {
  return {
    async getInfoAsync(uri: string, options: { md5?: boolean }) {
      const path = pathOf(uri);
      if (!path.startsWith(documents)) throw new Error(`Location '${uri}' isn't readable.`);
      const exists = fs.existsSync(path);
      return { exists, ...(exists && options.md5 && { md5: md5Of(path) }) };
    },
  };
}

/** expo-file-system's native module on node:fs, after its FileSystem*.swift and FileSystem*.kt. */
export function createFileSystem(system: System) {
  const { android, pathOf, uriOf } = system;

  class Entry {
    constructor(protected location: string) {}
    validatePath(): void {
      if (!android && !this.location.startsWith('file:')) throw new Error('wrong type');
    }
    protected get path() {
      return pathOf(this.location);
    }
    protected get stats() {
      return fs.existsSync(this.path) ? fs.statSync(this.path) : undefined;
    }
    delete(): void {
      fs.rmSync(this.path, { recursive: true });
    }
    private checkedTarget({ path }: Entry): string {
      if (fs.existsSync(path)) throw new Error('Destination already exists');
      if (!fs.existsSync(dirname(path))) throw new Error('The destination path does not exist');
      return path;
    }
    async copy(to: Entry): Promise<void> {
      fs.cpSync(this.path, this.checkedTarget(to), { recursive: true });
    }
    async move(to: Entry): Promise<void> {
      fs.renameSync(this.path, this.checkedTarget(to));
      this.location = to.location;
    }
  }

  class FileSystemFile extends Entry {
    get uri() {
      return this.location.replace(/\/$/, '');
    }
    get exists() {
      return this.stats?.isFile() ?? false;
    }
    get size() {
      return this.stats?.size ?? null;
    }
    get lastModified() {
      return this.stats ? Math.floor(this.stats.mtimeMs) : null;
    }
    get md5() {
      return this.exists ? md5Of(this.path) : null;
    }
    create(): void {
      fs.writeFileSync(this.path, '', { flag: 'wx' });
    }
    write(content: string | Uint8Array, options: { encoding?: 'base64'; append?: boolean } = {}) {
      fs.writeFileSync(this.path, content, { ...options, flag: options.append ? 'a' : 'w' });
    }
    async text() {
      return fs.readFileSync(this.path, 'utf8');
    }
    open(mode = 'rw') {
      if (mode !== 'r' && this.path.startsWith(system.card)) throw new Error('The card is locked');
      if (!android && !this.exists) throw new Error('The file does not exist');
      const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'a+');
      return {
        offset: 0,
        readBytes(length: number) {
          const bytes = new Uint8Array(length);
          return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
        },
        writeBytes: (bytes: Uint8Array) => void fs.writeSync(descriptor, bytes),
        close: () => fs.closeSync(descriptor),
      };
    }
  }

  class FileSystemDirectory extends Entry {
    get uri() {
      return this.location.replace(/\/?$/, '/');
    }
    get exists() {
      return this.stats?.isDirectory() ?? false;
    }
    create(options: { intermediates?: boolean; idempotent?: boolean } = {}): void {
      if (this.exists && !options.idempotent) throw new Error('it already exists');
      fs.mkdirSync(this.path, { recursive: options.intermediates });
    }
    listAsRecords() {
      if (android && !this.exists) return [];
      // Neither system promises an order.
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => ({
          isDirectory: entry.isDirectory(),
          uri: uriOf(join(this.path, entry.name)),
        }))
        .reverse();
    }
  }

  return {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemDownloadTask: createDownloadTask(system),
    documentDirectory: `${uriOf(system.documents)}/`,
    cacheDirectory: `${uriOf(system.cache)}/`,
    availableDiskSpace: 50e9,
    /** The folder that the user picks next; null cancels. */
    picked: null as string | null,
    async pickDirectoryAsync() {
      if (this.picked) return new FileSystemDirectory(uriOf(this.picked));
      throw new Error(`${android ? 'The file picker' : 'File picking'} was cancelled by the user`);
    },
  };
}
