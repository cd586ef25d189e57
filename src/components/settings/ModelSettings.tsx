import { Button } from '@/components/kit/Button';
import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Note } from '@/components/kit/Note';
import { Section } from '@/components/kit/Section';
import { DownloadButton } from '@/components/models/DownloadButton';
import { DownloadCard } from '@/components/models/DownloadCard';
import { useModelUpkeep } from '@/components/models/useModelUpkeep';
import { WifiOnlyRow } from '@/components/models/WifiOnlyRow';
import { formatBytes, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ModelStatus } from '@/models/modelStatus';

export function ModelSettings({ status }: { status: ModelStatus }) {
  const { redownload, cancel, remove, outcome } = useModelUpkeep();
  const { installed, doneBytes } = status;
  const ready = status.state === 'ready';

  return (
    <Section testID="settings.models" title={t('settings.models')}>
      {installed && (
        <RowCard>
          <ListRow
            testID="settings.modelVersion"
            icon="check-circle"
            label={t('settings.modelVersion', installed)}
            detail={joinFacts(
              t('settings.modelsReady'),
              formatBytes(installed.bytes),
              t('common.species', { count: installed.speciesCount }),
            )}
          />
          {ready && <WifiOnlyRow />}
          {ready && (
            <ListRow
              testID="settings.redownload"
              icon="download"
              label={t('settings.redownload')}
              detail={t('settings.redownloadDetail')}
              right={null}
              onPress={redownload.run}
            />
          )}
        </RowCard>
      )}
      {!!outcome && <Note testID="settings.modelOutcome" tone="success" message={outcome} />}
      {!ready && <DownloadCard status={status} />}
      <DownloadButton status={status} size="regular" />
      {installed && !ready && status.state !== 'unsupported' && (
        <Button
          testID="settings.keepModels"
          variant="text"
          label={t('settings.keepModels')}
          onPress={cancel.run}
        />
      )}
      {(!!installed || doneBytes > 0) && (
        <Button
          testID="settings.deleteModels"
          variant="destructive"
          icon="trash-alt"
          label={t(installed ? 'settings.deleteModels' : 'settings.deleteDownload')}
          onPress={remove.run}
        />
      )}
    </Section>
  );
}
