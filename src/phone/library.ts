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
    if (!(await mayRead())) return [];
    const albums = [];
    for (const album of await Album.getAll()) {
      const count = (await photosIn({ albumId: album.id }).exeForMetadata()).length;
      if (count > 0) albums.push({ id: album.id, title: await album.getTitle(), count });
    }
    return albums;
  },
  async photos(scope) {
    if (!(await mayRead())) return [];
    const picked: Picked[] = [];
    // One by one, since asking iOS for a file fetches it from iCloud.
    for (const asset of await photosIn(scope).orderBy(AssetField.CREATION_TIME).exe()) {
      picked.push({
        path: await asset.getUri(),
        name: await asset.getFilename(),
        temporary: false,
      });
    }
    return picked;
  },
};
