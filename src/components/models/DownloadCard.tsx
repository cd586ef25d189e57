import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Note } from '@/components/kit/Note';
import { ProgressRing } from '@/components/kit/Progress';
import { Text } from '@/components/kit/Text';
import { useFieldChecks } from '@/hooks/useFieldChecks';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';

import { STATED_MODEL_BYTES, type ModelStatus } from '@/models/modelStatus';

import { downloadShare } from './downloadShare';
import { WifiOnlyRow } from './WifiOnlyRow';

type Props = { status: ModelStatus };

function amount({ state, doneBytes, totalBytes, installed }: ModelStatus): string {
  if (state === 'ready' && installed) return formatBytes(installed.bytes);
  if (state !== 'absent' && totalBytes !== null) {
    return t('models.progress', { done: formatBytes(doneBytes), total: formatBytes(totalBytes) });
  }
  if (state === 'downloading') return t('models.starting');
  return t('models.size', { size: formatBytes(STATED_MODEL_BYTES) });
}

/** The offer of the models, or how their download stands, with the network and Wi-Fi only. */
export function DownloadCard({ status }: Props) {
  const network = useFieldChecks().data?.network.type;
  const { state } = status;

  if (state === 'unsupported') {
    return (
      <Note
        testID="models.unsupported"
        title={t('models.unsupportedTitle')}
        message={t('models.unsupported')}
      />
    );
  }

  return (
    <View className="gap-3">
      {state === 'failed' && (
        <Note testID="models.failure" tone="error" message={t(`models.failure.${status.reason}`)} />
      )}
      <RowCard>
        <View className="flex-row items-center gap-4 p-4">
          {state !== 'absent' && (
            <ProgressRing
              testID="models.progress"
              label={t('models.progressLabel')}
              value={downloadShare(status)}
              tone={state === 'ready' ? 'success' : 'action'}
            />
          )}
          <View className="flex-1 gap-0.5">
            <Text testID="models.state" role="heading" variant="section" aria-live="polite">
              {t(state === 'absent' ? 'models.title' : `models.state.${state}`)}
            </Text>
            <Text testID="models.size" variant="label" tone="soft" tabular={state !== 'absent'}>
              {amount(status)}
            </Text>
            {state === 'absent' && (
              <Text variant="detail" tone="soft">
                {t('models.why')}
              </Text>
            )}
          </View>
        </View>
        <ListRow
          testID="models.network"
          icon="signal"
          label={t('models.network')}
          value={network && t(`models.network.${network}`)}
        />
        <WifiOnlyRow onData={network === 'cellular' && state !== 'ready'} />
      </RowCard>
    </View>
  );
}
