import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { FirstPill } from '@/components/kit/PhotoPills';
import { Text } from '@/components/kit/Text';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { BirdFrame, Frame } from '@/types/frame';
import type { TripSpecies } from '@/types/journal';

export const TOP_FRAMES = 3;

type Props = { group: TripSpecies; frames: BirdFrame[] };

export function SpeciesCard({ group, frames }: Props) {
  const navigation = useAppNavigation();
  const { taxon, first } = group;
  const open = ({ id, tripId }: Frame) =>
    navigation.navigate('Viewer', { filter: { tripId, taxonId: taxon.id }, photoId: id });
  return (
    <Card flush gold={first?.kind === 'lifer'} testID="report.species" className="gap-2 p-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text testID="report.name" variant="strong" className="shrink">
            {taxon.commonName}
          </Text>
          {first && first.kind !== 'tripFirst' && <FirstPill {...first} />}
        </View>
        <View className="flex-row items-baseline gap-2 pt-0.5">
          <Text variant="latin" tone="soft" className="flex-1">
            {taxon.scientificName}
          </Text>
          <Text variant="caption" tone="soft">
            {t('common.frames', { count: group.frames })}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-1.5">
        {Array.from({ length: TOP_FRAMES }, (_, place) => (
          <View key={place} className="flex-1">
            {frames[place] && (
              <PhotoTile testID="report.frame" frame={frames[place]} onPress={open} />
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}
