import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { APPEAR_MS } from './motion';
import { COAST_S, TAP_SLOP } from './touch';

const FAR_ENOUGH = 96;

/** A view that follows a finger downwards. It slides back unless it is pulled or flung far enough. */
export function usePullDown(onPulled: () => void) {
  const pulled = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const gesture = Gesture.Pan()
    .activeOffsetY(TAP_SLOP)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, success) => {
      if (success && translationY + velocityY * COAST_S > FAR_ENOUGH) scheduleOnRN(onPulled);
      else pulled.set(withTiming(0, { duration: APPEAR_MS }));
    });
  return { gesture, style };
}
