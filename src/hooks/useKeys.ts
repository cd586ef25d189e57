import { useContext, useEffect, useEffectEvent } from 'react';

import { CoveredContext } from '@/components/kit/OverlayHost';
import { useDevice } from '@/context/DeviceContext';

import { useIsShown } from './useIsShown';

/** Hardware keys, named in lower case, for as long as the screen is in front with no sheet on it. */
export function useKeys(actions: Record<string, () => void>): void {
  const device = useDevice();
  const covered = useContext(CoveredContext);
  const listening = useIsShown() && !covered;
  const press = useEffectEvent((key: string) => actions[key.toLowerCase()]?.());

  useEffect(() => {
    if (listening) return device.onKey?.((key) => press(key));
  }, [device, listening]);
}
