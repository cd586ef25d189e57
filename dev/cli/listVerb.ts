import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@/db/database';
import { listPhotoIds } from '@/db/photos';
import { findOldestUpload } from '@/db/uploads';
import { loadPhotos } from '@/photos/photoViews';

import { DATABASE_NAME, tryClaimDataFolder } from '../node/dataFolder';
import { createNodeSql } from '../node/sql';
import { withCore } from './cliCore';
import { parseOptions } from './command';
import { photoLine, printLine } from './output';
import { FOLDER_OPTIONS, parseFolders, type Verb } from './verb';

/** It reads the database itself, and so can run beside a `serve` on the same folder. */
export const listVerb: Verb = {
  name: 'list',
  usage: '',
  does: 'Prints one photo a line.',
  async run(args) {
    const { dataDir } = parseFolders(parseOptions(args, FOLDER_OPTIONS).values);
    const path = join(dataDir, DATABASE_NAME);
    if (!existsSync(dataDir)) throw new Error(`There is no folder at ${dataDir}.`);
    if (!existsSync(path)) return;

    const { db, close } = await openDatabase(createNodeSql(path));
    // A kill can leave uploads that were acknowledged and are not yet photos. The core files them.
    if ((await findOldestUpload(db)) && tryClaimDataFolder(dataDir)) {
      await withCore({ dataDir }, ({ idle }) => idle());
    }
    for (const photo of await loadPhotos(db, await listPhotoIds(db))) {
      printLine(photoLine(photo, dataDir));
    }
    await close();
  },
};
