import { listPhotoIds } from '@/db/photos';
import { loadPhotos } from '@/photos/photoViews';

import { withLibrary } from './cliCore';
import { parseOptions } from './command';
import { photoLine, printLine } from './output';
import { FOLDER_OPTIONS, parseFolders, type Verb } from './verb';

export const listVerb: Verb = {
  name: 'list',
  usage: '',
  does: 'Prints one photo a line.',
  async run(args) {
    const { dataDir } = parseFolders(parseOptions(args, FOLDER_OPTIONS).values);
    await withLibrary(dataDir, async (db) => {
      for (const photo of await loadPhotos(db, await listPhotoIds(db))) {
        printLine(photoLine(photo, dataDir));
      }
    });
  },
};
