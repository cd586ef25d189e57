import { useState } from 'react';

import { IconButton } from '@/components/kit/IconButton';
import { Loaded } from '@/components/kit/LoadState';
import { Screen } from '@/components/kit/Screen';
import { TripMap } from '@/components/report/TripMap';
import { useTripGeography, type TripGeography } from '@/hooks/useTripGeography';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';

function FullMap({ geography }: { geography: TripGeography }) {
  // Held, so that a route which is still growing does not move the map under a finger.
  const [focus, setFocus] = useState(geography.focus);
  return (
    <TripMap geography={{ ...geography, focus }}>
      <IconButton
        testID="map.wholeTrip"
        variant="floating"
        icon="route"
        label={t('report.wholeTrip')}
        onPress={() => setFocus({ ...geography.focus })}
        className="absolute right-3 top-3"
      />
    </TripMap>
  );
}

export function TripMapScreen({ route }: ScreenProps<'TripMap'>) {
  const geography = useTripGeography(route.params.tripId);
  return (
    <Screen testID="tripMap.screen" scroll={false}>
      <Loaded query={geography.query}>{() => <FullMap geography={geography} />}</Loaded>
    </Screen>
  );
}
