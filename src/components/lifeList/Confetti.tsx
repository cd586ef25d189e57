import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useColors } from '@/context/PaletteContext';

const FLIGHT_MS = 1400;
const FALL = 260;
const TONES = ['gold', 'accent', 'gold', 'success'] as const;

/** Steps of this angle spread any number of pieces evenly, with no pattern to see. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = Array.from({ length: 36 }, (_, index) => {
  const reach = 32 * Math.sqrt(index + 1);
  return {
    x: reach * Math.cos(index * GOLDEN_ANGLE),
    y: reach * Math.sin(index * GOLDEN_ANGLE) - 60,
    spin: ((index % 7) - 3.5) * 200,
    tone: TONES[index % TONES.length] ?? 'gold',
  };
});

type PieceProps = (typeof PIECES)[number] & { flown: SharedValue<number> };

function Piece({ x, y, spin, tone, flown }: PieceProps) {
  const backgroundColor = useColors()[tone];
  const flying = useAnimatedStyle(() => {
    const time = flown.get();
    const thrown = 1 - (1 - time) ** 4;
    return {
      opacity: Math.min(1, 4 * (1 - time)),
      transform: [
        { translateX: x * thrown },
        { translateY: y * thrown + FALL * time ** 2 },
        { rotate: `${spin * time}deg` },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        { position: 'absolute', width: 8, height: 14, borderRadius: 2, backgroundColor },
        flying,
      ]}
    />
  );
}

function Burst() {
  const flown = useSharedValue(0);
  const [landed, setLanded] = useState(false);

  useEffect(() => {
    flown.set(withTiming(1, { duration: FLIGHT_MS, easing: Easing.linear }));
    const timer = setTimeout(() => setLanded(true), FLIGHT_MS);
    return () => clearTimeout(timer);
  }, [flown]);

  if (landed) return null;
  return (
    <View
      aria-hidden
      testID="confetti"
      className="absolute inset-0 items-center justify-center overflow-hidden"
      style={{ pointerEvents: 'none' }}
    >
      {PIECES.map((piece, index) => (
        <Piece key={index} {...piece} flown={flown} />
      ))}
    </View>
  );
}

/** Bursts over its parent each time `cheers` goes up. Under Reduce Motion it never does. */
export function Confetti({ cheers }: { cheers: number }) {
  return useReducedMotion() || cheers === 0 ? null : <Burst key={cheers} />;
}
