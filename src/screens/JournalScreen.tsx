import { useState } from 'react';
import { View } from 'react-native';

import { ImportButton } from '@/components/import/ImportButton';
import { ImportCards } from '@/components/import/ImportCards';
import { EmptyJournal } from '@/components/journal/EmptyJournal';
import { TripCard } from '@/components/journal/TripCard';
import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { TripMenu } from '@/components/trip/TripMenu';
import { useCorePages } from '@/hooks/useCorePages';
import { useImports } from '@/hooks/useImports';
import { t } from '@/i18n/t';
import type { TripSummary } from '@/types/journal';

function ListHeading() {
  return (
    <SectionHeading
      title={t('journal.trips')}
      className="pb-2"
      right={<ImportButton testID="journal.import" size="compact" label={t('imports.title')} />}
    />
  );
}

export function JournalScreen() {
  const [menuTrip, setMenuTrip] = useState<TripSummary | null>(null);
  const trips = useCorePages(
    ['journal.trips'],
    (core, page) => core.journal.trips(page),
    ['trips', 'photos', 'lifeList'],
    { pageSize: 20 },
  );
  // A trip with an import leads the list, however old its photos are.
  const jobs = useImports();
  const hasNoImport = ({ trip }: TripSummary) => jobs.every((job) => job.tripId !== trip.id);

  return (
    <Screen testID="journal.screen" scroll={false}>
      <Loaded query={trips}>
        {(summaries) =>
          summaries.length + jobs.length === 0 ? (
            <EmptyJournal />
          ) : (
            <List
              testID="journal.list"
              data={summaries.filter(hasNoImport)}
              keyExtractor={({ trip }) => trip.id}
              contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 4 }}
              onEndReached={trips.loadMore}
              onEndReachedThreshold={2}
              ListHeaderComponent={
                <>
                  <ListHeading />
                  <ImportCards jobs={jobs} onMenu={setMenuTrip} />
                </>
              }
              renderItem={({ item }) => (
                <View className="pb-3">
                  <TripCard summary={item} onMenu={setMenuTrip} />
                </View>
              )}
            />
          )
        }
      </Loaded>
      {menuTrip && <TripMenu summary={menuTrip} onClose={() => setMenuTrip(null)} />}
    </Screen>
  );
}
