import { Note } from '@/components/kit/Note';
import { useFieldChecks } from '@/hooks/useFieldChecks';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import { roomFor } from '@/rules/storage';

export function StorageWarning() {
  const facts = useFieldChecks().data;
  if (!facts?.storage.low) return null;
  const { freeBytes } = facts.storage;
  const full = roomFor(freeBytes) === 0 || facts.camera.problem === 'noSpace';
  return (
    <Note
      testID="field.storageWarning"
      tone={full ? 'error' : 'warning'}
      message={t(full ? 'field.fullStorage' : 'field.lowStorage', { free: formatBytes(freeBytes) })}
    />
  );
}
