import * as Network from 'expo-network';
import { AppState, Platform } from 'react-native';

import type { NetworkPort, NetworkState, NetworkType } from '@/ports/phone';
import { SECOND } from '@/utils/time';

import { phoneExtras } from '../../modules/phone-extras';
import { androidReach, iphoneReach } from './hotspot';
import { logError } from './logError';

/** Neither system tells an app when the hotspot starts or stops. */
const LOOK_EVERY_MS = 3 * SECOND;

async function readType(): Promise<NetworkType> {
  const { type } = await Network.getNetworkStateAsync();
  if (type === 'WIFI' || type === 'ETHERNET') return 'wifi';
  // Any other link may be paid for by the byte.
  return type === 'NONE' ? 'none' : 'cellular';
}

async function readWifiAddress(): Promise<string | null> {
  const address = await Network.getIpAddressAsync().catch(() => null);
  return address === '0.0.0.0' ? null : address;
}

async function state(): Promise<NetworkState> {
  const type = await readType();
  // An interface that vanishes in mid-listing fails the listing.
  const interfaces = await phoneExtras?.interfaces().catch(() => null);
  if (!interfaces) return { type, hotspot: 'unknown', address: await readWifiAddress() };
  if (Platform.OS === 'ios') return { type, ...iphoneReach(interfaces) };
  return { type, ...androidReach(interfaces, await readWifiAddress()) };
}

export function createPhoneNetwork(): NetworkPort {
  const listeners = new Set<() => void>();
  let stopWatching = () => {};
  let seen: string | undefined;

  async function compare(): Promise<void> {
    const now = JSON.stringify(await state());
    const changed = seen !== undefined && seen !== now;
    seen = now;
    if (changed) listeners.forEach((listener) => listener());
  }

  function watch() {
    const look = () => void compare().catch(logError);
    const events = Network.addNetworkStateListener(look);
    const timer = setInterval(
      () => AppState.currentState === 'background' || look(),
      LOOK_EVERY_MS,
    );
    look();
    return () => {
      events.remove();
      clearInterval(timer);
    };
  }

  return {
    state,
    onChange(listener) {
      if (listeners.size === 0) stopWatching = watch();
      listeners.add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) stopWatching();
      };
    },
  };
}
