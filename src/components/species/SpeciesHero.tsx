import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Pill } from '@/components/kit/Pill';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { LiferPills, OtherNames } from '@/components/lifeList/LiferParts';
import { FramedPhoto } from '@/components/photos/FramedPhoto';
import { usePendingLifers } from '@/hooks/useLifeList';
import { t } from '@/i18n/t';
import type { Frame } from '@/types/frame';
import type { SpeciesRecord } from '@/types/lifeList';

function Undecided({ taxonId }: { taxonId: number }) {
  const lifer = usePendingLifers(1, taxonId).data?.[0];
  if (!lifer) return null;
  return (
    <View className="gap-1.5">
      <LiferPills lifer={lifer} />
      <OtherNames lifer={lifer} />
    </View>
  );
}

type Props = { species: SpeciesRecord; onOpen(frame: Frame): void };

export function SpeciesHero({ species, onOpen }: Props) {
  const { state, cover } = species;
  return (
    <Card flush gold={state === 'pending'}>
      <Touchable
        testID="species.cover"
        aria-label={t('species.openCover')}
        onPress={() => onOpen(cover)}
      >
        <FramedPhoto frame={cover} aspect={4 / 3} />
      </Touchable>
      <View testID="species.names" className="px-4 py-3">
        <Text role="heading" variant="title">
          {species.commonName}
        </Text>
        <Text variant="latin" tone="soft">
          {species.scientificName}
        </Text>
        {state === 'pending' ? (
          <Undecided taxonId={species.taxonId} />
        ) : (
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            {state === 'confirmed' ? (
              <Pill tone="success" icon="check" label={t('species.onList')} />
            ) : (
              <Pill icon="ban" label={t('lifeList.dismissed')} />
            )}
            {species.seenBefore && <Pill icon="tasks" label={t('seenBefore.title')} />}
          </View>
        )}
      </View>
    </Card>
  );
}
