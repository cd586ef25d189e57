import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { ASSETS_DIR } from '../../../dev/node/assets';
import type { System } from './system';

const PICTURES = '../../../assets/demo/bundledPictures';

const inLibrary = (name: string) => join(__dirname, '../../../node_modules/expo-asset/src', name);

/**
 * Runs expo-asset's own Asset over a release build, in which a picture is a file inside an iPhone's
 * app and a drawable resource on Android.
 */
export function installReleaseAssets({ android, cache, uriOf }: System): void {
  const names = Object.keys(jest.requireActual(PICTURES).bundledPictures);
  const resourceName = (name: string) =>
    `assets_${name}`.replaceAll('/', '_').replace(/-|\.jpg/g, '');

  function placed(name: string, path: string): string {
    cpSync(join(ASSETS_DIR, name), path);
    return uriOf(path);
  }

  function resolveAssetSource(id: number) {
    const name = names[id]!;
    return {
      uri: android ? resourceName(name) : placed(name, join(cache, '../Pinfeather.app', name)),
    };
  }

  async function downloadAsync(uri: string, hash: string, type: string) {
    const name = names.find((one) => resourceName(one) === uri);
    return name ? placed(name, join(cache, `ExponentAsset-${hash}.${type}`)) : uri;
  }

  const modules = {
    [PICTURES]: { bundledPictures: Object.fromEntries(names.map((name, id) => [name, () => id])) },
    '@react-native/assets-registry/registry': {
      getAssetByID: (id: number) => ({ name: names[id], type: 'jpg', hash: `h${id}`, width: 1 }),
    },
    [inLibrary('resolveAssetSource')]: { default: resolveAssetSource },
    [inLibrary('ExpoAsset')]: { downloadAsync },
    [inLibrary('LocalAssets')]: { getLocalAssetUri: () => null },
    [inLibrary('PlatformUtils')]: { IS_ENV_WITH_LOCAL_ASSETS: false },
    [inLibrary('AssetSources')]: {},
  };
  for (const [name, double] of Object.entries(modules)) {
    jest.doMock(name, () => ({ ...double, __esModule: true }));
  }
  jest.doMock('expo-asset', () => jest.requireActual(inLibrary('Asset')));
}
