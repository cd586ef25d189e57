export type FileInfo = {
  name: string;
  /** Can be handed back to the port as it is. */
  path: string;
  isFolder: boolean;
  size: number;
  modifiedAt: number | null;
  /** Where a folder really lies, on a platform whose folders can be links. */
  realPath?: string;
};

export type ByteRange = { offset: number; length: number };

export type DownloadOptions = {
  signal: AbortSignal;
  /** Called with the bytes now in the target file. */
  onProgress(bytes: number): void;
};

/**
 * A path is relative to app storage, with `/` between folders. Where a file is only read, it may
 * also be an absolute location that a picker gave. Whatever writes a file makes its folders.
 */
export type FilesPort = {
  /** Null when nothing is there. */
  stat(path: string): Promise<FileInfo | null>;
  /** Rejects when the folder cannot be read. */
  list(folder: string): Promise<FileInfo[]>;
  /** Gives fewer bytes when the file ends inside the range. */
  read(path: string, range: ByteRange): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  write(path: string, content: Uint8Array | string): Promise<void>;
  append(path: string, content: Uint8Array | string): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** Replaces `to`. Once it resolves, the file is as durable as the platform can make it. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder; a missing one is no error. */
  remove(path: string): Promise<void>;
  /** Lower-case hex. MD5 is the one digest that phones compute without loading the file. */
  md5(path: string): Promise<string>;
  freeBytes(): Promise<number>;
  /**
   * Fetches `url` into `to`, going on from the bytes already there where the platform and the
   * host allow. Rejects on a broken link, on abort and on any status but 2xx (naming the status).
   */
  download(url: string, to: string, options: DownloadOptions): Promise<void>;
  /** The plain absolute path, for native code that opens files itself (ONNX Runtime, SQLite). */
  nativePath(path: string): string;
};
