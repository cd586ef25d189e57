import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import type { Device } from '@/ports/device';

import { logError } from './logError';
import { LazyAppleMap } from './map/LazyAppleMap';
import { phonePickers } from './pickers';
import { share } from './share';
import { uriOf } from './storage';

const KEEP_AWAKE_TAG = 'pinfeather';

export const phoneDevice: Device = {
  appVersion: Constants.expoConfig?.version ?? '',
  fileUri: uriOf,
  pickers: phonePickers,
  share,
  viewStorage: AsyncStorage,
  // On Android the library is Google Maps, which the build leaves out.
  NativeMap: Platform.OS === 'ios' ? LazyAppleMap : null,
  keepScreenOn: (on) =>
    void (on ? activateKeepAwakeAsync : deactivateKeepAwake)(KEEP_AWAKE_TAG).catch(logError),
  haptic: () => void selectionAsync().catch(logError),
  openSystemSettings: () => void Linking.openSettings().catch(logError),
};
