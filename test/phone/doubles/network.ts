import type { NetworkType } from '@/ports/phone';

import type { System } from './system';

const WIFI_ADDRESS = '192.168.1.23';

/** expo-network, which knows nothing of the hotspot, and the interfaces beneath it. */
export function createNetwork({ android }: System) {
  const state = { type: 'wifi' as NetworkType, hotspot: false };
  const listeners = new Set<() => void>();

  const library = {
    getNetworkStateAsync: async () => ({ type: state.type.toUpperCase() }),
    getIpAddressAsync: async () => (state.type === 'wifi' ? WIFI_ADDRESS : '0.0.0.0'),
    addNetworkStateListener(listener: () => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  async function interfaces() {
    const hotspot = android
      ? { name: 'swlan0', address: '10.61.7.94' }
      : { name: 'bridge100', address: '172.20.10.1' };
    return [
      { name: android ? 'lo' : 'lo0', address: '127.0.0.1' },
      { name: android ? 'rmnet_data0' : 'pdp_ip0', address: '10.140.2.9' },
      ...(state.type === 'wifi'
        ? [{ name: android ? 'wlan0' : 'en0', address: WIFI_ADDRESS }]
        : []),
      ...(state.hotspot ? [hotspot] : []),
    ];
  }

  function set(change: Partial<typeof state>): void {
    Object.assign(state, change);
    if (change.type) listeners.forEach((listener) => listener());
  }

  return { library, interfaces, set };
}
