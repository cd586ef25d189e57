import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { CoachTab } from '@/components/coach/CoachTab';
import { IconButton } from '@/components/kit/IconButton';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { Segments } from '@/components/kit/Segments';
import { TabPane } from '@/components/kit/TabPane';
import { ReportTab } from '@/components/report/ReportTab';
import { BirdsTab } from '@/components/trip/BirdsTab';
import { PhotosTab } from '@/components/trip/PhotosTab';
import { TripMenu } from '@/components/trip/TripMenu';
import { useLeaveWhenGone } from '@/hooks/useLeaveWhenGone';
import { usePhotoFilter } from '@/hooks/usePhotoFilter';
import { useTripSummary } from '@/hooks/useTripSummary';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import type { ScreenProps } from '@/navigation/routes';
import type { PhotoFilter } from '@/types/photoFilter';

const TABS = ['birds', 'photos', 'report', 'coach'] as const;

export function TripScreen({ route, navigation }: ScreenProps<'Trip'>) {
  const { tripId, tab = 'birds' } = route.params;
  const query = useTripSummary(tripId);
  const { setFilter } = usePhotoFilter(tripId);
  const [menuOpen, setMenuOpen] = useState(false);
  const title = query.data && tripTitle(query.data.trip);
  useLeaveWhenGone(query);

  useLayoutEffect(() => {
    if (!title) return;
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          testID="trip.menu"
          icon="ellipsis-h"
          label={t('journal.optionsFor', { name: title })}
          onPress={() => setMenuOpen(true)}
        />
      ),
    });
  }, [navigation, title]);

  function showPhotos(filter: PhotoFilter) {
    setFilter(filter);
    navigation.setParams({ tab: 'photos' });
  }

  return (
    <Screen testID="trip.screen" scroll={false}>
      <Segments
        tabs
        testID="trip.tab"
        label={t('trip.tabs')}
        options={TABS.map((value) => ({ value, label: t(`trip.tab.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
        className="mx-4 my-2"
      />
      <Loaded query={query}>
        {(summary) =>
          summary && (
            <View key={tripId} className="flex-1">
              <TabPane shown={tab === 'birds'}>
                <BirdsTab summary={summary} onShowPhotos={showPhotos} />
              </TabPane>
              <TabPane shown={tab === 'photos'}>
                <PhotosTab summary={summary} />
              </TabPane>
              <TabPane shown={tab === 'report'}>
                <ReportTab trip={summary.trip} />
              </TabPane>
              <TabPane shown={tab === 'coach'}>
                <CoachTab tripId={tripId} />
              </TabPane>
            </View>
          )
        }
      </Loaded>
      {menuOpen && query.data && (
        <TripMenu summary={query.data} onClose={() => setMenuOpen(false)} />
      )}
    </Screen>
  );
}
