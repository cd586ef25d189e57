import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { Sheet } from '@/components/kit/Sheet';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { Text } from '@/components/kit/Text';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useShareExport } from '@/hooks/useExports';
import { formatBytes, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { MadeBackup } from '@/types/backup';

type Props = { onStart(withCovers: boolean): void; onClose(): void };

export function BackUpSheet({ onStart, onClose }: Props) {
  const [withCovers, setWithCovers] = useState(true);
  const query = useCoreQuery(['backup.estimate'], (core) => core.backup.estimate(), ['storage'], {
    fleeting: true,
  });
  const { data } = query;

  return (
    <Sheet
      testID="backup.sheet"
      title={t('backup.backUp')}
      onClose={onClose}
      footer={
        data && (
          <Button
            testID="backup.start"
            size="main"
            label={t('backup.start', {
              size: formatBytes(data.bytes + (withCovers ? data.coverBytes : 0)),
            })}
            onPress={() => onStart(withCovers)}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ trips, photos, coverBytes }) => (
          <>
            <Text variant="strong">
              {joinFacts(
                t('backup.trips', { count: trips }),
                t('common.photos', { count: photos }),
              )}
            </Text>
            <Text tone="soft">{t('backup.holds')}</Text>
            {coverBytes > 0 && (
              <RowCard>
                <SwitchRow
                  testID="backup.covers"
                  label={t('backup.covers')}
                  detail={t('backup.coversDetail', { size: formatBytes(coverBytes) })}
                  value={withCovers}
                  onChange={setWithCovers}
                />
              </RowCard>
            )}
            <Note
              icon="images"
              message={t(withCovers && coverBytes > 0 ? 'backup.onlyCovers' : 'backup.noFiles')}
            />
            <Note icon="map-marker-alt" message={t('backup.locations')} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

export function SaveBackupSheet({ made, onClose }: { made: MadeBackup; onClose(): void }) {
  const share = useShareExport(async () => made.file);
  return (
    <Sheet
      testID="backup.ready"
      title={t('backup.ready')}
      onClose={onClose}
      footer={
        <Button
          testID="backup.save"
          size="main"
          icon="share-square"
          label={t('backup.save')}
          busy={share.busy}
          onPress={share.run}
        />
      }
    >
      <RowCard>
        <ListRow icon="file-archive" label={made.file.name} detail={formatBytes(made.bytes)} />
      </RowCard>
      <Text tone="soft">{t('backup.saveAway')}</Text>
    </Sheet>
  );
}
