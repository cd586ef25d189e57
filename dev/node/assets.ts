import { resolve } from 'node:path';

import type { AssetsPort } from '@/ports/assets';
import type { FilesPort } from '@/ports/files';

export const ASSETS_DIR = resolve(__dirname, '../../assets');

export function createNodeAssets(files: FilesPort): AssetsPort {
  return { copy: (name, to) => files.copy(resolve(ASSETS_DIR, name), to) };
}
