import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { Role } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type RowProps = {
  label: string;
  detail?: string;
  icon?: IconName;
  /** No side padding, for a row inside a padded card or sheet. */
  flush?: boolean;
  disabled?: boolean;
  testID?: string;
};

type Props = RowProps &
  Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-disabled' | 'aria-expanded'> & {
    /** A short reading at the right. */
    value?: string;
    tone?: Role;
    left?: ReactNode;
    /** Takes the place of the chevron that a pressable row shows. */
    right?: ReactNode;
    onPress?(): void;
  };

export function ListRow({
  label,
  detail,
  icon,
  flush,
  disabled,
  value,
  tone,
  left,
  right,
  onPress,
  ...box
}: Props) {
  const Box = onPress ? Touchable : View;
  return (
    <Box
      {...box}
      {...(onPress && { disabled, onPress: () => onPress() })}
      className={clsx('min-h-14 flex-row items-center gap-3 py-2.5', !flush && 'px-4')}
    >
      {left}
      {icon && (
        <View className="w-6 items-center">
          <Icon name={icon} size={18} tone={tone ?? 'action'} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="detail" tone="soft">
            {detail}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="soft" className="max-w-[60%] text-right">
          {value}
        </Text>
      )}
      {right === undefined && onPress ? <Icon name="chevron-right" size={14} tone="hint" /> : right}
    </Box>
  );
}
