import { useMemo } from 'react';
import { View } from 'react-native';

import { tripLength } from '@/components/journal/tripWords';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { useAllowLocation } from '@/hooks/useAllowLocation';
import { useHere } from '@/hooks/usePlaces';
import type { TripGeography } from '@/hooks/useTripGeography';
import { joinFacts } from '@/i18n/format';
import { formatDistance, fromTown } from '@/i18n/mapWords';
import { t } from '@/i18n/t';
import { nearestTown } from '@/map/atlas';
import { useAppNavigation } from '@/navigation/routes';
import { routeLengthM } from '@/rules/mapMarks';
import { whyNoRoute } from '@/rules/report';
import type { TrackPoint } from '@/types/track';
import type { Trip } from '@/types/trip';

import { TripMap } from './TripMap';

function RouteFacts({ trip, route }: { trip: Trip; route: TrackPoint[][] }) {
  const { metres, where } = useMemo(() => {
    const start = route[0]?.[0];
    const town = start && nearestTown(start);
    return { metres: routeLengthM(route), where: town && fromTown(start, town) };
  }, [route]);

  return (
    <View testID="report.route">
      <Text variant="strong">
        {joinFacts(
          metres > 0
            ? t('report.length', { distance: formatDistance(metres) })
            : t('report.oneSpot'),
          tripLength(trip),
        )}
      </Text>
      {!!where && (
        <Text variant="detail" tone="soft">
          {where}
        </Text>
      )}
    </View>
  );
}

function NoRoute({ trip }: { trip: Trip }) {
  const why = whyNoRoute(trip, useHere(trip.state !== 'ended').data);
  const allow = useAllowLocation();
  return (
    <View testID="report.noRoute">
      <Text variant="strong">{t('report.noRoute')}</Text>
      <Text variant="detail" tone="soft">
        {t(`report.why.${why}`)}
      </Text>
      {(why === 'off' || why === 'denied') && (
        <Button
          testID="report.useLocation"
          variant="outlined"
          icon="location-arrow"
          label={t('settings.useLocation')}
          busy={allow.busy}
          onPress={allow.run}
          className="mt-3"
        />
      )}
    </View>
  );
}

/** The map stands still here, so that the page scrolls over it. A tap opens it in full. */
export function RouteCard({ trip, geography }: { trip: Trip; geography: TripGeography }) {
  const navigation = useAppNavigation();
  const { route, focus } = geography;
  const placed = focus.positions.length > 0;
  const openMap = () => navigation.navigate('TripMap', { tripId: trip.id });
  return (
    <Card flush testID="report.map">
      <View className={placed ? 'h-80' : 'h-40'}>
        <TripMap still geography={geography} onPress={placed ? openMap : undefined}>
          {placed && (
            <IconButton
              testID="report.openMap"
              variant="floating"
              icon="expand-alt"
              label={t('report.openMap')}
              onPress={openMap}
              className="absolute bottom-2 right-2"
            />
          )}
        </TripMap>
      </View>
      <View className="border-t border-line px-4 py-3">
        {route.length > 0 ? <RouteFacts trip={trip} route={route} /> : <NoRoute trip={trip} />}
      </View>
    </Card>
  );
}
