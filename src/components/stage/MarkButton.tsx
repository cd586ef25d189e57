import { clsx } from 'clsx';

import { Icon } from '@/components/kit/Icon';
import { MARK_LOOKS } from '@/components/kit/PhotoPills';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { t } from '@/i18n/t';

export const BUTTON_MARKS = ['pick', 'flag', 'reject'] as const;

export const MARK_FILLS = { pick: 'bg-success', flag: 'bg-warning', reject: 'bg-error' };

type Props = {
  mark: keyof typeof MARK_FILLS;
  isSet: boolean;
  onPress(): void;
  /** Shows the word under the icon. */
  worded?: boolean;
  disabled?: boolean;
  className?: string;
  testID: string;
};

export function MarkButton({ mark, isSet, onPress, worded, className, ...touchable }: Props) {
  const { icon, tone } = MARK_LOOKS[mark];
  const label = t(`photo.mark.${mark}`);
  return (
    <Touchable
      {...touchable}
      role="checkbox"
      aria-checked={isSet}
      aria-label={label}
      onPress={() => onPress()}
      className={clsx(
        'min-w-12 items-center justify-center gap-0.5',
        worded ? 'min-h-14 rounded-card' : 'min-h-12 rounded-control',
        isSet ? MARK_FILLS[mark] : 'bg-tint',
        className,
      )}
    >
      <Icon name={icon} size={18} tone={isSet ? 'onAction' : tone} />
      {worded && (
        <Text variant="pill" tone={isSet ? 'onAction' : 'ink'} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
