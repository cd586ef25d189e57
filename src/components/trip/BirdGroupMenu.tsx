import { RowCard } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Sheet } from '@/components/kit/Sheet';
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

export function BirdGroupMenu({ tripId, group, onShowPhotos, onClose }: Props) {
  const navigation = useAppNavigation();
  const filter = { tripId, taxonId: group.taxon.id };

  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };

  return (
    <Sheet open testID="birdMenu" title={group.taxon.commonName} onClose={onClose}>
      <RowCard>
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
