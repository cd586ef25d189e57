import { useEffect } from 'react';

import { useDevice } from '@/context/DeviceContext';

const holders = new Set<symbol>();

/** The screen stays on while any part of the app asks for it. */
export function useKeepScreenOn(wanted: boolean): void {
  const device = useDevice();
  useEffect(() => {
    if (!wanted) return;
    const holder = Symbol();
    holders.add(holder);
    device.keepScreenOn(true);
    return () => {
      holders.delete(holder);
      if (holders.size === 0) device.keepScreenOn(false);
    };
  }, [device, wanted]);
}
