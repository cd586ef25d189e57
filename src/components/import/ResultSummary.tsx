import { View } from 'react-native';

import { LeadCard } from '@/components/kit/Card';
import { CountTile } from '@/components/kit/CountTile';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { t } from '@/i18n/t';
import type { ImportResult } from '@/types/import';

const ROWS = [
  ['added', 'duplicate'],
  ['skipped', 'failed'],
] as const;

function headline({ added, joined }: ImportResult['files']): string {
  if (added > 0) return t('imports.added', { count: added });
  return joined > 0 ? t('imports.addedFiles', { count: joined }) : t('imports.addedNone');
}

export function ResultSummary({ result: { files, waiting } }: { result: ImportResult }) {
  const counts = { ...files, added: files.added + files.joined };
  const remarks = [
    files.joined > 0 && t('imports.joined', { count: files.joined }),
    files.leftOut > 0 && t('imports.leftOut', { count: files.leftOut }),
    waiting > 0 && t('imports.scoring', { count: waiting }),
  ].filter(Boolean);

  return (
    <>
      <LeadCard className="flex-row items-center gap-4">
        <Icon
          size={36}
          name={files.failed > 0 ? 'exclamation-circle' : 'check-circle'}
          tone={files.failed > 0 ? 'warning' : 'success'}
        />
        <View className="flex-1 gap-0.5">
          <Text testID="import.headline" role="heading" variant="title" aria-live="polite">
            {headline(files)}
          </Text>
          {remarks.length > 0 && (
            <Text testID="import.remarks" variant="detail" tone="soft">
              {remarks.join(' ')}
            </Text>
          )}
        </View>
      </LeadCard>
      <View className="gap-2">
        {ROWS.map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map((outcome) => (
              <CountTile
                key={outcome}
                testID={`import.${outcome}`}
                value={counts[outcome]}
                label={t(`imports.count.${outcome}`)}
              />
            ))}
          </View>
        ))}
      </View>
    </>
  );
}
