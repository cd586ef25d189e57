import { useCore } from '@/context/CoreContext';
import { useDevice } from '@/context/DeviceContext';

import { useAction } from './useAction';

/** Turns location on and asks for it, or opens the phone's settings if only they can allow it. */
export function useAllowLocation() {
  const core = useCore();
  const device = useDevice();
  return useAction(async () => {
    if ((await core.location.allow()).needsSystemSettings) device.openSystemSettings();
  });
}
