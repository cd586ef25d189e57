import { View } from 'react-native';

import { formatCount } from '@/i18n/format';
import { t } from '@/i18n/t';

import { IconButton } from './IconButton';
import { ListRow, type RowProps } from './ListRow';
import { Text } from './Text';

type Props = RowProps & {
  value: number;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
  onChange(value: number): void;
};

export function StepperRow({
  value,
  min,
  max,
  step = 1,
  format = formatCount,
  onChange,
  ...row
}: Props) {
  const { label, disabled, testID } = row;
  return (
    <ListRow
      {...row}
      right={
        <View className="flex-row items-center gap-1">
          <IconButton
            testID={testID && `${testID}.decrease`}
            variant="outlined"
            icon="minus"
            label={t('common.decrease', { label })}
            disabled={disabled || value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <Text
            testID={testID && `${testID}.value`}
            variant="strong"
            tabular
            aria-live="polite"
            className="min-w-9 text-center"
          >
            {format(value)}
          </Text>
          <IconButton
            testID={testID && `${testID}.increase`}
            variant="outlined"
            icon="plus"
            label={t('common.increase', { label })}
            disabled={disabled || value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </View>
      }
    />
  );
}
