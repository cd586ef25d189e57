import { useState } from 'react';

import { CleanUpSheet } from '@/components/cleanUp/CleanUpSheet';
import { ListRow } from '@/components/kit/ListRow';
import { Loaded } from '@/components/kit/LoadState';
import { Note } from '@/components/kit/Note';
import { SectionCard } from '@/components/kit/Section';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { t } from '@/i18n/t';
import { isStorageLow } from '@/rules/storage';

import { StorageBar } from './StorageBar';

export function StorageSettings() {
  const [cleaning, setCleaning] = useState(false);
  const query = useCoreQuery(['storage.usage'], (core) => core.storage.usage(), ['storage']);
  const low = query.data && isStorageLow(query.data.bytes.free);
  return (
    <>
      <SectionCard
        title={t('settings.storage')}
        after={
          low && <Note testID="storage.low" tone="warning" message={t('settings.storageLow')} />
        }
      >
        <Loaded query={query}>{(usage) => <StorageBar usage={usage} />}</Loaded>
        <ListRow
          testID="settings.cleanUp"
          icon="broom"
          label={t('cleanUp.title')}
          detail={t('cleanUp.rowDetail')}
          onPress={() => setCleaning(true)}
        />
      </SectionCard>
      {cleaning && <CleanUpSheet onClose={() => setCleaning(false)} />}
    </>
  );
}
