import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { ListRow, type RowProps } from './ListRow';

type Props = RowProps & {
  checked: boolean;
  onChange(checked: boolean): void;
  /** One of a set, of which only one can be chosen. */
  radio?: boolean;
  right?: ReactNode;
};

export function CheckboxRow({ checked, onChange, radio = false, right = null, ...row }: Props) {
  return (
    <ListRow
      {...row}
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onChange(radio || !checked)}
      right={right}
      left={
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center border-2',
            radio ? 'rounded-full' : 'rounded-thumb',
            checked ? 'border-action bg-action' : 'border-outline',
          )}
        >
          {checked &&
            (radio ? (
              <View className="h-2 w-2 rounded-full bg-on-action" />
            ) : (
              <Icon name="check" size={12} tone="onAction" />
            ))}
        </View>
      }
    />
  );
}
