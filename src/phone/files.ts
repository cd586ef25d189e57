import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { getInfoAsync } from 'expo-file-system/legacy';

import type { FileInfo, FilesPort } from '@/ports/files';

import { phoneExtras } from '../../modules/phone-extras';
import { download } from './download';
import { nameOf, nativePath, uriOf, writableFile } from './storage';

type Entry = File | Directory;

const HASHED_AT_ONCE_BYTES = 4 << 20;

function find(path: string): Entry | null {
  const file = new File(uriOf(path));
  if (file.exists) return file;
  const folder = new Directory(uriOf(path));
  return folder.exists ? folder : null;
}

/** A folder's `size` would walk all that it holds. */
function describe(entry: Entry, path: string): FileInfo {
  const isFile = entry instanceof File;
  return {
    name: nameOf(entry),
    path,
    isFolder: !isFile,
    size: isFile ? entry.size : 0,
    modifiedAt: (isFile && entry.lastModified) || null,
  };
}

async function listUnsorted(path: string): Promise<FileInfo[]> {
  const folder = new Directory(uriOf(path));
  // Android lists a missing folder as empty.
  if (!folder.exists) throw new Error(`There is no folder at ${path}.`);
  // The library blocks on several queries a file, and knows a camera's files only by number.
  if (path.startsWith('content:') && phoneExtras?.listDocuments) {
    return phoneExtras.listDocuments(path);
  }
  const pathOf = (entry: Entry) =>
    Paths.isAbsolute(path) ? entry.uri : [path, entry.name].filter(Boolean).join('/');
  return folder.list().map((entry) => describe(entry, pathOf(entry)));
}

/** Android may collect a picked file's descriptor under an open handle, so none is kept open. */
function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

async function relocate(how: 'copy' | 'move', from: string, to: string): Promise<void> {
  // Looked for first, since the target is removed to make room.
  const source = find(from);
  if (!source) throw new Error(`There is no file at ${from}.`);
  if (uriOf(from) === uriOf(to)) return;
  find(to)?.delete();
  const target = writableFile(to);
  await source[how](source instanceof File ? target : new Directory(target.uri));
}

/**
 * `File.md5` holds up JavaScript, for seconds on a model file. The older API hashes on a thread of
 * its own, but reads only app storage, and on iOS takes the whole file into memory.
 */
async function md5Of(path: string): Promise<string | null | undefined> {
  const file = new File(uriOf(path));
  if (file.size <= HASHED_AT_ONCE_BYTES || Paths.isAbsolute(path)) return file.md5;
  const info = await getInfoAsync(file.uri, { md5: true });
  return info.exists ? info.md5 : null;
}

export const phoneFiles: FilesPort = {
  nativePath,
  async stat(path) {
    const entry = find(path);
    return entry && describe(entry, path);
  },
  list: async (path) => (await listUnsorted(path)).sort((a, b) => (a.name < b.name ? -1 : 1)),
  read: async (path, { offset, length }) =>
    withHandle(new File(uriOf(path)), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(length);
    }),
  readText: async (path) => new File(uriOf(path)).text(),
  write: async (path, content) => writableFile(path).write(content),
  async append(path, content) {
    const file = writableFile(path);
    if (!file.exists) file.create();
    if (content.length === 0) return;
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    // On a full iPhone a handle throws, where `write` with `append` would end the app.
    withHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
  },
  copy: (from, to) => relocate('copy', from, to),
  move: (from, to) => relocate('move', from, to),
  remove: async (path) => find(path)?.delete(),
  async md5(path) {
    const md5 = await md5Of(path);
    if (!md5) throw new Error(`The file at ${path} cannot be read.`);
    return md5;
  },
  freeBytes: async () => Paths.availableDiskSpace,
  download: async (url, to, options) => download(url, writableFile(to), options),
};
