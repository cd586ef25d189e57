import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { IconButton } from '@/components/kit/IconButton';
import { Screen } from '@/components/kit/Screen';
import type { MapFocus } from '@/components/map/BaseMap';
import { PlaceForm, type Spot } from '@/components/places/PlaceForm';
import { PlaceMap } from '@/components/places/PlaceMap';
import { PlacePrompt } from '@/components/places/PlacePrompt';
import { SavedPlacesSheet } from '@/components/places/SavedPlacesSheet';
import { useConfirm } from '@/context/ConfirmContext';
import { useHere, usePlaces } from '@/hooks/usePlaces';
import { useSettings } from '@/hooks/useSettings';
import { t } from '@/i18n/t';
import type { ScreenProps } from '@/navigation/routes';
import type { Position } from '@/types/geometry';

const DISTRICT_ZOOM = 9;

const focusOn = (position?: Position | null): MapFocus => ({
  positions: position ? [position] : [],
  zoom: DISTRICT_ZOOM,
});

export function PlacePickerScreen({ navigation }: ScreenProps<'PlacePicker'>) {
  const confirm = useConfirm();
  const { settings, update } = useSettings();
  const placesQuery = usePlaces();
  const hereQuery = useHere();
  const places = placesQuery.data ?? [];
  const here = hereQuery.data?.position ?? null;
  const [focus, setFocus] = useState<MapFocus | null>(null);
  const [spot, setSpot] = useState<Spot | null>(null);
  const [listOpen, setListOpen] = useState(false);
  const [chosen, setChosen] = useState(false);
  const middle = useRef<Position | null>(null);

  // Once, so that a fix which comes later does not move the map under a finger.
  if (!focus && !placesQuery.isFetching && !hereQuery.isFetching) {
    setFocus(focusOn(places.find(({ id }) => id === settings.lightPlaceId) ?? here ?? places[0]));
  }

  const typed = spot?.name?.trim();
  const unsaved = !!typed && typed !== places.find(({ id }) => id === spot?.id)?.name;
  usePreventRemove(unsaved && !chosen, async ({ data }) => {
    const agreed = await confirm({
      title: t('places.leaveTitle'),
      message: t('places.leaveMessage', { name: typed ?? '' }),
      confirmLabel: t('places.leave'),
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (chosen) navigation.goBack();
  }, [chosen, navigation]);

  async function choose(lightPlaceId: string | null): Promise<void> {
    setChosen(await update({ lightPlaceId }));
  }

  const prompt = (
    <PlacePrompt onShowSaved={() => setListOpen(true)} onDropPin={() => setSpot(middle.current)} />
  );
  const form = spot && (
    <PlaceForm
      spot={spot}
      onName={(name) => setSpot({ ...spot, name })}
      onCancel={() => setSpot(null)}
      onSaved={(place) => {
        setSpot(place);
        return choose(place.id);
      }}
    />
  );

  return (
    <Screen testID="places.screen" headerless scroll={false} footer={form ?? prompt}>
      {focus && (
        <PlaceMap
          focus={focus}
          places={places}
          here={here}
          spot={spot}
          onSpot={setSpot}
          onMove={(position) => (middle.current = position)}
        />
      )}
      <IconButton
        testID="header.back"
        variant="floating"
        icon="chevron-left"
        label={t('common.back')}
        onPress={navigation.goBack}
        className="absolute left-3 top-3"
      />
      {here && (
        <IconButton
          testID="places.showHere"
          variant="floating"
          icon="location-arrow"
          label={t('places.showHere')}
          onPress={() => setFocus(focusOn(here))}
          className="absolute right-3 top-3"
        />
      )}
      {listOpen && <SavedPlacesSheet onChoose={choose} onClose={() => setListOpen(false)} />}
    </Screen>
  );
}
