import { Album, AssetField, MediaType, Query, requestPermissionsAsync } from 'expo-media-library';

import type { LibraryScope, Picked, PickersPort } from '@/ports/device';

const mayRead = async () => (await requestPermissionsAsync(false, ['photo'])).granted;

function photosIn(scope: LibraryScope): Query {
  const photos = new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
  if ('albumId' in scope) return photos.album(new Album(scope.albumId));
  return photos.gte(AssetField.CREATION_TIME, scope.from).lte(AssetField.CREATION_TIME, scope.to);
}

export const phoneLibrary: PickersPort['library'] = {
  async albums() {
    if (!(await mayRead())) return null;
    const albums = [];
    for (const album of await Album.getAll()) {
      const count = (await photosIn({ albumId: album.id }).exeForMetadata()).length;
      if (count > 0) albums.push({ id: album.id, title: await album.getTitle(), count });
    }
    return albums;
  },
  async photos(scope) {
    if (!(await mayRead())) return null;
    const picked: Picked[] = [];
    const unavailable: string[] = [];
    // One by one, since asking iOS for a file fetches it from iCloud.
    for (const asset of await photosIn(scope).orderBy(AssetField.CREATION_TIME).exe()) {
      const name = await asset.getFilename().catch(() => asset.id);
      const path = await asset.getUri().catch(() => null);
      if (path) picked.push({ path, name, temporary: false });
      else unavailable.push(name);
    }
    return { picked, unavailable };
  },
};
