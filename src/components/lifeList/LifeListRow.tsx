import { memo } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/kit/Pill';
import { SpeciesRow } from '@/components/kit/SpeciesRow';
import { formatDate } from '@/i18n/format';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { LifeRow } from '@/types/lifeList';

const STATE_PILLS = {
  confirmed: null,
  pending: <Pill tone="gold" icon="star" label={t('lifeList.pendingTitle')} />,
  dismissed: <Pill icon="ban" label={t('lifeList.dismissed')} />,
};

export const LifeListRow = memo(function LifeListRow({ row }: { row: LifeRow }) {
  const navigation = useAppNavigation();
  return (
    <View className="px-4 pb-2">
      <SpeciesRow
        testID="lifeList.row"
        commonName={row.commonName}
        scientificName={row.scientificName}
        thumbPath={row.coverPath}
        detail={formatDate(row.firstAt, row.utcOffsetMin)}
        gold={row.state === 'pending'}
        pills={STATE_PILLS[row.state]}
        onPress={() => navigation.navigate('Species', { taxonId: row.taxonId })}
      />
    </View>
  );
});
