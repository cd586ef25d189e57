import { useConfirm } from '@/context/ConfirmContext';
import { useCore } from '@/context/CoreContext';
import { useToast } from '@/context/ToastContext';
import { formatBytes } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import type { RemovalPreview } from '@/removal/removalService';
import type { Trip } from '@/types/trip';

import { useAction } from './useAction';

const NAMES_LISTED = 4;

function lostPhotos({ photos, picks, bytes }: RemovalPreview): string {
  if (photos === 0) return t('journal.deleteEmpty');
  const files = t('journal.deletePhotos', { count: photos, size: formatBytes(bytes) });
  return picks === 0 ? files : `${files} ${t('journal.deletePicks', { count: picks })}`;
}

function lostLifers({ lostSpecies }: RemovalPreview): string[] {
  const count = lostSpecies.length;
  if (count === 0) return [];
  const listed = lostSpecies
    .slice(0, NAMES_LISTED)
    .map((taxon) => taxon.commonName)
    .join(', ');
  const more = count - NAMES_LISTED;
  const names = more > 0 ? t('journal.andMore', { names: listed, count: more }) : listed;
  return [t('journal.deleteLifers', { count, names })];
}

/** Says what would be lost, asks, and then deletes. */
export function useDeleteTrip() {
  const core = useCore();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async (trip: Trip) => {
    const preview = await core.removal.preview(trip.id);
    const lostImport = preview.stopsImport ? [t('journal.deleteImport')] : [];
    const agreed = await confirm({
      title: t('journal.deleteTitle', { name: tripTitle(trip) }),
      message: [lostPhotos(preview), ...lostLifers(preview), ...lostImport].join('\n\n'),
      confirmLabel: t('journal.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await core.removal.trip(trip.id);
    toast(t('journal.deleted'));
  }, t('journal.deleteFailed'));
}
