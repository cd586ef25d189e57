import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Facts } from '@/components/kit/Facts';
import { Icon } from '@/components/kit/Icon';
import { Appear } from '@/components/kit/motion';
import { Score } from '@/components/kit/Score';
import { Spinner } from '@/components/kit/Spinner';
import { Text } from '@/components/kit/Text';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { Touchable } from '@/components/kit/Touchable';
import { birdThumb } from '@/components/photos/birdThumb';
import { RetryPhoto } from '@/components/photos/RetryPhoto';
import { useEarlyThumbnail } from '@/hooks/useEarlyThumbnail';
import { formatShutter, formatTime, joinFacts } from '@/i18n/format';
import { photoTitle, whyUnscored } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import { isSure } from '@/rules/score';
import type { FeedRow } from '@/types/feed';
import type { Photo } from '@/types/photo';

import { FeedPills } from './FeedPills';
import { FeedStrip } from './FeedStrip';
import { ReopenOffer } from './ReopenOffer';

function Outcome({ photo }: { photo: Photo }) {
  const score = photo.detections[0]?.score ?? null;
  switch (photo.analysisState) {
    case 'pending':
      return <Icon name="hourglass-half" size={16} tone="hint" />;
    case 'analyzing':
      return <Spinner />;
    default:
      return score === null ? null : (
        <Appear pop>
          <Score testID="feed.score" score={score} />
        </Appear>
      );
  }
}

function remarks(photo: Photo): string {
  const [bird, ...others] = photo.detections;
  return joinFacts(
    photo.analysisState !== 'failed' && whyUnscored(photo),
    bird?.rank === 'species' && !isSure(bird.confidence) && t('photo.unsure'),
    others.length > 0 && t('field.moreBirds', { count: others.length }),
  );
}

function Words({ photo }: { photo: Photo }) {
  const [bird] = photo.detections;
  const remark = remarks(photo);
  const time = formatTime(photo.takenAt, photo.utcOffsetMin);
  return (
    <View className="flex-1 gap-0.5">
      <Text testID="feed.name" variant="strong" tone={bird ? 'ink' : 'soft'}>
        {photoTitle(photo)}
      </Text>
      {remark !== '' && (
        <Text testID="feed.remark" variant="caption" tone="soft">
          {remark}
        </Text>
      )}
      <Facts variant="caption" numberOfLines={2}>
        {bird
          ? joinFacts(time, !!photo.shutterS && formatShutter(photo.shutterS))
          : joinFacts(photo.name, time)}
      </Facts>
    </View>
  );
}

function Summary({ row }: { row: FeedRow }) {
  const { photo, frames } = row;
  const [bird] = photo.detections;
  useEarlyThumbnail(photo);
  return (
    <>
      <Thumbnail
        path={birdThumb({ ...photo, bird })}
        size={72}
        icon={photo.analysisState === 'failed' ? 'exclamation-triangle' : 'image'}
      >
        {frames > 1 && (
          <ThumbBadge
            testID="feed.frames"
            corner="bottomLeft"
            icon="clone"
            text={String(frames)}
            label={t('common.frames', { count: frames })}
          />
        )}
      </Thumbnail>
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Words photo={photo} />
          <Outcome photo={photo} />
        </View>
        <FeedPills row={row} />
      </View>
    </>
  );
}

export const FeedCard = memo(function FeedCard({ row }: { row: FeedRow }) {
  const navigation = useAppNavigation();
  const { id: photoId, tripId, analysisState } = row.photo;
  const hasLifer = row.highlights.some(({ first }) => first?.kind === 'lifer');
  const reopenable = row.highlights.filter(({ first }) => first?.canReopen);
  return (
    <Card flush gold={hasLifer} testID="feed.row">
      <Touchable
        testID="feed.open"
        className="flex-row items-center gap-3 p-2 pr-3"
        onPress={() => navigation.navigate('Viewer', { filter: { tripId }, photoId })}
      >
        <Summary row={row} />
      </Touchable>
      {analysisState === 'failed' && (
        <FeedStrip tone="error" message={whyUnscored(row.photo)}>
          <RetryPhoto photoId={photoId} />
        </FeedStrip>
      )}
      {reopenable.map(({ taxonId, commonName }) => (
        <ReopenOffer key={taxonId} tripId={tripId} taxonId={taxonId} name={commonName} />
      ))}
    </Card>
  );
});
