import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Icon } from '@/components/kit/Icon';
import { Appear } from '@/components/kit/motion';
import { MarkPill } from '@/components/kit/PhotoPills';
import { Score } from '@/components/kit/Score';
import { Spinner } from '@/components/kit/Spinner';
import { Text } from '@/components/kit/Text';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { Thumbnail } from '@/components/kit/Thumbnail';
import type { FeedRow } from '@/field/fieldService';
import { formatShutter, formatTime, joinFacts } from '@/i18n/format';
import { photoTitle, whyUnscored } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import { isSure } from '@/rules/score';
import type { Photo } from '@/types/photo';

import { RetryPhoto } from './RetryPhoto';

function Outcome({ photo }: { photo: Photo }) {
  const score = photo.detections[0]?.score ?? null;
  switch (photo.analysisState) {
    case 'pending':
      return <Icon name="hourglass-half" size={16} tone="hint" />;
    case 'analyzing':
      return <Spinner />;
    case 'failed':
      return <RetryPhoto photoId={photo.id} />;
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
    whyUnscored(photo),
    bird?.rank === 'species' && !isSure(bird.confidence) && t('photo.unsure'),
    others.length > 0 && t('field.moreBirds', { count: others.length }),
  );
}

export const FeedCard = memo(function FeedCard({ row: { photo, frames } }: { row: FeedRow }) {
  const [bird] = photo.detections;
  const remark = remarks(photo);
  const time = formatTime(photo.takenAt, photo.utcOffsetMin);
  return (
    <Card flush testID="feed.row">
      <View className="flex-row items-center gap-3 py-2 pl-2 pr-3">
        <Thumbnail
          path={bird?.cropPath ?? photo.thumbPath}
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
        <View className="flex-1 gap-0.5">
          <Text testID="feed.name" variant="strong" tone={bird ? 'ink' : 'soft'}>
            {photoTitle(photo)}
          </Text>
          {remark !== '' && (
            <Text
              testID="feed.remark"
              variant="caption"
              tone={photo.analysisState === 'failed' ? 'error' : 'soft'}
            >
              {remark}
            </Text>
          )}
          <Text variant="caption" tone="soft" numberOfLines={1}>
            {bird
              ? joinFacts(time, !!photo.shutterS && formatShutter(photo.shutterS))
              : joinFacts(photo.name, time)}
          </Text>
          <View className="flex-row flex-wrap gap-1">
            <MarkPill mark={photo.mark} />
          </View>
        </View>
        <Outcome photo={photo} />
      </View>
    </Card>
  );
});
