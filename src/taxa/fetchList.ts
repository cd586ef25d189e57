import { FetchError, type HostClient } from '@/models/hostClient';
import { INCOMING_FOLDER } from '@/photos/paths';

import {
  EDITION_NAME,
  editionSchema,
  LIST_NAME,
  MAX_LIST_BYTES,
  taxonListSchema,
  type Edition,
  type TaxonList,
} from './taxonList';

export const LIST_FOLDER = `${INCOMING_FOLDER}/taxa`;

/** A year's lumps remove well under a hundredth, so a list much shorter than ours is a mistake. */
const MIN_SHARE_KEPT = 0.9;

/** The host's list if it is newer than `current`. Throws a `FetchError` for one that is unsound. */
export async function fetchNewerList(
  host: HostClient,
  current: { revision: number; speciesCount: number },
): Promise<{ edition: Edition; list: TaxonList } | null> {
  const edition = await host.fetchIndex(EDITION_NAME, LIST_FOLDER, editionSchema);
  if (edition.revision <= current.revision) return null;
  if (edition.bytes > MAX_LIST_BYTES) throw new FetchError('damaged');

  await host.needRoom(edition.bytes);
  const path = await host.fetchBlob({ ...edition, name: LIST_NAME }, LIST_FOLDER);
  const list = await host.readJson(path, taxonListSchema);
  const speciesCount = list.taxa.filter((row) => row[1] === 'species').length;
  if (speciesCount < current.speciesCount * MIN_SHARE_KEPT) throw new FetchError('damaged');
  return { edition, list };
}
