import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { StorageUsage } from '@/storage/usageService';

const PARTS = [
  { part: 'photos', fill: 'bg-soft' },
  { part: 'models', fill: 'bg-accent' },
  { part: 'free', fill: 'bg-line' },
] as const;

export function StorageBar({ usage: { photoCount, bytes } }: { usage: StorageUsage }) {
  const whole = bytes.photos + bytes.models + bytes.free;
  return (
    <View className="gap-2 p-4">
      <View aria-hidden className="mb-1 h-4 flex-row gap-0.5 overflow-hidden rounded-thumb">
        {PARTS.filter(({ part }) => bytes[part] > 0).map(({ part, fill }) => (
          <View
            key={part}
            className={clsx('min-w-1.5', fill)}
            // Shares that add up to less than 1 would leave part of the bar empty.
            style={{ flex: (1000 * bytes[part]) / whole }}
          />
        ))}
      </View>
      {PARTS.map(({ part, fill }) => (
        <View
          key={part}
          accessible
          testID={`storage.${part}`}
          className="flex-row items-center gap-3"
        >
          <View className={clsx('mx-1 h-4 w-4 rounded-full border border-outline', fill)} />
          <Text className="flex-1">
            {part === 'photos' && photoCount > 0
              ? t('common.photos', { count: photoCount })
              : t(`settings.storage.${part}`)}
          </Text>
          <Text variant="strong" tabular>
            {bytes[part] > 0 ? formatBytes(bytes[part]) : t('settings.storageNone')}
          </Text>
        </View>
      ))}
    </View>
  );
}
