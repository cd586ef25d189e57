import { useQuery } from '@tanstack/react-query';

import { Note } from '@/components/kit/Note';
import { useCore } from '@/context/CoreContext';
import { useKeepScreenOn } from '@/hooks/useKeepScreenOn';
import { t } from '@/i18n/t';

/** Keeps the screen on while locking would stop the photos, and says why. */
export function ScreenOnNote() {
  const core = useCore();
  // Not `useCoreQuery`, which rests while another screen is in front.
  const { data: needed } = useQuery({
    queryKey: ['lockedReceiving.needsScreenOn'],
    queryFn: () => core.lockedReceiving.needsScreenOn(),
    meta: { topics: ['trips', 'location', 'settings'] },
  });

  useKeepScreenOn(needed === true);

  if (!needed) return null;
  return <Note testID="field.screenOn" tone="warning" message={t('phone.screenOn')} />;
}
