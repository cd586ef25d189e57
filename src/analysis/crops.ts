import { listEarlierFindings } from '@/db/reanalysis';
import { thumbPath } from '@/photos/paths';
import type { ServiceContext } from '@/serviceContext';

/** A crop is written before its row, so its name alone has to say whose it is. */
export const cropName = (photoId: string, birdId: string) => `${photoId}_${birdId}`;

/** Removes the crops of an analysis that failed or was cut off. */
export async function removeStrayCrops({ ports, db }: ServiceContext, photoId: string) {
  const { files } = ports;
  const folder = thumbPath(photoId).replace(/\/[^/]*$/, '');
  if (!(await files.stat(folder))) return;
  const kept = (await listEarlierFindings(db, photoId)).map(({ cropPath }) => cropPath);
  for (const { name, path } of await files.list(folder)) {
    if (name.startsWith(cropName(photoId, '')) && !kept.includes(path)) await files.remove(path);
  }
}
