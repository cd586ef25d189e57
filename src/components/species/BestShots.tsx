import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { t } from '@/i18n/t';
import type { Frame } from '@/types/frame';
import type { SpeciesRecord } from '@/types/lifeList';

type Props = { species: SpeciesRecord; onOpen(frame: Frame): void };

export function BestShots({ species: { bestShots, photos, first }, onOpen }: Props) {
  return (
    <View className="gap-2">
      <SectionHeading title={t('species.bestShots')} />
      <View className="-m-0.5 flex-row flex-wrap">
        {bestShots.map((frame) => (
          <View key={frame.id} className="w-1/3 p-0.5">
            <PhotoTile testID="species.shot" frame={frame} onPress={onOpen} />
          </View>
        ))}
      </View>
      {photos > bestShots.length && (
        <Button
          testID="species.allPhotos"
          variant="outlined"
          icon="images"
          label={t('species.allPhotos')}
          onPress={() => onOpen(first)}
        />
      )}
    </View>
  );
}
