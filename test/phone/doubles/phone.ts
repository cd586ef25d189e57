import { randomFillSync, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createTcpSocketsDouble } from '../../camera/support/tcpSocketsDouble';
import { createExtras } from './extras';
import { createFileSystem, createLegacyFileSystem } from './fileSystem';
import { createImages } from './images';
import { createLocation } from './location';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createOnnx } from './onnx';
import { createPickers } from './pickers';
import { createSpeech } from './speech';
import { createSqlite } from './sqlite';
import { createSystem, type Platform } from './system';

export type PhoneOptions = { fileHostUrl?: string; withoutExtras?: boolean };
export type Phone = ReturnType<typeof installPhone>;

const inLibrary = (path: string) => join(__dirname, '../../../node_modules', path);

/** Puts a double under each library that the adapters use, for modules that load from now on. */
export function installPhone(
  platform: Platform,
  { fileHostUrl, withoutExtras }: PhoneOptions = {},
) {
  const system = createSystem(platform);
  /** Native objects that hold memory until they are released. */
  const unreleased = new Set<object>();
  const notBackedUp: string[] = [];
  const tcp = createTcpSocketsDouble(platform);
  const fileSystem = createFileSystem(system);
  const legacyFileSystem = createLegacyFileSystem(system);
  const images = createImages(system, unreleased);
  const location = createLocation(system);
  const speech = createSpeech(system);
  const notifications = createNotifications(system);
  const network = createNetwork(system);
  const pickers = createPickers(system);
  const hardware = { totalMemory: 7.8e9, supportedCpuArchitectures: ['arm64'] };
  const extras = createExtras(system, { ...network, ...speech, notBackedUp });

  /** react-native-background-actions reports success even where Android refuses the service. */
  const service = {
    running: false,
    async start(task: () => Promise<void>, options: { foregroundServiceType?: string[] }) {
      if (!options.foregroundServiceType) tcp.crashes.push('A foreground service needs a type');
      service.running = system.inFront();
      void task().then(service.stop);
    },
    stop: async () => void (service.running = false),
  };

  // The app's fixed port on every interface becomes a free one on loopback.
  const { listen } = tcp.module;
  tcp.module.listen = (id, at) => listen(id, { ...at, host: '127.0.0.1', port: 0 });

  const modules = {
    // These two keep their own JavaScript.
    [inLibrary('expo-file-system/src/ExpoFileSystem')]: { default: fileSystem },
    [inLibrary('expo-sqlite/build/ExpoSQLite')]: { default: createSqlite(system, unreleased) },
    [inLibrary('expo-sqlite/build/SQLiteDevToolsClient')]: {
      registerDatabaseForDevToolsAsync() {},
      unregisterDatabaseForDevToolsAsync() {},
    },
    '../../../modules/phone-extras': { phoneExtras: withoutExtras ? null : extras },
    'expo-constants': { default: { expoConfig: { extra: { fileHostUrl } } } },
    'expo-crypto': { randomUUID, getRandomValues: randomFillSync },
    'expo-device': hardware,
    'expo-document-picker': pickers.documents,
    'expo-file-system/legacy': legacyFileSystem,
    'expo-image-manipulator': images.manipulator,
    'expo-image-picker': pickers.images,
    'expo-location': location.library,
    'expo-media-library': pickers.mediaLibrary,
    'expo-network': network.library,
    'expo-notifications': notifications.library,
    'expo-sharing': pickers.sharing,
    'expo-speech': speech.library,
    'expo-task-manager': location.taskManager,
    'onnxruntime-react-native': createOnnx(tcp.crashes),
    'react-native-background-actions': { default: service },
    'react-native-nitro-image': images.nitro,
  };
  for (const [name, double] of Object.entries(modules)) {
    jest.doMock(name, () => Object.assign(double, { __esModule: true }));
  }
  jest.doMock('expo-sqlite', () =>
    jest.requireActual(inLibrary('expo-sqlite/build/SQLiteDatabase')),
  );

  const parts = {
    fileSystem,
    location,
    speech,
    notifications,
    network,
    pickers,
    hardware,
    service,
  };
  return { ...system, ...parts, tcp, unreleased, notBackedUp };
}
