import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ROOT, runExpo } from './expoCli';

const CONFIGURATION = ['package.json', 'app.json', 'app.config.ts', 'plugins', 'assets/icon'];

let project: string;
let linked: { ios: string[]; android: string[] };

const read = (path: string) => readFileSync(join(project, path), 'utf8');
const readManifest = (path: string) =>
  AndroidConfig.Manifest.readAndroidManifestAsync(join(project, path));
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

/** The files at `path` inside the libraries that Android links. */
const inAndroidLibraries = (path: string) =>
  linked.android
    .map((name) => ({ name, file: `node_modules/${name}/android/${path}` }))
    .filter(({ file }) => existsSync(join(project, file)));

async function listLinked(platform: string): Promise<string[]> {
  const list = async (command: string) =>
    JSON.parse(await runExpo('autolinking', [command, '--platform', platform, '--json']));
  const modules: { packageName: string }[] = (await list('resolve')).modules;
  const { dependencies } = await list('react-native-config');
  return [
    ...new Set([...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)]),
  ];
}

// In a copy, so that the checkout and any native folders in it stay as they are.
beforeAll(async () => {
  project = mkdtempSync(join(tmpdir(), 'pinfeather-'));
  for (const path of CONFIGURATION) {
    cpSync(join(ROOT, path), join(project, path), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  await runExpo('cli', ['prebuild', '--no-install'], { cwd: project });
  linked = { ios: await listLinked('ios'), android: await listLinked('android') };
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

test.each(['ios', 'android'] as const)('%s links every library that has an adapter', (platform) => {
  const expo =
    'constants crypto device document-picker file-system haptics image-manipulator image-picker ' +
    'keep-awake location media-library network notifications sharing speech sqlite task-manager';
  const others = 'tcp-socket background-actions nitro-image nitro-modules';
  expect(linked[platform]).toEqual(
    expect.arrayContaining([
      ...expo.split(' ').map((name) => `expo-${name}`),
      ...others.split(' ').map((name) => `react-native-${name}`),
      'onnxruntime-react-native',
      'phone-extras',
    ]),
  );
  expect(linked[platform].includes('react-native-maps')).toBe(platform === 'ios');
});

test("ONNX Runtime's native half is the version of its JavaScript", () => {
  const library = (path: string) => read(`node_modules/onnxruntime-react-native/${path}`);
  const { version } = JSON.parse(library('package.json'));
  expect(library('android/build.gradle')).toContain(`:onnxruntime-android:${version}@aar`);
  expect(library('android/build.gradle')).not.toContain('VersionNumber');
  expect(library('android/CMakeLists.txt')).toContain('max-page-size=16384');
  expect(library('onnxruntime-react-native.podspec')).toContain(`"onnxruntime-c", "${version}"`);
});

test('CocoaPods and Gradle apply the patches before they link anything', () => {
  expect(read('ios/Podfile')).toMatch(/applyPatches\.js[^]*use_expo_modules!/);
  expect(read('android/settings.gradle')).toMatch(/plugins {[^]*applyPatches\.js[^]*autolinkLib/);
});

describe('Android', () => {
  test('the app and its libraries ask for these permissions only', async () => {
    const libraries = inAndroidLibraries('src/main/AndroidManifest.xml').map(({ file }) => file);
    const manifests = await Promise.all([APP_MANIFEST, ...libraries].map(readManifest));
    const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const asked = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_MEDIA_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_CONNECTED_DEVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('the service has its type, Firebase never starts and nothing is backed up', async () => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest(APP_MANIFEST));
    const holding = (name: string, attributes: object) =>
      expect.arrayContaining([
        { $: expect.objectContaining({ 'android:name': name, ...attributes }) },
      ]);
    expect(app).toMatchObject({
      $: { 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'true' },
      service: holding('com.asterinet.react.bgactions.RNBackgroundActionsTask', {
        'android:foregroundServiceType': 'connectedDevice',
      }),
      provider: holding('com.google.firebase.provider.FirebaseInitProvider', {
        'tools:node': 'remove',
      }),
    });
    expect(read('android/app/build.gradle')).not.toContain('google-services');
    expect(read('android/app/src/main/res/drawable-xhdpi/notification_icon.png')).toContain('PNG');
  });

  test("only the libraries that docs/phone.md names bring a vendor's code", () => {
    const vendor = /com\.google\.(android\.gms|firebase|mlkit)|com\.android\.installreferrer/;
    const found = inAndroidLibraries('build.gradle').filter(({ file }) => vendor.test(read(file)));
    expect(found.map(({ name }) => name).sort()).toEqual([
      'expo-application',
      'expo-location',
      'expo-notifications',
    ]);
  });
});

describe('iOS', () => {
  const info = () => read('ios/Pinfeather/Info.plist').replace(/>\s+</g, '><');

  test('each purpose is in our own words, and there is none for what is not used', () => {
    const purposes = [...info().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(\w+)/g)];
    expect(purposes.map(([, key, firstWord]) => `${key}: ${firstWord}`)).toEqual([
      'LocalNetwork: Pinfeather',
      'LocationWhenInUse: Pinfeather',
      'Motion: Pinfeather',
      'PhotoLibrary: Pinfeather',
    ]);
  });

  test('the app may speak and track in the background, and nothing else', () => {
    expect(info()).toContain(
      'UIBackgroundModes</key><array><string>audio</string><string>location</string></array>',
    );
    expect(read('ios/Pinfeather/Pinfeather.entitlements')).not.toContain('<key>');
  });

  test('plain HTTP is allowed on the local network only, and Google Maps is left out', () => {
    expect(info()).toContain('NSAllowsArbitraryLoads</key><false/>');
    expect(info()).toContain('NSAllowsLocalNetworking</key><true/>');
    expect(read('ios/Podfile')).not.toMatch(/google/i);
  });
});
