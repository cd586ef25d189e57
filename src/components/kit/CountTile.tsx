import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatCount } from '@/i18n/format';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  value: number | string;
  label: string;
  onPress?(): void;
  selected?: boolean;
  testID?: string;
};

/** Shares a row evenly with its neighbours. */
export function CountTile({ value, label, onPress, selected, testID }: Props) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      accessible
      testID={testID}
      aria-selected={selected}
      {...(onPress && { onPress: () => onPress() })}
      className={clsx(
        'min-h-16 flex-1 items-center justify-center rounded-card border px-1 py-2',
        selected ? 'border-action bg-action' : 'border-line bg-card',
      )}
    >
      <Text
        variant="figure"
        tone={selected ? 'onAction' : 'ink'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {typeof value === 'number' ? formatCount(value) : value}
      </Text>
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.3}
        tone={selected ? 'onAction' : 'soft'}
        className="text-center"
      >
        {label}
      </Text>
    </Box>
  );
}
