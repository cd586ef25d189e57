import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { useMapColors } from '@/context/PaletteContext';
import { PIN_SIZE } from '@/rules/mapMarks';

const MOSTLY_OPAQUE = 'cc';

/** Its size is fixed, since room is found for it before it is drawn. */
export function TownName({ name }: { name: string }) {
  const { land } = useMapColors();
  return (
    <View className="items-center">
      <Text
        testID="map.town"
        variant="caption"
        tone="soft"
        allowFontScaling={false}
        className="mb-px rounded-thumb px-1"
        style={{ backgroundColor: `${land}${MOSTLY_OPAQUE}` }}
      >
        {name}
      </Text>
      <View className="-mb-[3px] h-1.5 w-1.5 rounded-full bg-outline" />
    </View>
  );
}

type PhotoProps = { path: string | null; gold: boolean; more: number };

export function PhotoPin({ path, gold, more }: PhotoProps) {
  const edge = gold ? 'bg-gold' : 'bg-white';
  return (
    <View testID="map.pin" className="items-center" style={PIN_SIZE}>
      <View className="absolute bottom-0.5 h-3 w-3 rotate-45 bg-ochre-600" />
      <View className={clsx('rounded-full border border-ochre-600 p-0.5', edge)}>
        <Thumbnail path={path} icon="feather-alt" className="h-[42px] w-[42px] rounded-full" />
      </View>
      {more > 0 && (
        <View className="absolute -right-1.5 -top-1 rounded-full border border-card bg-action px-1">
          <Text variant="pill" tone="onAction" allowFontScaling={false}>
            +{more}
          </Text>
        </View>
      )}
    </View>
  );
}

export function PlacePin({ saved }: { saved?: boolean }) {
  return (
    <View
      testID={saved ? 'map.savedPin' : 'map.placePin'}
      className="items-center justify-end"
      style={PIN_SIZE}
    >
      <Icon name="map-marker-alt" size={saved ? 26 : 42} tone={saved ? 'accent' : 'action'} />
    </View>
  );
}

export function HereDot() {
  return (
    <View
      testID="map.here"
      className="-mb-2 h-4 w-4 rounded-full border-2 border-card bg-success"
    />
  );
}
