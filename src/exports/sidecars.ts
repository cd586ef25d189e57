import type { Db } from '@/db/database';
import { listSidecarPhotos } from '@/db/exports';
import { listFilteredIds } from '@/db/photoFilter';
import { findTaxa } from '@/db/taxa';
import type { SidecarNaming, SidecarPhoto } from '@/types/exports';
import type { Taxon } from '@/types/taxon';
import { chunksOf } from '@/utils/collections';
import { createBreather } from '@/utils/pause';

import { nameSidecars, sidecarFolders, type Named } from './sidecarFolders';
import { xmpSidecar } from './xmp';

const PHOTOS_PER_QUERY = 500;

export type TextFile = { path: string; text: string };

/** A trip has few different sidecars, so each is made once and shared. */
function createTexts() {
  const texts = new Map<string, string>();
  return ({ mark, stars, taxonIds }: SidecarPhoto, taxa: Taxon[]): string => {
    const key = `${mark} ${stars} ${taxonIds.join()}`;
    const birds = () => taxonIds.flatMap((id) => taxa.find((taxon) => taxon.id === id) ?? []);
    const text = texts.get(key) ?? xmpSidecar(mark, stars, birds());
    texts.set(key, text);
    return text;
  };
}

/** `folders` is empty unless names clash. */
export async function tripSidecars(db: Db, tripId: string, naming: SidecarNaming) {
  const breathe = createBreather();
  const textOf = createTexts();
  const ids = await listFilteredIds(db, { tripId });
  const named: (Named & { text: string })[] = [];
  for (const batch of chunksOf(ids, PHOTOS_PER_QUERY)) {
    await breathe();
    const photos = await listSidecarPhotos(db, batch);
    const taxa = await findTaxa(db, [...new Set(photos.flatMap((photo) => photo.taxonIds))]);
    for (const photo of photos) {
      named.push({ ...nameSidecars(photo, naming), text: textOf(photo, taxa) });
    }
  }

  const byFolder = sidecarFolders(named);
  const sidecars: TextFile[] = [];
  for (const [folder, photos] of byFolder) {
    await breathe();
    for (const { names, text } of photos) {
      for (const name of names) sidecars.push({ path: folder ? `${folder}/${name}` : name, text });
    }
  }
  return { sidecars, folders: [...byFolder.keys()].filter(Boolean) };
}
