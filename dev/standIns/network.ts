import type { NetworkPort, NetworkState } from '@/ports/phone';

import { createSignal } from './signal';

export type StandInNetwork = NetworkPort & { set(change: Partial<NetworkState>): void };

export function createStandInNetwork(
  initial: Partial<NetworkState> = {},
  changed = () => {},
): StandInNetwork {
  let state: NetworkState = { type: 'wifi', hotspot: 'on', address: '127.0.0.1', ...initial };
  const change = createSignal();
  return {
    async state() {
      const reachable = state.hotspot !== 'off' || state.type === 'wifi';
      return { ...state, address: reachable ? state.address : null };
    },
    onChange: change.subscribe,
    set(next) {
      state = { ...state, ...next };
      change.emit();
      changed();
    },
  };
}
