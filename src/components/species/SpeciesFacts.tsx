import { View } from 'react-native';

import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { birdThumb } from '@/components/photos/birdThumb';
import { formatDateTime, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import type { BirdFrame, Frame } from '@/types/frame';
import type { SpeciesRecord } from '@/types/lifeList';

type Props = { species: SpeciesRecord; onOpen(frame: Frame): void };

export function SpeciesFacts({ species, onOpen }: Props) {
  const { first, latest } = species;
  const photoRow = (frame: BirdFrame) => ({
    detail: formatDateTime(frame.takenAt, frame.utcOffsetMin),
    left: <Thumbnail path={birdThumb(frame)} size={48} />,
    onPress: () => onOpen(frame),
  });
  return (
    <View testID="species.facts" className="gap-2">
      <SectionHeading title={t('species.details')} />
      <RowCard>
        <ListRow testID="species.first" label={t('photo.firstPhoto')} {...photoRow(first)} />
        {latest.id !== first.id && (
          <ListRow testID="species.latest" label={t('species.latest')} {...photoRow(latest)} />
        )}
        <ListRow
          label={t('species.family')}
          detail={joinFacts(species.family, species.familyName)}
        />
        <ListRow label={t('species.order')} detail={species.order} />
      </RowCard>
    </View>
  );
}
