import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { NO_NUDGE, type Nudge, type ZoomMode } from '@/rules/zoom';

export type Zoom = ReturnType<typeof useZoom>;

/** One zoom for every frame of a screen. `nudge` follows the fingers; `settled` is where they left it. */
export function useZoom(initial: ZoomMode) {
  const nudge = useSharedValue(NO_NUDGE);
  const [state, setState] = useState({ mode: initial, settled: NO_NUDGE });

  return {
    ...state,
    nudge,
    settle: (settled: Nudge) => setState(({ mode }) => ({ mode, settled })),
    setMode(mode: ZoomMode): void {
      nudge.set(NO_NUDGE);
      setState({ mode, settled: NO_NUDGE });
    },
  };
}
