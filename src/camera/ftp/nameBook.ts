import { lastSegment } from './paths';
import { createRecentMap } from './recentMap';

export type Entry = {
  isFolder: boolean;
  size: number;
  at: number;
  /** Where intake put the bytes, if it kept them. */
  storedPath: string | null;
};

export type NamedEntry = Entry & { name: string };

export type NameBook = ReturnType<typeof createNameBook>;

export const folderEntry = (at: number): Entry => ({
  isFolder: true,
  size: 0,
  at,
  storedPath: null,
});

/**
 * The folders and files that cameras believe are here. Each address sees only its own: a body set
 * not to overwrite would otherwise skip a shot because a second body had used the name.
 */
export function createNameBook(capacity: number) {
  const entries = createRecentMap<Entry>(capacity);
  const under = (prefix: string) => entries.entries().filter(([key]) => key.startsWith(prefix));

  function file(peer: string, path: string): Entry | null {
    const entry = entries.get(peer + path);
    return entry && !entry.isFolder ? entry : null;
  }

  return {
    file,
    has: (peer: string, path: string) => entries.get(peer + path) !== undefined,
    hasSize: (size: number) => entries.entries().some(([, entry]) => entry.size === size),
    remember: (peer: string, path: string, entry: Entry) => void entries.set(peer + path, entry),
    forget: (peer: string, path: string) => void entries.delete(peer + path),

    rename(peer: string, from: string, to: string): void {
      for (const [key, entry] of under(peer + from)) {
        const rest = key.slice((peer + from).length);
        if (rest && !rest.startsWith('/')) continue;
        entries.delete(key);
        entries.set(peer + to + rest, entry);
      }
    },

    /** A file lists as itself; a folder as what lies directly in it. */
    list(peer: string, path: string): NamedEntry[] {
      const itself = file(peer, path);
      if (itself) return [{ ...itself, name: lastSegment(path) }];
      const prefix = path === '/' ? `${peer}/` : `${peer}${path}/`;
      const children = new Map<string, NamedEntry>();
      for (const [key, entry] of under(prefix)) {
        const [name, deeper] = key.slice(prefix.length).split('/');
        if (name) children.set(name, { ...(deeper ? folderEntry(entry.at) : entry), name });
      }
      return [...children.values()];
    },
  };
}
