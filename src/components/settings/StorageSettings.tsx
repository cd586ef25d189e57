import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import { isStorageLow } from '@/rules/storage';

import { SettingsCard } from './SettingsCard';
import { StorageBar } from './StorageBar';

export function StorageSettings() {
  const query = useCoreQuery(['storage.usage'], (core) => core.storage.usage(), ['storage']);
  const low = query.data && isStorageLow(query.data.bytes.free);
  return (
    <SettingsCard
      title={t('settings.storage')}
      after={low && <Note testID="storage.low" tone="warning" message={t('settings.storageLow')} />}
    >
      <Loaded query={query}>{(usage) => <StorageBar usage={usage} />}</Loaded>
    </SettingsCard>
  );
}
