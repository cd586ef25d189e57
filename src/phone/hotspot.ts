import type { NetworkState } from '@/ports/phone';

import type { NetworkInterface } from '../../modules/phone-extras';

type Reach = Pick<NetworkState, 'hotspot' | 'address'>;

/** The address of every iPhone on its own Personal Hotspot. */
const IPHONE_HOTSPOT = '172.20.10.1';
/** Makers name these differently, and older phones reuse `wlan0` as the hotspot. */
const ANDROID_RADIO = /^(ap|softap|s?wlan|wifi)/;

/** The hotspot may be listed only once a camera has joined, so it is never known as off. */
export function iphoneReach(interfaces: NetworkInterface[]): Reach {
  const hotspot = interfaces.find(({ name }) => name.startsWith('bridge'));
  if (hotspot) return { hotspot: 'on', address: hotspot.address };
  const wifi = interfaces.find(({ name }) => name === 'en0');
  return { hotspot: 'unknown', address: wifi?.address ?? IPHONE_HOTSPOT };
}

/** The hotspot is a radio interface with an address that no Wi-Fi network gave the phone. */
export function androidReach(interfaces: NetworkInterface[], wifiAddress: string | null): Reach {
  const hotspot = interfaces.find(
    ({ name, address }) => ANDROID_RADIO.test(name) && address !== wifiAddress,
  );
  return { hotspot: hotspot ? 'on' : 'off', address: hotspot?.address ?? wifiAddress };
}
