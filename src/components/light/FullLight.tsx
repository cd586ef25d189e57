import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { Light } from '@/types/light';
import type { Place } from '@/types/place';

import { altitudeWords, localTimeWords, nextWords } from './lightWords';
import { Sky } from './Sky';
import { SunTimes } from './SunTimes';

type Props = { light: Light; place: Place | null; corner: ReactNode };

function PlaceButton({ light, place }: Omit<Props, 'corner'>) {
  const navigation = useAppNavigation();
  const name = place?.name ?? t('light.here');
  return (
    <Touchable
      testID="light.place"
      aria-label={t('light.changePlace', { place: name })}
      onPress={() => navigation.navigate('PlacePicker')}
      className="min-h-12 flex-1 justify-center px-4 pb-1.5 pt-2.5"
    >
      <View className="flex-row items-center gap-2">
        <Icon name={place ? 'map-marker-alt' : 'location-arrow'} size={12} tone="soft" />
        <Text variant="label" numberOfLines={1} className="shrink">
          {name}
        </Text>
        <Icon name="chevron-right" size={11} tone="soft" />
      </View>
      {place && (
        <Text variant="caption" tone="soft">
          {localTimeWords(place, light)}
        </Text>
      )}
    </Touchable>
  );
}

export function FullLight({ light, place, corner }: Props) {
  return (
    <>
      <Sky course={light}>
        <View className="flex-row">
          <PlaceButton light={light} place={place} />
          {corner}
        </View>
        <View className="flex-row gap-3 px-4">
          <View accessible className="flex-1">
            <Text testID="light.phase" role="heading" variant="title">
              {t(`light.phase.${light.phase}`)}
            </Text>
            <Text testID="light.next" variant="detail">
              {nextWords(light)}
            </Text>
          </View>
          <View testID="light.altitude" accessible className="max-w-[40%]">
            <Text variant="title" tabular className="text-right">
              {altitudeWords(light)}
            </Text>
            <Text variant="detail" className="text-right">
              {t('light.altitude')}
            </Text>
          </View>
        </View>
      </Sky>
      <SunTimes light={light} />
    </>
  );
}
