import { View } from 'react-native';

import { tripCounts } from '@/components/journal/tripWords';
import { Art } from '@/components/kit/art/Art';
import { Card } from '@/components/kit/Card';
import { Facts } from '@/components/kit/Facts';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Thumbnail } from '@/components/kit/Thumbnail';
import { birdThumb } from '@/components/photos/birdThumb';
import { useCoreQuery } from '@/hooks/useCoreQuery';
import { formatDate, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { useAppNavigation } from '@/navigation/routes';
import type { TripSummary } from '@/types/journal';

import { ConnectCamera } from './ConnectCamera';
import { ScoresWaiting } from './ScoresWaiting';

function LastTrip({ summary }: { summary: TripSummary }) {
  const navigation = useAppNavigation();
  const { trip, cover } = summary;
  return (
    <Card
      flush
      testID="field.lastTrip"
      className="flex-row items-center gap-3 p-2 pr-3"
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <Thumbnail path={cover && birdThumb(cover)} size={64} icon="book-open" />
      <View className="flex-1">
        <Facts variant="caption">
          {joinFacts(t('field.lastTrip'), formatDate(trip.startedAt, trip.utcOffsetMin))}
        </Facts>
        <Text variant="strong" numberOfLines={2}>
          {tripTitle(trip)}
        </Text>
        <Facts variant="caption">{tripCounts(summary)}</Facts>
      </View>
      <Icon name="chevron-right" size={14} tone="hint" />
    </Card>
  );
}

/** Side by side, because on a small phone the light leaves no height for more. */
function NoTripsYet() {
  return (
    <View className="grow flex-row items-center justify-center gap-2">
      <Art motif="bird" width={112} />
      <View className="shrink">
        <Text role="heading" variant="strong">
          {t('field.noTripTitle')}
        </Text>
        <Text variant="detail" tone="soft">
          {t('field.noTrip')}
        </Text>
      </View>
    </View>
  );
}

export function BetweenTrips() {
  const latest = useCoreQuery(
    ['journal.trips', 'the latest'],
    (core) => core.journal.trips({ offset: 0, limit: 1 }),
    ['trips', 'photos', 'lifeList'],
    { fleeting: true },
  );
  const last = latest.data?.[0];
  return (
    <View testID="field.noTrip" className="grow gap-3">
      <ScoresWaiting />
      {last && <LastTrip summary={last} />}
      <ConnectCamera />
      {!last && !latest.isPending && <NoTripsYet />}
    </View>
  );
}
