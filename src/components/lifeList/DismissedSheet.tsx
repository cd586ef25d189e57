import { Button } from '@/components/kit/Button';
import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { useLifeRows } from '@/hooks/useLifeList';
import type { Verdicts } from '@/hooks/useVerdicts';
import { t } from '@/i18n/t';

import { LifeSpeciesRow } from './LifeSpeciesRow';

type Props = { verdicts: Verdicts; onClose(): void };

export function DismissedSheet({ verdicts, onClose }: Props) {
  return (
    <Sheet fill testID="dismissed.sheet" title={t('lifeList.dismissed')} onClose={onClose}>
      <Text variant="detail" tone="soft" className="px-4 pb-3">
        {t('lifeList.dismissedHint')}
      </Text>
      <Loaded query={useLifeRows()}>
        {(rows) => (
          <List
            data={rows.filter((row) => row.state === 'dismissed')}
            keyExtractor={(row) => String(row.taxonId)}
            renderItem={({ item: row }) => (
              <LifeSpeciesRow
                testID="dismissed.row"
                commonName={row.commonName}
                taxonId={row.taxonId}
                className="mx-4 mb-2"
                pills={
                  <Button
                    testID="dismissed.reopen"
                    variant="outlined"
                    size="compact"
                    icon="undo"
                    label={t('lifeList.reopen')}
                    onPress={() => verdicts.reopen.run(row)}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
