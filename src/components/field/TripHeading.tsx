import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import { formatDuration, formatTime, joinFacts } from '@/i18n/format';
import { t } from '@/i18n/t';
import { tripTitle } from '@/i18n/tripTitle';
import { useAppNavigation } from '@/navigation/routes';
import { deadlinesOf } from '@/rules/tripState';
import type { Trip } from '@/types/trip';

import { ScoresWaiting } from './ScoresWaiting';

export function TripHeading({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  const now = useNow();
  const { settings } = useSettings();
  const active = trip.state === 'active';
  return (
    <Touchable
      testID="field.trip"
      className="pt-1"
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="section" numberOfLines={1} className="shrink">
          {tripTitle(trip)}
        </Text>
        <Icon name="chevron-right" size={14} tone="hint" />
      </View>
      {/* As tall as the pill, which comes and goes with every shot. */}
      <View className="min-h-6 flex-row items-center gap-1.5">
        <View className={clsx('h-2 w-2 rounded-full', active ? 'bg-success' : 'bg-accent')} />
        <Text testID="field.tripState" variant="detail" tone="soft" className="flex-1">
          {joinFacts(
            t(active ? 'field.active' : 'field.standby'),
            now !== undefined && formatDuration(now - trip.startedAt),
          )}
        </Text>
        <ScoresWaiting />
      </View>
      {!active && (
        <Text testID="field.standbyUntil" variant="caption" tone="soft">
          {t('field.standbyUntil', {
            time: formatTime(deadlinesOf(trip, settings).endsAt, trip.utcOffsetMin),
          })}
        </Text>
      )}
      {active && trip.startedByPhoto && (
        <Text testID="field.startedByPhoto" variant="caption" tone="soft">
          {t('field.startedByPhoto')}
        </Text>
      )}
    </Touchable>
  );
}
