import { clsx } from 'clsx';
import { View } from 'react-native';

import { t } from '@/i18n/t';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { box: 'border-divider bg-note', edge: 'bg-accent', icon: 'info-circle', ink: 'soft' },
  success: {
    box: 'border-success-tint bg-success-tint',
    edge: 'bg-success',
    icon: 'check-circle',
    ink: 'success',
  },
  warning: {
    box: 'border-divider bg-warning-tint',
    edge: 'bg-warning',
    icon: 'exclamation-triangle',
    ink: 'warning',
  },
  error: {
    box: 'border-error-tint bg-error-tint',
    edge: 'bg-error',
    icon: 'exclamation-circle',
    ink: 'error',
  },
} as const;

type Props = {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onRetry?(): void;
  action?: ButtonProps;
  /** Adds a way to turn the action down. */
  onDecline?(): void;
  className?: string;
  testID?: string;
};

export function Note({
  message,
  title,
  tone = 'info',
  icon,
  onRetry,
  action,
  onDecline,
  className,
  testID,
}: Props) {
  const look = TONES[tone];
  const button = onRetry
    ? { label: t('common.retry'), onPress: onRetry, testID: testID && `${testID}.retry` }
    : action;
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : undefined}
      className={clsx(
        'flex-row gap-3 overflow-hidden rounded-control border py-3 pl-4 pr-3',
        look.box,
        className,
      )}
    >
      <View className={clsx('absolute bottom-0 left-0 top-0 w-1', look.edge)} />
      <View className="h-5 justify-center">
        <Icon name={icon ?? look.icon} size={16} tone={look.ink} />
      </View>
      <View className="flex-1 gap-0.5">
        {!!title && (
          <Text variant="label" tone={look.ink}>
            {title}
          </Text>
        )}
        <Text variant="detail">{message}</Text>
        {button && (
          <View className="mt-2 flex-row flex-wrap gap-2">
            <Button variant="outlined" size="compact" className="shrink" {...button} />
            {onDecline && (
              <Button
                testID={testID && `${testID}.decline`}
                variant="text"
                size="compact"
                label={t('common.decline')}
                onPress={onDecline}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
