import { clsx } from 'clsx';

import type { Role } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: 'rounded-full',
  outlined: 'rounded-control border border-outline',
  floating: 'rounded-full border border-line bg-card',
};

type Props = {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  tone?: Role;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'ink',
  className,
  ...touchable
}: Props) {
  return (
    <Touchable
      {...touchable}
      aria-label={label}
      onPress={() => onPress()}
      className={clsx('h-12 w-12 items-center justify-center', VARIANTS[variant], className)}
    >
      <Icon name={icon} size={variant === 'outlined' ? 16 : 20} tone={tone} />
    </Touchable>
  );
}
