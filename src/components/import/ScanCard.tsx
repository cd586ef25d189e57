import { View } from 'react-native';

import { LeadCard } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { formatBytes, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { ImportEstimate, ImportScan } from '@/types/import';

import { SOURCE_ICONS } from './sources';

type Props = { scan: ImportScan; estimate: ImportEstimate };

export function ScanCard({ scan, estimate }: Props) {
  const { files, bytes, known } = estimate;
  const remarks = [
    known > 0 && t('imports.known', { count: known }),
    scan.skipped > 0 && t('imports.willSkip', { count: scan.skipped }),
    scan.failed > 0 && t('imports.willFail', { count: scan.failed }),
  ].filter(Boolean);

  return (
    <LeadCard className="gap-2">
      <View className="flex-row items-center gap-4">
        <Icon name={SOURCE_ICONS[scan.source]} size={36} tone="action" />
        <View className="flex-1">
          <Text variant="detail" tone="soft" numberOfLines={1}>
            {joinFacts(t(`imports.source.${scan.source}`), scan.folderName)}
          </Text>
          <Text testID="import.count" role="heading" variant="title">
            {t('imports.files', { count: files })}
          </Text>
          <Text testID="import.size" variant="label" aria-live="polite">
            {bytes > 0
              ? t('imports.takes', { size: formatBytes(bytes) })
              : t('imports.takesNothing')}
          </Text>
        </View>
      </View>
      {remarks.length > 0 && (
        <Text testID="import.remarks" variant="detail" tone="soft">
          {remarks.join(' ')}
        </Text>
      )}
    </LeadCard>
  );
}
