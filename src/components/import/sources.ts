import type { IconName } from '@/components/kit/Icon';
import type { Picked, PickersPort } from '@/ports/device';
import type { ImportSource } from '@/types/photo';

export const SOURCE_ICONS: Record<ImportSource, IconName> = {
  cardReader: 'sd-card',
  usb: 'camera',
  library: 'images',
  files: 'folder-open',
};

export const isPluggedIn = (source: ImportSource) => source === 'cardReader' || source === 'usb';

/** Opens the system's picker for the source. A card or camera is read in place, as a folder. */
export async function pickFrom(pickers: PickersPort, source: ImportSource): Promise<Picked[]> {
  if (source === 'library') return pickers.libraryPhotos();
  if (source === 'files') return pickers.photoFiles();
  const folder = await pickers.folder();
  return folder ? [folder] : [];
}
