import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  plain: { box: 'bg-tint', ink: 'ink' },
  solid: { box: 'bg-action', ink: 'onAction' },
  success: { box: 'bg-success-tint', ink: 'success' },
  warning: { box: 'bg-warning-tint', ink: 'warning' },
  error: { box: 'bg-error-tint', ink: 'error' },
  gold: { box: 'bg-gold', ink: 'onGold' },
} as const;

export type PillTone = keyof typeof TONES;

type Props = {
  label: string;
  tone?: PillTone;
  icon?: IconName;
  className?: string;
  testID?: string;
};

export function Pill({ label, tone = 'plain', icon, className, testID }: Props) {
  const { box, ink } = TONES[tone];
  return (
    // The outer row keeps the pill at its own size, in a column or a row.
    <View className={clsx('max-w-full flex-row items-center', className)}>
      <View
        testID={testID}
        className={clsx('shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-[3px]', box)}
      >
        {icon && <Icon name={icon} size={11} tone={ink} />}
        <Text variant="pill" tone={ink} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
