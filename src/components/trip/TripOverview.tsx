import { View } from 'react-native';

import { DemoNote } from '@/components/demo/DemoNote';
import { TripOffers } from '@/components/filing/TripOffers';
import { TripPills } from '@/components/journal/TripPills';
import { tripWhen } from '@/components/journal/tripWords';
import { Button } from '@/components/kit/Button';
import { CountTile } from '@/components/kit/CountTile';
import { Facts } from '@/components/kit/Facts';
import { useTripControls } from '@/hooks/useTripControls';
import { t } from '@/i18n/t';
import type { TripSummary } from '@/types/journal';
import type { PhotoFilter } from '@/types/photoFilter';

type Props = { summary: TripSummary; onShowPhotos(filter: PhotoFilter): void };

/** It scrolls away with the birds, so that only the tabs stay pinned on a small phone. */
export function TripOverview({ summary, onShowPhotos }: Props) {
  const { trip, photos, species, picks } = summary;
  const { end } = useTripControls();
  return (
    <View className="gap-2.5 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-1.5">
        <Facts testID="trip.when">{tripWhen(trip)}</Facts>
        <TripPills summary={summary} />
      </View>
      {photos > 0 && (
        <View className="flex-row gap-2">
          <CountTile
            testID="trip.photoCount"
            value={photos}
            label={t('trip.count.photos', { count: photos })}
            onPress={() => onShowPhotos({})}
          />
          <CountTile testID="trip.speciesCount" value={species} label={t('trip.count.species')} />
          <CountTile
            testID="trip.pickCount"
            value={picks}
            label={t('trip.count.picks', { count: picks })}
            onPress={() => onShowPhotos({ marks: ['pick'] })}
          />
        </View>
      )}
      {trip.state !== 'ended' && (
        <Button
          testID="trip.end"
          variant="outlined"
          icon="stop"
          label={t('field.endTrip')}
          busy={end.busy}
          onPress={end.run}
        />
      )}
      {trip.isDemo ? <DemoNote tripId={trip.id} /> : <TripOffers tripId={trip.id} />}
    </View>
  );
}
