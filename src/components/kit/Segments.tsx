import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value | null;
  onChange(value: Value): void;
  /** The segments switch what the screen shows, instead of setting a value. */
  tabs?: boolean;
  className?: string;
  testID?: string;
};

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
  className,
  testID,
}: Props<Value>) {
  return (
    <View
      testID={testID}
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={clsx('flex-row rounded-card border border-line bg-card px-1', className)}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            testID={testID && `${testID}.${option.value}`}
            role={tabs ? 'tab' : 'radio'}
            {...(tabs ? { 'aria-selected': selected } : { 'aria-checked': selected })}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className="min-h-12 shrink grow py-1"
          >
            <View
              className={clsx(
                'grow justify-center rounded-control px-1',
                selected ? 'bg-action' : 'bg-card',
              )}
            >
              <Text
                variant="label"
                tone={selected ? 'onAction' : 'ink'}
                maxFontSizeMultiplier={1.25}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
