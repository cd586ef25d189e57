import { useState } from 'react';

import { CleanUpSheet } from '@/components/cleanUp/CleanUpSheet';
import { Note } from '@/components/kit/Note';
import { useFieldChecks } from '@/hooks/useFieldChecks';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import { roomFor } from '@/rules/storage';

import type { Facts } from './checks';

function Warning({ facts }: { facts: Facts }) {
  const [cleaning, setCleaning] = useState(false);
  const { freeBytes } = facts.storage;
  const full = roomFor(freeBytes) === 0 || facts.camera.problem === 'noSpace';
  return (
    <>
      <Note
        testID="field.storageWarning"
        tone={full ? 'error' : 'warning'}
        message={t(full ? 'field.fullStorage' : 'field.lowStorage', {
          free: formatBytes(freeBytes),
        })}
        action={{
          testID: 'field.freeUp',
          label: t('cleanUp.title'),
          onPress: () => setCleaning(true),
        }}
      />
      {cleaning && <CleanUpSheet onClose={() => setCleaning(false)} />}
    </>
  );
}

export function StorageWarning() {
  const facts = useFieldChecks().data;
  return facts?.storage.low ? <Warning facts={facts} /> : null;
}
