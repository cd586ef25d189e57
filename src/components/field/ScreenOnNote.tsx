import { Note } from '@/components/kit/Note';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useKeepScreenOn } from '@/hooks/useKeepScreenOn';
import { t } from '@/i18n/t';

/** Keeps the screen on while locking would stop the photos, and says why. */
export function ScreenOnNote() {
  const { data: needed } = useCoreQuery(
    ['lockedReceiving.needsScreenOn'],
    (core) => core.lockedReceiving.needsScreenOn(),
    ['trips', 'location', 'settings'],
    { always: true },
  );

  useKeepScreenOn(needed === true);

  if (!needed) return null;
  return <Note testID="field.screenOn" tone="warning" message={t('phone.screenOn')} />;
}
