import { View } from 'react-native';

import { BestPill, FirstPill, MarkPill } from '@/components/kit/PhotoPills';
import { Text } from '@/components/kit/Text';
import type { FeedRow, Highlight } from '@/types/feed';

const ROW = 'mt-1 flex-row flex-wrap items-center gap-1';

function Pills({ first, best }: Highlight) {
  return (
    <>
      {first && <FirstPill {...first} />}
      {best && <BestPill />}
    </>
  );
}

/** Pills that belong to another bird in the frame go on a line of their own, with its name. */
export function FeedPills({ row: { photo, highlights } }: { row: FeedRow }) {
  const own = highlights.find(({ taxonId }) => taxonId === photo.detections[0]?.taxonId);
  const others = highlights.filter((highlight) => highlight !== own);
  return (
    <>
      {(own || photo.mark !== 'none') && (
        <View className={ROW}>
          {own && <Pills {...own} />}
          <MarkPill mark={photo.mark} />
        </View>
      )}
      {others.map((highlight) => (
        <View key={highlight.taxonId} testID="feed.otherBird" className="mt-2">
          <Text variant="label">{highlight.commonName}</Text>
          <View className={ROW}>
            <Pills {...highlight} />
          </View>
        </View>
      ))}
    </>
  );
}
