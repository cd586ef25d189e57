import { BaseMap, type MapFocus } from '@/components/map/BaseMap';
import { HereDot, PlacePin } from '@/components/map/Pins';
import type { MapPin } from '@/ports/map';
import type { Position } from '@/types/geometry';
import type { Place } from '@/types/place';

import type { Spot } from './PlaceForm';

type Props = {
  focus: MapFocus;
  places: Place[];
  here: Position | null;
  spot: Spot | null;
  onSpot(spot: Spot): void;
  onMove(middle: Position): void;
};

/** A tap drops the pin or moves it. A tap on a saved place takes it up, to rename or move it. */
export function PlaceMap({ places, here, spot, onSpot, ...map }: Props) {
  const pins: MapPin[] = places
    .filter(({ id }) => id !== spot?.id)
    .map((place) => ({
      ...place,
      label: place.name,
      view: <PlacePin saved />,
      onPress: spot ? undefined : () => onSpot(place),
    }));
  if (here) pins.unshift({ ...here, id: 'here', view: <HereDot /> });
  if (spot) pins.push({ ...spot, id: 'spot', view: <PlacePin /> });

  return (
    <BaseMap
      {...map}
      pinsAt={() => pins}
      onPress={(position) => onSpot({ ...spot, ...position })}
    />
  );
}
