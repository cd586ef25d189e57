import { useCallback } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { Loaded } from '@/components/kit/LoadState';
import { Page } from '@/components/kit/Screen';
import { Text } from '@/components/kit/Text';
import { PAGE, PhotoGrid } from '@/components/photos/PhotoGrid';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { usePhotoFilter } from '@/hooks/usePhotoFilter';
import { t } from '@/i18n/t';
import { useAppNavigation } from '@/navigation/routes';
import type { Frame } from '@/types/frame';
import type { TripSummary } from '@/types/journal';
import type { PhotoFilter } from '@/types/photoFilter';

import { EmptyTrip } from './EmptyTrip';
import { PhotoFilters } from './PhotoFilters';

const narrows = ({ tripId, ...conditions }: PhotoFilter) =>
  Object.values(conditions).some((value) => value !== undefined);

type MatchesProps = {
  ids: string[];
  filter: PhotoFilter;
  firstPage: Frame[];
  total: number;
  onClear(): void;
};

function Matches({ ids, filter, firstPage, total, onClear }: MatchesProps) {
  const navigation = useAppNavigation();
  const open = useCallback(
    (frame: Frame) => navigation.navigate('Viewer', { filter, photoId: frame.id }),
    [navigation, filter],
  );
  const clear = { testID: 'filter.clear', label: t('trip.filter.clear'), onPress: onClear };

  if (ids.length === 0) {
    return (
      <Page>
        <EmptyState
          compact
          testID="photos.none"
          art="search"
          title={t('trip.filter.noneTitle')}
          message={t('trip.filter.none')}
        >
          <Button variant="outlined" {...clear} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <PhotoGrid
      testID="photos.grid"
      ids={ids}
      filter={filter}
      firstPage={firstPage}
      onPress={open}
      ListHeaderComponent={
        narrows(filter) ? (
          <View className="-mr-3.5 flex-row items-center pl-0.5">
            <Text
              testID="photos.count"
              variant="detail"
              tone="soft"
              aria-live="polite"
              className="flex-1"
            >
              {t('trip.filter.shown', { shown: ids.length, count: total })}
            </Text>
            <Button variant="text" size="compact" {...clear} />
          </View>
        ) : null
      }
    />
  );
}

export function PhotosTab({ summary: { trip, photos } }: { summary: TripSummary }) {
  const { filter, setFilter } = usePhotoFilter(trip.id);
  // The ids come with their filter, since the last ones stay on show while the next load.
  const matches = useCoreQuery(
    ['journal.photoIds', filter, 'with its filter'],
    async (core) => {
      const ids = await core.journal.photoIds(filter);
      return { filter, ids, firstPage: await core.journal.tiles(ids.slice(0, PAGE), filter) };
    },
    ['photos', 'lifeList'],
    { keepPrevious: true, fleeting: true },
  );

  if (photos === 0) {
    return (
      <Page>
        <EmptyTrip trip={trip} />
      </Page>
    );
  }
  return (
    <>
      <PhotoFilters tripId={trip.id} />
      <Loaded query={matches}>
        {(found) => <Matches {...found} total={photos} onClear={() => setFilter({})} />}
      </Loaded>
    </>
  );
}
