import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '@/context/PaletteContext';
import { limitNudge, pictureOn, type Nudge, type Placement } from '@/rules/zoom';
import type { Box } from '@/types/geometry';

const LEAST_SIDE = 28;

const LOOKS = {
  judged: { tone: 'ink', borderWidth: 1.5, borderStyle: 'solid', opacity: 0.9 },
  other: { tone: 'ink', borderWidth: 1, borderStyle: 'dashed', opacity: 0.55 },
  focusPoint: { tone: 'gold', borderWidth: 2.5, borderStyle: 'solid', opacity: 1 },
} as const;

type Props = {
  kind: keyof typeof LOOKS;
  box: Box;
  placement: Placement;
  nudge: SharedValue<Nudge>;
};

/** A frame on the picture, edged in black. It moves with the zoom, and its lines stay thin. */
export function Marker({ kind, box, placement, nudge }: Props) {
  const { tone, opacity, ...border } = LOOKS[kind];
  const borderColor = useColors()[tone];
  const bounds = useAnimatedStyle(() => {
    const picture = pictureOn(placement, limitNudge(placement, nudge.get()));
    const width = Math.max(LEAST_SIDE, box.w * picture.w);
    const height = Math.max(LEAST_SIDE, box.h * picture.h);
    return {
      left: picture.x + (box.x + box.w / 2) * picture.w - width / 2,
      top: picture.y + (box.y + box.h / 2) * picture.h - height / 2,
      width,
      height,
    };
  });
  return (
    <Animated.View testID={`stage.${kind}`} style={[{ position: 'absolute', opacity }, bounds]}>
      <View className="flex-1 rounded-thumb border border-black">
        <View style={{ flex: 1, borderRadius: 5, borderColor, ...border }} />
      </View>
    </Animated.View>
  );
}
