import { clsx } from 'clsx';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress(): void;
  detail?: string;
  icon?: IconName;
  /** Leave it out for a tile that acts at once. */
  selected?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
};

export function ChoiceTile({
  label,
  onPress,
  detail,
  icon,
  selected,
  className = 'flex-1',
  ...touchable
}: Props) {
  return (
    <Touchable
      {...touchable}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 items-center gap-1.5 rounded-card border px-2',
        icon ? 'py-4' : 'justify-center py-2',
        selected ? 'border-action bg-action' : 'border-outline bg-card',
        className,
      )}
    >
      {icon && <Icon name={icon} size={24} tone={selected ? 'onAction' : 'action'} />}
      <Text variant="strong" tone={selected ? 'onAction' : 'ink'} className="text-center">
        {label}
      </Text>
      {!!detail && (
        <Text variant="caption" tone={selected ? 'onAction' : 'soft'} className="text-center">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}
