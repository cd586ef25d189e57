import { Directory, File, Paths } from 'expo-file-system';

import { phoneExtras } from '../../modules/phone-extras';

/** iOS may move the app's container on an update, so the core's paths are relative to this. */
const ROOT = `${Paths.document.uri}pinfeather/`;

/** The URI of a path in app storage, of a plain absolute path, or of what a picker gave. */
export function uriOf(path: string): string {
  if (/^(file|content):/.test(path)) return path;
  // The library's own escaping leaves brackets as they are, which Android then refuses.
  const escaped = path.split('/').map(encodeURIComponent).join('/');
  return `${path.startsWith('/') ? 'file://' : ROOT}${escaped}`;
}

export const nativePath = (path: string) => decodeURIComponent(new URL(uriOf(path)).pathname);

/** At the top of a card, Android puts the volume before the name: `1A2B-3C4D:DCIM`. */
export function nameOf({ uri, name }: File | Directory): string {
  return uri.startsWith('content:') ? name.replace(/^[^:]*:(?=.)|:$/, '') : name;
}

export function makeFolder(folder: Directory): void {
  folder.create({ intermediates: true, idempotent: true });
}

/** The file at `path`, with its folders made. */
export function writableFile(path: string): File {
  const uri = uriOf(path);
  makeFolder(new Directory(uri, '..'));
  return new File(uri);
}

/** Android is kept out of cloud backups by its manifest. */
export async function prepareStorage(): Promise<void> {
  makeFolder(new Directory(ROOT));
  await phoneExtras?.excludeFromBackup?.(ROOT);
}
