import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

/** The ways in which Firebase, which expo-notifications links, gets to run. */
const FIREBASE_ENTRIES = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

/** Push, install referrals and each launcher's icon badge. */
const UNUSED_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

type Entries = Record<string, { $: Record<string, string> }[] | undefined>;

const withoutFirebase: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const entries = app as unknown as Entries;
    for (const [kind, names] of Object.entries(FIREBASE_ENTRIES)) {
      entries[kind] = [
        ...(entries[kind] ?? []).filter(({ $ }) => !names.includes($['android:name'] ?? '')),
        ...names.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove', 'tools:ignore': 'MissingClass' },
        })),
      ];
    }
    return mod;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

/**
 * Takes out what expo-notifications and expo-task-manager add for apps that have a server. It must
 * be first in the list of plugins, because the first one's changes are made last.
 */
const withoutPush: ConfigPlugin = (config) =>
  withPlugins(config, [
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withoutFirebase,
    withoutPushEntitlement,
    withoutBackgroundFetch,
  ]);

export default withoutPush;
