import type glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome5Free.json';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';

import { useColors } from '@/context/PaletteContext';
import type { Role } from '@/theme';

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; tone?: Role };

/** Hidden from screen readers: the words or the control around it carry the meaning. */
export function Icon({ name, size = 20, tone = 'ink' }: Props) {
  return <FontAwesome5 aria-hidden solid name={name} size={size} color={useColors()[tone]} />;
}
