import { useState } from 'react';
import { View } from 'react-native';

import { FeatherMark } from '@/components/kit/art/FeatherMark';
import { Chip } from '@/components/kit/Chip';
import type { Verdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { LifeCounts } from '@/types/lifeList';

import { BigCount } from './BigCount';
import { DismissedSheet } from './DismissedSheet';
import { PendingPreview } from './PendingPreview';

type Props = { counts: LifeCounts; verdicts: Verdicts };

function DismissedChip({ counts, verdicts }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        testID="lifeList.dismissed"
        icon="ban"
        label={t('lifeList.dismissedCount', { count: counts.dismissed })}
        onPress={() => setOpen(true)}
      />
      {open && <DismissedSheet verdicts={verdicts} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Everything above the species: the count, the side lists and the lifers that wait. */
export function Overview({ counts, verdicts }: Props) {
  const navigation = useAppNavigation();
  const { confirmed, families, seenBefore: count } = counts;
  return (
    <View className="gap-1">
      <BigCount
        testID="lifeList.count"
        count={confirmed}
        label={t('lifeList.total')}
        detail={confirmed > 0 ? t('lifeList.families', { count: families }) : t('lifeList.noneYet')}
        art={<FeatherMark size={64} tone="gold" />}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <Chip
          testID="lifeList.seenBefore"
          icon="tasks"
          label={count > 0 ? t('seenBefore.count', { count }) : t('seenBefore.bring')}
          onPress={() => navigation.navigate('SeenBefore')}
        />
        {counts.dismissed > 0 && <DismissedChip counts={counts} verdicts={verdicts} />}
      </View>
      {counts.pending > 0 && <PendingPreview counts={counts} verdicts={verdicts} />}
    </View>
  );
}
