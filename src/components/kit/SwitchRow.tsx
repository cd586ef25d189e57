import { Switch, View } from 'react-native';

import { useColors } from '@/context/PaletteContext';

import { ListRow, type RowProps } from './ListRow';

type Props = RowProps & { value: boolean; onChange(value: boolean): void };

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ value, onChange, ...row }: Props) {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            trackColor={{ false: colors.line, true: colors.outline }}
            ios_backgroundColor={colors.line}
            thumbColor="white"
            activeThumbColor="white"
          />
        </View>
      }
    />
  );
}
