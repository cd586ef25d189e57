import { clsx } from 'clsx';
import { View } from 'react-native';

import { PaletteContext } from '@/context/PaletteContext';
import type { Role } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const CORNERS = {
  topLeft: 'left-1 top-1',
  topRight: 'right-1 top-1',
  bottomLeft: 'bottom-1 left-1',
  bottomRight: 'bottom-1 right-1',
};

type Props = {
  corner: keyof typeof CORNERS;
  /** What a screen reader says. */
  label: string;
  text?: string;
  icon?: IconName;
  tone?: Role;
  testID?: string;
};

/** A solid dark badge, legible over any photo. */
export function ThumbBadge({ corner, label, text, icon, tone = 'ink', testID }: Props) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      className={clsx(
        'absolute min-h-5 min-w-5 flex-row items-center justify-center gap-1 rounded-thumb bg-black px-1.5',
        CORNERS[corner],
      )}
    >
      <PaletteContext value="viewer">
        {icon && <Icon name={icon} size={10} tone={tone} />}
        {!!text && (
          <Text variant="pill" tone={tone} tabular maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        )}
      </PaletteContext>
    </View>
  );
}
