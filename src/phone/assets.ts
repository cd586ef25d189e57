import { Asset } from 'expo-asset';

import type { AssetsPort } from '@/ports/assets';

import { bundledPictures } from '../../assets/demo/bundledPictures';
import { phoneFiles } from './files';

export const phoneAssets: AssetsPort = {
  async copy(name, to) {
    const moduleId = bundledPictures[name]?.();
    if (moduleId === undefined) throw new Error(`The app holds no ${name}.`);
    const { uri, hash, type } = Asset.fromModule(moduleId);
    // In an Android release a picture is a drawable resource, which `fromModule` takes for
    // downloaded although it is no file. A new Asset is not taken so, and gets unpacked.
    const { localUri } = await new Asset({ name, uri, hash, type }).downloadAsync();
    if (!localUri) throw new Error(`${name} could not be unpacked.`);
    // An iPhone reads it in place. Elsewhere it came into the cache, where nothing should stay.
    await phoneFiles[uri.startsWith('file:') ? 'copy' : 'move'](localUri, to);
  },
};
