import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { box: 'border-action bg-action', tone: 'onAction' },
  outlined: { box: 'border-outline', tone: 'action' },
  text: { box: 'border-transparent', tone: 'action' },
  destructive: { box: 'border-error', tone: 'error' },
} as const;

const SIZES = { main: 'min-h-14 px-5', regular: 'min-h-12 px-4', compact: 'min-h-12 px-4' };

export type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  busy,
  className,
  ...touchable
}: ButtonProps) {
  const { box, tone } = VARIANTS[variant];
  const compact = size === 'compact';
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control border py-2',
        box,
        SIZES[size],
        className,
      )}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon name={icon} size={compact ? 14 : 16} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
