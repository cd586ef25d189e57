import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  selected?: boolean;
  icon?: IconName;
  /** The chip opens a list of choices instead of toggling. */
  menu?: boolean;
  disabled?: boolean;
  testID?: string;
};

export function Chip({ label, onPress, selected, icon, menu, ...touchable }: Props) {
  const tone = selected ? 'onAction' : 'ink';
  const toggles = !menu && selected !== undefined;
  return (
    <Touchable
      {...touchable}
      role={toggles ? 'checkbox' : 'button'}
      aria-checked={toggles ? selected : undefined}
      onPress={() => onPress()}
      className="min-h-12 min-w-12 justify-center"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-chip border px-3.5 py-1',
          selected ? 'border-action bg-action' : 'border-outline bg-card',
        )}
      >
        {icon && <Icon name={icon} size={13} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {menu && <Icon name="chevron-down" size={11} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
