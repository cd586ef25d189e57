import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { IconButton } from '@/components/kit/IconButton';
import { FirstPill } from '@/components/kit/PhotoPills';
import { Pill } from '@/components/kit/Pill';
import { ProgressBar } from '@/components/kit/Progress';
import { Score } from '@/components/kit/Score';
import { Text } from '@/components/kit/Text';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { Touchable } from '@/components/kit/Touchable';
import { birdThumb } from '@/components/photos/birdThumb';
import { t } from '@/i18n/t';
import type { TripSpecies } from '@/types/journal';

function Culling({ group: { frames, marked, picks } }: { group: TripSpecies }) {
  const words =
    marked === 0 ? t('common.frames', { count: frames }) : t('trip.progress', { marked, frames });
  return (
    <View>
      <Text testID="birds.progress" variant="caption" tone="soft">
        {words}
      </Text>
      {marked > 0 && (
        <View className="min-h-5 flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar
              value={marked / frames}
              label={words}
              tone={marked === frames ? 'success' : 'action'}
            />
          </View>
          {picks > 0 && (
            <Text variant="pill" tone="success">
              {t('journal.picks', { count: picks })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** Every species is a first of its own trip, so only the rarer kinds earn a pill here. */
function Standing({ group: { first, dismissed } }: { group: TripSpecies }) {
  if (dismissed) return <Pill label={t('lifeList.dismissed')} />;
  return first && first.kind !== 'tripFirst' ? <FirstPill {...first} /> : null;
}

type Props = {
  group: TripSpecies;
  onPress(group: TripSpecies): void;
  onMenu(group: TripSpecies): void;
};

export const BirdGroupCard = memo(function BirdGroupCard({ group, onPress, onMenu }: Props) {
  const { taxon, best } = group;
  return (
    <Card flush gold={group.first?.kind === 'lifer'} testID="birds.group">
      <Touchable
        testID="birds.open"
        onPress={() => onPress(group)}
        className="flex-row gap-3 p-2 pr-0"
      >
        <Thumbnail path={birdThumb(best)} size={80} icon="feather-alt" />
        <View className="flex-1 justify-center gap-1">
          <View>
            <Text testID="birds.name" variant="strong">
              {taxon.commonName}
            </Text>
            <Culling group={group} />
          </View>
          <Standing group={group} />
        </View>
        <View className="-ml-2 min-w-14 items-center px-2">
          <Score testID="birds.score" score={best.bird.score} />
        </View>
      </Touchable>
      <IconButton
        testID="birds.menu"
        icon="ellipsis-h"
        tone="hint"
        label={t('journal.optionsFor', { name: taxon.commonName })}
        onPress={() => onMenu(group)}
        className="absolute bottom-0 right-1"
      />
    </Card>
  );
});
