import { memo } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/kit/Pill';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { LifeRow } from '@/types/lifeList';

import { LifeSpeciesRow } from './LifeSpeciesRow';

const STATE_PILLS = {
  confirmed: null,
  pending: <Pill tone="gold" icon="star" label={t('lifeList.pendingTitle')} />,
  dismissed: <Pill icon="ban" label={t('lifeList.dismissed')} />,
};

export const LifeListRow = memo(function LifeListRow({ row }: { row: LifeRow }) {
  const navigation = useAppNavigation();
  return (
    <View className="px-4 pb-2">
      <LifeSpeciesRow
        testID="lifeList.row"
        commonName={row.commonName}
        scientificName={row.scientificName}
        taxonId={row.taxonId}
        gold={row.state === 'pending'}
        pills={STATE_PILLS[row.state]}
        onPress={() => navigation.navigate('Species', { taxonId: row.taxonId })}
      />
    </View>
  );
});
