import Svg, { G, Path } from 'react-native-svg';

import { useColors } from '@/context/PaletteContext';
import type { Role } from '@/theme';

import { FEATHER } from './feather';

export function Feather({ light, dark }: { light: string; dark: string }) {
  return (
    <G transform={FEATHER.tilt}>
      <Path d={FEATHER.leftVane} fill={light} />
      <Path d={FEATHER.rightVane} fill={dark} />
    </G>
  );
}

type Props = { size?: number; tone?: Role };

export function FeatherMark({ size = 24, tone = 'action' }: Props) {
  const color = useColors()[tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Feather light={color} dark={color} />
    </Svg>
  );
}
