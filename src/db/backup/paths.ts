import { sql, type SQL } from 'drizzle-orm';

import { PHOTOS_FOLDER, THUMBS_FOLDER } from '@/photos/paths';

import type { Side } from './tables';

export const PATH_COLUMNS = [
  ['photoFiles', 'path'],
  ['photos', 'filePath'],
  ['photos', 'picturePath'],
  ['photos', 'thumbPath'],
  ['detections', 'cropPath'],
  ['notBirds', 'cropPath'],
] as const;

/** The files that rows say are there. A path may come more than once. */
export function storedPaths(side: Side): SQL {
  const selects = PATH_COLUMNS.map(
    ([table, column]) => `select ${column} as path from ${side}.${table} where ${column} <> ''`,
  );
  return sql.raw(selects.join(' union all '));
}

/** Those, and where the thumbnails that are still to be made will go. */
export function claimedPaths(side: Side): SQL {
  return sql`${storedPaths(side)} union all
    select ${THUMBS_FOLDER} || '/' || substr(id, 1, 2) || '/' || id || '.jpg'
    from ${sql.raw(side)}.photos`;
}

/**
 * `path` is a file two levels down in a photo folder. `glob` stops reading at a NUL character,
 * which the two lengths give away.
 */
export const isPhotoPath = sql`(
  typeof(path) = 'text' and length(path) = length(cast(path as blob)) and length(path) < 200
  and (path glob ${`${PHOTOS_FOLDER}/??/?*.?*`} or path glob ${`${THUMBS_FOLDER}/??/?*.?*`})
  and path not glob '*[^A-Za-z0-9/._-]*' and path not glob '*/*/*/*' and not instr(path, '..'))`;
