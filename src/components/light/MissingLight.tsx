import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { useAllowLocation } from '@/hooks/useAllowLocation';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { NoPosition } from '@/types/light';

import { ANY_MORNING } from './anyMorning';
import { Sky } from './Sky';

type Props = { reason: NoPosition | 'failed'; onRetry(): void; corner: ReactNode };

export function MissingLight({ reason, onRetry, corner }: Props) {
  const navigation = useAppNavigation();
  const allow = useAllowLocation();
  const again = reason === 'noSignal' || reason === 'failed';
  return (
    <View testID="light.missing">
      <Sky course={ANY_MORNING}>
        <View className="flex-row">
          <Text role="heading" variant="title" className="flex-1 px-4 pt-3.5">
            {t('light.missing')}
          </Text>
          {corner}
        </View>
        <Text variant="detail" className="px-4 pt-0.5">
          {t(`light.why.${reason}`)}
        </Text>
      </Sky>
      <View className="-mt-px flex-row gap-2 bg-ochre-900 px-3 pb-3">
        <Button
          testID="light.locate"
          size="compact"
          icon={again ? 'redo' : 'location-arrow'}
          label={t(again ? 'common.retry' : 'light.useLocation')}
          busy={allow.busy || reason === 'searching'}
          onPress={reason === 'failed' ? onRetry : allow.run}
          className="flex-1"
        />
        <Button
          testID="light.place"
          variant="outlined"
          size="compact"
          icon="map-marker-alt"
          label={t('light.pickPlace')}
          onPress={() => navigation.navigate('PlacePicker')}
          className="flex-1"
        />
      </View>
    </View>
  );
}
