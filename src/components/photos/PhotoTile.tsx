import { clsx } from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/kit/Icon';
import { FIRST_ICONS, MARK_LOOKS } from '@/components/kit/PhotoPills';
import { ThumbBadge } from '@/components/kit/ThumbBadge';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { Touchable } from '@/components/kit/Touchable';
import { useEarlyThumbnail } from '@/hooks/useEarlyThumbnail';
import { formatExactTime, joinFacts } from '@/i18n/format';
import { photoTitle } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import type { Frame } from '@/types/frame';
import type { AnalysisState } from '@/types/photo';

import { birdThumb } from './birdThumb';

/** For photos with no bird. An unsupported phone has only such photos, so there it says nothing. */
const STATE_ICONS: Record<AnalysisState, IconName | null> = {
  pending: 'hourglass-half',
  analyzing: 'hourglass-half',
  failed: 'exclamation-triangle',
  done: 'eye-slash',
  unsupported: null,
};

type Props = {
  frame: Frame;
  onPress(frame: Frame): void;
  /** Marks the one that is chosen, such as a cover, with this word. */
  chosenAs?: string;
  className?: string;
  testID?: string;
};

/** A square thumbnail of the frame's bird, with its score, mark and first on corner badges. */
export const PhotoTile = memo(function PhotoTile({
  frame,
  onPress,
  chosenAs,
  className,
  testID = 'grid.tile',
}: Props) {
  useEarlyThumbnail(frame);
  const { bird, mark, analysisState } = frame;
  const title = photoTitle({ analysisState, detections: bird ? [bird] : [] });
  const score =
    bird && (bird.score === null ? t('photo.noScore') : t('photo.score', { score: bird.score }));
  const first = bird?.first && t(`photo.first.${bird.first}`);
  const marked = t(`photo.mark.${mark}`);
  const time = formatExactTime(frame.takenAt, frame.utcOffsetMin);
  const stateIcon = !bird && STATE_ICONS[analysisState];
  return (
    <Touchable
      testID={testID}
      aria-label={joinFacts(title, score, first, marked, chosenAs, time)}
      onPress={() => onPress(frame)}
      className={clsx('aspect-square', className)}
    >
      <Thumbnail path={birdThumb(frame)} className="flex-1 rounded-thumb">
        {mark === 'reject' && <View className="absolute inset-0 bg-black opacity-50" />}
        {!!chosenAs && <View className="absolute inset-0 rounded-thumb border-4 border-gold" />}
        {!!score && (
          <ThumbBadge
            testID="tile.score"
            corner="bottomRight"
            label={score}
            text={String(bird.score ?? '–')}
          />
        )}
        {stateIcon && (
          <ThumbBadge
            testID={`tile.${analysisState}`}
            corner="bottomRight"
            label={title}
            icon={stateIcon}
            tone={analysisState === 'failed' ? 'error' : 'soft'}
          />
        )}
        {bird?.first && !!first && (
          <ThumbBadge
            testID="tile.first"
            corner="topLeft"
            label={first}
            icon={FIRST_ICONS[bird.first]}
            tone={bird.first === 'lifer' ? 'gold' : 'ink'}
          />
        )}
        {mark !== 'none' && (
          <ThumbBadge
            testID={`tile.${mark}`}
            corner="topRight"
            label={marked}
            {...MARK_LOOKS[mark]}
          />
        )}
        {!!chosenAs && (
          <ThumbBadge
            testID="tile.chosen"
            corner="bottomLeft"
            label={chosenAs}
            text={chosenAs}
            tone="gold"
          />
        )}
      </Thumbnail>
    </Touchable>
  );
});
