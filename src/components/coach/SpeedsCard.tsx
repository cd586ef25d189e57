import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { Pill } from '@/components/kit/Pill';
import { Text } from '@/components/kit/Text';
import { formatShutter } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { PoseSpeeds, SpeciesSpeeds, SpeedRange } from '@/types/coach';
import type { PhotoFilter } from '@/types/photoFilter';

import { poseKey, usedText } from './coachWords';
import { SpeedBars } from './SpeedBars';

function Pose({ pose, onPress }: { pose: PoseSpeeds; onPress(shutterS: SpeedRange): void }) {
  const { chart } = pose;
  const key = poseKey(pose.inFlight);
  const { frames: count = 0, soft = 0 } = chart?.slower ?? {};
  return (
    <View testID={`coach.${key}`} className="gap-2 p-3">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{t(`coach.pose.${key}`)}</Text>
          <Pill label={t('coach.needs', { speed: formatShutter(pose.neededS) })} />
        </View>
        <Text variant="caption" tone="soft">
          {usedText(pose)}
        </Text>
      </View>
      {chart && <SpeedBars bars={chart.bars} onPress={onPress} />}
      {count > 0 && (
        <Text variant="detail">
          {soft > 0 ? t('coach.slowerSoft', { soft, count }) : t('coach.slowerAllSharp', { count })}
        </Text>
      )}
    </View>
  );
}

type Props = { species: SpeciesSpeeds; onOpen(filter: PhotoFilter): void };

export function SpeedsCard({ species: { taxon, frames, poses }, onOpen }: Props) {
  return (
    <RowCard testID="coach.species">
      <View className="flex-row items-center gap-2 p-3">
        <Text role="heading" variant="strong" className="flex-1">
          {taxon.commonName}
        </Text>
        <Text variant="caption" tone="soft">
          {t('common.frames', { count: frames })}
        </Text>
      </View>
      {poses.map((pose) => (
        <Pose
          key={poseKey(pose.inFlight)}
          pose={pose}
          onPress={(shutterS) =>
            onOpen({ taxonId: taxon.id, inFlight: pose.inFlight, shutterS, mainBird: true })
          }
        />
      ))}
    </RowCard>
  );
}
