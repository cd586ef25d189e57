import { View } from 'react-native';

import { Chip } from '@/components/kit/Chip';
import { FirstPill } from '@/components/kit/PhotoPills';
import { Pill } from '@/components/kit/Pill';
import { passThrough } from '@/components/kit/touch';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { whyUnscored } from '@/i18n/photoWords';
import { t } from '@/i18n/t';
import { isSure } from '@/rules/score';
import { useAppSelector } from '@/store/store';
import type { ViewerBird, ViewerPhoto } from '@/types/culling';

type Props = {
  photo: ViewerPhoto;
  bird: ViewerBird | null;
  isBest: boolean;
  onBird(bird: ViewerBird): void;
};

/** What is worth knowing before marking a frame, and the way to its other birds. */
export function FramePills({ photo, bird, isBest, onBird }: Props) {
  const { tripId, detections } = photo;
  const wantsFocusPoint = useAppSelector((state) => state.viewer.focusPoint);
  const firsts = useCoreQuery(
    ['firsts.ofTrip', tripId, 'for the viewer'],
    (core) => core.firsts.ofTrip(tripId),
    ['lifeList'],
    { fleeting: true },
  );
  const first = firsts.data?.find(
    (one) => one.photoId === photo.id && one.taxonId === bird?.taxonId && one.kind !== 'tripFirst',
  );
  const unscored = bird && whyUnscored({ analysisState: 'done', error: null, detections: [bird] });
  const number = bird ? detections.indexOf(bird) + 1 : 0;
  const nextBird = detections.length > 1 && detections[number % detections.length];

  return (
    <View className="flex-row items-start gap-2" style={passThrough.box}>
      <View className="flex-1 flex-row flex-wrap gap-1.5 pt-2" style={passThrough.all}>
        {first && <FirstPill {...first} />}
        {isBest && (
          <Pill testID="viewer.best" tone="solid" icon="award" label={t('viewer.bestOfBurst')} />
        )}
        {!!unscored && <Pill testID="viewer.unscored" label={unscored} />}
        {bird && !isSure(bird.confidence) && <Pill label={t('photo.unsure')} />}
        {wantsFocusPoint && !photo.focusPoint && (
          <Pill testID="viewer.noFocusPoint" icon="crosshairs" label={t('viewer.noFocusPoint')} />
        )}
      </View>
      {nextBird && (
        <Chip
          testID="viewer.nextBird"
          icon="exchange-alt"
          label={t('viewer.birdOf', { number, count: detections.length })}
          onPress={() => onBird(nextBird)}
        />
      )}
    </View>
  );
}
