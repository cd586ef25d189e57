import type { ConfigContext, ExpoConfig } from 'expo/config';

const SETTING = 'PINFEATHER_FILE_HOST';
/** Private IPv4 addresses and Bonjour names: where iOS allows plain HTTP. */
const OWN_NETWORK = /^(10\.\d+|127\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$|\.local$/;

/** The folder on the static host that holds the model pack and the taxon list. */
function readFileHost(): URL | undefined {
  const address = process.env.PINFEATHER_FILE_HOST?.trim();
  if (!address) {
    // Every release build bundles in this mode, also one started from Xcode or Gradle.
    if (process.env.NODE_ENV !== 'production') return undefined;
    throw new Error(
      `A release build needs a file host to download its models from. Set ${SETTING} in .env to ` +
        'the folder where you published the pack, or to what `npm run host` prints (docs/phone.md).',
    );
  }
  const url = URL.canParse(address) ? new URL(address) : undefined;
  const isLocal = url?.protocol === 'http:' && OWN_NETWORK.test(url.hostname);
  if (url && (url.protocol === 'https:' || isLocal) && url.href === url.origin + url.pathname) {
    return url;
  }
  throw new Error(
    `${SETTING} must be the plain address of a folder, starting with https://, or with http:// ` +
      `for a computer on your own network. It is "${address}".`,
  );
}

export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const fileHost = readFileHost();
  const android = {
    // Before Android 8, expo-location starts no service and a camera's frame overflows the heap.
    minSdkVersion: 26,
    usesCleartextTraffic: fileHost?.protocol === 'http:',
  };
  return {
    ...config,
    extra: { ...config.extra, fileHostUrl: fileHost?.href },
    plugins: [...(config.plugins ?? []), ['expo-build-properties', { android }]],
  };
}
