import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Page } from '@/components/kit/Screen';
import { useTripSpecies } from '@/hooks/useTripSpecies';
import { useAppNavigation } from '@/navigation/routes';
import { nextToCull } from '@/rules/cullOrder';
import type { TripSpecies, TripSummary } from '@/types/journal';
import type { PhotoFilter } from '@/types/photoFilter';

import { BirdGroupCard } from './BirdGroupCard';
import { BirdGroupMenu } from './BirdGroupMenu';
import { BirdlessGroups } from './BirdlessGroups';
import { BirdsFooter } from './BirdsFooter';
import { EmptyTrip } from './EmptyTrip';
import { TripOverview } from './TripOverview';

type Props = { summary: TripSummary; onShowPhotos(filter: PhotoFilter): void };

function Groups({ summary, groups, onShowPhotos }: Props & { groups: TripSpecies[] }) {
  const navigation = useAppNavigation();
  const [menuGroup, setMenuGroup] = useState<TripSpecies | null>(null);
  const tripId = summary.trip.id;
  const next = nextToCull(groups);

  const cull = useCallback(
    ({ taxon, firstUnmarkedId }: TripSpecies) =>
      navigation.navigate('Viewer', {
        filter: { tripId, taxonId: taxon.id },
        photoId: firstUnmarkedId ?? undefined,
      }),
    [navigation, tripId],
  );

  return (
    <>
      <List
        testID="birds.list"
        data={groups}
        keyExtractor={({ taxon }) => String(taxon.id)}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListHeaderComponent={<TripOverview summary={summary} onShowPhotos={onShowPhotos} />}
        ListFooterComponent={<BirdlessGroups tripId={tripId} headed={groups.length > 0} />}
        renderItem={({ item }) => (
          <View className="py-1">
            <BirdGroupCard group={item} onPress={cull} onMenu={setMenuGroup} />
          </View>
        )}
      />
      <BirdsFooter summary={summary} onCull={next && (() => cull(next))} />
      {menuGroup && (
        <BirdGroupMenu
          tripId={tripId}
          group={menuGroup}
          onShowPhotos={onShowPhotos}
          onClose={() => setMenuGroup(null)}
        />
      )}
    </>
  );
}

export function BirdsTab(props: Props) {
  const { trip, photos } = props.summary;
  const species = useTripSpecies(trip.id);
  if (photos === 0) {
    return (
      <Page>
        <View className="-mt-4">
          <TripOverview {...props} />
        </View>
        <EmptyTrip trip={trip} />
      </Page>
    );
  }
  return <Loaded query={species}>{(groups) => <Groups {...props} groups={groups} />}</Loaded>;
}
