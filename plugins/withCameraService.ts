import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  // Android starts a service of this type only for an app that holds this one too.
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
];

/** react-native-background-actions declares neither a type for its service nor what that needs. */
const withCameraService: ConfigPlugin = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, PERMISSIONS), (mod) => {
    const app = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    app.service = [
      ...(app.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      { $: { 'android:name': SERVICE, 'android:foregroundServiceType': 'connectedDevice' } },
    ];
    return mod;
  });

export default withCameraService;
