import { getDocumentAsync } from 'expo-document-picker';
import { Directory, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Picked, PickersPort } from '@/ports/device';

import { phoneLibrary } from './library';
import { nameOf } from './storage';

/** Any type is offered, since neither system knows every camera's RAW as an image. */
async function pickDocuments(multiple: boolean): Promise<Picked[]> {
  // The copy that iOS makes is short-lived. Android can read in place, and freezes to copy.
  const temporary = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: temporary });
  return (assets ?? []).map(({ uri, name }) => ({ path: uri, name, temporary }));
}

export const phonePickers: PickersPort = {
  async folder() {
    try {
      const folder = await Directory.pickDirectoryAsync();
      return { path: folder.uri, name: nameOf(folder), temporary: false };
    } catch (error) {
      if (String(error).includes('cancelled by the user')) return null;
      throw error;
    }
  },
  photoFiles: () => pickDocuments(true),
  document: async () => (await pickDocuments(false))[0] ?? null,
  async libraryPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      // Anything less encodes the photo again, without its camera data.
      quality: 1,
      shouldDownloadFromNetwork: true,
    });
    return (assets ?? []).map(({ uri, fileName }) => ({
      path: uri,
      name: fileName ?? Paths.basename(uri),
      temporary: true,
    }));
  },
  library: phoneLibrary,
};
