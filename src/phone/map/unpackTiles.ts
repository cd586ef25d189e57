import { Directory, File } from 'expo-file-system';

import type { TileSet } from '@/ports/map';
import { pause } from '@/utils/pause';

import { phoneFiles } from '../files';
import { makeFolder, uriOf } from '../storage';

const TILES_FOLDER = 'map-tiles';

/** Writes the bundled tiles, once, as the files `z/x/y` that the map reads. Gives their folder. */
export async function unpackTiles(tiles: TileSet): Promise<string> {
  const folder = `${TILES_FOLDER}/${tiles.version}`;
  if (await phoneFiles.stat(folder)) return uriOf(folder);

  const unfinished = `${folder}.partial`;
  await phoneFiles.remove(TILES_FOLDER);
  for (let z = 0; z <= tiles.maxZoom; z += 1) {
    for (let x = 0; x < 2 ** z; x += 1) {
      const column = new Directory(uriOf(`${unfinished}/${z}/${x}`));
      makeFolder(column);
      for (let y = 0; y < 2 ** z; y += 1) {
        new File(column, String(y)).write(tiles.base64(z, x, y), { encoding: 'base64' });
      }
      // Writing blocks, and photos may be arriving.
      await pause(0);
    }
  }
  await phoneFiles.move(unfinished, folder);
  return uriOf(folder);
}
