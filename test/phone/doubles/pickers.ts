import { randomUUID } from 'node:crypto';
import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import { basename, extname, join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { createPermission, type System } from './system';

export type LibraryItem = { path: string; album: string; creationTime: number; mediaType: string };
type Field = 'creationTime' | 'mediaType';

/** expo-document-picker, expo-image-picker, expo-media-library and expo-sharing. */
export function createPickers(system: System) {
  const permission = createPermission(system);
  const state = {
    /** The files that the user chooses next; none cancels. */
    chosen: [] as string[],
    library: [] as LibraryItem[],
    shared: [] as { name: string; mimeType: string; text: string }[],
  };

  function copyOf(path: string, extension = extname(path)): string {
    const copy = join(system.cache, randomUUID() + extension);
    copyFileSync(path, copy);
    return system.uriOf(copy);
  }

  const answer = <Asset>(describe: (path: string) => Asset) => ({
    canceled: state.chosen.length === 0,
    assets: state.chosen.length === 0 ? null : state.chosen.map(describe),
  });

  const documents = {
    getDocumentAsync: async ({ copyToCacheDirectory = true }) =>
      answer((path) => ({
        name: basename(path),
        uri: copyToCacheDirectory || !system.android ? copyOf(path) : system.uriOf(path),
      })),
  };

  const images = {
    launchImageLibraryAsync: async () =>
      answer((path) => ({
        fileName: basename(path),
        uri: copyOf(path, system.android ? '.jpeg' : undefined),
      })),
  };

  class Album {
    constructor(readonly id: string) {}
    static getAll = async () =>
      [...new Set(state.library.map(({ album }) => album))].map((id) => new Album(id));
    getTitle = async () => this.id;
  }

  class Query {
    items = state.library;
    where = (keep: (item: LibraryItem) => boolean) =>
      Object.assign(this, { items: this.items.filter(keep) });
    eq = (field: Field, value: string) => this.where((item) => item[field] === value);
    gte = (field: Field, value: number) => this.where((item) => Number(item[field]) >= value);
    lte = (field: Field, value: number) => this.where((item) => Number(item[field]) <= value);
    album = ({ id }: Album) => this.where((item) => item.album === id);
    orderBy = () => this;
    exeForMetadata = () => this.exe();
    async exe() {
      if (permission.state.status !== 'granted') throw new Error('Missing permission');
      return this.items.map(({ path }) => ({
        async getUri() {
          if (!existsSync(path)) throw new Error('The asset could not be downloaded');
          return system.uriOf(path);
        },
        getFilename: async () => basename(path),
      }));
    }
  }

  const mediaLibrary = {
    Album,
    Query,
    AssetField: { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' },
    MediaType: { IMAGE: 'image' },
    requestPermissionsAsync: permission.request,
  };

  let sheetOpen = false;
  const sharing = {
    async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
      if (sheetOpen) throw new Error('Another share request is being processed now.');
      if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
      sheetOpen = true;
      await nextTurn();
      sheetOpen = false;
      const path = system.pathOf(uri);
      state.shared.push({ name: basename(path), mimeType, text: readFileSync(path, 'utf8') });
    },
  };

  return { documents, images, mediaLibrary, sharing, state, permission: permission.state };
}
