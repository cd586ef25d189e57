import { createContext, useContext, useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

export const APPEAR_MS = 220;

/** True inside something that is about to be taken off the screen. */
export const LeavingContext = createContext(false);

type Props = { children: ReactNode; style?: ViewStyle };

type AppearProps = Props & {
  /** How far below its place it starts. */
  rise?: number;
  /** Springs up from a smaller size, as a badge does. */
  pop?: boolean;
};

/** Fades in when mounted, and out when leaving. Under Reduce Motion it is simply there. */
export function Appear({ rise = 0, pop = false, style, children }: AppearProps) {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  const leaving = useContext(LeavingContext);

  useEffect(() => {
    const easing = Easing.out(pop ? Easing.back(2) : Easing.cubic);
    shown.set(withTiming(leaving ? 0 : 1, { duration: APPEAR_MS, easing }));
  }, [shown, pop, leaving]);

  const moving = useAnimatedStyle(() => {
    const left = 1 - shown.value;
    return {
      opacity: Math.min(1, shown.value),
      transform: [{ translateY: left * rise }, { scale: pop ? 1 - left * 0.3 : 1 }],
    };
  });

  return <Animated.View style={[style, moving]}>{children}</Animated.View>;
}

/** Swells gently while something is awaited. Under Reduce Motion it keeps still. */
export function Pulse({ active = true, style, children }: Props & { active?: boolean }) {
  const still = useReducedMotion() || !active;
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(still ? 1 : withRepeat(withTiming(1.08, { duration: 550 }), -1, true));
    return () => cancelAnimation(scale);
  }, [scale, still]);

  const swelling = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));

  return <Animated.View style={[style, swelling]}>{children}</Animated.View>;
}
