import { Button } from '@/components/kit/Button';
import { Sheet } from '@/components/kit/Sheet';
import { t } from '@/i18n/t';
import type { ModelStatus } from '@/models/modelStatus';

import { DownloadButton } from './DownloadButton';
import { DownloadCard } from './DownloadCard';

type Props = { status: ModelStatus; onClose(): void };

export function DownloadSheet({ status, onClose }: Props) {
  const done = (
    <Button testID="models.done" size="main" label={t('common.done')} onPress={onClose} />
  );
  return (
    <Sheet
      testID="models.sheet"
      title={t('models.progressLabel')}
      onClose={onClose}
      footer={status.state === 'ready' ? done : <DownloadButton status={status} />}
    >
      <DownloadCard status={status} />
    </Sheet>
  );
}
