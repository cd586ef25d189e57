import { useState } from 'react';

import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Note } from '@/components/kit/Note';
import { closing, Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { RenameSheet } from '@/components/naming/RenameSheet';
import { usePickBest } from '@/hooks/usePickBest';
import { useGroupBirds } from '@/hooks/useTripSpecies';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { TripSpecies } from '@/types/journal';
import type { PhotoFilter } from '@/types/photoFilter';

type Props = {
  tripId: string;
  group: TripSpecies;
  onShowPhotos(filter: PhotoFilter): void;
  onClose(): void;
};

function RenameGroup({ tripId, group: { taxon, frames }, onClose }: Omit<Props, 'onShowPhotos'>) {
  const birds = useGroupBirds({ tripId, taxonId: taxon.id });
  return (
    <RenameSheet onClose={onClose} detectionIds={[]} candidates={[]} {...birds.data}>
      <Text variant="detail" tone="soft">
        {t('trip.renames', { count: frames, name: taxon.commonName })}
      </Text>
      {birds.isError && (
        <Note tone="error" message={t('common.loadFailed')} onRetry={birds.refetch} />
      )}
    </RenameSheet>
  );
}

export function BirdGroupMenu({ tripId, group, onShowPhotos, onClose }: Props) {
  const navigation = useAppNavigation();
  const pickBest = usePickBest();
  const [renaming, setRenaming] = useState(false);
  const filter = { tripId, taxonId: group.taxon.id };

  const closeAnd = closing(onClose);

  if (renaming) return <RenameGroup tripId={tripId} group={group} onClose={onClose} />;
  return (
    <Sheet testID="birdMenu" title={group.taxon.commonName} onClose={onClose}>
      <RowCard>
        {group.frames > 1 && (
          <ListRow
            testID="birdMenu.pickBest"
            icon="magic"
            label={t('bursts.pickBest')}
            detail={t('bursts.inSpecies', { name: group.taxon.commonName })}
            onPress={closeAnd(() => pickBest.run(filter))}
          />
        )}
        <ListRow
          testID="birdMenu.rename"
          icon="pen"
          label={t('naming.title')}
          onPress={() => setRenaming(true)}
        />
        <ListRow
          testID="birdMenu.best"
          icon="award"
          label={t('trip.openBest')}
          onPress={closeAnd(() =>
            navigation.navigate('Viewer', { filter, photoId: group.best.id }),
          )}
        />
        <ListRow
          testID="birdMenu.photos"
          icon="th"
          label={t('trip.showInPhotos')}
          onPress={closeAnd(() => onShowPhotos(filter))}
        />
      </RowCard>
    </Sheet>
  );
}
