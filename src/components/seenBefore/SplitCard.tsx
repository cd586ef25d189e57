import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { CheckboxRow } from '@/components/kit/CheckboxRow';
import { Loaded } from '@/components/kit/LoadState';
import { Text } from '@/components/kit/Text';
import { useCore } from '@/context/CoreContext';
import { useAction } from '@/hooks/useAction';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import type { Split } from '@/types/seenBefore';

export function SplitCard({ listed, species }: Split) {
  const { seenBefore } = useCore();
  const seen = useCoreQuery(['seenBefore.ids'], (core) => core.seenBefore.ids(), ['lifeList']);
  const tick = useAction(
    (taxonId: number, checked: boolean) => seenBefore.set(taxonId, checked),
    t('common.saveFailed'),
  );
  return (
    <View testID="listReport.split" className="gap-1.5 px-4 pb-3">
      <Text variant="label">
        {t('seenBefore.listedAs', { name: listed.commonName || listed.scientificName })}
      </Text>
      <Loaded query={seen}>
        {(ids) => (
          <RowCard>
            {species.map(({ id, commonName, scientificName }) => (
              <CheckboxRow
                key={id}
                testID="listReport.choice"
                label={commonName}
                detail={scientificName}
                checked={ids.includes(id)}
                onChange={(checked) => tick.run(id, checked)}
              />
            ))}
          </RowCard>
        )}
      </Loaded>
    </View>
  );
}
