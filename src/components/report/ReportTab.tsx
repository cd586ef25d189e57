import { useState } from 'react';
import { View } from 'react-native';

import { CardSheet } from '@/components/card/CardSheet';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { List } from '@/components/kit/List';
import { Loaded } from '@/components/kit/LoadState';
import { Footer } from '@/components/kit/Screen';
import { SectionHeading } from '@/components/kit/SectionHeading';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { useTripGeography } from '@/hooks/useTripGeography';
import { useTripSpecies } from '@/hooks/useTripSpecies';
import { t } from '@/i18n/t';
import { reportRows } from '@/rules/report';
import type { Trip } from '@/types/trip';

import { RouteCard } from './RouteCard';
import { SpeciesCard, TOP_FRAMES } from './SpeciesCard';

export function ReportTab({ trip }: { trip: Trip }) {
  const tripId = trip.id;
  const [sharing, setSharing] = useState(false);
  const geography = useTripGeography(tripId);
  const species = useTripSpecies(tripId);
  const top = useCoreQuery(
    ['journal.topFrames', { tripId, limit: TOP_FRAMES }],
    (core) => core.journal.topFrames({ tripId, limit: TOP_FRAMES }),
    ['photos', 'lifeList'],
  );
  const framesOf = new Map(top.data?.map(({ taxonId, frames }) => [taxonId, frames]));
  const rows = reportRows(species.data ?? []);

  const list = (
    <List
      testID="report.list"
      data={rows}
      keyExtractor={({ group }) => String(group.taxon.id)}
      contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 }}
      ListHeaderComponent={<RouteCard trip={trip} geography={geography} />}
      ListEmptyComponent={
        <EmptyState
          compact
          testID="report.empty"
          art="bird"
          title={t('report.emptyTitle')}
          message={t('report.empty')}
        />
      }
      renderItem={({ item: { group, heading } }) => (
        <View className="gap-1 pt-2">
          {heading && (
            <SectionHeading testID="report.section" title={t(`report.section.${heading}`)} />
          )}
          <SpeciesCard group={group} frames={framesOf.get(group.taxon.id) ?? [group.best]} />
        </View>
      )}
    />
  );

  return (
    <>
      <Loaded query={species}>{() => <Loaded query={geography.query}>{() => list}</Loaded>}</Loaded>
      {rows.length > 0 && (
        <Footer>
          <Button
            testID="report.share"
            size="main"
            icon="share-square"
            label={t('report.share')}
            onPress={() => setSharing(true)}
          />
        </Footer>
      )}
      {sharing && <CardSheet tripId={tripId} onClose={() => setSharing(false)} />}
    </>
  );
}
