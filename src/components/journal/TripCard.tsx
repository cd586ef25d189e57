import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/kit/Card';
import { Facts } from '@/components/kit/Facts';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { FramedPhoto } from '@/components/photos/FramedPhoto';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { useAppNavigation } from '@/navigation/routes';
import type { TripSummary } from '@/types/journal';

import { TripPills } from './TripPills';
import { tripCounts, tripWhen } from './tripWords';

const COVER_ASPECT = 3 / 2;

type Props = { summary: TripSummary; onMenu(summary: TripSummary): void; children?: ReactNode };

export const TripCard = memo(function TripCard({ summary, onMenu, children }: Props) {
  const navigation = useAppNavigation();
  const { trip, cover } = summary;
  const title = tripTitle(trip);
  const open = () => navigation.navigate('Trip', { tripId: trip.id });
  return (
    <Card flush testID="journal.card">
      {cover && (
        // The words below open the trip too, so screen readers and the Tab key skip the picture.
        <Touchable aria-hidden tabIndex={-1} onPress={open}>
          <FramedPhoto testID="journal.cover" frame={cover} aspect={COVER_ASPECT} />
        </Touchable>
      )}
      <View>
        <Touchable testID="journal.open" onPress={open} className="px-4 py-3">
          <Text testID="journal.name" variant="section" numberOfLines={2} className="pr-9">
            {title}
          </Text>
          <Facts>{tripWhen(trip)}</Facts>
          <Facts testID="journal.counts">{tripCounts(summary)}</Facts>
          <TripPills summary={summary} className="pt-2" />
        </Touchable>
        <IconButton
          testID="journal.menu"
          icon="ellipsis-h"
          tone="hint"
          label={t('journal.optionsFor', { name: title })}
          onPress={() => onMenu(summary)}
          className="absolute right-1 top-0"
        />
      </View>
      {children}
    </Card>
  );
});
