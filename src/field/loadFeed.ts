import type { Db } from '@/db/database';
import { listFeedFirsts, listLatestFrames } from '@/db/feed';
import { loadPhotos } from '@/photos/photoViews';
import { foldFeed } from '@/rules/feed';
import type { FeedRow, Highlight } from '@/types/feed';

/** The feed shows what just arrived; the trip's own screen has the rest. */
const FEED_ROWS = 30;
const FEED_FRAMES = 400;

export async function loadFeed(db: Db, tripId: string): Promise<FeedRow[]> {
  const groups = foldFeed(await listLatestFrames(db, tripId, FEED_FRAMES)).slice(0, FEED_ROWS);
  const [keys, bestIds] = [groups.map(({ key }) => key), groups.map(({ bestId }) => bestId)];
  const species = await listFeedFirsts(db, tripId, keys);
  const shown = await loadPhotos(db, bestIds);

  const highlightsOf = (key: string): Highlight[] =>
    species
      .filter(({ firstKey, bestKey }) => firstKey === key || bestKey === key)
      .map(({ first, commonName, firstKey, bestKey }) => ({
        taxonId: first.taxonId,
        commonName,
        first: firstKey === key ? first : null,
        best: bestKey === key,
      }));

  return groups.flatMap(({ key, frameIds, bestId }) => {
    const photo = shown.find(({ id }) => id === bestId);
    return photo ? { key, frames: frameIds.length, photo, highlights: highlightsOf(key) } : [];
  });
}
